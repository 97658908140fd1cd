import { buildSampleProject } from '../../tests/support/buildProject';
import { addMeasurement } from '../measurements/commands';
import { listTakeoffs } from './selectors';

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
