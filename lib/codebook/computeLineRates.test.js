import { computeLineRates } from './computeLineRates';

const buildItem = (costType, rate, unit) => ({
  kind: 'rate',
  description: 'Item',
  costType,
  rate,
  unit,
});
const buildLine = (unit, productionPerHour = null) => ({ unit, productionPerHour });
const PIPE_CREW = {
  kind: 'assembly',
  unit: 'LF',
  productionPerHour: 25,
  components: [
    { ...buildItem('labor', 50, 'HR'), quantity: 3 },
    { ...buildItem('equipment', 200, 'HR'), quantity: 1 },
    { ...buildItem('material', 30, 'TON'), quantity: 0.2 },
  ],
};

test.each([
  [
    'a rate per SF is converted for a line in SY',
    buildItem('material', 2.5, 'SF'),
    buildLine('SY'),
    { materialRate: 22.5 },
  ],
  [
    'hourly labor stays hourly on a line with production',
    buildItem('labor', 55, 'HR'),
    buildLine('LF', 25),
    { laborRate: 55 },
  ],
  [
    'labor per unit becomes hourly on a line with production',
    buildItem('labor', 4, 'LF'),
    buildLine('LF', 25),
    { laborRate: 100 },
  ],
  [
    'hourly equipment is divided by production',
    buildItem('equipment', 200, 'HR'),
    buildLine('LF', 25),
    { equipmentRate: 8 },
  ],
  [
    'a crew fills labor, equipment, material and production',
    PIPE_CREW,
    buildLine('LF'),
    { laborRate: 150, equipmentRate: 8, materialRate: 6, productionPerHour: 25 },
  ],
  [
    'a crew is converted for a line in stations',
    PIPE_CREW,
    buildLine('STA'),
    { laborRate: 150, equipmentRate: 800, materialRate: 600, productionPerHour: 0.25 },
  ],
  [
    'without production, hourly components are hours for each unit',
    { ...PIPE_CREW, productionPerHour: null },
    buildLine('LF'),
    { laborRate: 150, equipmentRate: 200, materialRate: 6, productionPerHour: null },
  ],
])('%s', (_, resource, line, expected) => {
  expect(computeLineRates(resource, line)).toEqual(expected);
});

test.each([
  ['rateUnitMismatch', buildItem('material', 2.5, 'SF')],
  ['rateNeedsProduction', buildItem('labor', 55, 'HR')],
  ['rateUnpriced', buildItem('material', null, 'LF')],
  ['assemblyEmpty', { ...PIPE_CREW, components: [] }],
])('a line in LF refuses a resource with %s', (code, resource) => {
  expect(() => computeLineRates(resource, buildLine('LF'))).toThrow(
    expect.objectContaining({ code }),
  );
});
