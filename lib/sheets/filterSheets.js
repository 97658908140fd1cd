function normalizeText(text) {
  return text.toLowerCase().replace(/[\s.-]/g, '');
}

/** Returns the sheets whose number or title contains query. "a101" matches "A-101". */
export function filterSheets(sheets, query) {
  const term = normalizeText(query);
  return sheets.filter(
    ({ name, title }) => normalizeText(name).includes(term) || normalizeText(title).includes(term),
  );
}
