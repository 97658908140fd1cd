import { buildSampleProject } from '../../tests/support/buildProject';
import { addMeasurement } from '../measurements/commands';
import { listTakeoffs, sumByUnit } from './selectors';

const LINE = [
  [0, 0],
  [180, 0],
];

test('the parts of a span are listed as one takeoff', () => {
  const project = buildSampleProject((draft) => {
    for (const sheetId of ['C-301', 'C-302'])
      addMeasurement(draft, { sheetId, type: 'length', points: LINE, spanId: 'span' });
  });

  expect(listTakeoffs(project).map(({ sheetName }) => sheetName)).toEqual(['C-301, C-302']);
});

test('feet and counts are totalled apart', () => {
  const project = buildSampleProject((draft) => {
    for (const type of ['length', 'count', 'pipe'])
      addMeasurement(draft, { sheetId: 'A-101', type, points: LINE });
  });

  expect(sumByUnit(listTakeoffs(project))).toEqual([
    { unit: 'ft', quantity: 20 },
    { unit: 'ea', quantity: 2 },
  ]);
});
