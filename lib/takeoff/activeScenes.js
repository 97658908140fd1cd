import { interpolatePoint } from '../geometry/points';
import { isSimplePolygon } from '../geometry/polygon';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';
import { formatDimension, formatQuantity } from '../units/formatQuantity';
import { getLastSegmentFt } from './describeDrawing';
import { getDrawingShape, isClosedTool, isNoteTool } from './drawing';
import { getLabelPoint } from './getLabelPoint';
import { EMPTY_SCENE, NOTE_COLOR } from './markupScene';
import { computeQuantity, getOutlinePoints } from './quantities';

// The small scenes that are drawn above the stored takeoffs and change during a gesture.

const SELECTED_WIDTH = 4;
const LABEL_OFFSET_Y = -24;

/** stamp applies to a count. */
export function buildDrawingScene(drawing, { sheet, color, stamp, units }) {
  const { tool, points } = drawing;
  const markers = points.map((point) => ({
    point,
    color,
    kind: tool === 'count' ? stamp : 'handle',
  }));
  if (tool === 'count' || points.length < 2) return { ...EMPTY_SCENE, markers };

  const outline = getOutlinePoints(getDrawingShape(drawing));
  const shapes = [{ points: outline, color }];
  if (isClosedTool(tool))
    shapes.push({ points: outline, color, isClosed: true, isDashed: true, isFilled: true });
  const segmentFt = isNoteTool(tool) ? null : getLastSegmentFt(drawing, sheet);
  if (!segmentFt) return { shapes, markers, labels: [] };
  const point = interpolatePoint(points.at(-2), points.at(-1), 0.5);
  return {
    shapes,
    markers,
    labels: [
      {
        point,
        text: formatDimension(segmentFt, units),
        color: NOTE_COLOR,
        offsetY: LABEL_OFFSET_Y,
      },
    ],
  };
}

function listOutlineShapes(measurement, style) {
  if (measurement.type === 'count') return [];
  return [getOutlinePoints(measurement), ...measurement.cutouts].map((points) => ({
    points,
    isClosed: measurement.type === 'area',
    ...style,
  }));
}

/** activeHandle, which may be null, is drawn solid. A pipe run's points are numbered. */
export function buildSelectionScene(measurement, { handles, activeHandle, color }) {
  const getKind = (handle) => {
    if (handle.role === 'insert') return 'plus';
    return handle === activeHandle ? 'circle' : 'handle';
  };
  const numberedPoints = measurement.type === 'pipe' ? measurement.points : [];
  return {
    shapes: listOutlineShapes(measurement, { color, width: SELECTED_WIDTH }),
    markers: handles.map((handle) => ({
      point: handle.point,
      color: handle === activeHandle ? NOTE_COLOR : color,
      kind: getKind(handle),
    })),
    labels: numberedPoints.map((point, index) => ({
      point,
      text: String(index + 1),
      color: NOTE_COLOR,
      // Below the vertex, since a count of the same manholes has its label above.
      offsetY: -LABEL_OFFSET_Y,
    })),
  };
}

/** Shows measurement as a drag would leave it, with its new quantity while it is valid. */
export function buildDragScene(measurement, { sheet, color, units }) {
  const { type, points, cutouts, unit } = measurement;
  const outline = getOutlinePoints(measurement);
  const isValid = type !== 'area' || [outline, ...cutouts].every(isSimplePolygon);
  const text = isValid
    ? formatQuantity(computeQuantity(measurement, getScaleAtPoint(sheet, points[0])), unit, units)
    : 'Crosses itself';
  return {
    shapes: listOutlineShapes(measurement, { color, isDashed: true }),
    markers: points.map((point) => ({ point, color, kind: 'handle' })),
    labels: [
      { point: getLabelPoint(type, [outline]), text, color: NOTE_COLOR, offsetY: LABEL_OFFSET_Y },
    ],
  };
}
