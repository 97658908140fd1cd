import {
  getMatrixScale,
  IDENTITY_MATRIX,
  invertMatrix,
  transformPoint,
} from '../../lib/geometry/affine';
import { computeBoundingBox, doBoxesIntersect, getBoxCorners } from '../../lib/geometry/points';
import { listTiles, selectLevel } from '../../lib/sheets/tilePyramid';

/** Screen points for each sheet pixel at the closest zoom. */
const MAX_SHEET_ZOOM = 16;
/** A tile may be enlarged slightly before the next level, with four times the pixels, is used. */
const MIN_TILE_DENSITY = 0.85;

export function getLayerMatrix(layer) {
  return layer.matrix ?? IDENTITY_MATRIX;
}

export function getLayerOutline({ sheet, clip }) {
  return clip ?? getBoxCorners([0, 0, sheet.widthPx, sheet.heightPx]);
}

function transformPoints(matrix, points) {
  return points.map((point) => transformPoint(matrix, point));
}

export function computeContentBox(layers) {
  if (layers.length === 0) return [0, 0, 1, 1];
  return computeBoundingBox(
    layers.flatMap((layer) => transformPoints(getLayerMatrix(layer), getLayerOutline(layer))),
  );
}

export function computeMaxScale(layers) {
  return (
    MAX_SHEET_ZOOM / Math.min(1, ...layers.map((layer) => getMatrixScale(getLayerMatrix(layer))))
  );
}

/**
 * Returns the tiles that layer needs for view ({ box, scale }), coarsest first: one of the whole
 * sheet, which shows while the others load, and then the sharp ones.
 */
export function listLayerTiles(layer, view, pixelRatio) {
  const matrix = getLayerMatrix(layer);
  const viewBox = computeBoundingBox(
    transformPoints(invertMatrix(matrix), getBoxCorners(view.box)),
  );
  const layerBox = computeBoundingBox(getLayerOutline(layer));
  if (!doBoxesIntersect(viewBox, layerBox)) return [];

  const box = viewBox.map((value, index) =>
    (index < 2 ? Math.max : Math.min)(value, layerBox[index]),
  );
  const level = selectLevel(
    layer.sheet,
    view.scale * getMatrixScale(matrix) * pixelRatio * MIN_TILE_DENSITY,
  );
  return (level > 0 ? [0, level] : [level]).flatMap((tileLevel) =>
    listTiles(layer.sheet, tileLevel, box),
  );
}
