import {
  ACROSS_JOIN,
  measureOnRollPlot,
  SEWER_PROJECT,
  toPoints,
} from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { addMeasurement } from '../measurements/commands';
import { getRollPlotScene } from './markupSelectors';
import { listRollPlots } from './selectors';

const listLabels = (project) =>
  getRollPlotScene(project, listRollPlots(project)[0], 'imperial').labels.map(({ text }) => text);

test('a span has one label with its total', () => {
  expect(listLabels(measureOnRollPlot('length', ACROSS_JOIN))).toEqual(['320.0 ft']);
});

test('a measurement outside the crop is omitted', () => {
  const project = applyCommand(SEWER_PROJECT, addMeasurement, {
    sheetId: 'C-301',
    type: 'length',
    points: toPoints([
      [0, 200],
      [50, 200],
    ]),
  });

  expect(listLabels(project)).toEqual([]);
});
