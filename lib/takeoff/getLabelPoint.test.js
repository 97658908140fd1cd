import { isPointInPolygon } from '../geometry/polygon';
import { getLabelPoint } from './getLabelPoint';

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

test('the label of a pipe run is on its longest segment', () => {
  const points = [
    [0, 0],
    [100, 0],
    [110, 10],
    [110, 115],
  ];

  expect(getLabelPoint('pipe', [points])).toEqual([110, 62.5]);
});
