import { computeBoundingBox, computeDistance, interpolatePoint } from '../geometry/points';
import { isPointInPolygon } from '../geometry/polygon';
import { getOutlinePoints } from '../takeoff/quantities';

// changedInk is { cellSizePx, rows }. A row is a string with CHANGED at the index of each changed cell.

const CHANGED = '#';
/** A count is tapped on a symbol, whose ink lies around the point and not under it. */
const COUNT_RADIUS_CELLS = 3;
const LINE_RADIUS_CELLS = 1;

/** Encodes the cells (see findChangedCells) that lie in regions, for transfer out of the engine. */
export function encodeChangedInk({ columnCount, added, removed }, regions, cellSizePx) {
  const rows = Array.from({ length: added.length / columnCount }, () => []);
  for (const { box } of regions) {
    const [minColumn, minRow, maxColumn, maxRow] = box.map((value) =>
      Math.round(value / cellSizePx),
    );
    for (let row = minRow; row < maxRow; row += 1) {
      for (let column = minColumn; column < maxColumn; column += 1) {
        const index = row * columnCount + column;
        if (added[index] + removed[index] > 0) rows[row][column] = CHANGED;
      }
    }
  }
  return { cellSizePx, rows: rows.map((row) => Array.from(row, (cell) => cell ?? ' ').join('')) };
}

function isNearChange({ cellSizePx, rows }, [x, y], radius) {
  const [column, row] = [Math.floor(x / cellSizePx), Math.floor(y / cellSizePx)];
  for (let index = row - radius; index <= row + radius; index += 1) {
    const changedColumn = rows[index]?.indexOf(CHANGED, column - radius) ?? -1;
    if (changedColumn >= 0 && changedColumn <= column + radius) return true;
  }
  return false;
}

function isPathNearChange(changedInk, path) {
  return path.slice(1).some((end, index) => {
    const stepCount = Math.max(
      1,
      Math.ceil(computeDistance(path[index], end) / changedInk.cellSizePx),
    );
    for (let step = 0; step <= stepCount; step += 1) {
      if (
        isNearChange(
          changedInk,
          interpolatePoint(path[index], end, step / stepCount),
          LINE_RADIUS_CELLS,
        )
      )
        return true;
    }
    return false;
  });
}

function hasChangeInside({ cellSizePx, rows }, outline, cutouts) {
  const [minColumn, minRow, maxColumn, maxRow] = computeBoundingBox(outline).map((value) =>
    Math.floor(value / cellSizePx),
  );
  for (let row = Math.max(0, minRow); row <= Math.min(maxRow, rows.length - 1); row += 1) {
    let column = rows[row].indexOf(CHANGED, minColumn);
    while (column >= 0 && column <= maxColumn) {
      const center = [(column + 0.5) * cellSizePx, (row + 0.5) * cellSizePx];
      if (
        isPointInPolygon(center, outline) &&
        !cutouts.some((cutout) => isPointInPolygon(center, cutout))
      )
        return true;
      column = rows[row].indexOf(CHANGED, column + 1);
    }
  }
  return false;
}

/** True when changed ink lies along the measurement, inside its area or around a counted point. */
export function doesTouchChangedInk(measurement, changedInk) {
  const { type, points, cutouts } = measurement;
  if (type === 'count')
    return points.some((point) => isNearChange(changedInk, point, COUNT_RADIUS_CELLS));
  const outline = getOutlinePoints(measurement);
  if (type !== 'area') return isPathNearChange(changedInk, outline);
  return (
    [outline, ...cutouts].some((ring) => isPathNearChange(changedInk, [...ring, ring[0]])) ||
    hasChangeInside(changedInk, outline, cutouts)
  );
}
