import { computeDistance, computePolylineLength } from '../geometry/points';

const MIN_FITTING_DEFLECTION_DEGREES = 5;
const ANGLE_TOLERANCE_DEGREES = 1e-9;

export const FITTING_CLASSES = [
  { degrees: 11.25, label: '11¼°' },
  { degrees: 22.5, label: '22½°' },
  { degrees: 45, label: '45°' },
  { degrees: 90, label: '90°' },
];

export const EMPTY_PIPE_VERTEX = Object.freeze({
  isStructure: false,
  depthFt: null,
  rimFt: null,
  invertFt: null,
});

/** Returns the measurement's pipe data with exactly one vertex for each of its points. */
export function getPipe({ points, pipe }) {
  return {
    diameterFt: pipe?.diameterFt ?? null,
    fittingCountOverride: pipe?.fittingCountOverride ?? null,
    vertices: points.map((_, index) => ({ ...EMPTY_PIPE_VERTEX, ...pipe?.vertices?.[index] })),
  };
}

/** Returns the change of direction at points[index], from 0 to 180. Repeated points are skipped. */
function computeDeflectionDegrees(points, index) {
  const [previous, point] = [points[index - 1], points[index]];
  const next = points.find(
    (other, otherIndex) => otherIndex > index && computeDistance(point, other) > 0,
  );
  if (!previous || !next || computeDistance(previous, point) === 0) return 0;
  const [inX, inY] = [point[0] - previous[0], point[1] - previous[1]];
  const [outX, outY] = [next[0] - point[0], next[1] - point[1]];
  return (Math.abs(Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY)) * 180) / Math.PI;
}

function findNearestFittingClass(deflectionDegrees) {
  const getError = ({ degrees }) => Math.abs(degrees - deflectionDegrees);
  return FITTING_CLASSES.reduce((best, other) => (getError(other) < getError(best) ? other : best));
}

/** Returns [{ index, degrees, label }] for each interior vertex that bends and is no structure. */
export function listFittings({ points, pipe }) {
  return points.flatMap((_, index) => {
    const deflectionDegrees = computeDeflectionDegrees(points, index);
    const isBend = deflectionDegrees + ANGLE_TOLERANCE_DEGREES >= MIN_FITTING_DEFLECTION_DEGREES;
    if (!isBend || pipe?.vertices[index]?.isStructure) return [];
    return [{ index, ...findNearestFittingClass(deflectionDegrees) }];
  });
}

/** Returns the override, else the number of fittings times the multiplier. */
export function getFittingCount(measurement) {
  return (
    measurement.pipe?.fittingCountOverride ??
    listFittings(measurement).length * measurement.multiplier
  );
}

export function getStructureCount({ pipe, multiplier }) {
  return (pipe?.vertices.filter((vertex) => vertex.isStructure).length ?? 0) * multiplier;
}

/** Returns rim minus invert when the vertex has both, else its typed depth, which may be null. */
export function getVertexDepthFt({ depthFt, rimFt, invertFt }) {
  return rimFt !== null && invertFt !== null ? rimFt - invertFt : depthFt;
}

/**
 * Returns [{ startIndex, endIndex, lengthFt, slopePct }] between consecutive vertices that have an
 * invert. slopePct is positive where the pipe falls in drawing order. Depths never give a slope.
 */
export function listPipeSlopes(measurement, scaleFtPerPx) {
  const { vertices } = getPipe(measurement);
  const indexes = vertices.flatMap((vertex, index) => (vertex.invertFt === null ? [] : [index]));
  return indexes.slice(1).flatMap((endIndex, position) => {
    const startIndex = indexes[position];
    const lengthFt =
      computePolylineLength(measurement.points.slice(startIndex, endIndex + 1)) * scaleFtPerPx;
    if (lengthFt === 0) return [];
    const fallFt = vertices[startIndex].invertFt - vertices[endIndex].invertFt;
    return [{ startIndex, endIndex, lengthFt, slopePct: (100 * fallFt) / lengthFt }];
  });
}
