import { Box3, Color } from 'three';
import { hasSameItems } from '../hasSameItems';
import { buildMesh } from './buildMesh';
import { getInvertDatum } from './solid';

/** Each batch is two draw calls: its faces and its edges. */
const MAX_BATCH_COUNT = 12;
const MIN_BATCH_SIZE = 64;
const FACE_WHITENESS = 0.3;
const WHITE = new Color('white');

function concatenateArrays(arrays) {
  const result = new Float32Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

function repeatColor(color, length) {
  const colors = new Float32Array(length);
  if (length > 0) color.toArray(colors);
  for (let filledLength = 3; filledLength < length; filledLength *= 2)
    colors.copyWithin(filledLength, 0, filledLength);
  return colors;
}

function createPart(solid, colorText, isHighlighted, invertDatum) {
  const { triangles, edges, bounds } = buildMesh(solid, invertDatum);
  const color = new Color(colorText);
  const faceColor = isHighlighted ? color : color.clone().lerp(WHITE, FACE_WHITENESS);
  const edgeColor = isHighlighted ? color.clone().multiplyScalar(0.3) : color;
  return {
    id: solid.id,
    triangles,
    edges,
    bounds,
    triangleColors: repeatColor(faceColor, triangles.length),
    edgeColors: repeatColor(edgeColor, edges.length),
  };
}

function createBatch(parts) {
  const concatenateField = (field) => concatenateArrays(parts.map((part) => part[field]));
  const bounds = parts.reduce((box, part) => box.union(part.bounds), new Box3());
  return {
    parts,
    bounds,
    triangles: concatenateField('triangles'),
    triangleColors: concatenateField('triangleColors'),
    edges: concatenateField('edges'),
    edgeColors: concatenateField('edgeColors'),
  };
}

/** Returns the id of the solid that owns vertexIndex in the batch's 'triangles' or 'edges'. */
export function findBatchSolidId(batch, field, vertexIndex) {
  let vertexCount = 0;
  return batch.parts.find((part) => {
    vertexCount += part[field].length / 3;
    return vertexIndex < vertexCount;
  }).id;
}

/**
 * Returns listBatches(solids, getHighlightColor), which merges solids into a few vertex arrays.
 * Only a changed solid is meshed again, and a batch without one keeps its identity.
 */
export function createMeshBatcher() {
  const entriesBySolid = new WeakMap();
  let batches = [];

  function getPart(solid, highlightColor, invertDatum) {
    const datum = solid.inverts ? invertDatum : 0;
    const entry = entriesBySolid.get(solid);
    if (entry && entry.highlightColor === highlightColor && entry.datum === datum)
      return entry.part;
    const part = createPart(solid, highlightColor ?? solid.color, Boolean(highlightColor), datum);
    entriesBySolid.set(solid, { highlightColor, datum, part });
    return part;
  }

  return function listBatches(solids, getHighlightColor) {
    const invertDatum = getInvertDatum(solids);
    const parts = solids.map((solid) => getPart(solid, getHighlightColor(solid), invertDatum));
    const batchSize =
      MIN_BATCH_SIZE * Math.ceil(Math.max(1, parts.length) / (MIN_BATCH_SIZE * MAX_BATCH_COUNT));
    batches = Array.from({ length: Math.ceil(parts.length / batchSize) }, (_, index) => {
      const batchParts = parts.slice(index * batchSize, (index + 1) * batchSize);
      const previousParts = batches[index]?.parts;
      const isUnchanged = previousParts && hasSameItems(previousParts, batchParts);
      return isUnchanged ? batches[index] : createBatch(batchParts);
    });
    return batches;
  };
}
