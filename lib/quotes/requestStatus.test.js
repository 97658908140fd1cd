import { buildRequest } from '../../tests/support/buildQuotes';
import { groupRequests, isRequestOverdue } from './requestStatus';

test.each([
  ['sent', '2027-01-10', false],
  ['sent', '2027-01-11', true],
  ['declined', '2027-01-11', false],
  ['closed', '2027-01-11', false],
])(
  'a %s request with a follow-up on 2027-01-10, on %s, is overdue: %s',
  (status, today, expected) => {
    expect(isRequestOverdue(buildRequest({ status, followUpAt: '2027-01-10' }), today)).toBe(
      expected,
    );
  },
);

test('the earliest open follow-up leads its group, and that group leads the list', () => {
  const requests = [
    buildRequest({ id: 'closed', scopeCode: 'Paving', status: 'closed', followUpAt: '2027-01-01' }),
    buildRequest({ id: 'later', scopeCode: 'Paving', status: 'sent', followUpAt: '2027-01-20' }),
    buildRequest({ id: 'draft', scopeCode: 'Sewer' }),
    buildRequest({ id: 'overdue', scopeCode: 'Sewer', status: 'sent', followUpAt: '2027-01-05' }),
  ];

  const groups = groupRequests(requests, ({ scopeCode }) => scopeCode);

  expect(groups.map((group) => group.requests.map(({ id }) => id))).toEqual([
    ['overdue', 'draft'],
    ['later', 'closed'],
  ]);
});
