const DEFAULT_LINE_WIDTH = 3;

function createFeature(type, coordinates, properties) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function closeRing(points) {
  return [...points, points[0]];
}

function toShapeFeatures({ points, holes = [], color, isClosed, isFilled, width }) {
  if (points.length < 2) return [];
  const isPolygon = isClosed && points.length > 2;
  const paths = isPolygon ? [points, ...holes].map(closeRing) : [points];
  const outline = createFeature('MultiLineString', paths, {
    role: 'line',
    color,
    width: width ?? DEFAULT_LINE_WIDTH,
  });
  return isPolygon && isFilled
    ? [createFeature('Polygon', paths, { role: 'fill', color }), outline]
    : [outline];
}

/** Converts a scene in [lng, lat] to GeoJSON. properties.role selects each feature's layer. */
export function toFeatureCollection({ shapes, markers, labels }) {
  return {
    type: 'FeatureCollection',
    features: [
      ...shapes.flatMap(toShapeFeatures),
      ...markers.map(({ point, color }) =>
        createFeature('Point', point, { role: 'marker', color }),
      ),
      ...labels.map(({ point, text }) => createFeature('Point', point, { role: 'label', text })),
    ],
  };
}
