import { computeBoundingBox, interpolatePoint } from '../geometry/points';
import { getOutlinePoints } from './quantities';
import { LINE_HEIGHT, wrapText } from './wrapText';

const MIN_FRAME_SIZE_PX = 160;
const MARGIN_RATIO = 1.3;
/** The part of the uncovered view that is clear of the editor's edge. */
const UNCOVERED_RATIO = 0.9;
/** In screen points: the approximate size of a canvas label, for hit testing. */
const LABEL_CHARACTER_WIDTH = 7;
const MIN_HIT_SIZE = 44;

/** Returns the bounding box of a measurement, or a box centered on a callout's text. */
export function getRecordBox(record) {
  if (record.points) return computeBoundingBox(getOutlinePoints(record));
  const leaderPoint = record.leaderPoint ?? record.point;
  return computeBoundingBox([leaderPoint, interpolatePoint(leaderPoint, record.point, 2)]);
}

/** Returns the box to zoom to so that box shows with a margin, in the upper half when asked. */
export function frameBox([minX, minY, maxX, maxY], isUpperHalf) {
  const width = Math.max(MIN_FRAME_SIZE_PX, (maxX - minX) * MARGIN_RATIO);
  // A flat frame would be centered in a tall view, where the editor covers it.
  const minHeight = isUpperHalf ? width : MIN_FRAME_SIZE_PX;
  const height = Math.max(minHeight, (maxY - minY) * MARGIN_RATIO);
  const [left, top] = [(minX + maxX - width) / 2, (minY + maxY - height) / 2];
  return [left, top, left + width, top + height * (isUpperHalf ? 2 : 1)];
}

/**
 * Returns the point to center the view on so that box is in its upper half, or null when it is
 * there already. Of a box too tall for that, only tappedPoint is brought there.
 */
export function findRevealCenter(box, tappedPoint, viewBox) {
  const halfHeight = (viewBox[3] - viewBox[1]) / 2;
  const doesFit = (box[3] - box[1]) * MARGIN_RATIO < halfHeight;
  const [top, bottom] = doesFit ? [box[1], box[3]] : [tappedPoint[1], tappedPoint[1]];
  if (bottom < viewBox[1] + halfHeight * UNCOVERED_RATIO) return null;
  return [(viewBox[0] + viewBox[2]) / 2, (top + bottom + halfHeight) / 2];
}

/**
 * Returns the point to center the view on so that tappedPoint stays visible when a side panel
 * narrows it by panelWidthPx around its center, or null when it stays visible anyway.
 */
export function findSideRevealCenter(tappedPoint, viewBox, panelWidthPx) {
  const remainingWidth = (viewBox[2] - viewBox[0] - panelWidthPx) * UNCOVERED_RATIO;
  const offsetX = tappedPoint[0] - (viewBox[0] + viewBox[2]) / 2;
  return 2 * Math.abs(offsetX) < remainingWidth
    ? null
    : [tappedPoint[0], (viewBox[1] + viewBox[3]) / 2];
}

/** Returns the callouts whose text or leader end is under point, at scale screen points per px. */
export function listTappedCallouts(callouts, point, scale) {
  const isWithin = (center, size) =>
    size.every(
      (length, axis) =>
        2 * Math.abs(point[axis] - center[axis]) * scale <= Math.max(length, MIN_HIT_SIZE),
    );
  return callouts.filter(({ point: textPoint, leaderPoint, text }) => {
    const lines = wrapText(text);
    const width = Math.max(...lines.map((line) => line.length)) * LABEL_CHARACTER_WIDTH;
    return (
      isWithin(textPoint, [width, lines.length * LINE_HEIGHT]) ||
      (leaderPoint !== null && isWithin(leaderPoint, [0, 0]))
    );
  });
}
