import { AppError } from '../AppError';
import { computeBeddingVolume, computeLengthInDepthRange, computeTrenchVolume } from './trench';

// A parameter's kind is 'length' or 'smallLength' (stored in feet), 'density' (pounds per cubic
// foot) or 'ratio'. One without a defaultValue is required.
const THICKNESS = { name: 'depthFt', label: 'Depth', kind: 'smallLength' };
const HEIGHT = { name: 'heightFt', label: 'Height', kind: 'length' };
const WIDTH = { name: 'widthFt', label: 'Width', kind: 'length' };
const TRENCH_PARAMETERS = [
  { name: 'widthFt', label: 'Bottom width', kind: 'length' },
  { name: 'beddingFt', label: 'Bedding depth', kind: 'smallLength', defaultValue: 0 },
  { name: 'sideSlope', label: 'Side slope', kind: 'ratio', defaultValue: 0 },
];

function getDepthSegments({ name, listDepthSegments }) {
  const segments = listDepthSegments();
  if (!segments)
    throw new AppError('pipeDepthsMissing', `pipe run "${name}" has no depths`, { pipeName: name });
  return segments;
}

function computeBackfillVolume(evidence, parameters) {
  const { length, diameter = 0 } = evidence.getVariables();
  const pipeVolume = (length * Math.PI * diameter ** 2) / 4;
  const excavation = computeTrenchVolume(getDepthSegments(evidence), parameters);
  return Math.max(0, excavation - computeBeddingVolume(length, parameters) - pipeVolume);
}

function computeDepthRange(evidence, parameters) {
  if (parameters.maxDepthFt <= parameters.minDepthFt) {
    throw new AppError(
      'invalidDepthRange',
      `maxDepthFt ${parameters.maxDepthFt} <= minDepthFt ${parameters.minDepthFt}`,
    );
  }
  return computeLengthInDepthRange(getDepthSegments(evidence), parameters);
}

/** Defines a preset that multiplies one variable by each of its parameters. */
function defineProduct(label, variableName, inputName, dimension, parameters = []) {
  return {
    label,
    inputName,
    dimension,
    parameters,
    isCounted: (evidence) => variableName in evidence.getVariables(),
    compute: (evidence, values) =>
      parameters.reduce(
        (product, { name }) => product * values[name],
        evidence.getVariables()[variableName],
      ),
  };
}

function definePipePreset(label, dimension, parameters, compute) {
  return {
    label,
    inputName: 'a pipe run',
    dimension,
    parameters,
    isCounted: (evidence) => Boolean(evidence.listDepthSegments),
    compute,
  };
}

/**
 * Presets by name. compute(evidence, parameterValues) returns one piece of evidence's share, in the
 * base unit of dimension. It runs only where isCounted(evidence).
 */
export const FORMULA_PRESETS = {
  areaVolume: defineProduct('Area × depth', 'area', 'an area', 'volume', [THICKNESS]),
  areaWeight: defineProduct('Area × depth × density', 'area', 'an area', 'weight', [
    THICKNESS,
    { name: 'density', label: 'Density', kind: 'density' },
  ]),
  wallArea: defineProduct('Length × height', 'length', 'a length', 'area', [HEIGHT]),
  stripVolume: defineProduct('Length × width × depth', 'length', 'a length', 'volume', [
    WIDTH,
    THICKNESS,
  ]),
  perimeter: defineProduct('Perimeter', 'perimeter', 'an area', 'length'),
  trenchExcavation: definePipePreset(
    'Trench excavation',
    'volume',
    TRENCH_PARAMETERS,
    (evidence, values) => computeTrenchVolume(getDepthSegments(evidence), values),
  ),
  trenchBedding: definePipePreset('Pipe bedding', 'volume', TRENCH_PARAMETERS, (evidence, values) =>
    computeBeddingVolume(evidence.getVariables().length, values),
  ),
  trenchBackfill: definePipePreset(
    'Trench backfill',
    'volume',
    TRENCH_PARAMETERS,
    computeBackfillVolume,
  ),
  depthRange: definePipePreset(
    'Pipe length by depth',
    'length',
    [
      { name: 'minDepthFt', label: 'From depth', kind: 'length', defaultValue: 0 },
      { name: 'maxDepthFt', label: 'To depth', kind: 'length' },
    ],
    computeDepthRange,
  ),
  fittings: defineProduct('Pipe fittings', 'fittings', 'a pipe run', 'count'),
  structures: defineProduct('Pipe structures', 'structures', 'a pipe run', 'count'),
};

/** Returns a value for each parameter of preset. Throws when a required one is absent. */
export function resolveParameters(preset, values) {
  return Object.fromEntries(
    preset.parameters.map(({ name, label, defaultValue }) => {
      const value = values[name] ?? defaultValue;
      if (value === undefined)
        throw new AppError('formulaParameterMissing', `parameter ${name} is required`, { label });
      return [name, value];
    }),
  );
}
