import { frameBox } from './framing';

test('a horizontal line is framed in the upper half of a portrait box', () => {
  expect(frameBox([0, 500, 1000, 500], true)).toEqual([-150, -150, 1150, 2450]);
});
