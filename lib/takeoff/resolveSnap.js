import { computeDistance } from '../geometry/points';
import { findNearest, projectOntoEdges } from './measurementIndex';

const DIAGONAL = Math.SQRT1_2;
/** Unit vectors at 45° steps. They are literals, so that a locked horizontal has exactly one y. */
const LOCKED_DIRECTIONS = [
  [1, 0],
  [DIAGONAL, DIAGONAL],
  [0, 1],
  [-DIAGONAL, DIAGONAL],
];
const ON_DIRECTION_TOLERANCE_PX = 1e-6;

/** Returns point projected onto the nearest line through anchor at a multiple of 45°. */
export function lockAngle(anchor, point) {
  const projections = LOCKED_DIRECTIONS.map(([x, y]) => {
    const length = (point[0] - anchor[0]) * x + (point[1] - anchor[1]) * y;
    return [anchor[0] + length * x, anchor[1] + length * y];
  });
  return findNearest(projections, point, Infinity);
}

/**
 * Returns the nearest snap target, or null. Corners win over edges, and a measurement wins a tie
 * with the drawing. drawingSnap is the sheet's own snap for point, or null.
 */
export function findSnapTarget({ point, tolerancePx, drawingSnap, measurements }) {
  const toTarget = (targetPoint) => ({ point: targetPoint, kind: 'measurement' });
  const findTarget = (targets) =>
    findNearest(targets, point, tolerancePx, (target) => target.point);
  const drawingTargets = drawingSnap ? [drawingSnap] : [];
  const vertices = measurements.flatMap(({ points, cutouts }) => [...points, ...cutouts.flat()]);
  const edgePoints = measurements.flatMap((measurement) => projectOntoEdges(measurement, point));
  return (
    findTarget([
      ...drawingTargets.filter(({ kind }) => kind !== 'line'),
      ...vertices.map(toTarget),
    ]) ?? findTarget([...drawingTargets, ...edgePoints.map(toTarget)])
  );
}

/** Applies the angle lock to target, or to point without one. A target off the angle sets the length. */
export function constrainToAngle(anchor, point, target) {
  const lockedPoint = lockAngle(anchor, target?.point ?? point);
  if (target && computeDistance(lockedPoint, target.point) < ON_DIRECTION_TOLERANCE_PX)
    return target;
  return { point: lockedPoint, kind: 'angle' };
}
