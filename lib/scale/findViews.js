import { createInkGrid } from './createInkGrid';
import { findViewTitles } from './findViewTitles';

// A view is drawn above its title. It reaches up to the next title and sideways to the emptiest
// gutter before its neighbor, and then shrinks to its own ink. Limits are in ink grid cells.

const TITLE_MARGIN = 2;
const ROW_TOLERANCE = 8;
const COLUMN_TOLERANCE = 20;
/** A blank band this wide separates a view from the notes or other views around it. */
const MIN_SEPARATION = 12;

/** A title block starts at a rule this far to the right and this tall, as shares of the sheet. */
const TITLE_BLOCK_SHARE = 0.8;

/** Returns the x where the drawing area ends: the title block's rule, or the sheet's edge. */
function findDrawingRight({ widthPx, heightPx, segments: { coordinates } }) {
  let right = widthPx;
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const [startX, startY, endX, endY] = coordinates.subarray(offset, offset + 4);
    const isTall = Math.abs(endY - startY) > TITLE_BLOCK_SHARE * heightPx;
    if (isTall && Math.abs(endX - startX) < 1 && startX > TITLE_BLOCK_SHARE * widthPx)
      right = Math.min(right, startX);
  }
  return right;
}

function findTop(title, titles, cellSizePx) {
  const [left, top, right] = title.box;
  const slackPx = COLUMN_TOLERANCE * cellSizePx;
  const bottoms = titles
    .filter(
      ({ box }) =>
        box[3] < top - ROW_TOLERANCE * cellSizePx &&
        box[0] < right + slackPx &&
        box[2] > left - slackPx,
    )
    .map(({ box }) => box[3] + TITLE_MARGIN * cellSizePx);
  return Math.max(0, ...bottoms);
}

/** Returns the x of the least inked column between two views, the rightmost of equals. */
function findGutter(leftView, rightView, { cellSizePx, measureInk }) {
  const top = Math.max(leftView.top, rightView.top);
  const bottom = Math.min(leftView.bottom, rightView.bottom);
  let gutter = { x: rightView.title.box[0], inkCount: Infinity };
  for (let x = rightView.title.box[0] - cellSizePx; x > leftView.title.box[2]; x -= cellSizePx) {
    const inkCount = measureInk([x - cellSizePx, top, x + cellSizePx, bottom]);
    if (inkCount < gutter.inkCount) gutter = { x, inkCount };
  }
  return gutter.x;
}

function findSides(view, views, inkGrid, drawingRight) {
  const neighbors = views.filter(
    (other) =>
      Math.min(view.bottom, other.bottom) - Math.max(view.top, other.top) >
      ROW_TOLERANCE * inkGrid.cellSizePx,
  );
  const getTitleLeft = ({ title }) => title.box[0];
  const leftGutters = neighbors
    .filter((other) => getTitleLeft(other) < getTitleLeft(view))
    .map((other) => findGutter(other, view, inkGrid));
  const rightGutters = neighbors
    .filter((other) => getTitleLeft(other) > getTitleLeft(view))
    .map((other) => findGutter(view, other, inkGrid));
  return [Math.max(0, ...leftGutters), Math.min(drawingRight, ...rightGutters)];
}

/** Returns the position where ink ends, scanning one axis of box (0 is x, 1 is y) from start. */
function findInkEnd(box, axis, start, limit, { cellSizePx, measureInk }) {
  const stepPx = Math.sign(limit - start) * cellSizePx;
  let inkEnd = null;
  for (let position = start; (limit - position) * stepPx > 0; position += stepPx) {
    const band = [...box];
    band[axis] = Math.min(position, position + stepPx);
    band[axis + 2] = Math.max(position, position + stepPx);
    if (measureInk(band) > 0) inkEnd = position;
    else if (inkEnd !== null && (position - inkEnd) / stepPx >= MIN_SEPARATION)
      return inkEnd + (stepPx * MIN_SEPARATION) / 2;
  }
  return limit;
}

function shrinkToInk([left, top, right, bottom], titleBox, inkGrid) {
  const titleTop = titleBox[1] - ROW_TOLERANCE * inkGrid.cellSizePx;
  const inkTop = findInkEnd([left, top, right, bottom], 1, Math.max(top, titleTop), top, inkGrid);
  const box = [left, inkTop, right, titleTop];
  const titleMiddle = (titleBox[0] + titleBox[2]) / 2;
  const inkLeft = findInkEnd(
    [left, inkTop, right, bottom],
    0,
    Math.max(left, titleMiddle),
    left,
    inkGrid,
  );
  return [
    inkLeft,
    inkTop,
    findInkEnd(box, 0, Math.min(right, titleMiddle), right, inkGrid),
    bottom,
  ];
}

/**
 * Returns { name, scaleFtPerPx, box } for each view with a printed scale.
 * page is { widthPx, heightPx, textItems, segments }.
 */
export function findViews(page) {
  const drawingRight = findDrawingRight(page);
  const titles = findViewTitles(page.textItems).filter(({ box }) => box[0] < drawingRight);
  if (titles.length === 0) return [];
  const inkGrid = createInkGrid(page);
  const views = titles.map((title) => ({
    title,
    top: findTop(title, titles, inkGrid.cellSizePx),
    bottom: title.box[3] + TITLE_MARGIN * inkGrid.cellSizePx,
  }));
  return views
    .filter(({ title }) => title.scaleFtPerPx !== null)
    .map((view) => {
      const [left, right] = findSides(view, views, inkGrid, drawingRight);
      return {
        ...view.title,
        box: shrinkToInk([left, view.top, right, view.bottom], view.title.box, inkGrid),
      };
    });
}
