import { parseTimeOfDay } from './dueTime';

test.each([
  ['2 PM', 14, 0],
  ['2:30pm', 14, 30],
  ['12:05 a.m.', 0, 5],
  ['12 PM', 12, 0],
  ['14:00', 14, 0],
  ['930', 9, 30],
])('%s is %d hours and %d minutes', (text, hours, minutes) => {
  expect(parseTimeOfDay(text)).toEqual({ hours, minutes });
});

test.each(['', 'soon', '25:00', '13 PM', '2:75'])('"%s" is rejected', (text) => {
  expect(() => parseTimeOfDay(text)).toThrow(expect.objectContaining({ code: 'invalidTimeOfDay' }));
});
