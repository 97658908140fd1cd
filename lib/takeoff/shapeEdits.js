import { AppError } from '../AppError';
import { interpolatePoint } from '../geometry/points';
import { getLabelPoint } from './getLabelPoint';
import { EMPTY_PIPE_VERTEX, getPipe } from './pipe';
import { getOutlinePoints, MIN_POINT_COUNT_BY_TYPE } from './quantities';

// A vertex is { cutoutIndex, index }, where cutoutIndex is null for the measurement's own points.
// Each edit returns the changes for updateMeasurement.

function spliceCopy(items, index, deleteCount, ...insertedItems) {
  return [...items.slice(0, index), ...insertedItems, ...items.slice(index + deleteCount)];
}

export function getRing(measurement, cutoutIndex) {
  return cutoutIndex === null ? measurement.points : measurement.cutouts[cutoutIndex];
}

function replaceRing(measurement, cutoutIndex, ring) {
  return cutoutIndex === null
    ? { points: ring }
    : { cutouts: spliceCopy(measurement.cutouts, cutoutIndex, 1, ring) };
}

function splicePipeVertices(measurement, ...spliceArguments) {
  if (measurement.type !== 'pipe') return {};
  const pipe = getPipe(measurement);
  return { pipe: { ...pipe, vertices: spliceCopy(pipe.vertices, ...spliceArguments) } };
}

function moveVertex(measurement, { cutoutIndex, index }, point) {
  return replaceRing(
    measurement,
    cutoutIndex,
    spliceCopy(getRing(measurement, cutoutIndex), index, 1, point),
  );
}

/** Inserts point so that it gets the vertex's index. */
export function insertVertex(measurement, { cutoutIndex, index }, point) {
  const changes = replaceRing(
    measurement,
    cutoutIndex,
    spliceCopy(getRing(measurement, cutoutIndex), index, 0, point),
  );
  if (cutoutIndex !== null) return changes;
  return {
    ...changes,
    ...splicePipeVertices(measurement, index, 0, EMPTY_PIPE_VERTEX),
    arcIndexes: measurement.arcIndexes.map((arcIndex) =>
      arcIndex >= index ? arcIndex + 1 : arcIndex,
    ),
  };
}

/** An arc that loses one of its three points becomes straight. A triangular cutout is removed. */
export function deleteVertex(measurement, { cutoutIndex, index }) {
  const ring = spliceCopy(getRing(measurement, cutoutIndex), index, 1);
  const minPointCount = MIN_POINT_COUNT_BY_TYPE[measurement.type];
  if (cutoutIndex !== null) {
    return ring.length < minPointCount
      ? deleteCutout(measurement, cutoutIndex)
      : replaceRing(measurement, cutoutIndex, ring);
  }
  if (ring.length < minPointCount) {
    throw new AppError('tooFewPoints', `${ring.length} points would remain`, { minPointCount });
  }
  const usesVertex = (arcIndex) =>
    [arcIndex - 1, arcIndex, (arcIndex + 1) % measurement.points.length].includes(index);
  return {
    points: ring,
    ...splicePipeVertices(measurement, index, 1),
    arcIndexes: measurement.arcIndexes
      .filter((arcIndex) => !usesVertex(arcIndex))
      .map((arcIndex) => (arcIndex > index ? arcIndex - 1 : arcIndex)),
  };
}

function deleteCutout(measurement, cutoutIndex) {
  return { cutouts: spliceCopy(measurement.cutouts, cutoutIndex, 1) };
}

export function translateShape({ points, cutouts }, [offsetX, offsetY]) {
  const translateRing = (ring) => ring.map(([x, y]) => [x + offsetX, y + offsetY]);
  return { points: translateRing(points), cutouts: cutouts.map(translateRing) };
}

export function getVertexHandleId({ cutoutIndex, index }) {
  return `vertex:${cutoutIndex}:${index}`;
}

function listRingHandles(measurement, cutoutIndex) {
  const ring = getRing(measurement, cutoutIndex);
  const arcIndexes = cutoutIndex === null ? measurement.arcIndexes : [];
  const createHandle = (role, index, point) => {
    const vertexId = getVertexHandleId({ cutoutIndex, index });
    return {
      id: role === 'vertex' ? vertexId : `before:${vertexId}`,
      role,
      cutoutIndex,
      index,
      point,
    };
  };
  return ring.flatMap((point, index) => {
    const nextPoint = ring[measurement.type === 'area' ? (index + 1) % ring.length : index + 1];
    const isOnArc = arcIndexes.includes(index) || arcIndexes.includes(index + 1);
    const vertexHandle = createHandle('vertex', index, point);
    if (measurement.type === 'count' || !nextPoint || isOnArc) return [vertexHandle];
    return [
      vertexHandle,
      createHandle('insert', index + 1, interpolatePoint(point, nextPoint, 0.5)),
    ];
  });
}

/**
 * Returns the handles that edit a shape, each { id, role, point, cutoutIndex, index }. role is
 * 'vertex', or 'insert' at the middle of a straight edge.
 */
export function listShapeHandles(measurement) {
  return [null, ...measurement.cutouts.keys()].flatMap((cutoutIndex) =>
    listRingHandles(measurement, cutoutIndex),
  );
}

/** Returns handles that move the whole shape: its vertices, to snap by, and its label point. */
export function listMoveHandles(measurement) {
  const labelPoint = getLabelPoint(measurement.type, [getOutlinePoints(measurement)]);
  const points =
    measurement.type === 'count' ? measurement.points : [labelPoint, ...measurement.points];
  return points.map((point, index) => ({ id: `move:${index}`, role: 'move', point }));
}

/** Returns the changes that dropping handle at point makes. */
export function applyHandleDrag(measurement, handle, point) {
  if (handle.role === 'vertex') return moveVertex(measurement, handle, point);
  if (handle.role === 'insert') return insertVertex(measurement, handle, point);
  return translateShape(measurement, [point[0] - handle.point[0], point[1] - handle.point[1]]);
}
