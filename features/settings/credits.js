export const DATA_CREDITS = [
  { name: 'GeoNames', detail: 'Place names, populations and ZIP codes. CC BY 4.0.' },
  { name: 'EPSG Geodetic Parameter Dataset', detail: 'State Plane definitions, owned by IOGP.' },
  {
    name: 'Mapbox, OpenStreetMap contributors and Maxar',
    detail: 'Street maps and satellite imagery.',
  },
];

export const SOFTWARE_LICENSES = [
  {
    license: 'MIT',
    names:
      'React, React Native, Expo, React Navigation, React Native Paper, Reanimated, Gesture Handler, React Native Skia, FlashList, Bottom Sheet, gluestack-ui, Ionicons, three.js, zustand, Immer, Zod, date-fns, big.js, JSZip, Papa Parse, Proj4js, GeographicLib, polygon-clipping, jsep, axios, uuid, EmbedPDF, rnmapbox',
  },
  { license: 'Apache 2.0', names: 'Firebase JS SDK, Tesseract and tesseract.js, SheetJS' },
  { license: 'BSD 3-Clause', names: 'PDFium, Skia' },
  { license: 'ISC', names: 'Flatbush' },
  { license: 'SIL Open Font License 1.1', names: 'Inter' },
];
