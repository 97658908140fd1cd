import { computeBoundingBox } from '../geometry/points';

/** The largest gaps inside one block, in line heights. */
const MAX_LINE_GAP = 1.8;
const MAX_WORD_GAP = 12;

/** Returns item's extent along (start, end) and across (top, bottom) its reading direction. */
function getReadingFrame({ x, y, width, height, angle = 0 }) {
  const quarterTurns = (Math.round(angle / 90) + 4) % 4;
  const [maxX, maxY] = [x + width, y + height];
  const [start, end, top, bottom] = [
    [x, maxX, y, maxY],
    [y, maxY, -maxX, -x],
    [-maxX, -x, -maxY, -y],
    [-maxY, -y, x, maxX],
  ][quarterTurns];
  return { quarterTurns, start, end, top, bottom };
}

/** Returns a page's text items as lines that know their reading frame. */
export function toLines(textItems) {
  return textItems
    .filter(({ text }) => text.trim().length > 1)
    .map((item) => ({
      item,
      text: item.text.replace(/\s+/g, ' ').trim(),
      ...getReadingFrame(item),
    }));
}

/** measureGap(other) returns a distance in sheet pixels, or Infinity when other does not qualify. */
function findNearestLine(lines, line, maxGap, measureGap) {
  let nearest = null;
  let nearestGap = Infinity;
  for (const other of lines) {
    if (other === line || other.quarterTurns !== line.quarterTurns) continue;
    const gap = measureGap(other);
    const lineHeight = Math.max(line.bottom - line.top, other.bottom - other.top);
    if (gap < nearestGap && gap <= maxGap * lineHeight) [nearest, nearestGap] = [other, gap];
  }
  return nearest;
}

function measureVerticalGap(upper, lower) {
  const isStacked =
    upper.start < lower.end &&
    lower.start < upper.end &&
    (upper.top + upper.bottom) / 2 < lower.top;
  return isStacked ? lower.top - upper.bottom : Infinity;
}

function measureHorizontalGap(left, right) {
  const middle = (left.top + left.bottom) / 2;
  return middle > right.top && middle < right.bottom && left.end <= right.start
    ? right.start - left.end
    : Infinity;
}

function followLines(line, maxCount, findNext) {
  const next = maxCount > 0 && findNext(line);
  return next ? [next, ...followLines(next, maxCount - 1, findNext)] : [];
}

/** Returns up to maxCount lines of line's block above it, nearest first. */
export function listLinesAbove(lines, line, maxCount) {
  return followLines(line, maxCount, (lower) =>
    findNearestLine(lines, lower, MAX_LINE_GAP, (other) => measureVerticalGap(other, lower)),
  );
}

export function listLinesBelow(lines, line, maxCount) {
  return followLines(line, maxCount, (upper) =>
    findNearestLine(lines, upper, MAX_LINE_GAP, (other) => measureVerticalGap(upper, other)),
  );
}

/** Returns the text that precedes line on its row, such as a label in a table, or null. */
export function findLineBefore(lines, line) {
  return findNearestLine(lines, line, MAX_WORD_GAP, (other) => measureHorizontalGap(other, line));
}

export function findLineAfter(lines, line) {
  return findNearestLine(lines, line, MAX_WORD_GAP, (other) => measureHorizontalGap(line, other));
}

export function getLinesBox(lines) {
  return computeBoundingBox(
    lines.flatMap(({ item: { x, y, width, height } }) => [
      [x, y],
      [x + width, y + height],
    ]),
  );
}
