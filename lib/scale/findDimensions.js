import { buildSegmentTree } from '../snap/buildSnapIndex';
import { parseLength } from '../units/parseLength';
import { normalizeDrawingText } from './detectScales';

// A dimension string is centered on a parallel line that ends in two ticks, arrows or extension
// lines. The search runs in the text's frame: `along` follows the text from its center, and
// `across` is the distance from it. Limits without a unit are in font sizes.

const INCHES = `(?:\\d+ )?\\d+/\\d+|\\d+(?:\\.\\d+)?`;
const QUALIFIER = '(?: ?\\(?(?:TYP|CLR|MIN|MAX|V\\.?I\\.?F|R\\.?O|M\\.?O)\\.?\\)?)?';
const IMPERIAL_LENGTH = `\\d+(?:\\.\\d+)?'(?: ?-? ?(?:${INCHES})")?|(?:${INCHES})"`;
const METRIC_LENGTH = '\\d+(?:[.,]\\d+)? ?m{1,2}|[1-9]\\d{2,4}';
const DIMENSION_TEXT = new RegExp(`^(${IMPERIAL_LENGTH}|${METRIC_LENGTH})${QUALIFIER}$`);
const FEET_MARK = /\d ?['’′]( ?- ?\d|$)/;

const MAX_LINE_OFFSET = 1.5;
const MAX_TICK_LENGTH = 2.5;
const MAX_TEXT_CLEARANCE = 1.5;
const MAX_CENTERING_ERROR = 0.4;
/** A shorter span cannot tell neighboring scales apart. */
const MIN_SPAN = 2;
const CONTACT_TOLERANCE_PX = 0.3;
const PARALLEL_SINE = 0.01;
const OBLIQUE_SINE = 0.95;

/** Returns the feet that a dimension string states, or null. A bare number is millimeters. */
function parseDimensionText(text) {
  const lengthText = normalizeDrawingText(text).match(DIMENSION_TEXT)?.[1];
  if (!lengthText || /\/0+"/.test(lengthText)) return null;
  return parseLength(lengthText, 'mm') || null;
}

function createTextFrame({ x, y, width, height, angle, fontSize }) {
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  const [cos, sin] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
  return {
    fontSize,
    halfWidth: Math.hypot(width, height) / 2,
    toLocal: (pointX, pointY) => ({
      along: (pointX - centerX) * cos + (pointY - centerY) * sin,
      across: (pointY - centerY) * cos - (pointX - centerX) * sin,
    }),
    toSheet: (along, across) => [
      centerX + along * cos - across * sin,
      centerY + along * sin + across * cos,
    ],
  };
}

/** Returns the segments near the strip along the text that reaches reachPx to either side. */
function listStripSegments({ coordinates, curveFlags, tree }, frame, reachPx) {
  const margin = MAX_LINE_OFFSET * frame.fontSize;
  const [[startX, startY], [endX, endY]] = [frame.toSheet(-reachPx, 0), frame.toSheet(reachPx, 0)];
  return tree
    .search(
      Math.min(startX, endX) - margin,
      Math.min(startY, endY) - margin,
      Math.max(startX, endX) + margin,
      Math.max(startY, endY) + margin,
    )
    .filter((index) => curveFlags[index] === 0)
    .map((index) => {
      const start = frame.toLocal(coordinates[index * 4], coordinates[index * 4 + 1]);
      const end = frame.toLocal(coordinates[index * 4 + 2], coordinates[index * 4 + 3]);
      const length = Math.hypot(end.along - start.along, end.across - start.across);
      return { start, end, length, sine: Math.abs(end.across - start.across) / length };
    });
}

/** Returns the offset of each parallel line that passes the text, nearest first. */
function listLineOffsets(parallelSegments, frame) {
  const reachPx = frame.halfWidth + MAX_TEXT_CLEARANCE * frame.fontSize;
  return parallelSegments
    .filter(
      ({ start, end }) =>
        Math.min(start.along, end.along) <= reachPx && Math.max(start.along, end.along) >= -reachPx,
    )
    .map(({ start }) => start.across)
    .filter((offset) => Math.abs(offset) <= MAX_LINE_OFFSET * frame.fontSize)
    .sort((first, second) => Math.abs(first) - Math.abs(second));
}

/** Returns how far the line at offset runs to one side (sign ±1), across the gap for the text. */
function measureLineReach(parallelSegments, frame, offset, sign) {
  const intervals = parallelSegments
    .filter(({ start }) => Math.abs(start.across - offset) <= CONTACT_TOLERANCE_PX)
    .map(({ start, end }) =>
      [sign * start.along, sign * end.along].sort((first, second) => first - second),
    )
    .sort((first, second) => first[0] - second[0]);
  const clearancePx = MAX_TEXT_CLEARANCE * frame.fontSize;
  let reachPx = 0;
  for (const [near, far] of intervals) {
    if (near <= Math.max(reachPx, frame.halfWidth) + clearancePx) reachPx = Math.max(reachPx, far);
  }
  // The line may stop at the base of an arrowhead.
  return reachPx + clearancePx;
}

/** Returns where each segment meets the line at offset, as a position along the text. */
function listCrossings(segments, offset) {
  return segments
    .filter(
      ({ start, end }) =>
        Math.min(start.across, end.across) <= offset + CONTACT_TOLERANCE_PX &&
        Math.max(start.across, end.across) >= offset - CONTACT_TOLERANCE_PX,
    )
    .map(
      ({ start, end }) =>
        start.along +
        ((end.along - start.along) * (offset - start.across)) / (end.across - start.across),
    );
}

/** Returns the nearest position on each side of the text when the text is centered between them. */
function findCenteredPair(positions, frame) {
  const first = Math.max(...positions.filter((position) => position < 0));
  const second = Math.min(...positions.filter((position) => position > 0));
  return Math.abs(first + second) / 2 <= MAX_CENTERING_ERROR * frame.fontSize
    ? [first, second]
    : null;
}

function isInTableCell(parallelSegments, frame) {
  const offsets = listLineOffsets(parallelSegments, frame);
  return offsets.some((offset) => offset < 0) && offsets.some((offset) => offset > 0);
}

function findLineEnds(segments, parallelSegments, frame, offset) {
  const minPosition = -measureLineReach(parallelSegments, frame, offset, -1);
  const maxPosition = measureLineReach(parallelSegments, frame, offset, 1);
  const listPositions = (crossingSegments) =>
    listCrossings(crossingSegments, offset).filter(
      (position) => position >= minPosition && position <= maxPosition,
    );
  const ticks = segments.filter(
    ({ sine, length }) =>
      sine > PARALLEL_SINE && sine < OBLIQUE_SINE && length <= MAX_TICK_LENGTH * frame.fontSize,
  );
  const extensionLines = segments.filter(({ sine }) => sine >= OBLIQUE_SINE);
  const tickPair = findCenteredPair(listPositions(ticks), frame);
  if (tickPair || isInTableCell(parallelSegments, frame)) return tickPair;
  const extensionPair = findCenteredPair(listPositions(extensionLines), frame);
  // Lines that hug the text are a frame around it.
  return extensionPair?.[1] > frame.halfWidth + frame.fontSize ? extensionPair : null;
}

function findDimensionLine(drawing, textItem) {
  const frame = createTextFrame(textItem);
  const segments = listStripSegments(drawing, frame, drawing.extentPx / 2);
  const parallelSegments = segments.filter(({ sine }) => sine <= PARALLEL_SINE);
  for (const offset of listLineOffsets(parallelSegments, frame)) {
    const ends = findLineEnds(segments, parallelSegments, frame, offset);
    if (ends && ends[1] - ends[0] >= MIN_SPAN * frame.fontSize)
      return { start: frame.toSheet(ends[0], offset), end: frame.toSheet(ends[1], offset) };
  }
  return null;
}

/**
 * Returns { text, lengthFt, start, end } for each dimension string in textItems that labels a line
 * of segments. The ends come from the drawing alone: no scale takes part in finding them.
 */
export function findDimensions(textItems, segments) {
  if (segments.curveFlags.length === 0) return [];
  const tree = buildSegmentTree(segments.coordinates);
  const drawing = {
    ...segments,
    tree,
    extentPx: Math.hypot(tree.maxX - tree.minX, tree.maxY - tree.minY),
  };
  // On an imperial sheet, a bare number is a room number or a keynote.
  const isImperial = textItems.some(({ text }) => FEET_MARK.test(text));
  return textItems.flatMap((textItem) => {
    if (isImperial && /^\d+$/.test(textItem.text)) return [];
    const lengthFt = parseDimensionText(textItem.text);
    const line = lengthFt && findDimensionLine(drawing, textItem);
    return line ? [{ text: textItem.text, lengthFt, ...line }] : [];
  });
}
