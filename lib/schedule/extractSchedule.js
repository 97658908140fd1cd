import { MAX_NAME_LENGTH } from '../../constants/limits';
import { forEachInSteps } from '../steps';
import { isBlankRow, listRowTexts } from '../tables/cells';
import { chooseWorksheetInSteps } from '../tables/readWorksheets';
import { detectLayoutInSteps, hasShiftedCells, matchHeader } from '../tables/tableLayout';
import { createRowLimitError, MAX_ITEM_COUNT } from '../tables/tableLimits';
import { classifyRow } from './classifyRow';
import { createSectionTracker, isAlternateName } from './createSectionTracker';
import { SCHEDULE_FORMAT } from './scheduleFormat';

const SECTION_TITLE = /^(base bid|(bid )?(schedule|section|part|division) ([a-z]|[ivx]+|\d+)\b)/i;

function isSectionTitle(text) {
  return SECTION_TITLE.test(text) || isAlternateName(text);
}

/** The last title row above the header can name the first section, as in "Schedule A: Roadway". */
function findOpeningHeading(rows, headerRowIndex) {
  const rowIndex = rows.slice(0, headerRowIndex).findLastIndex((row) => !isBlankRow(row));
  const texts = listRowTexts(rows[rowIndex] ?? []);
  const isHeading = texts.length === 1 && isSectionTitle(texts[0]);
  return isHeading ? { name: texts[0], number: '', rowNumber: rowIndex + 1 } : null;
}

/** Returns classifyRow's result, with rowNumber, for each row that is not blank. */
function* classifyRowsInSteps({ rows, delimiter }, layout) {
  const entries = [];
  const titles = new Set(
    rows.slice(0, layout.headerRowIndex).map((row) => listRowTexts(row).join(' ')),
  );
  let table = layout;
  let firstRowIndex = layout.firstRowIndex;
  yield* forEachInSteps(rows, (row, rowIndex) => {
    if (isBlankRow(row)) return;
    const addEntry = (entry) => entries.push({ ...entry, rowNumber: rowIndex + 1 });
    if (rowIndex < firstRowIndex)
      return addEntry({ reason: rowIndex < layout.headerRowIndex ? 'title' : 'header' });

    const entry = classifyRow(row, table.columns, layout.decimalSeparator);
    // A printed form repeats its title on each page.
    if (titles.has(entry.heading?.name) && !isSectionTitle(entry.heading.name))
      return addEntry({ reason: 'title' });
    const hasQuantity = entry.item && entry.item.quantity !== null;
    const header = hasQuantity ? null : matchHeader(rows, rowIndex, SCHEDULE_FORMAT);
    if (header) {
      // A repeat of the first header keeps the user's column choices.
      table = header.headers.join() === layout.headers.join() ? layout : header;
      firstRowIndex = rowIndex + header.rowCount;
      return addEntry({ reason: 'header' });
    }
    return addEntry(
      entry.item && hasShiftedCells(row, table.headers, delimiter)
        ? { reason: 'shiftedCells' }
        : entry,
    );
  });
  return entries;
}

/** Returns the items with their sections, and the row numbers of the headings in use. */
function* assignSectionsInSteps(entries, openingHeading) {
  const tracker = createSectionTracker();
  const items = [];
  const sectionRowNumbers = new Set();
  if (openingHeading) tracker.addHeading(openingHeading);
  for (const { item, heading, rowNumber } of entries) {
    yield;
    if (heading) tracker.addHeading({ ...heading, rowNumber });
    if (!item) continue;
    const previousSection = items.at(-1)?.section;
    if (item.section && item.section !== previousSection)
      tracker.addHeading({ name: item.section, number: '', rowNumber });
    const itemHeading = tracker.assignItem(item.itemNumber);
    if (itemHeading)
      [itemHeading, ...itemHeading.ancestors].forEach((used) =>
        sectionRowNumbers.add(used.rowNumber),
      );
    items.push({
      ...item,
      section: (item.section || itemHeading?.name || '').slice(0, MAX_NAME_LENGTH).trim(),
      rowNumber,
    });
  }
  return { items, sectionRowNumbers };
}

function listSections(items) {
  const sectionsByName = new Map();
  for (const { section: name } of items) {
    if (!sectionsByName.has(name))
      sectionsByName.set(name, { name, isAlternate: isAlternateName(name), itemCount: 0 });
    sectionsByName.get(name).itemCount += 1;
  }
  return [...sectionsByName.values()].filter(({ name }) => name !== '');
}

/**
 * Reads the bid items of one worksheet. overrides are those of detectLayoutInSteps, and
 * ignoresHeadings, with which only a section column gives sections. Every row that is not blank
 * is in items or in skippedRows. skippedRows and warnings are [{ rowNumber, reason, text }].
 */
export function* extractScheduleInSteps(worksheet, overrides = {}) {
  const layout = yield* detectLayoutInSteps(worksheet, SCHEDULE_FORMAT, overrides);
  const entries = yield* classifyRowsInSteps(worksheet, layout);
  const { items, sectionRowNumbers } = overrides.ignoresHeadings
    ? yield* assignSectionsInSteps(
        entries.filter(({ item }) => item),
        null,
      )
    : yield* assignSectionsInSteps(
        entries,
        findOpeningHeading(worksheet.rows, layout.headerRowIndex),
      );
  if (items.length > MAX_ITEM_COUNT) throw createRowLimitError(items.length);

  const describeRow = (rowNumber, reason) => ({
    rowNumber,
    reason,
    text: listRowTexts(worksheet.rows[rowNumber - 1]).join(' · '),
  });
  const skippedRows = entries
    .filter(({ item }) => !item)
    .map(({ rowNumber, reason = 'noQuantity' }) =>
      describeRow(rowNumber, sectionRowNumbers.has(rowNumber) ? 'section' : reason),
    );
  const warnings = entries
    .filter(({ warning }) => warning)
    .map(({ rowNumber, warning }) => describeRow(rowNumber, warning));
  return {
    sheetName: worksheet.name,
    layout,
    items,
    sections: listSections(items),
    skippedRows,
    warnings,
  };
}

/** A worksheet with a header outranks one whose columns can only be inferred, such as a pick list. */
export function chooseScheduleWorksheetInSteps(worksheets) {
  return chooseWorksheetInSteps(worksheets, function* (worksheet) {
    const { items, layout } = yield* extractScheduleInSteps(worksheet);
    return items.length > 0 && layout.headers.length > 0;
  });
}
