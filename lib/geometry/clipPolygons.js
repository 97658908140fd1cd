import polygonClipping from 'polygon-clipping';

// polygons is [[outerRing, ...holeRings]], in sheet pixels. Result rings repeat their first point.

/**
 * polygon-clipping throws on edges that coincide but for floating-point error, which snapping to a
 * skewed edge produces. On this grid they coincide exactly or are clearly apart.
 */
const GRID_STEPS_PER_PX = 1024;

function roundToGrid(polygons) {
  const roundPoint = (point) =>
    point.map((value) => Math.round(value * GRID_STEPS_PER_PX) / GRID_STEPS_PER_PX);
  return polygons.map((rings) => rings.map((ring) => ring.map(roundPoint)));
}

export function intersectPolygons(firstPolygons, secondPolygons) {
  return polygonClipping.intersection(roundToGrid(firstPolygons), roundToGrid(secondPolygons));
}

/** The members of removedPolygons may overlap each other. */
export function subtractPolygons(polygons, removedPolygons) {
  return polygonClipping.difference(roundToGrid(polygons), ...roundToGrid(removedPolygons));
}
