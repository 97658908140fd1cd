import { getBoxCorners } from '../../lib/geometry/points';
import {
  ACROSS_JOIN,
  listPipeStations,
  measureOnRollPlot,
  rollPlotId,
  SEWER_PROJECT,
  sumQuantities,
  toPoints,
} from '../../tests/support/sewerRollPlot';
import { applyCommand } from '../applyCommand';
import { listCurrentMeasurements } from '../measurements/selectors';
import { addRollPlotSheets, cropRollPlotSheet, setEdgeOffsets } from './commands';

test('a length crosses a gap between two crops', () => {
  const project = applyCommand(SEWER_PROJECT, cropRollPlotSheet, {
    rollPlotId,
    sheetId: 'C-301',
    points: toPoints(getBoxCorners([0, -150, 495, 150])),
  });

  expect(sumQuantities(measureOnRollPlot('length', ACROSS_JOIN, project))).toBeCloseTo(320);
});

test.each([
  ['length', listPipeStations(300, 1100)],
  ['area', getBoxCorners([300, 0, 1100, 10])],
])('rejects a %s across a gap between pages', (type, stations) => {
  const project = applyCommand(SEWER_PROJECT, setEdgeOffsets, {
    rollPlotId,
    sheetId: 'C-302',
    offsetX: 100,
  });

  expect(() => measureOnRollPlot(type, stations, project)).toThrow(
    expect.objectContaining({ code: 'shapeOffSheets' }),
  );
});

test.each([
  ['length', ACROSS_JOIN],
  ['area', getBoxCorners([480, 0, 530, 10])],
])('a %s across a hairline gap skips the cropped-away page of a third sheet', (type, stations) => {
  const project = applyCommand(SEWER_PROJECT, (draft) => {
    const itemKey = { rollPlotId, sheetId: 'A-101' };
    draft.sheets['A-101'].scaleFtPerPx = draft.sheets['C-301'].scaleFtPerPx;
    setEdgeOffsets(draft, { rollPlotId, sheetId: 'C-302', offsetX: -791.5 });
    addRollPlotSheets(draft, { rollPlotId, sheetIds: ['A-101'] });
    setEdgeOffsets(draft, { ...itemKey, offsetX: -3000 });
    cropRollPlotSheet(draft, { ...itemKey, points: getBoxCorners([0, 1500, 2000, 1700]) });
  });

  const parts = listCurrentMeasurements(measureOnRollPlot(type, stations, project));

  expect(new Set(parts.map(({ sheetId }) => sheetId))).toEqual(new Set(['C-301', 'C-302']));
});
