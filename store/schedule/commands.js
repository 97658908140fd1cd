import { AppError } from '../../lib/AppError';
import { forEachInSteps, mapInSteps } from '../../lib/steps';
import { addLineItemsInSteps, deleteLineItems, updateLineItem } from '../estimate/commands';
import { saveEstimateSnapshotInSteps } from '../estimate/snapshotCommands';
import { readSnapshot, updateRecord } from '../records';
import { ensureScopes } from '../scopes/commands';

const MAX_SECTION_COUNT = 1000;
const FIELDS_THAT_AFFECT_PRICE = ['quantity', 'unit', 'description'];

/** Returns a Map from the name of each section that items use to its scope's code. */
function ensureSectionScopes(draft, sections, items) {
  if (sections.length > MAX_SECTION_COUNT) {
    throw new AppError(
      'scheduleTooManySections',
      `sections.length ${sections.length} > ${MAX_SECTION_COUNT}`,
    );
  }
  const usedNames = new Set(items.map(({ section }) => section));
  const usedSections = sections.filter(({ name }) => usedNames.has(name));
  const codes = ensureScopes(draft, usedSections);
  return new Map(usedSections.map(({ name }, index) => [name, codes[index]]));
}

function toOwnerFields({ itemNumber, code, description, unit, quantity }) {
  return { itemNumber, code, description, unit, ownerQty: quantity };
}

/** Appends items as unpriced lines and returns their ids. sections is [{ name, isAlternate }]. */
export function* importScheduleInSteps(draft, { items, sections }) {
  const scopeCodes = ensureSectionScopes(draft, sections, items);
  const lines = yield* mapInSteps(items, (item) => ({
    ...toOwnerFields(item),
    scopeCode: scopeCodes.get(item.section) ?? null,
    quantityBasis: 'owner',
  }));
  return yield* addLineItemsInSteps(draft, { lines, source: 'schedule' });
}

/** Puts the lines in the revised file's order, in the positions that they already occupy. */
function* reorderLinesInSteps(draft, placements) {
  placements.sort((first, second) => first.rowNumber - second.rowNumber);
  const linesById = readSnapshot(draft.lineItems);
  const lines = placements.map(({ id }) => linesById[id]);
  const orders = lines.map(({ order }) => order).sort((first, second) => first - second);
  yield* forEachInSteps(lines, (line, index) => {
    if (line.order !== orders[index])
      updateRecord(draft, 'lineItems', line, { order: orders[index] });
  });
}

/** Applies resolveRevision's result. Rates never change, and removed lines go to Trash. */
export function* reviseScheduleInSteps(
  draft,
  { revision: { added, changed, removed, kept }, sections },
) {
  yield* saveEstimateSnapshotInSteps(draft, { reason: 'import' });
  deleteLineItems(draft, { lineItemIds: removed.map(({ id }) => id) });

  const movedItems = changed
    .filter(({ fields }) => fields.includes('section'))
    .map(({ item }) => item);
  const scopeCodes = ensureSectionScopes(draft, sections, movedItems);
  for (const { item, entry, fields } of changed) {
    const changes = toOwnerFields(item);
    if (!fields.includes('unit')) delete changes.unit;
    if (fields.includes('section')) changes.scopeCode = scopeCodes.get(item.section);
    if (fields.some((field) => FIELDS_THAT_AFFECT_PRICE.includes(field)))
      changes.needsReview = true;
    updateLineItem(draft, { lineItemId: entry.id, changes });
    yield;
  }

  const addedIds = yield* importScheduleInSteps(draft, { items: added, sections });
  yield* reorderLinesInSteps(draft, [
    ...kept.map(({ item, entry }) => ({ id: entry.id, rowNumber: item.rowNumber })),
    ...added.map(({ rowNumber }, index) => ({ id: addedIds[index], rowNumber })),
  ]);
}
