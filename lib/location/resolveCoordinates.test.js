import { resolveCoordinates } from './resolveCoordinates';

const closeTo = (values) => values.map((value) => expect.closeTo(value, 6));

test.each([
  ['40, -100', [-100, 40]],
  ['33.9 S 18.4 E', [18.4, -33.9]],
  ['−12.5 130', [130, -12.5]],
  [`40°30'N 100°15'W`, [-100.25, 40.5]],
])('reads "%s"', (text, expected) => {
  expect(resolveCoordinates(text)).toEqual(closeTo(expected));
});

test.each(['', '62701', '-100, 40', `40°75'N 100°15'W`, 'Springfield'])('rejects "%s"', (text) => {
  expect(() => resolveCoordinates(text)).toThrow(
    expect.objectContaining({ code: 'invalidCoordinates' }),
  );
});

// Pennsylvania South's origin, 39°20′N 77°45′W, has an easting of 600,000 m.
test('converts US survey feet in a State Plane zone', () => {
  expect(
    resolveCoordinates('N 000000.0 E 1,968,500.0', {
      zoneName: 'Pennsylvania South',
      unit: 'ftUS',
    }),
  ).toEqual(closeTo([-77.75, 39 + 20 / 60]));
});

// The meridian arc to 45° is 4,984,944.378 m, and UTM scales it by 0.9996.
test('converts meters in a UTM zone', () => {
  expect(
    resolveCoordinates('500000 mE 4982950.400 mN', { zoneName: 'UTM zone 15N', unit: 'm' }),
  ).toEqual(closeTo([-93, 45]));
});

test.each([
  ['gridZoneRequired', { zoneName: null, unit: 'ftUS' }],
  ['outsideGridZone', { zoneName: 'Illinois West', unit: 'm' }],
])('throws %s', (code, gridSystem) => {
  expect(() => resolveCoordinates('N 1,142,337.20 E 2,441,908.75', gridSystem)).toThrow(
    expect.objectContaining({ code }),
  );
});
