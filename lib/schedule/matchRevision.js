import { groupByKey } from '../groupByKey';
import { mapInSteps } from '../steps';
import { isSameUnit, normalizeUnit } from '../units/bidUnits';

// An entry is an existing line as a schedule item: { id, itemNumber, code, description, unit,
// quantity, section, isOwnerItem }. A revised item has the same fields, with rowNumber for id.

const MAX_CANDIDATE_COUNT = 12;
/** Fields that identify an item. The second list finds one that moved to another section. */
const EXACT_KEYS = [
  ['section', 'code', 'description', 'unit'],
  ['code', 'description', 'unit'],
];
/** Fields that suggest a reworded item. The last of each list must not be blank. */
const SIMILAR_KEYS = [
  ['section', 'description'],
  ['section', 'unit', 'code'],
  ['section', 'code', 'itemNumber'],
];

function getKey(item, fields) {
  return fields
    .map((field) => (field === 'unit' ? normalizeUnit(item.unit) : item[field]))
    .join('\n')
    .toLowerCase()
    .replace(/[“”″]|''/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/[–—]/g, '-')
    .replace(/ /g, '');
}

function* groupByFieldsInSteps(items, fields) {
  const keys = new Map(yield* mapInSteps([...items], (item) => [item, getKey(item, fields)]));
  return groupByKey(items, (item) => keys.get(item));
}

/** Repeated items pair in order only when both sides have the same numbers, or else quantities. */
function canPairInOrder(items, entries) {
  if (items.length !== entries.length) return false;
  const isSameItem = (item, entry) =>
    item.itemNumber === entry.itemNumber &&
    (item.itemNumber !== '' || item.quantity === entry.quantity);
  return items.length === 1 || items.every((item, index) => isSameItem(item, entries[index]));
}

/**
 * Matches revised items to existing entries. Returns { pairs: [{ item, entry }], questions:
 * [{ item, candidates }], newItems }. A question is an item that only the user can match.
 */
export function* matchRevisionInSteps(items, entries) {
  const pairs = [];
  const questions = [];
  const openItems = new Set(items);
  const openEntries = new Set(entries);

  function* forEachGroupInSteps(fields, visitGroup) {
    if (openEntries.size === 0) return;
    const entryGroups = yield* groupByFieldsInSteps(openEntries, fields);
    for (const [key, itemGroup] of yield* groupByFieldsInSteps(openItems, fields)) {
      if (entryGroups.has(key)) visitGroup(itemGroup, entryGroups.get(key));
      yield;
    }
  }

  function addQuestions(itemGroup, entryGroup) {
    const candidates = entryGroup.slice(0, MAX_CANDIDATE_COUNT);
    for (const item of itemGroup) {
      questions.push({ item, candidates });
      openItems.delete(item);
    }
  }

  for (const fields of EXACT_KEYS) {
    yield* forEachGroupInSteps(fields, (itemGroup, entryGroup) => {
      entryGroup.forEach((entry) => openEntries.delete(entry));
      if (!canPairInOrder(itemGroup, entryGroup)) return addQuestions(itemGroup, entryGroup);
      itemGroup.forEach((item, index) => {
        pairs.push({ item, entry: entryGroup[index] });
        openItems.delete(item);
      });
    });
  }
  for (const fields of SIMILAR_KEYS) {
    yield* forEachGroupInSteps(fields, (itemGroup, entryGroup) => {
      if (itemGroup[0][fields.at(-1)] !== '') addQuestions(itemGroup, entryGroup);
    });
  }
  questions.sort((first, second) => first.item.rowNumber - second.item.rowNumber);
  return { pairs, questions, newItems: [...openItems] };
}

function listChangedFields(item, entry) {
  const isReworded = (field) =>
    item[field] !== entry[field] && getKey(item, [field]) !== getKey(entry, [field]);
  const isChanged = {
    quantity: item.quantity !== entry.quantity,
    unit: item.unit !== entry.unit && !isSameUnit(item.unit, entry.unit),
    description: isReworded('description'),
    code: item.code !== entry.code,
    itemNumber: item.itemNumber !== entry.itemNumber,
    section: item.section !== '' && isReworded('section'),
  };
  return Object.keys(isChanged).filter((field) => isChanged[field]);
}

/**
 * Applies answers ({ [rowNumber]: entry id, or null for a new item }) to a match.
 * Returns { added, changed: [{ item, entry, fields }], removed, kept: [{ item, entry }], unansweredCount }.
 */
export function resolveRevision({ pairs, questions, newItems }, entries, answers) {
  const kept = [...pairs];
  const added = [...newItems];
  const pendingIds = new Set();
  let unansweredCount = 0;
  for (const { item, candidates } of questions) {
    const answer = answers[item.rowNumber];
    const entry = candidates.find(({ id }) => id === answer);
    if (entry) kept.push({ item, entry });
    else if (answer === null) added.push(item);
    else {
      unansweredCount += 1;
      candidates.forEach(({ id }) => pendingIds.add(id));
    }
  }
  kept.sort((first, second) => first.item.rowNumber - second.item.rowNumber);
  added.sort((first, second) => first.rowNumber - second.rowNumber);
  const keptIds = new Set(kept.map(({ entry }) => entry.id));
  return {
    added,
    kept,
    changed: kept
      .map((pair) => ({ ...pair, fields: listChangedFields(pair.item, pair.entry) }))
      .filter(({ fields }) => fields.length > 0),
    removed: entries.filter(
      ({ id, isOwnerItem }) => isOwnerItem && !keptIds.has(id) && !pendingIds.has(id),
    ),
    unansweredCount,
  };
}
