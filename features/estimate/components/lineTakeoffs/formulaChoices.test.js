import { findSharedParameters, listPresetNames } from './formulaChoices';

const PIPE_RUN = { getVariables: () => ({ length: 400 }), listDepthSegments: () => [] };
const SEWER_SOURCES = [{ kind: 'group', id: 'sewer' }];
const EXCAVATION_LINE = {
  quantityMode: 'takeoff',
  quantitySources: SEWER_SOURCES,
  formulaPreset: { name: 'trenchExcavation', parameters: { widthFt: 3, beddingFt: 0.5 } },
};

test('a pipe run in a CY line lists the volume presets first and no area preset', () => {
  expect(listPresetNames({ unit: 'CY', formulaPreset: null }, [PIPE_RUN])).toEqual([
    'stripVolume',
    'trenchExcavation',
    'trenchBedding',
    'trenchBackfill',
    'wallArea',
    'depthRange',
  ]);
});

test('bedding takes the trench parameters of the excavation of the same pipe', () => {
  expect(findSharedParameters([EXCAVATION_LINE], 'trenchBedding', SEWER_SOURCES)).toEqual({
    widthFt: 3,
    beddingFt: 0.5,
  });
});

test('the trench parameters of another pipe are not shared', () => {
  const waterSources = [{ kind: 'group', id: 'water' }];

  expect(findSharedParameters([EXCAVATION_LINE], 'trenchBedding', waterSources)).toEqual({});
});

test('a preset with other parameters does not take the trench width', () => {
  expect(findSharedParameters([EXCAVATION_LINE], 'stripVolume', SEWER_SOURCES)).toEqual({});
});
