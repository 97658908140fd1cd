import { groupBidRows } from './groupBidRows';

const SECTIONS = [
  { scope: { name: 'Sewer' }, lines: [{ id: 'pipe' }, { id: 'credit' }] },
  { scope: null, lines: [{ id: 'bond' }] },
  { scope: { name: 'Alternate 1' }, lines: [{ id: 'lateral' }] },
];
const BASE_ROWS = [
  { line: { id: 'pipe' }, extension: '1100.10' },
  { line: { id: 'bond' }, extension: '0.29' },
  { line: { id: 'credit' }, extension: '-0.20' },
];

test('each scope of the rows is totalled to the cent', () => {
  expect(groupBidRows(BASE_ROWS, SECTIONS).map(({ title, total }) => [title, total])).toEqual([
    ['Sewer', '1099.90'],
    ['Other work', '0.29'],
  ]);
});
