import { AppError } from '../AppError';
import { toLocalFeet } from '../geodesy/geodesics';
import { transformPoint } from '../geometry/affine';
import { computeDistance } from '../geometry/points';

export const MIN_CONTROL_COUNT = 2;
const MIN_SHEET_SPAN_PX = 10;
const MIN_GROUND_SPAN_FT = 1;
const MAX_GROUND_SPAN_FT = 50 * 5280;
/** Controls narrower than this fraction of their length leave the affine fit unconstrained. */
const MIN_WIDTH_RATIO = 0.02;

function computeCentroid(points) {
  return [0, 1].map((axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length);
}

/** Returns the sums of products [xx, xy, yx, yy] of two point lists about their centroids. */
function computeMoments(firstPoints, secondPoints) {
  const [firstCentroid, secondCentroid] = [firstPoints, secondPoints].map(computeCentroid);
  const sumProducts = (firstAxis, secondAxis) =>
    firstPoints.reduce(
      (sum, point, index) =>
        sum +
        (point[firstAxis] - firstCentroid[firstAxis]) *
          (secondPoints[index][secondAxis] - secondCentroid[secondAxis]),
      0,
    );
  return [sumProducts(0, 0), sumProducts(0, 1), sumProducts(1, 0), sumProducts(1, 1)];
}

function assertDistinct(points, minSpan, side) {
  points.forEach((point, second) => {
    const first = points.findIndex((other) => computeDistance(point, other) < minSpan);
    if (first < second) {
      throw new AppError(
        'controlsCoincident',
        `controls ${first} and ${second} are within ${minSpan} on the ${side}`,
        { firstNumber: first + 1, secondNumber: second + 1, side },
      );
    }
  });
}

function assertNotCollinear(points, side) {
  const [xx, xy, , yy] = computeMoments(points, points);
  if (xx * yy - xy * xy < (MIN_WIDTH_RATIO * (xx + yy)) ** 2) {
    throw new AppError('controlsCollinear', `controls are collinear on the ${side}`, { side });
  }
}

/** The sheet's y points down and north points up, so the rotation includes a reflection. */
function solveSimilarity(sheetPoints, groundPoints) {
  const [xx, , , yy] = computeMoments(sheetPoints, sheetPoints);
  const [xEast, xNorth, yEast, yNorth] = computeMoments(sheetPoints, groundPoints);
  const a = (xEast - yNorth) / (xx + yy);
  const b = (xNorth + yEast) / (xx + yy);
  return [a, b, b, -a];
}

function solveAffine(sheetPoints, groundPoints) {
  assertNotCollinear(sheetPoints, 'sheet');
  assertNotCollinear(groundPoints, 'map');
  const [xx, xy, , yy] = computeMoments(sheetPoints, sheetPoints);
  const [xEast, xNorth, yEast, yNorth] = computeMoments(sheetPoints, groundPoints);
  const [a, b, c, d] = [
    xEast * yy - yEast * xy,
    xNorth * yy - yNorth * xy,
    yEast * xx - xEast * xy,
    yNorth * xx - xNorth * xy,
  ].map((value) => value / (xx * yy - xy * xy));
  if (a * d - b * c >= 0)
    throw new AppError('controlsMirrored', 'the fitted transform mirrors the sheet');
  return [a, b, c, d];
}

/**
 * Fits controlPairs, each { sx, sy, lat, lng }: a similarity for two, a least-squares affine for
 * more. Returns { controls, transform }, where transform maps sheet pixels to feet east and north
 * of the first control.
 */
export function fitPlacement(controlPairs) {
  if (controlPairs.length < MIN_CONTROL_COUNT) {
    throw new AppError(
      'tooFewControls',
      `controlPairs length ${controlPairs.length} < ${MIN_CONTROL_COUNT}`,
    );
  }
  const origin = [controlPairs[0].lng, controlPairs[0].lat];
  const sheetPoints = controlPairs.map(({ sx, sy }) => [sx, sy]);
  const groundPoints = controlPairs.map(({ lng, lat }) => toLocalFeet(origin, [lng, lat]));
  if (!groundPoints.every((point) => Math.hypot(...point) <= MAX_GROUND_SPAN_FT)) {
    throw new AppError('controlsTooFarApart', `controls span more than ${MAX_GROUND_SPAN_FT} ft`);
  }
  assertDistinct(sheetPoints, MIN_SHEET_SPAN_PX, 'sheet');
  assertDistinct(groundPoints, MIN_GROUND_SPAN_FT, 'map');

  const solve = controlPairs.length === MIN_CONTROL_COUNT ? solveSimilarity : solveAffine;
  const linearPart = solve(sheetPoints, groundPoints);
  const [east, north] = computeCentroid(groundPoints);
  const [x, y] = transformPoint([...linearPart, 0, 0], computeCentroid(sheetPoints));
  return { controls: controlPairs, transform: [...linearPart, east - x, north - y] };
}
