import { getBoxCorners } from '../../lib/geometry/points';
import { applyCommand } from '../../store/applyCommand';
import { addMeasurement } from '../../store/measurements/commands';
import { getRecord } from '../../store/records';
import { buildProject, insertSheet } from './buildProject';

export const REVIEWED_AT = '2027-01-05T12:00:00.000Z';
export const SQUARE = { type: 'area', points: getBoxCorners([0, 0, 100, 100]) };
export const LINE = {
  type: 'length',
  points: [
    [0, 0],
    [250, 0],
  ],
};
export const PIPE = {
  type: 'pipe',
  points: [
    [0, 0],
    [100, 0],
    [100, 100],
  ],
};

/** The measurements get the ids m0, m1… on sheets at 0.1 ft per px. */
export function buildTakeoffProject(...measurements) {
  return buildProject((draft) => {
    for (const name of ['A-101', 'A-102']) insertSheet(draft, { name, scaleFtPerPx: 0.1 });
    measurements.forEach((fields, index) =>
      addMeasurement(draft, { id: `m${index}`, sheetId: 'A-101', ...fields }),
    );
  });
}

export const getFirstMeasurement = (project) => getRecord(project, 'measurements', 'm0');
export const editFirstMeasurement = (project, command, input) =>
  applyCommand(project, command, { measurementId: 'm0', ...input });
export const matchErrorCode = (code) => expect.objectContaining({ code });
