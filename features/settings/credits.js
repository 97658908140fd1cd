export const DATA_CREDITS = [
  { name: 'GeoNames', detail: 'Place names, populations and ZIP codes. CC BY 4.0.' },
  { name: 'EPSG Geodetic Parameter Dataset', detail: 'State Plane definitions, owned by IOGP.' },
  {
    name: 'Mapbox, OpenStreetMap contributors and Maxar',
    detail: 'Street maps and satellite imagery.',
  },
];

/** Software that ships inside a package, under a license that the package does not name. */
export const SOFTWARE_CREDITS = [
  { name: 'PDFium', detail: 'Draws PDF plans. BSD 3-Clause and Apache 2.0.' },
  { name: 'Skia', detail: 'Draws the takeoff canvas. BSD 3-Clause.' },
  { name: 'Tesseract', detail: 'Reads text on scans. Apache 2.0.' },
];
