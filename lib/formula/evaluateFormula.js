import Big from 'big.js';
import { AppError } from '../AppError';
import { parseFormula } from './parseFormula';

const SIGNIFICANT_DIGITS = 13;
const MAX_DECIMALS = 10;
const CONSTANTS = { pi: Math.PI };

/** Drops binary rounding error, so that ceil(0.1 * 3 / 0.3) is 1. */
function trimRoundingError(value) {
  return Number(value.toPrecision(SIGNIFICANT_DIGITS));
}

function roundHalfUp(value, decimalCount = 0) {
  const clampedCount = Math.max(-MAX_DECIMALS, Math.min(MAX_DECIMALS, Math.trunc(decimalCount)));
  return new Big(trimRoundingError(value)).round(clampedCount, Big.roundHalfUp).toNumber();
}

function computeQuotient(dividend, divisor) {
  if (divisor === 0)
    throw new AppError('formulaDivisionByZero', `division by zero: ${dividend} / 0`);
  return dividend / divisor;
}

const OPERATORS = new Map([
  ['+', (left, right) => left + right],
  ['-', (left, right) => left - right],
  ['*', (left, right) => left * right],
  ['/', computeQuotient],
  ['^', Math.pow],
]);

const FUNCTIONS = new Map([
  ['ceil', { maxArgumentCount: 1, compute: (value) => Math.ceil(trimRoundingError(value)) }],
  ['floor', { maxArgumentCount: 1, compute: (value) => Math.floor(trimRoundingError(value)) }],
  ['round', { maxArgumentCount: 2, compute: roundHalfUp }],
  ['sqrt', { maxArgumentCount: 1, compute: Math.sqrt }],
  ['abs', { maxArgumentCount: 1, compute: Math.abs }],
  ['min', { maxArgumentCount: Infinity, compute: Math.min }],
  ['max', { maxArgumentCount: Infinity, compute: Math.max }],
]);

function createSyntaxError(construct) {
  return new AppError('formulaSyntax', `${construct} is not supported in a formula`);
}

function getVariable(name, values) {
  const value = values.get(name.toLowerCase());
  if (!Number.isFinite(value))
    throw new AppError('formulaUnknownVariable', `variable "${name}" is unknown`, { name });
  return value;
}

function callFunction({ callee, arguments: argumentNodes }, values) {
  if (callee.type !== 'Identifier') throw createSyntaxError(`a call of a ${callee.type}`);
  const { name } = callee;
  const definition = FUNCTIONS.get(name.toLowerCase());
  if (!definition)
    throw new AppError('formulaUnknownFunction', `function "${name}" is unknown`, { name });
  if (argumentNodes.length === 0 || argumentNodes.length > definition.maxArgumentCount) {
    throw new AppError(
      'formulaArgumentCount',
      `function "${name}" does not take ${argumentNodes.length} arguments`,
      { name },
    );
  }
  return definition.compute(...argumentNodes.map((node) => evaluateFinite(node, values)));
}

function evaluateNode(node, values) {
  if (node.type === 'Literal' && typeof node.value === 'number') return node.value;
  if (node.type === 'Identifier') return getVariable(node.name, values);
  if (node.type === 'CallExpression') return callFunction(node, values);
  if (node.type === 'MemberExpression') throw createSyntaxError('property access');
  const operate = OPERATORS.get(node.operator);
  if (!operate) throw createSyntaxError(node.operator ? `operator "${node.operator}"` : node.type);
  if (node.type === 'UnaryExpression') return operate(0, evaluateFinite(node.argument, values));
  return operate(evaluateFinite(node.left, values), evaluateFinite(node.right, values));
}

function evaluateFinite(node, values) {
  const value = evaluateNode(node, values);
  if (!Number.isFinite(value))
    throw new AppError('formulaNotFinite', `result ${value} is not a finite number`);
  return value;
}

/** Evaluates the arithmetic in text. Names are case-insensitive, and a null variable is unknown. */
export function evaluateFormula(text, variables = {}) {
  const entries = Object.entries({ ...CONSTANTS, ...variables });
  const values = new Map(entries.map(([name, value]) => [name.toLowerCase(), value]));
  return evaluateFinite(parseFormula(text), values);
}
