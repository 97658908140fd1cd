import { computeAlignment } from './computeAlignment';

test('two point pairs give rotation, scale and translation', () => {
  expect(
    computeAlignment(
      [
        [100, 0],
        [200, 0],
      ],
      [
        [50, 50],
        [50, 250],
      ],
    ),
  ).toEqual([0, 2, -2, 0, 50, -150]);
});

test('points that are close together are rejected', () => {
  expect(() =>
    computeAlignment(
      [
        [0, 0],
        [10, 0],
      ],
      [
        [0, 0],
        [100, 0],
      ],
    ),
  ).toThrow(expect.objectContaining({ code: 'alignmentSpanTooShort' }));
});
