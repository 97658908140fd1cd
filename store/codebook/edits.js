import { AppError } from '../../lib/AppError';
import { getRateKey } from '../../lib/codebook/rateTable';
import { createId } from '../../lib/createId';
import { forEachInSteps, toSynchronous } from '../../lib/steps';
import { normalizeUnit } from '../../lib/units/bidUnits';
import { parseRecord } from '../records';
import { codebookRecordSchema, MAX_COMPONENT_COUNT } from './schema';

// Each edit is (records, input), for the codebook store's applyEdit.

const MAX_RECORD_COUNT = 50_000;

function putRecord(records, fields) {
  const record = parseRecord(codebookRecordSchema, fields);
  records.set(record.id, record);
  if (records.size > MAX_RECORD_COUNT) {
    throw new AppError('codebookFull', `record count ${records.size} > ${MAX_RECORD_COUNT}`, {
      maxCount: MAX_RECORD_COUNT,
    });
  }
  return record.id;
}

function assertValidFields({ description, unit, productionPerHour, components = [] }) {
  if (description.trim() === '')
    throw new AppError('rateDescriptionRequired', 'description is blank', { field: 'description' });
  if (unit.trim() === '')
    throw new AppError('rateUnitRequired', 'unit is blank', { field: 'unit' });
  if ((productionPerHour ?? 1) <= 0 || components.some(({ quantity }) => !(quantity > 0))) {
    throw new AppError('positiveNumberRequired', 'productionPerHour and each quantity must be > 0');
  }
  if (components.length > MAX_COMPONENT_COUNT) {
    throw new AppError(
      'tooManyComponents',
      `components.length ${components.length} > ${MAX_COMPONENT_COUNT}`,
      { maxCount: MAX_COMPONENT_COUNT },
    );
  }
}

/** Adds a rate item or an assembly, or with id merges changes into one. Returns the id. */
export function saveCodebookRecord(records, { id = createId(), ...changes }) {
  const fields = { code: '', ...records.get(id), ...changes, id };
  assertValidFields(fields);
  return putRecord(records, {
    ...fields,
    code: fields.code.trim(),
    description: fields.description.trim(),
    unit: normalizeUnit(fields.unit),
  });
}

/** Throws when an assembly uses the record, because that assembly would silently get cheaper. */
export function deleteCodebookRecord(records, { id }) {
  const assembly = [...records.values()].find(({ components }) =>
    components?.some(({ rateItemId }) => rateItemId === id),
  );
  if (assembly)
    throw new AppError('rateInAssembly', `assembly ${assembly.id} uses rate item ${id}`, {
      description: assembly.description,
    });
  records.delete(id);
}

export function clearCodebook(records) {
  records.clear();
}

/**
 * Adds items, and updates the rate of those that are already there. A blank rate never erases one.
 * defaultCostType applies to an item without its own. Returns { addedCount, updatedCount }.
 */
export function* importRateItemsInSteps(records, { items, defaultCostType }) {
  const itemsByKey = new Map();
  yield* forEachInSteps([...records.values()], (record) => {
    if (record.kind === 'rate') itemsByKey.set(getRateKey(record), record);
  });
  const counts = { addedCount: 0, updatedCount: 0 };
  for (const item of items) {
    yield;
    const fields = { ...item, kind: 'rate', costType: item.costType ?? defaultCostType };
    const existingItem = itemsByKey.get(getRateKey(fields));
    if (existingItem && (item.rate === null || item.rate === existingItem.rate)) continue;
    putRecord(records, { ...fields, id: existingItem?.id ?? createId() });
    counts[existingItem ? 'updatedCount' : 'addedCount'] += 1;
  }
  return counts;
}

export const importRateItems = toSynchronous(importRateItemsInSteps);

/** Sets the quantity of a rate item in an assembly, adding it when it is absent. */
export function setComponent(records, { assemblyId, rateItemId, quantity }) {
  const components = [...records.get(assemblyId).components];
  const index = components.findIndex((component) => component.rateItemId === rateItemId);
  components[index < 0 ? components.length : index] = { rateItemId, quantity };
  saveCodebookRecord(records, { id: assemblyId, components });
}

export function removeComponent(records, { assemblyId, rateItemId }) {
  const components = records
    .get(assemblyId)
    .components.filter((component) => component.rateItemId !== rateItemId);
  saveCodebookRecord(records, { id: assemblyId, components });
}
