import { AppError } from '../AppError';
import { transformPoint } from '../geometry/affine';
import { intersectPolygons, subtractPolygons } from '../geometry/clipPolygons';
import {
  computeBoundingBox,
  computeDistance,
  doBoxesIntersect,
  interpolatePoint,
  removeRepeatedPoints,
} from '../geometry/points';
import { isPointInPolygon, isSimplePolygon, normalizeRing } from '../geometry/polygon';
import { findSegmentIntersection } from '../geometry/segments';
import { getLabelPoint } from '../takeoff/getLabelPoint';
import { computeMeanWidth } from './computeMeanWidth';
import { listEdges } from './layout';
import { computeDistanceToRing, sortLayersByDistance } from './listNearestLayers';

/** Shorter or narrower pieces are rounding noise along a join. */
const MIN_PIECE_LENGTH_PX = 0.01;

function createOffSheetError() {
  return new AppError('shapeOffSheets', 'part of the shape is on no layer of the roll plot');
}

/** A point in a gap between crops belongs to the nearest layer whose page is under it. */
function getOwnerLayer(layers, point) {
  const layer = sortLayersByDistance(layers, point).find(({ pageOutline }) =>
    isPointInPolygon(point, pageOutline),
  );
  if (!layer) throw createOffSheetError();
  return layer;
}

/** Returns the pieces of a segment as [{ layer, distance }], with the distance to each start. */
function listPieces(layers, start, end) {
  const length = computeDistance(start, end);
  const crossingDistances = layers
    .flatMap(({ outline, pageOutline }) => [...listEdges(outline), ...listEdges(pageOutline)])
    .map((edge) => findSegmentIntersection(start, end, ...edge))
    .filter(Boolean)
    .map((crossing) => computeDistance(start, crossing));
  const distances = [0, ...crossingDistances.sort((first, second) => first - second), length];
  return distances.slice(0, -1).flatMap((distance, index) => {
    const nextDistance = distances[index + 1];
    if (nextDistance - distance < 2 * MIN_PIECE_LENGTH_PX) return [];
    return {
      distance,
      layer: getOwnerLayer(
        layers,
        interpolatePoint(start, end, (distance + nextDistance) / 2 / length),
      ),
    };
  });
}

function splitPolyline(layers, points) {
  const parts = [];
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    for (const { layer, distance } of listPieces(layers, start, end)) {
      if (parts.length === 0) parts.push({ layer, points: [start] });
      if (layer === parts.at(-1).layer) continue;
      // A cut never falls on a vertex, so a bend on a join stays an interior vertex: a fitting.
      const cut = interpolatePoint(
        start,
        end,
        Math.max(distance, MIN_PIECE_LENGTH_PX) / computeDistance(start, end),
      );
      parts.at(-1).points.push(cut);
      parts.push({ layer, points: [cut] });
    }
    parts.at(-1)?.points.push(end);
  }
  if (parts.length === 0)
    throw new AppError('tooFewPoints', 'polyline has no length', { minPointCount: 2 });
  return parts;
}

/** Returns the length of the edges of partRing that a cut made, which are not on drawnRing. */
function computeCutLength(partRing, drawnRing) {
  return listEdges(partRing)
    .filter(
      (edge) =>
        computeDistanceToRing(interpolatePoint(...edge, 0.5), drawnRing) >= MIN_PIECE_LENGTH_PX,
    )
    .reduce((sum, edge) => sum + computeDistance(...edge), 0);
}

function isSignificant(rings) {
  return computeMeanWidth(rings) >= MIN_PIECE_LENGTH_PX;
}

/** Gives each of layers in turn what getRegion(layer) covers of polygons. Returns the rest too. */
function distributePolygons(polygons, layers, getRegion) {
  const pieces = [];
  let remainder = polygons;
  for (const layer of layers) {
    const region = [[getRegion(layer)]];
    for (const rings of intersectPolygons(remainder, region).filter(isSignificant))
      pieces.push({ layer, rings });
    remainder = subtractPolygons(remainder, region).filter(isSignificant);
  }
  return { pieces, remainder };
}

function splitPolygon(layers, points) {
  if (!isSimplePolygon(points))
    throw new AppError('polygonNotSimple', 'points do not form a simple polygon');
  const { pieces, remainder: gaps } = distributePolygons(
    [[points]],
    [...layers].reverse(),
    ({ outline }) => outline,
  );
  for (const gap of gaps) {
    const nearestLayers = sortLayersByDistance(layers, getLabelPoint('area', gap));
    const { pieces: gapPieces, remainder } = distributePolygons(
      [gap],
      nearestLayers,
      ({ pageOutline }) => pageOutline,
    );
    if (remainder.length > 0) throw createOffSheetError();
    pieces.push(...gapPieces);
  }
  if (pieces.length === 0) throw createOffSheetError();
  return pieces.map(({ layer, rings }) => {
    const [outerRing, ...cutouts] = rings.map(normalizeRing);
    return { layer, points: outerRing, cutouts, cutLength: computeCutLength(outerRing, points) };
  });
}

function splitPointSet(layers, points) {
  const owners = points.map((point) => getOwnerLayer(layers, point));
  return [...new Set(owners)].map((layer) => ({
    layer,
    points: points.filter((_, index) => owners[index] === layer),
  }));
}

const SPLITTERS = {
  length: splitPolyline,
  pipe: splitPolyline,
  area: splitPolygon,
  count: splitPointSet,
};

/**
 * Splits a shape drawn on a roll plot into [{ sheet, points, cutouts, joinLengthPx }], each in its
 * sheet's pixels. Ground that two sheets show belongs to the upper one only.
 */
export function splitShape(layers, { type, points }) {
  const box = computeBoundingBox(points);
  const nearLayers = layers.filter(({ pageOutline }) =>
    doBoxesIntersect(box, computeBoundingBox(pageOutline)),
  );
  const distinctPoints = type === 'count' ? points : removeRepeatedPoints(points);
  return SPLITTERS[type](nearLayers, distinctPoints).map(
    ({ layer, points: partPoints, cutouts = [], cutLength = 0 }) => {
      const toSheet = (ring) => ring.map((point) => transformPoint(layer.inverseMatrix, point));
      return {
        sheet: layer.sheet,
        points: toSheet(partPoints),
        cutouts: cutouts.map(toSheet),
        joinLengthPx: cutLength / layer.factor,
      };
    },
  );
}
