import { findMisplacedLayer } from '../../lib/rollPlot/findMisplacedLayer';
import { buildSampleProject } from '../../tests/support/buildProject';
import {
  ACROSS_JOIN,
  measureOnRollPlot,
  rollPlotId,
  SEWER_PROJECT,
  sumQuantities,
} from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { calibrateSheets } from '../scale/commands';
import { acceptRollPlotLayout, createRollPlot } from './commands';
import { getRollPlotLayout, listRollPlots } from './selectors';

const SCALE_FT_PER_PX = 20 / 72;

function doubleScales(project, sheetIds) {
  const calibrations = sheetIds.map((sheetId) => ({ sheetId, scaleFtPerPx: 2 * SCALE_FT_PER_PX }));
  return applyCommand(project, calibrateSheets, { calibrations });
}

function findMisplacedName(project) {
  return findMisplacedLayer(getRollPlotLayout(project, listRollPlots(project)[0]))?.sheet.name;
}

test('only the part of a span on the recalibrated sheet changes', () => {
  const project = doubleScales(measureOnRollPlot('length', ACROSS_JOIN), ['C-302']);

  expect(sumQuantities(project)).toBeCloseTo(200 + 2 * 120);
});

test.each(['C-301', 'C-302'])('a new scale on %s reports its joins', (sheetId) => {
  expect(findMisplacedName(doubleScales(SEWER_PROJECT, [sheetId]))).toBe(sheetId);
});

test('the same new scale on every sheet keeps the joins closed', () => {
  expect(findMisplacedName(doubleScales(SEWER_PROJECT, ['C-301', 'C-302']))).toBeUndefined();
});

test('sheets that were never positioned have no joins to report', () => {
  const project = buildSampleProject((draft) =>
    createRollPlot(draft, { name: 'Site', sheetIds: ['C-301', 'C-302'] }),
  );

  expect(findMisplacedName(doubleScales(project, ['C-302']))).toBeUndefined();
});

test('accepting the layout clears the report', () => {
  const project = applyCommand(doubleScales(SEWER_PROJECT, ['C-302']), acceptRollPlotLayout, {
    rollPlotId,
  });

  expect(findMisplacedName(project)).toBeUndefined();
});
