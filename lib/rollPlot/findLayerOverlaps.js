import { transformPoint } from '../geometry/affine';
import { intersectPolygons } from '../geometry/clipPolygons';
import { computeBoundingBox, computeDistance, doBoxesIntersect } from '../geometry/points';
import { subtractCutouts } from '../geometry/polygon';
import { computeDistanceToSegment, projectOntoSegment } from '../geometry/segments';
import { getOutlinePoints } from '../takeoff/quantities';
import { computeMeanWidth } from './computeMeanWidth';

/** How far apart two tracings of one thing can be, after a join and two placements by finger. */
const TOLERANCE_PX = 4;
const MIN_SHARED_LENGTH_PX = 3 * TOLERANCE_PX;

function listSegments(points) {
  return points.slice(1).map((end, index) => [points[index], end]);
}

/** Returns the length along which two segments run together. */
function computeSharedLength([start, end], [otherStart, otherEnd]) {
  const sharedEnds = [otherStart, otherEnd].map((point) => projectOntoSegment(point, start, end));
  const isAlongside = sharedEnds.every(
    (point) => computeDistanceToSegment(point, otherStart, otherEnd) <= TOLERANCE_PX,
  );
  return isAlongside ? computeDistance(...sharedEnds) : 0;
}

function doLinesOverlap(first, second) {
  const otherSegments = listSegments(second.points);
  let sharedLength = 0;
  for (const segment of listSegments(first.points)) {
    for (const otherSegment of otherSegments)
      sharedLength += computeSharedLength(segment, otherSegment);
  }
  return sharedLength >= MIN_SHARED_LENGTH_PX;
}

/** Two areas that meet at a join overlap by a sliver, so the overlap must have some width. */
function doAreasOverlap(first, second) {
  const [firstPolygons, secondPolygons] = [first, second].map(({ points, cutouts }) =>
    subtractCutouts(points, cutouts),
  );
  return intersectPolygons(firstPolygons, secondPolygons).some(
    (rings) => computeMeanWidth(rings) > TOLERANCE_PX / 2,
  );
}

function doCountsOverlap(first, second) {
  return first.points.some((point) =>
    second.points.some((other) => computeDistance(point, other) <= 2 * TOLERANCE_PX),
  );
}

const OVERLAP_TESTS = { ft: doLinesOverlap, 'sq ft': doAreasOverlap, ea: doCountsOverlap };

function toWorldShape(measurement, matrix) {
  const toWorld = (ring) => ring.map((point) => transformPoint(matrix, point));
  const points = toWorld(getOutlinePoints(measurement));
  const [minX, minY, maxX, maxY] = computeBoundingBox(points);
  return {
    measurement,
    points,
    cutouts: measurement.cutouts.map(toWorld),
    box: [minX - TOLERANCE_PX, minY - TOLERANCE_PX, maxX + TOLERANCE_PX, maxY + TOLERANCE_PX],
  };
}

function isDoubleCount(first, second) {
  const { groupId, unit, spanId } = first.measurement;
  const other = second.measurement;
  if (groupId !== other.groupId || unit !== other.unit || (spanId && spanId === other.spanId))
    return false;
  return doBoxesIntersect(first.box, second.box) && OVERLAP_TESTS[unit](first, second);
}

/** Returns the shapes on layer that reach into the page of otherLayer. */
function listShapesNear(layer, otherLayer, listShapes) {
  const pageBox = computeBoundingBox(otherLayer.pageOutline);
  return listShapes(layer).filter(({ box }) => doBoxesIntersect(box, pageBox));
}

/**
 * Returns the ids of the measurements that cover the same ground as one of their group on another
 * sheet. listMeasurements(sheetId) returns a sheet's measurements.
 */
export function findLayerOverlaps(layers, listMeasurements) {
  const shapesByLayer = new Map(
    layers.map((layer) => [
      layer,
      listMeasurements(layer.sheet.id)
        .filter(({ groupId }) => groupId)
        .map((measurement) => toWorldShape(measurement, layer.matrix)),
    ]),
  );
  const listShapes = (layer) => shapesByLayer.get(layer);
  const measurementIds = new Set();
  layers.forEach((layer, index) => {
    for (const otherLayer of layers.slice(index + 1)) {
      if (
        !doBoxesIntersect(
          computeBoundingBox(layer.pageOutline),
          computeBoundingBox(otherLayer.pageOutline),
        )
      )
        continue;
      const otherShapes = listShapesNear(otherLayer, layer, listShapes);
      for (const shape of listShapesNear(layer, otherLayer, listShapes)) {
        for (const otherShape of otherShapes.filter((other) => isDoubleCount(shape, other)))
          measurementIds.add(shape.measurement.id).add(otherShape.measurement.id);
      }
    }
  });
  return measurementIds;
}
