import { findImpreciseEndIndex, getInspectionBox } from './spanEnds';

function buildEnds(firstFields, secondFields) {
  return [
    { point: [0, 0], tolerancePx: 1, isInspected: false, ...firstFields },
    { point: [1400, 0], tolerancePx: 1, isInspected: false, ...secondFields },
  ];
}

test('ends placed at a close zoom are precise', () => {
  expect(findImpreciseEndIndex(buildEnds({ tolerancePx: 10 }, { tolerancePx: 10 }))).toBeNull();
});

test('an end whose snap radius is over 0.75% of the span is imprecise', () => {
  expect(findImpreciseEndIndex(buildEnds({}, { tolerancePx: 11 }))).toBe(1);
});

test('an inspected end is not reported again', () => {
  expect(findImpreciseEndIndex(buildEnds({ tolerancePx: 130, isInspected: true }))).toBeNull();
});

test('the inspection box contains the snap radius of the tap', () => {
  expect(getInspectionBox(buildEnds({}, { tolerancePx: 130 }), 1)).toEqual([1270, -130, 1530, 130]);
});
