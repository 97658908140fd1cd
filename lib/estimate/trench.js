import { computeDistance } from '../geometry/points';
import { getPipe, getVertexDepthFt } from '../takeoff/pipe';
import { getEffectiveQuantity } from '../takeoff/quantities';

// A depth segment is { lengthFt, startDepthFt, endDepthFt }. Its depth varies linearly.

/**
 * Returns the depth segments of a pipe run, or null when no vertex has a depth. Their lengths sum
 * to the run's effective quantity. The first and last depths continue to the ends of the run.
 */
export function listDepthSegments(measurement) {
  const { points } = measurement;
  const knownDepths = [];
  let stationPx = 0;
  getPipe(measurement).vertices.forEach((vertex, index) => {
    if (index > 0) stationPx += computeDistance(points[index - 1], points[index]);
    const depthFt = getVertexDepthFt(vertex);
    if (depthFt !== null) knownDepths.push({ stationPx, depthFt: Math.max(0, depthFt) });
  });
  if (knownDepths.length === 0 || stationPx === 0) return null;

  const feetPerPx = getEffectiveQuantity(measurement) / stationPx;
  const stops = [
    { ...knownDepths[0], stationPx: 0 },
    ...knownDepths,
    { ...knownDepths.at(-1), stationPx },
  ];
  return stops.slice(1).map((end, index) => ({
    lengthFt: (end.stationPx - stops[index].stationPx) * feetPerPx,
    startDepthFt: stops[index].depthFt,
    endDepthFt: end.depthFt,
  }));
}

/**
 * Returns the excavation in cubic feet, down to beddingFt below the pipe. widthFt is the bottom
 * width, and sideSlope the horizontal run of each wall for one unit of rise.
 */
export function computeTrenchVolume(segments, { widthFt, beddingFt, sideSlope }) {
  return segments.reduce((volume, { lengthFt, startDepthFt, endDepthFt }) => {
    const [start, end] = [startDepthFt + beddingFt, endDepthFt + beddingFt];
    const meanDepth = (start + end) / 2;
    const meanSquaredDepth = (start ** 2 + start * end + end ** 2) / 3;
    return volume + lengthFt * (widthFt * meanDepth + sideSlope * meanSquaredDepth);
  }, 0);
}

export function computeBeddingVolume(lengthFt, { widthFt, beddingFt, sideSlope }) {
  return lengthFt * beddingFt * (widthFt + sideSlope * beddingFt);
}

function getFractionInRange({ startDepthFt, endDepthFt }, minDepthFt, maxDepthFt) {
  const [shallow, deep] = [Math.min(startDepthFt, endDepthFt), Math.max(startDepthFt, endDepthFt)];
  if (shallow !== deep)
    return (
      Math.max(0, Math.min(deep, maxDepthFt) - Math.max(shallow, minDepthFt)) / (deep - shallow)
    );
  return deep <= maxDepthFt && (deep > minDepthFt || minDepthFt === 0) ? 1 : 0;
}

/** Returns the length deeper than minDepthFt and at most maxDepthFt deep, so ranges never overlap. */
export function computeLengthInDepthRange(segments, { minDepthFt, maxDepthFt }) {
  return segments.reduce(
    (sum, segment) => sum + segment.lengthFt * getFractionInRange(segment, minDepthFt, maxDepthFt),
    0,
  );
}
