import Flatbush from 'flatbush';

/** Shorter segments go in a second layer, so that stipple and lettering cannot crowd out walls. */
export const MIN_MAJOR_LENGTH_PX = 8;
const MIN_MINOR_LENGTH_PX = 0.5;
const NODE_SIZE = 4;

/** Returns a Flatbush of the bounding boxes of the segments in coordinates, which is not empty. */
export function buildSegmentTree(coordinates) {
  const tree = new Flatbush(coordinates.length / 4, NODE_SIZE, Float32Array);
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const [startX, startY, endX, endY] = coordinates.subarray(offset, offset + 4);
    tree.add(
      Math.min(startX, endX),
      Math.min(startY, endY),
      Math.max(startX, endX),
      Math.max(startY, endY),
    );
  }
  tree.finish();
  return tree;
}

function buildLayer(segments, segmentIndexes) {
  const coordinates = new Float32Array(segmentIndexes.length * 4);
  segmentIndexes.forEach((segmentIndex, index) => {
    coordinates.set(
      segments.coordinates.subarray(segmentIndex * 4, segmentIndex * 4 + 4),
      index * 4,
    );
  });
  const curveFlags = Uint8Array.from(segmentIndexes, (index) => segments.curveFlags[index]);
  return { coordinates, curveFlags, tree: buildSegmentTree(coordinates) };
}

/**
 * Returns the snap index of segments ({ coordinates, curveFlags }, see readSegments): an array of
 * up to two layers { coordinates, curveFlags, tree }, without duplicate or vanishing segments.
 */
export function buildSnapIndex(segments) {
  const majorIndexes = [];
  const minorIndexes = [];
  const segmentKeys = new Set();
  for (let index = 0; index < segments.curveFlags.length; index += 1) {
    const [startX, startY, endX, endY] = segments.coordinates.subarray(index * 4, index * 4 + 4);
    const lengthPx = Math.hypot(endX - startX, endY - startY);
    if (!Number.isFinite(lengthPx) || lengthPx < MIN_MINOR_LENGTH_PX) continue;
    const key = [`${startX},${startY}`, `${endX},${endY}`].sort().join();
    if (segmentKeys.has(key)) continue;
    segmentKeys.add(key);
    (lengthPx >= MIN_MAJOR_LENGTH_PX ? majorIndexes : minorIndexes).push(index);
  }
  return [majorIndexes, minorIndexes]
    .filter((indexes) => indexes.length > 0)
    .map((indexes) => buildLayer(segments, indexes));
}
