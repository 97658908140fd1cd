import { computeDistance } from '../geometry/points';
import { isSimplePolygon } from '../geometry/polygon';
import { getScaleAtPoint } from '../scale/getScaleAtPoint';
import { formatCount } from '../units/formatNumber';
import { formatLength, formatQuantity } from '../units/formatQuantity';
import { getDrawingShape, hasNewPoints, isArcPending, isNoteTool } from './drawing';
import { computePerimeterFt } from './measurementVariables';
import { getFittingCount } from './pipe';
import { computeQuantity, getOutlinePoints, UNIT_BY_TYPE } from './quantities';

const FIRST_POINT_HINTS = {
  length: 'Tap the first point',
  pipe: 'Tap where the run starts',
  area: 'Tap the first corner',
  cutout: 'Tap the cutout’s first corner',
  count: 'Tap each item',
  label: 'Tap where the label goes',
  callout: 'Tap what the callout points to',
};

/** Returns the instruction for the next point, or null when the shape needs none. */
function getHint(drawing) {
  const { tool, mode, points } = drawing;
  if (points.length === 0 || tool === 'count') return FIRST_POINT_HINTS[tool];
  if (isNoteTool(tool)) return 'Tap where the text goes';
  if (mode === 'rectangle') return 'Tap the opposite corner';
  if (isArcPending(drawing)) return 'Tap the end of the arc';
  if (mode === 'arc') return 'Tap a point on the arc';
  return hasNewPoints(drawing) ? null : 'Tap to continue from the last point';
}

/** Returns the measurement that saving drawing would give, or null while an area is not valid. */
function previewMeasurement(drawing, target) {
  const shape = getDrawingShape(drawing);
  const isValid = shape.type !== 'area' || isSimplePolygon(getOutlinePoints(shape));
  if (drawing.tool !== 'cutout')
    return isValid ? { cutouts: [], multiplier: 1, ...target, ...shape } : null;
  return isValid ? { ...target, cutouts: [...target.cutouts, getOutlinePoints(shape)] } : target;
}

function describeDetail(measurement, sheet, units) {
  if (measurement?.type === 'area')
    return `Perimeter ${formatLength(computePerimeterFt(measurement, sheet), units)}`;
  if (measurement?.type === 'pipe') return formatCount(getFittingCount(measurement), 'fitting');
  return 'Tap the next point';
}

/** Returns the { caption, quantityText } of the drawing bar. target is the drawing's, or null. */
export function describeDrawing(drawing, target, sheet, units) {
  const hint = getHint(drawing);
  if (isNoteTool(drawing.tool)) return { caption: hint, quantityText: null };
  const measurement = previewMeasurement(drawing, target);
  const quantity =
    measurement?.points.length > 0
      ? computeQuantity(measurement, getScaleAtPoint(sheet, measurement.points[0]))
      : 0;
  const isOpenArea = !measurement && drawing.points.length > 3;
  return {
    caption:
      hint ??
      (isOpenArea ? 'Can’t close the area from here' : describeDetail(measurement, sheet, units)),
    quantityText: isOpenArea
      ? '–'
      : formatQuantity(quantity, UNIT_BY_TYPE[getDrawingShape(drawing).type], units),
  };
}

/** Returns the length in feet of the straight segment that was placed last, or null. */
export function getLastSegmentFt({ points, arcIndexes }, sheet) {
  if (points.length < 2 || arcIndexes.includes(points.length - 2)) return null;
  return computeDistance(points.at(-2), points.at(-1)) * getScaleAtPoint(sheet, points[0]);
}
