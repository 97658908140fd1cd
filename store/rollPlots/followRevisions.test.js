import { getBoxCorners } from '../../lib/geometry/points';
import { findMisplacedLayer } from '../../lib/rollPlot/findMisplacedLayer';
import {
  buildLinkedProject,
  HALF_SIZE_ROTATION,
  reviseFloorPlan,
  SHIFT,
  undoNewestAddendum,
} from '../../tests/support/buildRevisedProject';
import { createRollPlot, cropRollPlotSheet } from './commands';
import { getRollPlotLayout, listRollPlots } from './selectors';

const toCloseValues = (values) => values.map((value) => expect.closeTo(value, 6));

describe.each([
  ['shifted', SHIFT],
  ['rotated and halved', HALF_SIZE_ROTATION],
])('a roll plot with a %s revision', (_, matrix) => {
  const original = buildLinkedProject((draft) => {
    const rollPlotId = createRollPlot(draft, { name: 'Site', sheetIds: ['A-101', 'C-301'] });
    cropRollPlotSheet(draft, {
      rollPlotId,
      sheetId: 'A-101',
      points: getBoxCorners([100, 100, 900, 700]),
    });
  });
  function listOutlinesInFeet(project) {
    const { layers, scaleFtPerPx } = getRollPlotLayout(project, listRollPlots(project)[0]);
    return layers.flatMap(({ outline }) => outline.flat().map((value) => value * scaleFtPerPx));
  }

  test('keeps every crop in position', () => {
    expect(listOutlinesInFeet(reviseFloorPlan(original, { matrix }))).toEqual(
      toCloseValues(listOutlinesInFeet(original)),
    );
  });

  test('keeps them in position after an undo', () => {
    expect(listOutlinesInFeet(undoNewestAddendum(reviseFloorPlan(original, { matrix })))).toEqual(
      toCloseValues(listOutlinesInFeet(original)),
    );
  });
});

test.each([
  ['failed', 'A-101'],
  ['automatic', undefined],
])(
  'after a revision whose alignment is %s, the misplaced sheet is %s',
  (alignment, expectedName) => {
    const project = reviseFloorPlan(
      buildLinkedProject((draft) =>
        createRollPlot(draft, { name: 'Site', sheetIds: ['A-101', 'C-301'] }),
      ),
      { alignment },
    );

    expect(
      findMisplacedLayer(getRollPlotLayout(project, listRollPlots(project)[0]))?.sheet.name,
    ).toBe(expectedName);
  },
);
