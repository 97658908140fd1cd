/** Sheet pixels shown around a match. */
const FOCUS_MARGIN_PX = 120;

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, '');
}

/** Returns [{ text, box, focusBox }] for the lines that contain query, ignoring case and spaces. */
export function searchTextItems(textItems, query) {
  const term = normalizeText(query);
  return textItems
    .filter(({ text }) => normalizeText(text).includes(term))
    .map(({ text, x, y, width, height }) => ({
      text,
      box: [x, y, x + width, y + height],
      focusBox: [
        x - FOCUS_MARGIN_PX,
        y - FOCUS_MARGIN_PX,
        x + width + FOCUS_MARGIN_PX,
        y + height + FOCUS_MARGIN_PX,
      ],
    }));
}
