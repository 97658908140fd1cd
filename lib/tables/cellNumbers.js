const NEGATIVE = /^\((.*)\)$|^[-−–](.*)$|^(.*)-$/;
const FULL_WIDTH = /[！-～]/g;
const CURRENCY = /[$€£]|\b(USD|CAD|AUD|NZD|EUR|GBP)\b/g;
const SPACED_THOUSANDS = /(\d)[ '’](?=\d{3}(?!\d))/g;
const FORMATS = {
  '.': { pattern: /^(\d+|[1-9]\d{0,2}(,\d{2,3})*,\d{3})?(\.\d*)?(e[+-]?\d+)?$/i, thousands: /,/g },
  ',': { pattern: /^(\d+|[1-9]\d{0,2}(\.\d{3})+)?(,\d*)?(e[+-]?\d+)?$/i, thousands: /\./g },
};
const SIGNIFICANT_DIGITS = 15;

function parseNumberText(text, decimalSeparator) {
  const signedText = text
    .replace(FULL_WIDTH, (character) => character.normalize('NFKC'))
    .replace(CURRENCY, '')
    .trim()
    .replace(/^['+]/, '');
  const negative = signedText.match(NEGATIVE);
  const unsignedText = negative ? (negative[1] ?? negative[2] ?? negative[3]) : signedText;
  const digits = unsignedText.trim().replace(SPACED_THOUSANDS, '$1');
  const { pattern, thousands } = FORMATS[decimalSeparator];
  if (!/\d/.test(digits) || !pattern.test(digits)) return null;
  const magnitude = Number(digits.replace(thousands, '').replace(',', '.'));
  if (!Number.isFinite(magnitude)) return null;
  return negative ? 0 - magnitude : magnitude;
}

/** Returns the number in cell, or null. decimalSeparator is '.' or ','. */
export function parseCellNumber(cell = '', decimalSeparator) {
  if (typeof cell !== 'string') return Number(cell.number.toPrecision(SIGNIFICANT_DIGITS));
  return /^\d{1,15}$/.test(cell) ? Number(cell) : parseNumberText(cell, decimalSeparator);
}

export function isNumberCell(cell) {
  return parseCellNumber(cell, '.') !== null || parseCellNumber(cell, ',') !== null;
}

/**
 * Returns { decimalSeparator, ambiguousText } for the cells of a table's number columns. The cells
 * that parse in only one way decide. If there is none, fallback applies, and ambiguousText is a
 * cell such as "1.250" whose value depends on it.
 */
export function* detectDecimalSeparatorInSteps(cells, fallback) {
  let pointLead = 0;
  let ambiguousText = null;
  for (const cell of cells) {
    if (typeof cell !== 'string' || !/[.,]/.test(cell)) continue;
    yield;
    const withPoint = parseCellNumber(cell, '.');
    const withComma = parseCellNumber(cell, ',');
    if (withPoint === withComma) continue;
    if (withComma === null) pointLead += 1;
    else if (withPoint === null) pointLead -= 1;
    else ambiguousText ??= cell;
  }
  if (pointLead === 0) return { decimalSeparator: fallback, ambiguousText };
  return { decimalSeparator: pointLead > 0 ? '.' : ',', ambiguousText: null };
}
