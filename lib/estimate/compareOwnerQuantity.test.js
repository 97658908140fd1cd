import {
  compareOwnerQuantity,
  formatOwnerDifference,
  hasUnacceptedDifference,
} from './compareOwnerQuantity';

test.each([
  [2.1, 2, false, '+5.0%'],
  [1.9, 2, false, '−5.0%'],
  [1100, 1000, true, '+10.0%'],
  [0, 10, true, '−100.0%'],
  [12, 0, true, '+12'],
  [399.98, 400, false, '<0.1%'],
  [9, 9, false, 'Match'],
])(
  'takeoffQty %d against ownerQty %d has isFlagged %s',
  (takeoffQty, ownerQty, isFlagged, label) => {
    const comparison = compareOwnerQuantity({ takeoffQty, ownerQty });

    expect([comparison.isFlagged, formatOwnerDifference(comparison)]).toEqual([isFlagged, label]);
  },
);

test('a blank quantity is not compared', () => {
  expect(compareOwnerQuantity({ takeoffQty: null, ownerQty: 10 })).toBeNull();
});

test('an accepted difference is an issue again once a quantity changes', () => {
  const line = { takeoffQty: 110, ownerQty: 100, acceptedDifference: 10 };

  expect([line, { ...line, takeoffQty: 120 }].map(hasUnacceptedDifference)).toEqual([false, true]);
});
