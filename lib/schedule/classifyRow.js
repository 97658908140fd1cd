import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../constants/limits';
import { isNumberCell, parseCellNumber } from '../tables/cellNumbers';
import { getCellText, listRowTexts } from '../tables/cells';
import { getUnitDimension, isKnownUnit, normalizeUnit } from '../units/bidUnits';

const TOTAL = /\b(sub-? ?totals?|totals?|(carried|brought) forward|(zwischen|gesamt)?summe)\b/i;
const NOTE = /^([*(•#]|[Nn]otes?\b|NOTES?\b|[Pp]age \d|PAGE \d|[a-z]+ [a-z])|:.+\.$/;
/** The rest of the description above, or the blank for a price in words. */
const CONTINUATION =
  /^(@|_|&|(and|with|including|incl|complete in place)\b)|\b(dollars|in words)\b/i;
const CONTINUED_SUFFIX = /[ ,-]*\(?\b(continued|cont['’]?d\.?|cont\.)\)?$/i;
const UNUSED_ITEM = /^(not used|deleted|omitted|reserved|n\/a)\b/i;
const QUANTITY_WITH_UNIT = /^(.*\d) ?([^\d\s.,].*)$/;
const MAX_HEADING_LENGTH = 120;
const MAX_UNIT_LENGTH = 24;
const MAX_QUANTITY = 1e10;

/** Returns { quantity, unit }. The quantity cell may also hold the unit: "1,200 LF" or "LS". */
function readQuantity(quantityCell, unitText, decimalSeparator) {
  const quantity = parseCellNumber(quantityCell, decimalSeparator);
  const unit = normalizeUnit(unitText);
  if (quantity !== null) return { quantity, unit };
  const quantityText = getCellText(quantityCell);
  if (getUnitDimension(quantityText) === 'lumpSum') return { quantity: 1, unit: 'LS' };
  const [, amountText, suffix = ''] = quantityText.match(QUANTITY_WITH_UNIT) ?? [];
  if (!isKnownUnit(suffix) || ![normalizeUnit(suffix), ''].includes(unit))
    return { quantity: null, unit };
  return { quantity: parseCellNumber(amountText, decimalSeparator), unit: normalizeUnit(suffix) };
}

function classifyTextRow(row, { itemNumber, description, section }) {
  const texts = listRowTexts(row);
  if (texts.some((text) => TOTAL.test(text))) return { reason: 'total' };
  const name = description || section || texts.filter((text) => !isNumberCell(text)).join(' ');
  if (!/\p{L}/u.test(name) || UNUSED_ITEM.test(name)) return { reason: 'noQuantity' };
  if (name.length > MAX_HEADING_LENGTH || NOTE.test(name) || CONTINUATION.test(name))
    return { reason: 'note' };
  const label =
    description && /^(alt|add|bid|option)/i.test(itemNumber) ? `${itemNumber} ${name}` : name;
  return {
    heading: {
      name: label.replace(CONTINUED_SUFFIX, '') || label,
      number: /^[\dA-Z][\d. -]*$/.test(itemNumber) ? itemNumber : '',
    },
  };
}

function findWarning({ quantity, unit }, quantityText) {
  if (quantity < 0) return 'negativeQuantity';
  if (quantity !== null) return unit === '' ? 'noUnit' : null;
  if (unit === 'LS' && !/\d/.test(quantityText)) return 'lumpSumAsOne';
  return quantityText === '' ? 'blankQuantity' : 'unreadableQuantity';
}

/**
 * Returns { item, warning } for a bid item, { heading: { name, number } } for a possible section
 * heading, or { reason } for a row to skip. An item whose quantity is missing is kept, with a warning.
 */
export function classifyRow(row, columns, decimalSeparator) {
  if (columns.quantity === null) return { reason: 'noQuantity' };
  const getText = (field) => getCellText(row[columns[field]]);
  const fields = {
    itemNumber: getText('itemNumber'),
    code: getText('code'),
    description: getText('description'),
    section: getText('section'),
  };
  const quantityText = getText('quantity');
  const { quantity, unit } = readQuantity(row[columns.quantity], getText('unit'), decimalSeparator);

  if (quantity === null && quantityText === '' && unit === '') return classifyTextRow(row, fields);
  const hasIdentifier = /\d/.test(fields.itemNumber + fields.code);
  const mayBeTotal = !isKnownUnit(unit) && !(hasIdentifier && quantity !== null);
  if (mayBeTotal && listRowTexts(row).some((text) => TOTAL.test(text))) return { reason: 'total' };
  if (fields.description === '') return { reason: 'noDescription' };
  if (quantity === null && !isKnownUnit(unit) && !hasIdentifier) return { reason: 'noQuantity' };
  if (Math.abs(quantity) > MAX_QUANTITY) return { reason: 'outOfRange' };
  const isTooLong =
    fields.description.length > MAX_TEXT_LENGTH ||
    unit.length > MAX_UNIT_LENGTH ||
    [fields.itemNumber, fields.code].some(({ length }) => length > MAX_NAME_LENGTH);
  if (isTooLong) return { reason: 'tooLong' };

  const warning = findWarning({ quantity, unit }, quantityText);
  return {
    item: { ...fields, unit, quantity: warning === 'lumpSumAsOne' ? 1 : quantity },
    warning,
  };
}
