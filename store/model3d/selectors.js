import { isSameSolid } from '../../lib/model3d/compareSolids';
import { createSolid, KIND_BY_MEASUREMENT_TYPE } from '../../lib/model3d/solid';
import { listLineItems } from '../estimate/selectors';
import { listCurrentMeasurements } from '../measurements/selectors';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';

const getSolid = memoizeByReference(createSolid);
const indexById = memoizeByReference(
  (records) => new Map(records.map((record) => [record.id, record])),
);

const resolveSolids = memoizeByReference((elementsById, measurements, sheetsById, groupsById) => {
  const elements = listActiveRecords(elementsById);
  const measurementsById = elements.length > 0 && indexById(measurements);
  const solids = [];
  for (const element of elements) {
    const measurement = measurementsById.get(element.measurementId);
    if (!measurement) continue;
    const group = groupsById[measurement.groupId];
    const solid = getSolid(
      element,
      measurement,
      sheetsById[measurement.sheetId],
      group?.deletedAt ? undefined : group,
    );
    // A pipe whose run has lost its diameter has no shape until one is set again.
    if (solid.kind !== 'pipe' || solid.diameter) solids.push(solid);
  }
  return solids;
});

/** Returns the model's elements whose takeoffs are current, as solids. */
export function listSolids(project) {
  return resolveSolids(
    project.modelElements,
    listCurrentMeasurements(project),
    project.sheets,
    project.groups,
  );
}

const filterUnmodeled = memoizeByReference((measurements, solids) => {
  const modeledIds = new Set(solids.map((solid) => solid.measurementId));
  return measurements.filter(
    ({ id, type }) => KIND_BY_MEASUREMENT_TYPE[type] && !modeledIds.has(id),
  );
});

/** Returns the lengths, areas and pipe runs that are not in the model. */
export function listUnmodeledMeasurements(project) {
  return filterUnmodeled(listCurrentMeasurements(project), listSolids(project));
}

/** Returns the lines linked to solid or to its 3D group. The array is new on each call. */
export function listLinesUsingSolid(project, solid) {
  const isSource = ({ kind, id }) =>
    (kind === 'modelElement' && id === solid.id) || (kind === 'modelGroup' && id === solid.groupId);
  return listLineItems(project).filter(
    (line) => line.quantityMode === 'takeoff' && line.quantitySources.some(isSource),
  );
}

const sortNewestFirst = memoizeByReference((versions) =>
  [...versions].reverse().sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
);

export function listModelVersions(project) {
  return sortNewestFirst(listActiveRecords(project.modelVersions));
}

const isSameModel = memoizeByReference((version, solids) => {
  if (version.elements.length !== solids.length) return false;
  const savedById = indexById(version.elements);
  return solids.every(
    (solid) => savedById.has(solid.id) && isSameSolid(savedById.get(solid.id), solid),
  );
});

/** Returns the newest version that equals the current model, or null. */
export function findCurrentVersion(project) {
  return (
    listModelVersions(project).find((version) => isSameModel(version, listSolids(project))) ?? null
  );
}
