import { multiplyMatrices, transformPoint } from '../../lib/geometry/affine';
import { getSheetMatrix } from './getSheetMatrix';
import { readFloats, withHeapBuffer } from './runtime';

const OBJECT_TYPES = { path: 2, form: 5 };
const SEGMENT_TYPES = { line: 0, bezier: 1, move: 2 };
const CURVE_STEP_COUNT = 6;
const WHITE_LEVEL = 254;

function evaluateBezier(controlPoints, fraction) {
  const rest = 1 - fraction;
  const weights = [rest ** 3, 3 * rest * rest * fraction, 3 * rest * fraction ** 2, fraction ** 3];
  const blendAxis = (axis) =>
    weights.reduce((sum, weight, index) => sum + weight * controlPoints[index][axis], 0);
  return [blendAxis(0), blendAxis(1)];
}

function readPath(pdfium, path, matrix, pointer, addSegment) {
  let subpathStart = null;
  let currentPoint = null;
  let controlPoints = [];
  const extendTo = (point, isCurve) => {
    addSegment(currentPoint, point, isCurve);
    currentPoint = point;
  };
  const pointCount = pdfium.FPDFPath_CountSegments(path);
  for (let index = 0; index < pointCount; index += 1) {
    const segment = pdfium.FPDFPath_GetPathSegment(path, index);
    pdfium.FPDFPathSegment_GetPoint(segment, pointer, pointer + 4);
    const point = transformPoint(matrix, readFloats(pdfium, pointer, 2));
    const type = pdfium.FPDFPathSegment_GetType(segment);
    if (type === SEGMENT_TYPES.move || currentPoint === null) {
      subpathStart = point;
      currentPoint = point;
    } else if (type === SEGMENT_TYPES.line) {
      extendTo(point, false);
    } else if (controlPoints.push(point) === 3) {
      const curve = [currentPoint, ...controlPoints];
      for (let step = 1; step <= CURVE_STEP_COUNT; step += 1)
        extendTo(evaluateBezier(curve, step / CURVE_STEP_COUNT), true);
      controlPoints = [];
    }
    if (pdfium.FPDFPathSegment_GetClose(segment)) extendTo(subpathStart, false);
  }
}

/** readColor is FPDFPageObj_GetFillColor or FPDFPageObj_GetStrokeColor. */
function isInkColor(pdfium, readColor, path, pointer) {
  // A pattern has no single color.
  if (!readColor(path, pointer, pointer + 4, pointer + 8, pointer + 12)) return true;
  const [red, green, blue, alpha] = pdfium.pdfium.HEAPU32.subarray(pointer / 4, pointer / 4 + 4);
  return alpha > 0 && Math.min(red, green, blue) < WHITE_LEVEL;
}

/** CAD programs put a white rectangle behind text. Its edges are not part of the drawing. */
function isPathVisible(pdfium, path, pointer) {
  pdfium.FPDFPath_GetDrawMode(path, pointer, pointer + 4);
  const [fillMode, isStroked] = pdfium.pdfium.HEAPU32.subarray(pointer / 4, pointer / 4 + 2);
  return (
    (isStroked !== 0 && isInkColor(pdfium, pdfium.FPDFPageObj_GetStrokeColor, path, pointer)) ||
    (fillMode !== 0 && isInkColor(pdfium, pdfium.FPDFPageObj_GetFillColor, path, pointer))
  );
}

function readObject(pdfium, object, parentMatrix, pointer, addSegment) {
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type !== OBJECT_TYPES.path && type !== OBJECT_TYPES.form) return;
  pdfium.FPDFPageObj_GetMatrix(object, pointer);
  const matrix = multiplyMatrices(parentMatrix, readFloats(pdfium, pointer, 6));
  if (type === OBJECT_TYPES.path) {
    if (isPathVisible(pdfium, object, pointer))
      readPath(pdfium, object, matrix, pointer, addSegment);
    return;
  }
  const childCount = pdfium.FPDFFormObj_CountObjects(object);
  for (let index = 0; index < childCount; index += 1) {
    readObject(pdfium, pdfium.FPDFFormObj_GetObject(object, index), matrix, pointer, addSegment);
  }
}

/**
 * Returns the page's visible vector drawing in sheet pixels. coordinates has startX, startY, endX, endY
 * for each segment, and curveFlags has 1 for each segment that is a chord of a curve.
 */
export function readSegments(pdfium, page) {
  const coordinates = [];
  const curveFlags = [];
  function addSegment(start, end, isCurve) {
    if (start[0] === end[0] && start[1] === end[1]) return;
    coordinates.push(start[0], start[1], end[0], end[1]);
    curveFlags.push(isCurve ? 1 : 0);
  }
  const sheetMatrix = getSheetMatrix(pdfium, page);
  const objectCount = pdfium.FPDFPage_CountObjects(page.handle);
  withHeapBuffer(pdfium, 24, (pointer) => {
    for (let index = 0; index < objectCount; index += 1) {
      readObject(
        pdfium,
        pdfium.FPDFPage_GetObject(page.handle, index),
        sheetMatrix,
        pointer,
        addSegment,
      );
    }
  });
  return { coordinates: Float32Array.from(coordinates), curveFlags: Uint8Array.from(curveFlags) };
}
