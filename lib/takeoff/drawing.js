import { AppError } from '../AppError';
import { computeBoundingBox, computeDistance, getBoxCorners } from '../geometry/points';
import { doSegmentsTouch, isPointOnSegment } from '../geometry/segments';
import { isSimplePolygon } from '../geometry/polygon';
import { getScaleForShape } from '../scale/getScaleForShape';
import { flattenArcs, listCompleteArcIndexes } from './arcs';
import { MIN_POINT_COUNT_BY_TYPE } from './quantities';

// A drawing is a shape in progress:
// - tool: one of DRAWING_TOOLS. mode: how the next point is read, one of DRAWING_MODES.
// - points, arcIndexes: as in a measurement.
// - targetId: the measurement that is being continued or cut, else null.
// - fixedPointCount: the leading points that came from that measurement, which Undo keeps.

export const DRAWING_TOOLS = ['length', 'area', 'count', 'pipe', 'cutout', 'label', 'callout'];
export const DRAWING_MODES = ['line', 'rectangle', 'arc'];

const NOTE_POINT_COUNTS = { label: 1, callout: 2 };

export function createDrawing(tool, fields) {
  return {
    tool,
    mode: 'line',
    points: [],
    arcIndexes: [],
    targetId: null,
    fixedPointCount: 0,
    ...fields,
  };
}

/** Returns a drawing that extends a length, pipe run or count from its last point. */
export function createContinuation({ id, type, points, arcIndexes }) {
  return createDrawing(type, { points, arcIndexes, targetId: id, fixedPointCount: points.length });
}

export function isNoteTool(tool) {
  return tool in NOTE_POINT_COUNTS;
}

export function isClosedTool(tool) {
  return tool === 'area' || tool === 'cutout';
}

export function hasNewPoints(drawing) {
  return drawing.points.length > drawing.fixedPointCount;
}

/** True when the last point is the middle of an arc that has no end yet. */
export function isArcPending({ points, arcIndexes }) {
  return arcIndexes.includes(points.length - 1);
}

/** Returns the { type, points, arcIndexes } that a measuring tool's drawing would be saved as. */
export function getDrawingShape({ tool, points, arcIndexes }) {
  const isClosed = isClosedTool(tool);
  return {
    type: isClosed ? 'area' : tool,
    points,
    arcIndexes: listCompleteArcIndexes(points, arcIndexes, isClosed),
  };
}

export function hasEnoughPoints(drawing) {
  const minPointCount =
    NOTE_POINT_COUNTS[drawing.tool] ?? MIN_POINT_COUNT_BY_TYPE[getDrawingShape(drawing).type];
  return hasNewPoints(drawing) && drawing.points.length >= minPointCount;
}

/** Returns drawing with point added according to its mode, without validation. */
export function appendPoint(drawing, point) {
  const { mode, points, arcIndexes } = drawing;
  if (mode === 'rectangle' && points.length === 1) {
    return { ...drawing, points: getBoxCorners(computeBoundingBox([points[0], point])) };
  }
  const extended = { ...drawing, points: [...points, point] };
  if (isArcPending(drawing)) return { ...extended, mode: 'line' };
  if (mode === 'arc' && points.length > 0)
    return { ...extended, arcIndexes: [...arcIndexes, points.length] };
  return extended;
}

export function removeLastPoint(drawing) {
  const points = drawing.points.slice(0, -1);
  const arcIndexes = drawing.arcIndexes.filter((index) => index < points.length);
  return {
    ...drawing,
    points,
    arcIndexes,
    mode: isArcPending({ points, arcIndexes }) ? 'arc' : drawing.mode,
  };
}

/** Leaving arc mode before the arc has an end turns its middle point into a corner. */
export function setDrawingMode(drawing, mode) {
  return {
    ...drawing,
    mode,
    arcIndexes: listCompleteArcIndexes(drawing.points, drawing.arcIndexes, false),
  };
}

/** True when a segment of the open path, from firstIndex on, touches or retraces an earlier one. */
function doesPathCrossItself(path, firstIndex) {
  for (let index = Math.max(1, firstIndex); index < path.length - 1; index += 1) {
    const [previous, start, end] = path.slice(index - 1, index + 2);
    if (isPointOnSegment(end, previous, start) || isPointOnSegment(previous, start, end))
      return true;
    for (let earlier = 0; earlier < index - 1; earlier += 1) {
      if (doSegmentsTouch(start, end, path[earlier], path[earlier + 1])) return true;
    }
  }
  return false;
}

export function assertPointOnSheet([x, y], sheet) {
  if (x < 0 || y < 0 || x > sheet.widthPx || y > sheet.heightPx) {
    throw new AppError('pointOutsideSheet', `point [${x}, ${y}] is outside sheet ${sheet.id}`);
  }
}

/**
 * Returns { drawing, isComplete } after a point is placed on sheet. isComplete means that no
 * further point is expected. Throws when the point makes the shape invalid. An area's closing edge
 * is not checked yet, because a concave outline crosses it on the way.
 */
export function placePoint(drawing, point, sheet) {
  const { tool, mode, points } = drawing;
  assertPointOnSheet(point, sheet);
  const isAt = (other) => other !== undefined && computeDistance(other, point) === 0;
  if (isAt(points.at(-1))) return { drawing, isComplete: false };
  if (isClosedTool(tool) && points.length >= 3 && isAt(points[0]))
    return { drawing, isComplete: true };

  const next = appendPoint(drawing, point);
  if (isNoteTool(tool)) return { drawing: next, isComplete: hasEnoughPoints(next) };
  if (tool === 'count') return { drawing: next, isComplete: false };

  const isRectangle = mode === 'rectangle' && points.length === 1;
  if (isRectangle && !isSimplePolygon(next.points)) {
    throw new AppError('flatRectangle', 'the two corners share an x or a y coordinate');
  }
  const path = flattenArcs(next.points, next.arcIndexes, false);
  const firstNewIndex = flattenArcs(points, drawing.arcIndexes, false).length - 2;
  if (isClosedTool(tool) && doesPathCrossItself(path, firstNewIndex)) {
    throw new AppError('polygonNotSimple', `point [${point}] makes the outline cross itself`);
  }
  // Throws when the path crosses the edge of a scale region.
  getScaleForShape(sheet, { type: 'length', points: path });
  return { drawing: next, isComplete: isRectangle };
}
