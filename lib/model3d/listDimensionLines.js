import { computeBoundingBox, computeDistance, computePolylineLength } from '../geometry/points';
import { formatDimension } from '../units/formatQuantity';
import { listPipeElevations } from './buildMesh';

/** Dimension lines stand off their element by this fraction of its size. */
const STANDOFF_FRACTION = 0.1;

function findLongestSegmentIndex(path) {
  const lengths = path.slice(1).map((end, index) => computeDistance(path[index], end));
  return lengths.indexOf(Math.max(...lengths));
}

function listWallLines({ path, height, thickness, baseElevationFt }, units) {
  const index = findLongestSegmentIndex(path);
  const [start, end] = [path[index], path[index + 1]];
  const top = baseElevationFt + height;
  const length = computeDistance(start, end);
  const above = top + Math.max(length, height) * STANDOFF_FRACTION;
  const beyond = end.map(
    (value, axis) => value + ((value - start[axis]) / length) * (thickness + height * 0.25),
  );
  const lengthText =
    path.length > 2
      ? `${formatDimension(computePolylineLength(path), units)} in all`
      : formatDimension(length, units);
  return [
    { start: [start[0], above, start[1]], end: [end[0], above, end[1]], text: lengthText },
    {
      start: [beyond[0], baseElevationFt, beyond[1]],
      end: [beyond[0], top, beyond[1]],
      text: formatDimension(height, units),
    },
  ];
}

function listSlabLines({ path, baseElevationFt: y }, units) {
  const [minX, minZ, maxX, maxZ] = computeBoundingBox(path);
  const standoff = Math.max(maxX - minX, maxZ - minZ) * STANDOFF_FRACTION;
  return [
    {
      start: [minX, y, maxZ + standoff],
      end: [maxX, y, maxZ + standoff],
      text: formatDimension(maxX - minX, units),
    },
    {
      start: [maxX + standoff, y, minZ],
      end: [maxX + standoff, y, maxZ],
      text: formatDimension(maxZ - minZ, units),
    },
  ];
}

function listPipeLines(solid, units, invertDatum) {
  const { path, diameter } = solid;
  const index = findLongestSegmentIndex(path);
  const elevations = listPipeElevations(solid, invertDatum);
  const standoff =
    diameter + (computeDistance(path[index], path[index + 1]) * STANDOFF_FRACTION) / 2;
  const [start, end] = [index, index + 1].map((pointIndex) => [
    path[pointIndex][0],
    elevations[pointIndex] + standoff,
    path[pointIndex][1],
  ]);
  return [
    {
      start,
      end,
      text: `${formatDimension(computePolylineLength(path), units)} · ${formatDimension(diameter, units)} dia.`,
    },
  ];
}

const LISTERS_BY_KIND = { wall: listWallLines, slab: listSlabLines, pipe: listPipeLines };

/** Returns the [{ start, end, text }] drawn beside the selected solid, in mesh coordinates. */
export function listDimensionLines(solid, units, invertDatum) {
  return LISTERS_BY_KIND[solid.kind](solid, units, invertDatum);
}
