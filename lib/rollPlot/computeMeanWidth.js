import { computeMultiPolygonArea, computePolygonPerimeter } from '../geometry/polygon';

/** Returns the approximate width of a long, thin polygon, which is [outerRing, ...holeRings]. */
export function computeMeanWidth(rings) {
  return (2 * computeMultiPolygonArea([rings])) / computePolygonPerimeter(rings[0]);
}
