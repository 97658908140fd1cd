import { format } from 'date-fns';
import { getLineNumber } from '../estimate/lineLabels';

// A report is { title, projectName, dateText, company: { name, lines }, currency, notice, figures:
// [{ label, amount }], blocks, hasSignature }. A block is { title, lines } or { title, columns, rows }.
// - column: { key, label, type, widthPct }. type is 'money', 'rate', 'quantity', or absent for text.
//   A column without widthPct appears only in the CSV.
// - row: { heading }, or { cells, note, style } with style 'total' or 'detail'. note is PDF only.

export function splitLines(text) {
  return text
    .split(/\r?\n/)
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns the fields that every report has. context is { projectName, company, currency, date }. */
export function buildReportHeading({ projectName, company, currency, date }) {
  const contact = [company.phone, company.email].filter(Boolean).join(' · ');
  const license = company.licenseNumber && `License ${company.licenseNumber}`;
  return {
    projectName,
    currency,
    dateText: format(date, 'MMMM d, yyyy'),
    company: {
      name: company.name,
      lines: [...splitLines(company.address), contact, license].filter(Boolean),
    },
  };
}

/** Returns the cells that identify line, which hold no pricing. */
export function getLineCells(line) {
  return {
    number: getLineNumber(line),
    code: line.code,
    description: line.description,
    unit: line.unit,
  };
}

/** Returns the number, code and description columns, with descriptionPct as the last one's width. */
export function buildLineColumns(descriptionPct) {
  return [
    { key: 'number', label: 'Item', widthPct: 9 },
    { key: 'code', label: 'Code' },
    { key: 'description', label: 'Description', widthPct: descriptionPct },
  ];
}
