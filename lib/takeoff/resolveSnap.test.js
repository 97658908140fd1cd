import { getBoxCorners } from '../geometry/points';
import { listTappedMeasurements } from './measurementIndex';
import { constrainToAngle, findSnapTarget, lockAngle } from './resolveSnap';

const LINE = {
  type: 'length',
  points: [
    [0, 0],
    [100, 0],
  ],
  cutouts: [],
};

const snapToLine = (point, drawingSnap = null) =>
  findSnapTarget({ point, tolerancePx: 10, drawingSnap, measurements: [LINE] });

describe('findSnapTarget', () => {
  test('prefers a vertex to a nearer edge', () => {
    expect(snapToLine([94, 1])).toEqual({ point: [100, 0], kind: 'measurement' });
  });

  test('snaps to an edge away from its vertices', () => {
    expect(snapToLine([50, 4]).point).toEqual([50, 0]);
  });

  test('prefers a corner of the drawing to the edge of a measurement', () => {
    expect(snapToLine([50, 1], { point: [55, 5], kind: 'intersection' }).kind).toBe('intersection');
  });

  test('prefers a vertex to a line of the drawing', () => {
    expect(snapToLine([95, 5], { point: [95, 6], kind: 'line' }).point).toEqual([100, 0]);
  });

  test('returns null beyond the tolerance', () => {
    expect(snapToLine([50, 11])).toBeNull();
  });
});

describe('the angle lock', () => {
  test.each([
    [
      [110, 20],
      [110, 10],
    ],
    [
      [5, -90],
      [10, -90],
    ],
    [
      [-50, 50],
      [-40, 60],
    ],
  ])('moves %j to %j', (point, expectedPoint) => {
    expect(lockAngle([10, 10], point)).toEqual(
      expectedPoint.map((value) => expect.closeTo(value, 9)),
    );
  });

  test('takes its length from a snap target off the angle', () => {
    expect(constrainToAngle([0, 0], [97, 6], { point: [100, 8], kind: 'endpoint' })).toEqual({
      point: [100, 0],
      kind: 'angle',
    });
  });
});

describe('listTappedMeasurements', () => {
  const floor = {
    type: 'area',
    points: getBoxCorners([-50, -50, 200, 200]),
    cutouts: [getBoxCorners([120, 120, 180, 180])],
  };
  const room = { type: 'area', points: getBoxCorners([-20, -20, 80, 80]), cutouts: [] };

  test('lists a line, then the areas under it from the smallest', () => {
    expect(listTappedMeasurements([floor, room, LINE], [40, 3], 10)).toEqual([LINE, room, floor]);
  });

  test('misses an area inside its cutout', () => {
    expect(listTappedMeasurements([floor], [150, 150], 10)).toEqual([]);
  });
});
