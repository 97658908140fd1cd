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
