// A cell is a string, or { text, number } for a workbook's numeric cell, where text is as displayed.

/** ASCII words with single spaces between them, as most cells are. */
const CLEAN_TEXT = /^\w[\w.,"/()-]*( [\w.,"/()-]+)*$/;
const TEXT_FORMULA = /^="(.*)"$/;
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;
const ESCAPED_INCH_MARK = /\\''/g;
const INVISIBLE_CHARACTERS = /[\u200B\u2060\uFEFF\u00AD]/g;

/** Collapses white space, and unwraps the ="0010" and '=text forms that keep a cell as text. */
export function cleanCellText(text) {
  if (text === '' || CLEAN_TEXT.test(text)) return text;
  const trimmed = text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
  return trimmed
    .replace(TEXT_FORMULA, '$1')
    .replace(FORMULA_ESCAPE, '')
    .replace(ESCAPED_INCH_MARK, '"')
    .normalize();
}

export function getCellText(cell = '') {
  return typeof cell === 'string' ? cell : cell.text;
}

export function isBlankRow(row) {
  return row.every((cell) => cell === '');
}

export function listRowTexts(row) {
  return row.map(getCellText).filter(Boolean);
}

/** Returns "A" for columnIndex 0 and "AA" for 26. */
export function getColumnLetter(columnIndex) {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
