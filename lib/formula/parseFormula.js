import jsep from 'jsep';
import { AppError } from '../AppError';
import { parseLength } from '../units/parseLength';

export const MAX_FORMULA_LENGTH = 500;

const POWER_PRECEDENCE = 12;
const AMOUNT = '(?:\\d+ )?\\d+/\\d+|\\d+\\.?\\d*|\\.\\d+';
/** 10' 6", 10'-6", 10' or 3 1/2". A hyphen with a space beside it is a subtraction. */
const DIMENSION = new RegExp(`(?:${AMOUNT})'(?:[ -]?(?:${AMOUNT})")?|(?:${AMOUNT})"`, 'g');

function gobblePower(parser) {
  const base = parser.gobbleToken();
  if (!base) parser.throwError('Expected an operand');
  parser.gobbleSpaces();
  if (parser.char !== '^') return base;
  parser.index += 1;
  return { type: 'BinaryExpression', operator: '^', left: base, right: gobblePower(parser) };
}

/** jsep binds a sign tighter than every binary operator. This hook makes -2^2 equal -(2^2). */
function gobbleSignedPower(environment) {
  const operator = this.char;
  if (operator !== '-' && operator !== '+') return;
  this.index += 1;
  environment.node = { type: 'UnaryExpression', operator, argument: gobblePower(this) };
}

jsep.addBinaryOp('^', POWER_PRECEDENCE, true);
jsep.hooks.add('gobble-token', gobbleSignedPower);

function normalizeFormula(text) {
  return text
    .replace(/[“”″]/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(DIMENSION, (dimension) => `(${parseLength(dimension, 'ft')})`)
    .replace(/×/g, '*')
    .replace(/÷/g, '/')
    .replace(/[−–]/g, '-')
    .replace(/^\s*=/, '');
}

/** Returns the jsep syntax tree of text. Feet-and-inches literals become numbers of feet. */
export function parseFormula(text) {
  if (!text.trim()) throw new AppError('formulaEmpty', 'text is empty');
  if (text.length > MAX_FORMULA_LENGTH) {
    throw new AppError('formulaTooLong', `text.length ${text.length} > ${MAX_FORMULA_LENGTH}`, {
      maxLength: MAX_FORMULA_LENGTH,
    });
  }
  try {
    return jsep(normalizeFormula(text));
  } catch (error) {
    throw new AppError('formulaSyntax', `text "${text}" has a syntax error: ${error.message}`);
  }
}
