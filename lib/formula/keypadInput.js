import Big from 'big.js';

const CARRIED_DECIMALS = 8;
const TRAILING_OPERATOR = / [+−×÷^] $/;
const TRAILING_DENOMINATOR = /\/(\d*)"$/;
const TRAILING_OPERAND = /[\w.'")]$/;
const TRAILING_TOKEN = /( [+−×÷^] |[a-z_]\w*\(?|.)$/i;

function appendDigit(text, digit) {
  if (TRAILING_DENOMINATOR.test(text)) return text.replace(TRAILING_DENOMINATOR, `/$1${digit}"`);
  if (/['"]$/.test(text)) return `${text} ${digit}`;
  return /[a-z)]$/i.test(text) ? `${text} × ${digit}` : text + digit;
}

function appendOperator(text, operator) {
  const expectsOperand = !TRAILING_OPERAND.test(text);
  if (expectsOperand && operator === '−' && !/[+−] ?$/.test(text)) return `${text}−`;
  if (TRAILING_OPERATOR.test(text)) return text.replace(TRAILING_OPERATOR, ` ${operator} `);
  return expectsOperand ? text : `${text} ${operator} `;
}

/** The keys 3, in, 1, /, 2 give 3 1/2", as on a construction calculator. */
function appendFractionBar(text) {
  return /\d$/.test(text) ? `${text.replace(/" (\d+)$/, ' $1')}/"` : text;
}

function deleteLastToken(text) {
  if (text.endsWith('/"')) return text.slice(0, -2);
  if (TRAILING_DENOMINATOR.test(text)) return `${text.slice(0, -2)}"`;
  return text.replace(TRAILING_TOKEN, '').replace(/(['"]) $/, '$1');
}

/**
 * Returns the formula text after key: a digit, '.', an operator, a bracket, a foot or inch mark,
 * '/', 'clear', 'backspace', a variable name, or a function name with its opening bracket.
 */
export function applyKey(text, key) {
  if (key === 'clear') return '';
  if (key === 'backspace') return deleteLastToken(text);
  if (key === '/') return appendFractionBar(text);
  if (/^[\d.]$/.test(key)) return appendDigit(text, key);
  if (/^[+−×÷^]$/.test(key)) return appendOperator(text, key);
  if (/^['"]$/.test(key)) return /\d$/.test(text) ? text + key : text;
  if (key === ')') return text + key;
  return TRAILING_OPERAND.test(text) ? `${text} × ${key}` : text + key;
}

/** Returns result as the text that the next calculation starts from. */
export function formatCarriedResult(result) {
  const digits = new Big(result).round(CARRIED_DECIMALS).abs().toFixed();
  // Without brackets, a following power would bind before the sign.
  return result < 0 && digits !== '0' ? `(−${digits})` : digits;
}

/** Like applyKey, for the first key after '=': a digit starts a new calculation. */
export function applyKeyToResult(resultText, key) {
  return applyKey(/^[\d.]$/.test(key) ? '' : resultText, key);
}

/** Appends the closing brackets that text lacks, so that a result shows while typing. */
export function closeBrackets(text) {
  const openCount = text.split('(').length - text.split(')').length;
  return text + ')'.repeat(Math.max(0, openCount));
}
