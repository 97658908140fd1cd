import { getDrawingArea, getNearbyDarkness } from './raster';

/** A darkness step of this size between adjacent pixels is the edge of a line. */
const MIN_EDGE_STEP = 48;
const MAX_SAMPLE_COUNT = 8000;
const CANDIDATES_PER_AXIS = 8;
const MAX_SHIFT_FRACTION = 0.4;

/**
 * Returns the edges inside box: their strength summed over each column and each row, and the
 * indexes of the edge pixels. Edges are used because a solid fill matches itself at any shift.
 */
function readEdges({ width, height, darkness }, [minX, minY, maxX, maxY]) {
  const profiles = [new Float32Array(width), new Float32Array(height)];
  const indexes = [];
  for (let y = Math.max(1, minY); y < maxY; y += 1) {
    for (let x = Math.max(1, minX); x < maxX; x += 1) {
      const index = y * width + x;
      const stepX = darkness[index] - darkness[index - 1];
      const stepY = darkness[index] - darkness[index - width];
      if (stepX < MIN_EDGE_STEP && stepY < MIN_EDGE_STEP) continue;
      profiles[0][x] += Math.max(0, stepX);
      profiles[1][y] += Math.max(0, stepY);
      indexes.push(index);
    }
  }
  // The square root keeps a few long lines from outweighing the rest of the drawing.
  return { profiles: profiles.map((profile) => profile.map(Math.sqrt)), indexes };
}

/** Returns 0 and the offsets at the highest peaks of the two profiles' cross-correlation. */
function listCandidateOffsets(oldProfile, newProfile) {
  const maxOffset = Math.round(oldProfile.length * MAX_SHIFT_FRACTION);
  const correlation = Array.from({ length: 2 * maxOffset + 1 }, (_, position) => {
    const offset = position - maxOffset;
    const end = Math.min(oldProfile.length, newProfile.length - offset);
    let sum = 0;
    for (let index = Math.max(0, -offset); index < end; index += 1)
      sum += oldProfile[index] * newProfile[index + offset];
    return sum;
  });
  // Ranking by sharpness ignores the broad maximum that any two inked areas produce.
  const peaks = correlation
    .map((value, position) => ({
      offset: position - maxOffset,
      isPeak: value >= correlation[position - 1] && value > correlation[position + 1],
      sharpness:
        2 * value - (correlation[position - 3] ?? value) - (correlation[position + 3] ?? value),
    }))
    .filter(({ isPeak }) => isPeak)
    .sort((first, second) => second.sharpness - first.sharpness);
  return [0, ...peaks.slice(0, CANDIDATES_PER_AXIS).map(({ offset }) => offset)];
}

function listSamples({ width, darkness }, indexes) {
  const stride = Math.ceil(indexes.length / MAX_SAMPLE_COUNT);
  return indexes
    .filter((_, position) => position % stride === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width), value: darkness[index] }));
}

/** Returns the mean squared difference between samples and raster at a whole-pixel shift. */
function computeError(samples, { width, height, darkness }, [shiftX, shiftY]) {
  let sum = 0;
  for (const { x, y, value } of samples) {
    const [column, row] = [x + shiftX, y + shiftY];
    const isInside = column >= 0 && column < width && row >= 0 && row < height;
    sum += (value - (isInside ? darkness[row * width + column] : 0)) ** 2;
  }
  return sum / samples.length;
}

function findBestShift(shifts, getError) {
  const errors = shifts.map(getError);
  return shifts[errors.indexOf(Math.min(...errors))];
}

/** Adds the fraction of a pixel at which a parabola through three errors has its minimum. */
function refineShift(shift, getError) {
  const error = getError(shift);
  return shift.map((offset, axis) => {
    const [before, after] = [-1, 1].map((step) =>
      getError(shift.map((value, index) => (index === axis ? value + step : value))),
    );
    const curvature = before + after - 2 * error;
    return curvature > 0 ? offset + (before - after) / (2 * curvature) : offset;
  });
}

/**
 * Finds how far the drawing of oldRaster has moved in newRaster, which has the same size. Returns
 * { shift: [x, y] in raster pixels, matchFraction: the share of old line work found there }.
 */
export function findShift(oldRaster, newRaster) {
  const oldEdges = readEdges(oldRaster, getDrawingArea(oldRaster));
  if (oldEdges.indexes.length === 0) return { shift: [0, 0], matchFraction: 1 };
  const newEdges = readEdges(newRaster, [0, 0, newRaster.width, newRaster.height]);
  const samples = listSamples(oldRaster, oldEdges.indexes);
  const getError = (shift) => computeError(samples, newRaster, shift);
  const combineOffsets = (offsetsX, offsetsY) =>
    offsetsX.flatMap((x) => offsetsY.map((y) => [x, y]));

  const candidates = oldEdges.profiles.map((profile, axis) =>
    listCandidateOffsets(profile, newEdges.profiles[axis]),
  );
  const roughShift = findBestShift(combineOffsets(...candidates), getError);
  const neighbors = roughShift.map((offset) => [offset, offset - 1, offset + 1]);
  const shift = findBestShift(combineOffsets(...neighbors), getError);
  const matchCount = samples.filter(
    ({ x, y, value }) => getNearbyDarkness(newRaster, x + shift[0], y + shift[1]) >= value / 2,
  ).length;
  const isUnmoved = shift.every((offset) => offset === 0);
  return {
    shift: isUnmoved ? shift : refineShift(shift, getError),
    matchFraction: matchCount / samples.length,
  };
}
