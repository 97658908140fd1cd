import { describeFormula } from './describeFormula';

const describePreset = (name, parameters, units = 'imperial') =>
  describeFormula({ formula: null, formulaPreset: { name, parameters } }, units);

test('a preset lists its non-zero parameters', () => {
  expect(describePreset('trenchExcavation', { widthFt: 3, beddingFt: 0, sideSlope: 1.5 })).toBe(
    `Trench excavation: bottom width 3' 0", side slope 1.5:1`,
  );
});

test('parameters follow the units setting', () => {
  expect(describePreset('areaWeight', { depthFt: 1, density: 100 }, 'metric')).toBe(
    'Area × depth × density: depth 0.305 m, density 1,601.85 kg per m³',
  );
});

test('a preset without parameters is its label', () => {
  expect(describePreset('perimeter', {})).toBe('Perimeter');
});
