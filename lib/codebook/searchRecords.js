function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .replace(/[“”″]|''/g, '"')
    .replace(/[‘’′]/g, "'");
}

const searchTexts = new WeakMap();

/** Records are immutable, so each one's text is built once. It also serves as the sort key. */
export function getSearchText(record) {
  if (!searchTexts.has(record)) {
    searchTexts.set(
      record,
      normalizeSearchText(
        `${record.code} ${record.description} ${record.unit} ${record.costType ?? ''}`,
      ),
    );
  }
  return searchTexts.get(record);
}

/** Returns the records whose code, description, unit or cost type contains every word of query. */
export function searchRecords(records, query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return records;
  return records.filter((record) => {
    const text = getSearchText(record);
    return words.every((word) => text.includes(word));
  });
}
