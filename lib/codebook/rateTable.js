import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../constants/limits';
import { COST_TYPES, RATE_FIELDS } from '../pricing/priceLine';
import { forEachInSteps } from '../steps';
import { parseCellNumber } from '../tables/cellNumbers';
import { getCellText, isBlankRow, listRowTexts } from '../tables/cells';
import { CODE_HEADERS, DESCRIPTION_HEADERS, UNIT_HEADERS } from '../tables/headerPatterns';
import { chooseWorksheetInSteps } from '../tables/readWorksheets';
import { detectLayoutInSteps, hasShiftedCells } from '../tables/tableLayout';
import { createRowLimitError, MAX_ITEM_COUNT } from '../tables/tableLimits';
import { writeCsv } from '../tables/writeCsv';
import { normalizeUnit } from '../units/bidUnits';
import { MAX_RATE } from './computeLineRates';
import { COST_TYPE_LABELS } from './rateLabels';

const COST_TYPE_WORDS = {
  labor: 'l|lab|labou?r',
  material: 'm|mat|matl|materials?',
  equipment: 'e|eq|equip|equipment',
  subcontract: 's|subs?|subcontract(or)?s?',
};
const COST_TYPE_PATTERNS = COST_TYPES.map((costType) => [
  costType,
  new RegExp(`^(${COST_TYPE_WORDS[costType]})\\.?$`, 'i'),
]);

/** A price book has one rate column, or one for each cost type. */
const RATE_FORMAT = {
  headerPatterns: {
    description: DESCRIPTION_HEADERS,
    unit: [...UNIT_HEADERS, /^per$/],
    code: [...CODE_HEADERS, /^(id|no|number)$/],
    costType: [/^(cost|resource|rate) (type|category|class)$/, /^(type|category|class)$/],
    ...Object.fromEntries(
      COST_TYPES.map((costType) => [
        `${costType}Rate`,
        [
          new RegExp(
            `^(unit )?(${COST_TYPE_WORDS[costType]})( unit)?( (rate|cost|price))?( per unit)?$`,
          ),
        ],
      ]),
    ),
    rate: [
      /^(unit |hourly |net |our )?(rate|cost|price)( (per unit|each|usd))?$|^(ep|preis|einheitspreis)$/,
      /^(?!.*\b(total|ext\w*|code|type)\b).*\b(rate|cost|price)\b/,
    ],
  },
  numberFields: ['rate', ...RATE_FIELDS],
  isComplete: (columns) =>
    columns.description !== null &&
    ['unit', 'rate', ...RATE_FIELDS].some((field) => columns[field] !== null),
};

/** Two rate items with the same key are the same item. Codes alone repeat. */
export function getRateKey({ code, description, unit, costType }) {
  return [code, description, unit, costType].join('\n').toLowerCase();
}

/** Returns [{ costType, cell }] for the rates of row. costType is null when the file gives none. */
function listRateCells(row, columns) {
  const typedCells = COST_TYPES.map((costType) => ({
    costType,
    cell: row[columns[`${costType}Rate`]] ?? '',
  })).filter(({ cell }) => !/^[$€£ ]*-?$/.test(getCellText(cell)));
  if (typedCells.length > 0) return typedCells;
  const typeText = getCellText(row[columns.costType]).normalize('NFKC');
  const [costType = null] = COST_TYPE_PATTERNS.find(([, pattern]) => pattern.test(typeText)) ?? [];
  return [
    {
      costType,
      cell: row[columns.rate] ?? '',
      isTypeUnknown: typeText !== '' && costType === null,
    },
  ];
}

/** Returns { items, warning } or { reason }. */
function readRateRow(row, { columns, headers, decimalSeparator }, delimiter) {
  const [code, description, unitText] = ['code', 'description', 'unit'].map((field) =>
    getCellText(row[columns[field]]),
  );
  if (description === '') return { reason: 'noDescription' };
  if (description === headers[columns.description]) return { reason: 'header' };
  if (hasShiftedCells(row, headers, delimiter)) return { reason: 'shiftedCells' };
  if (
    description.length > MAX_TEXT_LENGTH ||
    code.length > MAX_NAME_LENGTH ||
    unitText.length > MAX_NAME_LENGTH
  )
    return { reason: 'tooLong' };
  if (unitText === '' && /^(sub|grand )?total\b/i.test(description)) return { reason: 'total' };

  const rateCells = listRateCells(row, columns);
  if (code === '' && unitText === '' && rateCells[0].cell === '') return { reason: 'notARate' };
  const items = rateCells.map(({ costType, cell }) => ({
    code,
    description,
    unit: normalizeUnit(unitText),
    costType,
    rate: parseCellNumber(cell, decimalSeparator),
  }));
  if (items.some(({ rate }) => Math.abs(rate) > MAX_RATE)) return { reason: 'outOfRange' };
  if (items.some(({ rate }, index) => rate === null && rateCells[index].cell !== ''))
    return { items, warning: 'unreadableRate' };
  if (unitText === '') return { items, warning: 'noUnit' };
  return { items, warning: rateCells[0].isTypeUnknown ? 'unknownCostType' : null };
}

/**
 * Reads the rate items of one worksheet, with the overrides of detectLayoutInSteps. Returns { layout,
 * items: [{ code, description, unit, costType, rate }], skippedRows, warnings }.
 */
export function* extractRatesInSteps(worksheet, overrides) {
  const layout = yield* detectLayoutInSteps(worksheet, RATE_FORMAT, overrides);
  const itemsByKey = new Map();
  const skippedRows = [];
  const warnings = [];
  yield* forEachInSteps(worksheet.rows, (row, rowIndex) => {
    if (isBlankRow(row)) return;
    const describeRow = (reason) => ({
      rowNumber: rowIndex + 1,
      reason,
      text: listRowTexts(row).join(' · '),
    });
    const { items, warning, reason } =
      rowIndex < layout.firstRowIndex
        ? { reason: rowIndex < layout.headerRowIndex ? 'title' : 'header' }
        : readRateRow(row, layout, worksheet.delimiter);
    const isDuplicate = items?.some((item) => itemsByKey.has(getRateKey(item)));
    if (reason || isDuplicate) {
      skippedRows.push(describeRow(reason ?? 'duplicate'));
      return;
    }
    items.forEach((item) => itemsByKey.set(getRateKey(item), item));
    if (warning) warnings.push(describeRow(warning));
  });
  if (itemsByKey.size > MAX_ITEM_COUNT) throw createRowLimitError(itemsByKey.size);
  return { layout, items: [...itemsByKey.values()], skippedRows, warnings };
}

export function chooseRateWorksheetInSteps(worksheets) {
  return chooseWorksheetInSteps(worksheets, function* (worksheet) {
    const { headers, firstRowIndex } = yield* detectLayoutInSteps(worksheet, RATE_FORMAT);
    return headers.length > 0 && firstRowIndex < worksheet.rows.length;
  });
}

/** Returns CSV text that extractRatesInSteps reads back unchanged. */
export function buildRatesCsv(rateItems) {
  return writeCsv([
    ['Code', 'Description', 'Unit', 'Cost type', 'Rate'],
    ...rateItems.map(({ code, description, unit, costType, rate }) => [
      code,
      description,
      unit,
      COST_TYPE_LABELS[costType],
      rate,
    ]),
  ]);
}
