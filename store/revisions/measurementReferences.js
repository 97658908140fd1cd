import { getRecord, listAllRecords, readSnapshot } from '../records';

/** Points estimate lines and 3D elements at other measurements. newIds maps old ids to new ones. */
export function replaceMeasurementReferences(draft, newIds) {
  for (const line of Object.values(readSnapshot(draft.lineItems))) {
    line.quantitySources.forEach(({ kind, id }, index) => {
      if (kind === 'measurement' && newIds.has(id))
        getRecord(draft, 'lineItems', line.id).quantitySources[index].id = newIds.get(id);
    });
  }
  for (const { id, measurementId } of Object.values(readSnapshot(draft.modelElements))) {
    if (newIds.has(measurementId))
      getRecord(draft, 'modelElements', id).measurementId = newIds.get(measurementId);
  }
}

/** Points each reference to a measurement that an addendum carried at its newest copy. */
export function followCarriedMeasurements(draft) {
  const links = listAllRecords(
    { measurementLinks: readSnapshot(draft.measurementLinks) },
    'measurementLinks',
  );
  const copyIds = new Map(links.map((link) => [link.previousMeasurementId, link.measurementId]));
  const newestIds = new Map();
  for (const originalId of copyIds.keys()) {
    const ids = new Set([originalId]);
    // Iteration visits the ids that it adds, and ends at a cycle in imported data.
    for (const id of ids) if (copyIds.has(id)) ids.add(copyIds.get(id));
    newestIds.set(originalId, [...ids].at(-1));
  }
  if (newestIds.size > 0) replaceMeasurementReferences(draft, newestIds);
}
