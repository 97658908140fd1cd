import { addPair, deletePair, evaluateAlignment, startAlignment, updatePair } from './alignment';
import { getOverlayCorners, toMapCoordinate } from './placementGeometry';
import { projectScene } from './projectScene';

const SAVED = {
  controls: [
    { sx: 0, sy: 1000, lat: 40, lng: -100 },
    { sx: 0, sy: 0, lat: 40.001, lng: -100 },
  ],
  checkPoint: { sx: 0, sy: 500, lat: 40.0005, lng: -100 },
};

test('finishing the first control starts the second', () => {
  const alignment = updatePair(startAlignment(null), 1, { sheetPoint: [0, 0], coord: [-100, 40] });

  expect(alignment.pairs[1]).toEqual({
    id: alignment.activeId,
    isCheck: false,
    sheetPoint: null,
    coord: null,
  });
});

test('a saved placement reopens with its controls and check point', () => {
  expect(evaluateAlignment(startAlignment(SAVED).pairs)).toMatchObject({
    placement: { controls: SAVED.controls },
    checkPoint: SAVED.checkPoint,
  });
});

test('a check point does not count as the second control', () => {
  expect(evaluateAlignment(deletePair(startAlignment(SAVED), 1).pairs).placement).toBeNull();
});

test('a degenerate third control gives the reason and no placement', () => {
  const alignment = addPair(startAlignment(SAVED), false);

  const { pairs } = updatePair(alignment, alignment.activeId, {
    sheetPoint: [0, 250],
    coord: [-100, 40.00075],
  });

  expect(evaluateAlignment(pairs)).toMatchObject({
    placement: null,
    error: { code: 'controlsCollinear' },
  });
});

test('a takeoff is drawn where the placement puts its sheet point', () => {
  const { placement } = evaluateAlignment(startAlignment(SAVED).pairs);
  const sheet = { widthPx: 1500, heightPx: 1000 };

  const { markers } = projectScene(
    { shapes: [], markers: [{ point: [400, 700] }], labels: [] },
    sheet,
    getOverlayCorners(placement, sheet),
  );

  expect(markers[0].point).toEqual(
    toMapCoordinate(placement, [400, 700]).map((degrees) => expect.closeTo(degrees, 7)),
  );
});
