import {
  findRevealCenter,
  findSideRevealCenter,
  frameBox,
  getRecordBox,
  listTappedCallouts,
} from './framing';

test('a horizontal line is framed in the upper half of a portrait box', () => {
  expect(frameBox([0, 500, 1000, 500], true)).toEqual([-150, -150, 1150, 2450]);
});

test('a shape in the lower half of the view is centered in the upper half', () => {
  expect(findRevealCenter([50, 600, 150, 700], [100, 650], [0, 0, 400, 800])).toEqual([200, 850]);
});

test('a shape in the upper half leaves the view alone', () => {
  expect(findRevealCenter([50, 100, 150, 200], [100, 150], [0, 0, 400, 800])).toBeNull();
});

test('a point that a side panel would push out of view is centered', () => {
  expect(findSideRevealCenter([700, 50], [0, 0, 800, 300], 360)).toEqual([700, 150]);
});

test('a point near the center stays in view beside a side panel', () => {
  expect(findSideRevealCenter([500, 50], [0, 0, 800, 300], 360)).toBeNull();
});

test('a tap on the second line of a note hits it', () => {
  const note = {
    point: [100, 100],
    leaderPoint: null,
    text: 'Sawcut and remove the existing slab first',
  };

  expect(listTappedCallouts([note], [100, 112], 2)).toEqual([note]);
});

test('the box of a callout is centered on its text', () => {
  expect(getRecordBox({ point: [100, 100], leaderPoint: [40, 80] })).toEqual([40, 80, 160, 120]);
});
