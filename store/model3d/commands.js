import { AppError } from '../../lib/AppError';
import { DIMENSIONS_BY_KIND, KIND_BY_MEASUREMENT_TYPE } from '../../lib/model3d/solid';
import { listAffectedParts } from '../measurements/commands';
import { deleteRecord, getRecord, insertFrozenRecord, readSnapshot } from '../records';

const MAX_SIZE_FT = 2000;

export function assertValidSize(field, sizeFt) {
  if (!(sizeFt > 0 && sizeFt <= MAX_SIZE_FT))
    throw new AppError('invalidElementSize', `${field} ${sizeFt} is outside (0, ${MAX_SIZE_FT}]`, {
      field,
    });
}

/** Returns a Map from measurement id to its element, deleted or not. */
export function indexElementsByMeasurement(draft) {
  return new Map(
    Object.values(readSnapshot(draft.modelElements)).map((element) => [
      element.measurementId,
      element,
    ]),
  );
}

/** A measurement has one element, and it keeps its id, so that versions and estimate lines match it. */
export function putElement(draft, existingElement, fields) {
  if (!existingElement) return insertFrozenRecord(draft, 'modelElements', fields);
  Object.assign(getRecord(draft, 'modelElements', existingElement.id), fields, {
    id: existingElement.id,
    deletedAt: null,
  });
  return existingElement.id;
}

/**
 * Models takeoffs and returns the element ids. sizes is { height, thickness, diameter } in feet, of
 * which each kind takes its own. A pipe run that has a diameter keeps it.
 */
export function addModelElements(draft, { measurementIds, sizes, baseElevationFt = 0 }) {
  const elementsByMeasurement = indexElementsByMeasurement(draft);
  return listAffectedParts(draft, measurementIds).map((measurement) => {
    const kind = KIND_BY_MEASUREMENT_TYPE[measurement.type];
    if (!kind)
      throw new AppError('unsupportedElement', `type ${measurement.type} has no element kind`);
    const fields = {
      measurementId: measurement.id,
      kind,
      height: null,
      thickness: null,
      diameter: null,
      baseElevationFt,
    };
    for (const field of measurement.pipe?.diameterFt ? [] : DIMENSIONS_BY_KIND[kind]) {
      assertValidSize(field, sizes[field]);
      fields[field] = sizes[field];
    }
    return putElement(draft, elementsByMeasurement.get(measurement.id), fields);
  });
}

/** The parts of a takeoff that spans sheets are edited together. */
export function listSpanElementIds(draft, elementId) {
  const { measurementId } = getRecord(draft, 'modelElements', elementId);
  const parts = listAffectedParts(draft, [measurementId]);
  if (parts.length === 1) return [elementId];
  const elementsByMeasurement = indexElementsByMeasurement(draft);
  return parts.flatMap((part) => elementsByMeasurement.get(part.id)?.id ?? []);
}

/** field is 'height', 'thickness', 'diameter' or 'baseElevationFt', and value is in feet. */
export function setElementDimension(draft, { elementId, field, value }) {
  if (field !== 'baseElevationFt') assertValidSize(field, value);
  for (const id of listSpanElementIds(draft, elementId))
    getRecord(draft, 'modelElements', id)[field] = value ?? 0;
}

export function deleteModelElement(draft, { elementId }) {
  for (const id of listSpanElementIds(draft, elementId)) deleteRecord(draft, 'modelElements', id);
}
