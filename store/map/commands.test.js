import { buildSampleProject } from '../../tests/support/buildProject';
import { applyCommand } from '../applyCommand';
import { addMapMeasure, reshapeMapMeasure, savePlacement, undoPlacement } from './commands';
import { findActivePlacement, listMapMeasures, listPlacements } from './selectors';

const MILE = [
  [-100, 40],
  [-100, 40.014494072],
];
const PLACEMENT = {
  sheetId: 'C-301',
  controls: [
    { sx: 0, sy: 1000, lat: 40, lng: -100 },
    { sx: 0, sy: 0, lat: 40.014494072, lng: -100 },
  ],
  opacity: 0.7,
};

test('new measurements are numbered by kind', () => {
  const project = buildSampleProject((draft) => {
    addMapMeasure(draft, { kind: 'line', coords: MILE });
    addMapMeasure(draft, { kind: 'polygon', coords: [...MILE, [-99.99, 40]] });
    addMapMeasure(draft, { kind: 'line', coords: MILE });
  });

  expect(listMapMeasures(project).map(({ name }) => name)).toEqual(['Line 1', 'Area 1', 'Line 2']);
});

test('reshaping a measurement recomputes its value', () => {
  const project = buildSampleProject((draft) => {
    const mapMeasureId = addMapMeasure(draft, { kind: 'line', coords: MILE });
    reshapeMapMeasure(draft, { mapMeasureId, coords: [...MILE, MILE[0]] });
  });

  expect(listMapMeasures(project)[0].valueFt).toBeCloseTo(10_560, 1);
});

test('the check point does not change the fit', () => {
  const project = buildSampleProject((draft) => {
    savePlacement(draft, PLACEMENT);
    savePlacement(draft, { ...PLACEMENT, checkPoint: { sx: 0, sy: 990, lat: 40, lng: -100 } });
  });

  const [checked, unchecked] = listPlacements(project);
  expect(checked).toMatchObject({
    transform: unchecked.transform,
    residualFt: expect.closeTo(52.8, 2),
  });
});

test('undoing a placement restores the previous active one', () => {
  const project = buildSampleProject((draft) => {
    savePlacement(draft, { ...PLACEMENT, opacity: 0.1 });
    savePlacement(draft, { ...PLACEMENT, opacity: 0.2 });
  });

  const undone = applyCommand(project, undoPlacement, {
    placementId: findActivePlacement(project, 'C-301').id,
  });

  expect(listPlacements(undone).map(({ status }) => status)).toEqual(['undone', 'active']);
  expect(findActivePlacement(undone, 'C-301').opacity).toBe(0.1);
});
