import { isPointInPolygon } from '../geometry/polygon';
import { computeDistanceToSegment } from '../geometry/segments';
import { projectToWorld } from './webMercator';

const TAP_TOLERANCE_PT = 20;

/** Returns the map measurement under a tap at coord, or null. A line wins over an area under it. */
export function findMeasureAt(measures, coord, zoom) {
  const tapPoint = projectToWorld(coord, zoom);
  const shapes = measures.map((measure) => ({
    measure,
    points: measure.coords.map((vertex) => projectToWorld(vertex, zoom)),
  }));
  const isNearEdge = ({ points }) =>
    points
      .slice(1)
      .some(
        (end, index) => computeDistanceToSegment(tapPoint, points[index], end) <= TAP_TOLERANCE_PT,
      );
  const isInside = ({ measure, points }) =>
    measure.kind === 'polygon' && isPointInPolygon(tapPoint, points);
  return (shapes.findLast(isNearEdge) ?? shapes.findLast(isInside))?.measure ?? null;
}
