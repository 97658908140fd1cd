import { getProjectStatus } from './getProjectStatus';

const NOW = new Date(2027, 0, 10, 9);
const ESTIMATE = { lineCount: 5, needsReviewCount: 3, unpricedCount: 0 };

test('a near due date takes precedence over lines to review', () => {
  expect(
    getProjectStatus({ dueAt: new Date(2027, 0, 12, 14).toISOString(), estimate: ESTIMATE }, NOW)
      .label,
  ).toBe('Due in 2 days');
});

test('a past due date gives way to the state of the estimate', () => {
  expect(
    getProjectStatus({ dueAt: new Date(2027, 0, 9).toISOString(), estimate: ESTIMATE }, NOW).label,
  ).toBe('3 lines to review');
});
