import Big from 'big.js';
import { AppError } from '../AppError';
import { evaluateFormula } from '../formula/evaluateFormula';
import { convertQuantity, getUnitDimension } from '../units/bidUnits';
import { FORMULA_PRESETS, resolveParameters } from './formulaPresets';

// `evidence` is one measured thing. store/estimate/sources/sourceKinds.js describes its fields.

export const BASE_UNITS = {
  length: 'ft',
  area: 'sq ft',
  volume: 'cu ft',
  count: 'ea',
  weight: 'lb',
};
const DIMENSION_NAMES = {
  length: 'a length',
  area: 'an area',
  volume: 'a volume',
  count: 'a count',
  weight: 'a weight',
};
/** These describe a takeoff and do not add up across takeoffs. */
const INTENSIVE_VARIABLES = new Set(['diameter', 'height', 'thickness']);
const ZERO_VARIABLES = {
  length: 0,
  area: 0,
  perimeter: 0,
  volume: 0,
  count: 0,
  fittings: 0,
  structures: 0,
};
const SIGNIFICANT_DIGITS = 13;

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Sums the variables of evidenceList. An intensive variable is kept only where all values agree. */
export function sumVariables(evidenceList) {
  const valuesByName = {};
  for (const evidence of evidenceList) {
    for (const [name, value] of Object.entries(evidence.getVariables()))
      (valuesByName[name] ??= []).push(value);
  }
  return Object.fromEntries(
    Object.entries(valuesByName).flatMap(([name, values]) => {
      if (!INTENSIVE_VARIABLES.has(name)) return [[name, sumValues(values)]];
      return values.every((value) => value === values[0]) ? [[name, values[0]]] : [];
    }),
  );
}

/** Returns the first dimension of evidence.quantities, in which it is listed and offered. */
export function getMainDimension(evidence) {
  return Object.keys(evidence.quantities)[0];
}

function createDirectRule({ unit }) {
  const dimension = getUnitDimension(unit);
  const isCounted = (evidence) => dimension in evidence.quantities;
  return {
    isCounted,
    compute: (evidenceList) =>
      convertQuantity(
        sumValues(evidenceList.map(({ quantities }) => quantities[dimension])),
        BASE_UNITS[dimension],
        unit,
      ),
    assertCompatible(sources) {
      const source = sources.find(
        ({ evidence }) => evidence.length > 0 && !evidence.some(isCounted),
      );
      if (!source) return;
      const sourceDimension = getMainDimension(source.evidence[0]);
      throw new AppError(
        'incompatibleQuantitySource',
        `${sourceDimension} of "${source.name}" does not convert to unit "${unit}"`,
        {
          sourceName: source.name,
          sourceDimension: DIMENSION_NAMES[sourceDimension],
          unit,
        },
      );
    },
  };
}

function createPresetRule({ unit, formulaPreset }) {
  const preset = FORMULA_PRESETS[formulaPreset.name];
  return {
    isCounted: preset.isCounted,
    compute(evidenceList) {
      const values = resolveParameters(preset, formulaPreset.parameters);
      return convertQuantity(
        sumValues(evidenceList.map((evidence) => preset.compute(evidence, values))),
        BASE_UNITS[preset.dimension],
        unit,
      );
    },
    assertCompatible(sources) {
      resolveParameters(preset, formulaPreset.parameters);
      if (getUnitDimension(unit) !== preset.dimension) {
        throw new AppError(
          'incompatibleFormulaUnit',
          `${preset.dimension} does not convert to unit "${unit}"`,
          { resultDimension: DIMENSION_NAMES[preset.dimension], unit },
        );
      }
      const source = sources.find(
        ({ evidence }) => evidence.length > 0 && !evidence.some(preset.isCounted),
      );
      if (source) {
        throw new AppError(
          'formulaInputMissing',
          `source "${source.name}" has no input for preset ${formulaPreset.name}`,
          { inputName: preset.inputName, sourceName: source.name },
        );
      }
    },
  };
}

function createFormulaRule({ formula }) {
  const names = new Set(formula.toLowerCase().match(/[a-z_]\w*/g));
  const isCounted = (evidence) =>
    Object.keys(evidence.getVariables()).some((name) => names.has(name.toLowerCase()));
  return {
    isCounted,
    compute: (evidenceList) =>
      evaluateFormula(formula, { ...ZERO_VARIABLES, ...sumVariables(evidenceList) }),
    assertCompatible(sources) {
      const evidenceList = sources.flatMap((source) => source.evidence);
      evaluateFormula(formula, sumVariables(evidenceList));
      if (!evidenceList.some(isCounted))
        throw new AppError(
          'formulaIgnoresTakeoffs',
          `formula "${formula}" names no variable of its sources`,
        );
    },
  };
}

/**
 * Returns how line ({ unit, formula, formulaPreset }) derives its quantity:
 * - isCounted(evidence): whether it contributes, since a group can mix areas, lengths and counts;
 * - compute(evidenceList): the unrounded quantity of counted evidence, in the line's unit;
 * - assertCompatible(sources): throws the reason for which sources cannot feed the line.
 */
export function getQuantityRule(line) {
  if (line.formulaPreset) return createPresetRule(line);
  return typeof line.formula === 'string' ? createFormulaRule(line) : createDirectRule(line);
}

/** Rounds half up to two decimals, ignoring binary rounding error. */
export function roundQuantity(quantity) {
  return new Big(quantity.toPrecision(SIGNIFICANT_DIGITS)).round(2, Big.roundHalfUp).toNumber();
}

/** Returns the takeoff quantity of line, rounded. It is zero when no evidence is counted. */
export function computeLineQuantity(line, evidenceList) {
  const rule = getQuantityRule(line);
  const countedEvidence = evidenceList.filter(rule.isCounted);
  if (countedEvidence.length === 0) return 0;
  const quantity = roundQuantity(rule.compute(countedEvidence));
  if (quantity < 0) throw new AppError('negativeFormulaResult', `quantity ${quantity} < 0`);
  return quantity;
}
