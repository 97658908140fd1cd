import { transformPoint } from '../../lib/geometry/affine';
import { getBoxCorners } from '../../lib/geometry/points';
import { buildProject, insertSheet } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { removeRecord } from '../records';
import { deleteSheet } from '../sheets/commands';
import {
  addRollPlotSheets,
  createRollPlot,
  cropRollPlotSheet,
  joinRollPlotSheets,
  moveRollPlotSheet,
  removeRollPlotSheet,
  rotateRollPlotSheet,
  setEdgeOffsets,
} from './commands';
import { getRollPlotLayout, listRollPlots } from './selectors';

const SIZE = { widthPx: 1000, heightPx: 600 };

/** Returns a project whose one roll plot has the sheets A, B and C at scales. */
function buildRollPlotProject(scales = [0.1, 0.1, 0.1]) {
  return buildProject((draft) => {
    const sheetIds = ['A', 'B', 'C'].map((name, index) =>
      insertSheet(draft, { name, scaleFtPerPx: scales[index], ...SIZE }),
    );
    createRollPlot(draft, { name: 'Main', sheetIds });
  });
}

function editRollPlot(project, command, input) {
  return applyCommand(project, command, { rollPlotId: listRollPlots(project)[0].id, ...input });
}

function listLayers(project) {
  return getRollPlotLayout(project, listRollPlots(project)[0]).layers;
}

function toWorld(project, sheetId, point) {
  const { matrix } = listLayers(project).find(({ sheet }) => sheet.id === sheetId);
  return transformPoint(matrix, point).map((value) => Math.round(value * 1000) / 1000 + 0);
}

function joinBToA(project, points, targetPoints) {
  return editRollPlot(project, joinRollPlotSheets, {
    sheetId: 'B',
    points,
    targetSheetId: 'A',
    targetPoints,
  });
}

describe('layout', () => {
  test('sheets start edge to edge in their order', () => {
    expect(toWorld(buildRollPlotProject(), 'C', [0, 0])).toEqual([2000, 0]);
  });

  test('a sheet at half the scale is drawn twice as large', () => {
    expect(toWorld(buildRollPlotProject([0.1, 0.2, 0.1]), 'B', [1000, 600])).toEqual([3000, 1200]);
  });

  test('an uncalibrated first sheet does not set the scale', () => {
    expect(toWorld(buildRollPlotProject([null, 0.2, 0.1]), 'C', [1000, 600])).toEqual([2500, 300]);
  });

  test('an edge offset also moves the following sheets', () => {
    const project = editRollPlot(buildRollPlotProject(), setEdgeOffsets, {
      sheetId: 'B',
      offsetX: -150,
      offsetY: 20,
    });

    expect(toWorld(project, 'C', [0, 0])).toEqual([1850, 20]);
  });

  test('rotation is clockwise about the center of the sheet', () => {
    const project = editRollPlot(buildRollPlotProject(), rotateRollPlotSheet, {
      sheetId: 'A',
      rotationDegrees: 450,
    });

    expect(toWorld(project, 'A', [0, 0])).toEqual([800, -200]);
  });

  test('moving a sheet renumbers the order', () => {
    const project = editRollPlot(buildRollPlotProject(), moveRollPlotSheet, {
      sheetId: 'C',
      toIndex: 0,
    });

    expect(listRollPlots(project)[0].items.map(({ sheetId, order }) => [sheetId, order])).toEqual([
      ['C', 0],
      ['A', 1],
      ['B', 2],
    ]);
  });

  test('removing a sheet closes its gap', () => {
    const project = editRollPlot(buildRollPlotProject(), removeRollPlotSheet, { sheetId: 'B' });

    expect(toWorld(project, 'C', [0, 0])).toEqual([1000, 0]);
  });

  test('a sheet is not added twice', () => {
    const project = editRollPlot(buildRollPlotProject(), addRollPlotSheets, { sheetIds: ['B'] });

    expect(listLayers(project)).toHaveLength(3);
  });
});

describe('crop', () => {
  test('corners beyond the page are clamped to it', () => {
    const project = editRollPlot(buildRollPlotProject(), cropRollPlotSheet, {
      sheetId: 'A',
      points: getBoxCorners([-50, -50, 500, 900]),
    });

    expect(listLayers(project)[0].clip).toEqual(getBoxCorners([0, 0, 500, 600]));
  });

  test('a self-intersecting polygon is rejected', () => {
    const points = [
      [0, 0],
      [100, 100],
      [100, 0],
      [0, 100],
    ];

    expect(() =>
      editRollPlot(buildRollPlotProject(), cropRollPlotSheet, { sheetId: 'A', points }),
    ).toThrow(expect.objectContaining({ code: 'cropNotSimple' }));
  });
});

describe('join', () => {
  test('one point translates the sheet', () => {
    const project = joinBToA(buildRollPlotProject(), [[100, 300]], [[900, 250]]);

    expect(toWorld(project, 'B', [200, 300])).toEqual([1000, 250]);
  });

  test('two points rotate a sheet of another scale onto the target', () => {
    const project = joinBToA(
      buildRollPlotProject([0.1, 0.2, 0.1]),
      [
        [100, 100],
        [200, 100],
      ],
      [
        [900, 100],
        [900, 300],
      ],
    );

    expect(toWorld(project, 'B', [200, 50])).toEqual([1000, 300]);
  });

  test('no other sheet moves', () => {
    const project = joinBToA(buildRollPlotProject(), [[100, 300]], [[900, 250]]);

    expect(toWorld(project, 'C', [0, 0])).toEqual([2000, 0]);
  });

  test.each([
    ['joinSpansDiffer', [200, 100]],
    ['joinSpanTooShort', [104, 100]],
  ])('rejects point pairs with %s', (code, secondPoint) => {
    expect(() =>
      joinBToA(
        buildRollPlotProject(),
        [[100, 100], secondPoint],
        [
          [900, 100],
          [900, 300],
        ],
      ),
    ).toThrow(expect.objectContaining({ code }));
  });
});

describe('changes to the sheets', () => {
  test.each([
    ['deleted', deleteSheet],
    ['purged', (draft, { sheetId }) => removeRecord(draft, 'sheets', sheetId)],
  ])('a %s sheet leaves the others in position', (_, command) => {
    const project = applyCommand(buildRollPlotProject([0.1, 0.2, 0.1]), command, { sheetId: 'A' });

    expect(listLayers(project).map(({ sheet }) => sheet.id)).toEqual(['B', 'C']);
    expect(toWorld(project, 'C', [0, 0])).toEqual([3000, 0]);
  });

  test('an item shows the latest revision of its sheet', () => {
    const project = applyCommand(buildRollPlotProject(), (draft) => {
      insertSheet(draft, { name: 'B1', supersedesSheetId: 'B', ...SIZE });
      insertSheet(draft, { name: 'B2', supersedesSheetId: 'B1', ...SIZE });
    });

    expect(listLayers(project).map(({ sheet }) => sheet.id)).toEqual(['A', 'B2', 'C']);
  });

  test('a half-size reissue covers the same ground as the cropped original', () => {
    const cropped = editRollPlot(buildRollPlotProject(), cropRollPlotSheet, {
      sheetId: 'B',
      points: getBoxCorners([250, 150, 500, 300]),
    });

    const project = applyCommand(cropped, insertSheet, {
      name: 'B1',
      supersedesSheetId: 'B',
      widthPx: 500,
      heightPx: 300,
      scaleFtPerPx: 0.2,
    });

    expect(listLayers(project)[1].outline).toEqual(getBoxCorners([1250, 150, 1500, 300]));
  });
});
