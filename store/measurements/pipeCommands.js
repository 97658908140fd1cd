import { AppError } from '../../lib/AppError';
import { getPipe } from '../../lib/takeoff/pipe';
import { getRecord, readSnapshot } from '../records';
import { listAffectedParts, updateMeasurement } from './commands';

function changePipe(draft, measurement, pipeChanges) {
  updateMeasurement(draft, {
    measurementId: measurement.id,
    changes: { pipe: { ...getPipe(measurement), ...pipeChanges } },
  });
}

/** Sets the diameter of every part of the run. diameterFt may be null. */
export function setPipeDiameter(draft, { measurementId, diameterFt }) {
  if (diameterFt !== null && !(diameterFt > 0))
    throw new AppError('invalidDiameter', `diameterFt ${diameterFt} <= 0`);
  for (const part of listAffectedParts(draft, [measurementId]))
    changePipe(draft, part, { diameterFt });
}

/** fittingCount is that of the whole run, or null. A span's other parts then count none. */
export function setFittingCountOverride(draft, { measurementId, fittingCount }) {
  if (fittingCount !== null && !(Number.isInteger(fittingCount) && fittingCount >= 0)) {
    throw new AppError(
      'invalidFittingCount',
      `fittingCount ${fittingCount} is not an integer >= 0`,
    );
  }
  for (const part of listAffectedParts(draft, [measurementId])) {
    const fittingCountOverride =
      fittingCount === null || part.id === measurementId ? fittingCount : 0;
    changePipe(draft, part, { fittingCountOverride });
  }
}

/** changes may hold isStructure, depthFt, rimFt and invertFt. */
export function updatePipeVertex(draft, { measurementId, index, changes }) {
  const measurement = readSnapshot(getRecord(draft, 'measurements', measurementId));
  const { vertices } = getPipe(measurement);
  const { depthFt, rimFt, invertFt } = Object.assign(vertices[index], changes);
  if (depthFt < 0) throw new AppError('negativeAmount', `depthFt ${depthFt} < 0`);
  if (rimFt !== null && invertFt !== null && invertFt > rimFt) {
    throw new AppError('invertAboveRim', `invertFt ${invertFt} > rimFt ${rimFt}`);
  }
  changePipe(draft, measurement, { vertices });
}
