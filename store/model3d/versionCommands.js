import { parseName } from '../../lib/parseName';
import { updateMeasurement } from '../measurements/commands';
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertFrozenRecord,
  listActiveRecords,
  readSnapshot,
} from '../records';
import { listCurrentSheets } from '../sheets/selectors';
import { indexElementsByMeasurement, putElement } from './commands';
import { listSolids } from './selectors';

function encodeShape({ points, arcIndexes, cutouts, pipe, multiplier, manualQty }) {
  return JSON.stringify({ points, arcIndexes, cutouts, pipe, multiplier, manualQty });
}

/** Returns the version's id. */
export function saveModelVersion(draft, { name }) {
  const project = readSnapshot(draft);
  const elements = listSolids(project).map((solid) => ({
    ...solid,
    shapeJson: encodeShape(getRecord(project, 'measurements', solid.measurementId)),
  }));
  return insertFrozenRecord(draft, 'modelVersions', {
    projectId: project.info.id,
    name: parseName(name),
    elements,
  });
}

export function renameModelVersion(draft, { versionId, name }) {
  getRecord(draft, 'modelVersions', versionId).name = parseName(name);
}

export function deleteModelVersion(draft, { versionId }) {
  deleteRecord(draft, 'modelVersions', versionId);
}

/**
 * Returns what restoring version does: [{ saved, measurement, isTakeoffChanged }]. measurement is
 * null where the takeoff is purged or its sheet is gone. The shape of a takeoff that an addendum
 * carried to a new sheet, or that spans sheets, stays as it is now.
 */
export function planRestore(project, version) {
  const currentSheetIds = new Set(listCurrentSheets(project).map(({ id }) => id));
  return version.elements.map((saved) => {
    const measurementId = project.modelElements[saved.id]?.measurementId ?? saved.measurementId;
    const measurement = findRecord(project, 'measurements', measurementId);
    if (!currentSheetIds.has(measurement?.sheetId))
      return { saved, measurement: null, isTakeoffChanged: false };
    const isReshaped =
      measurement.sheetId === saved.sheetId &&
      !measurement.spanId &&
      encodeShape(measurement) !== saved.shapeJson;
    return {
      saved,
      measurement,
      isReshaped,
      isTakeoffChanged: isReshaped || measurement.deletedAt !== null,
    };
  });
}

/** Makes the model equal to a version. The model follows its takeoffs, so their shapes return too. */
export function restoreModelVersion(draft, { versionId }) {
  const project = readSnapshot(draft);
  const steps = planRestore(project, getRecord(project, 'modelVersions', versionId)).filter(
    ({ measurement }) => measurement,
  );
  const elementsByMeasurement = indexElementsByMeasurement(draft);
  const restoredIds = new Set();
  for (const { saved, measurement, isReshaped, isTakeoffChanged } of steps) {
    const { id, kind, height, thickness, baseElevationFt } = saved;
    const shape = JSON.parse(saved.shapeJson);
    if (isTakeoffChanged) getRecord(draft, 'measurements', measurement.id).deletedAt = null;
    if (isReshaped) updateMeasurement(draft, { measurementId: measurement.id, changes: shape });
    const runDiameter = (isReshaped ? shape : measurement).pipe?.diameterFt;
    const diameter = saved.diameter === runDiameter ? null : saved.diameter;
    restoredIds.add(
      putElement(draft, elementsByMeasurement.get(measurement.id), {
        id,
        measurementId: measurement.id,
        kind,
        height,
        thickness,
        diameter,
        baseElevationFt,
      }),
    );
  }
  for (const { id } of listActiveRecords(project.modelElements)) {
    if (!restoredIds.has(id)) deleteRecord(draft, 'modelElements', id);
  }
}
