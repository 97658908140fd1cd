import polygonClipping from 'polygon-clipping';
import { AppError } from '../AppError';
import { transformPoint } from '../geometry/affine';
import {
  computeBoundingBox,
  computeDistance,
  doBoxesIntersect,
  interpolatePoint,
  removeRepeatedPoints,
} from '../geometry/points';
import {
  computeMultiPolygonArea,
  isPointInPolygon,
  isSimplePolygon,
  normalizeRing,
} from '../geometry/polygon';
import { findSegmentIntersection } from '../geometry/segments';

/** Shorter pieces and smaller areas are rounding noise along a join. */
const MIN_PIECE_LENGTH_PX = 0.01;
const MIN_PIECE_AREA_PX = 0.5;

function createOffSheetError() {
  return new AppError('shapeOffSheets', 'part of the shape is on no layer of the roll plot');
}

/**
 * Returns [{ layer, polygon }] in the order that they claim ground: the visible outlines from the
 * top, then the whole pages, so that a shape can cross a gap between two crops.
 */
function listRegions(layers, points) {
  const box = computeBoundingBox(points);
  const topFirst = [...layers].reverse();
  return [
    ...topFirst.map((layer) => ({ layer, polygon: layer.outline })),
    ...topFirst.filter(({ clip }) => clip).map((layer) => ({ layer, polygon: layer.pageOutline })),
  ].filter(({ polygon }) => doBoxesIntersect(box, computeBoundingBox(polygon)));
}

function getOwnerLayer(regions, point) {
  const region = regions.find(({ polygon }) => isPointInPolygon(point, polygon));
  if (!region) throw createOffSheetError();
  return region.layer;
}

/** Returns the pieces of a segment as [{ layer, distance }], with the distance to each start. */
function listPieces(regions, start, end) {
  const length = computeDistance(start, end);
  const crossingDistances = regions
    .flatMap(({ polygon }) =>
      polygon.map((vertex, index) =>
        findSegmentIntersection(start, end, vertex, polygon[(index + 1) % polygon.length]),
      ),
    )
    .filter(Boolean)
    .map((crossing) => computeDistance(start, crossing));
  const distances = [0, ...crossingDistances.sort((first, second) => first - second), length];
  return distances.slice(0, -1).flatMap((distance, index) => {
    const nextDistance = distances[index + 1];
    if (nextDistance - distance < 2 * MIN_PIECE_LENGTH_PX) return [];
    return {
      distance,
      layer: getOwnerLayer(
        regions,
        interpolatePoint(start, end, (distance + nextDistance) / 2 / length),
      ),
    };
  });
}

function splitPolyline(regions, points) {
  const parts = [];
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    for (const { layer, distance } of listPieces(regions, start, end)) {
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

function splitPolygon(regions, points) {
  if (!isSimplePolygon(points))
    throw new AppError('polygonNotSimple', 'points do not form a simple polygon');
  const isSignificant = (rings) => computeMultiPolygonArea([rings]) >= MIN_PIECE_AREA_PX;
  const parts = [];
  let remainder = [[points]];
  for (const { layer, polygon } of regions) {
    for (const rings of polygonClipping.intersection(remainder, [polygon]).filter(isSignificant)) {
      const [outerRing, ...holeRings] = rings.map(normalizeRing);
      parts.push({ layer, points: outerRing, cutouts: holeRings });
    }
    remainder = polygonClipping.difference(remainder, [polygon]).filter(isSignificant);
  }
  if (remainder.length > 0 || parts.length === 0) throw createOffSheetError();
  return parts;
}

function splitPointSet(regions, points) {
  const owners = points.map((point) => getOwnerLayer(regions, point));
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
 * Splits a shape drawn on a roll plot into [{ sheet, points, cutouts }], each in its sheet's
 * pixels. Ground that two sheets show belongs to the upper one only.
 */
export function splitShape(layers, { type, points }) {
  const distinctPoints = type === 'count' ? points : removeRepeatedPoints(points);
  return SPLITTERS[type](listRegions(layers, points), distinctPoints).map(
    ({ layer, points: partPoints, cutouts = [] }) => {
      const toSheet = (ring) => ring.map((point) => transformPoint(layer.inverseMatrix, point));
      return { sheet: layer.sheet, points: toSheet(partPoints), cutouts: cutouts.map(toSheet) };
    },
  );
}
