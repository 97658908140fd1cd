import { isPointInPolygon } from '../geometry/polygon';
import { findRevealCenter, listTappedCallouts } from './framing';
import { getLabelPoint } from './getLabelPoint';
import { buildCalloutScene } from './markupScene';

const LONG_LABEL = {
  point: [100, 100],
  leaderPoint: null,
  text: 'Sawcut and remove the existing slab before trenching for the new drain',
};

test('a long note is wrapped into lines around its point', () => {
  expect(buildCalloutScene(LONG_LABEL).labels).toMatchObject([
    { text: 'Sawcut and remove the existing', offsetY: -25 },
    { text: 'slab before trenching for the', offsetY: 0 },
    { text: 'new drain', offsetY: 25 },
  ]);
});

test('a tap on the last line of a note hits it', () => {
  expect(listTappedCallouts([LONG_LABEL], [100, 115], 2)).toEqual([LONG_LABEL]);
});

test('the label of a U-shaped area is inside it', () => {
  const outline = [
    [0, 0],
    [100, 0],
    [100, 100],
    [80, 100],
    [80, 20],
    [20, 20],
    [20, 100],
    [0, 100],
  ];

  expect(isPointInPolygon(getLabelPoint('area', [outline]), outline)).toBe(true);
});

test('a shape in the lower half of the view is centered in the upper half', () => {
  expect(findRevealCenter([50, 600, 150, 700], [100, 650], [0, 0, 400, 800])).toEqual([200, 850]);
});

test('a shape in the upper half leaves the view alone', () => {
  expect(findRevealCenter([50, 100, 150, 200], [100, 150], [0, 0, 400, 800])).toBeNull();
});
