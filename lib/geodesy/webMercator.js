import { computeBoundingBox } from '../geometry/points';

// Web Mercator places things on the screen. It is never used to measure.

const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE = 85.051;
const MAX_FIT_ZOOM = 19;
const FIT_FRACTION = 0.7;

/** Returns [x, y] in screen points from the world's north-west corner at zoom. */
export function projectToWorld([lng, lat], zoom) {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return [
    (0.5 + lng / 360) * worldSize,
    (0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)) * worldSize,
  ];
}

export function unprojectFromWorld([x, y], zoom) {
  const worldSize = WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
  const radians = Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI));
  return [(x / worldSize - 0.5) * 360, (radians * 180) / Math.PI];
}

/** Brings a longitude from a map panned past the antimeridian back into [-180, 180]. */
export function wrapCoordinate([lng, lat]) {
  return [lng - 360 * Math.round(lng / 360), lat];
}

/** Returns the camera, { center, zoom }, that shows coords in a view of size [width, height]. */
export function fitCamera(coords, [width, height]) {
  const [minX, minY, maxX, maxY] = computeBoundingBox(
    coords.map((coord) => projectToWorld(coord, 0)),
  );
  const scale = FIT_FRACTION * Math.min(width / (maxX - minX), height / (maxY - minY));
  return {
    center: unprojectFromWorld([(minX + maxX) / 2, (minY + maxY) / 2], 0),
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(scale))),
  };
}
