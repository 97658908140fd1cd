import { readAddendumNumber } from './readAddendumNumber';

test.each([
  ['Addendum No. 2.pdf', 2],
  ['A-100_ADD03.pdf', 3],
  ['site-addendum-#12-plans.pdf', 12],
  ['Addendum 2027-01-05.pdf', null],
  ['Cladding 2.pdf', null],
  ['Addition 4.pdf', null],
])('%s names addendum %s', (fileName, expectedNumber) => {
  expect(readAddendumNumber(fileName)).toBe(expectedNumber);
});
