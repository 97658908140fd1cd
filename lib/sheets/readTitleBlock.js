/** "A-101", "A1.01", "T24-301", "C300", "M-2a", or a bare page number beside its caption. */
const SHEET_NUMBER = /^[A-Z]{1,4}\d{0,2} ?[-.]? ?\d{1,4}(?:[.-]\d{1,3})?[A-Z]?$/i;
const PAGE_NUMBER = /^\d{1,3}[A-Z]?$/;
const NUMBER_CAPTION = /^(sheet|drawing|dwg)\.? ?(number|no|#)?[.: ]*$/i;
const TITLE_CAPTION = /^((sheet|drawing|dwg)\.? (title|name|contents?|description)|title)[.: ]*$/i;
const NOT_A_TITLE = /:|\d[/.-]\d+[/.-]\d|\b(set|documents?|not for|issued|copyright)\b/i;
const DRAWING_WORD =
  /\b(plans?|elevations?|sections?|details?|schedules?|profiles?|notes|sheet|layout|diagrams?)\b/i;
/** The title block lies within this fraction of the right or the bottom edge. */
const STRIP_FRACTION = 0.16;
const MAX_CAPTION_GAP_FRACTION = 0.035;
const MAX_TITLE_LINE_COUNT = 4;

function getGap(first, second) {
  const gapX = Math.max(0, first.x - second.x - second.width, second.x - first.x - first.width);
  const gapY = Math.max(0, first.y - second.y - second.height, second.y - first.y - first.height);
  return Math.hypot(gapX, gapY);
}

function findMaximum(items, getScore) {
  return items.reduce(
    (best, item) => (best === null || getScore(item) > getScore(best) ? item : best),
    null,
  );
}

function findNumberItem(stripItems, sheet) {
  const diagonal = Math.hypot(sheet.widthPx, sheet.heightPx);
  const corner = { x: sheet.widthPx, y: sheet.heightPx, width: 0, height: 0 };
  const captions = stripItems.filter(({ text }) => NUMBER_CAPTION.test(text));
  const hasCaption = (item) =>
    captions.some(
      (caption) => item.fontSize >= caption.fontSize && getGap(caption, item) < diagonal * 0.012,
    );
  const getCornerFraction = (item) => getGap(item, corner) / diagonal;
  // Without a caption, only text in the corner counts: detail marks look like sheet numbers too.
  const candidates = stripItems.filter((item) =>
    hasCaption(item)
      ? SHEET_NUMBER.test(item.text) || PAGE_NUMBER.test(item.text)
      : SHEET_NUMBER.test(item.text) && getCornerFraction(item) < 0.12,
  );
  return findMaximum(
    candidates,
    (item) =>
      item.fontSize *
      (hasCaption(item) ? 1.5 : 1) *
      (PAGE_NUMBER.test(item.text) ? 0.5 : 1) *
      (1 - getCornerFraction(item)) ** 3,
  );
}

function isRotated({ angle }) {
  return Math.abs(angle) >= 45;
}

function isSameStyle(first, second) {
  return first.angle === second.angle && Math.abs(first.fontSize - second.fontSize) < 0.5;
}

/** Returns the position of item across its reading direction. Later lines have greater values. */
function getLineOffset(item) {
  if (!isRotated(item)) return item.y;
  return item.angle < 0 ? item.x : -item.x;
}

/** Joins firstLine with the adjacent lines that share its size and direction. */
function joinParagraph(firstLine, items) {
  const similarItems = items.filter((item) => isSameStyle(item, firstLine));
  const lines = [firstLine];
  while (lines.length < MAX_TITLE_LINE_COUNT) {
    const nextLine = similarItems.find(
      (item) =>
        !lines.includes(item) &&
        lines.some((line) => getGap(line, item) < firstLine.fontSize * 0.8),
    );
    if (!nextLine) break;
    lines.push(nextLine);
  }
  const texts = lines
    .sort((first, second) => getLineOffset(first) - getLineOffset(second))
    .map(({ text }) => text);
  return [...new Set(texts)].join(' ');
}

/**
 * A title block names the project and then the sheet. Where both run up the edge in one style,
 * their lengths decide which is nearer the sheet number, so the later line is taken instead.
 */
function findLastRotatedLine(line, items) {
  if (!isRotated(line) || DRAWING_WORD.test(line.text)) return line;
  const parallelLines = items.filter(
    (item) =>
      isSameStyle(item, line) && item.y < line.y + line.height && line.y < item.y + item.height,
  );
  return findMaximum(parallelLines, getLineOffset);
}

function findTitle(stripItems, numberItem, sheet) {
  const items = stripItems.filter((item) => item !== numberItem && !NOT_A_TITLE.test(item.text));
  const wordItems = items.filter(
    ({ text }) =>
      /[a-zà-ÿ]{3}/i.test(text) && !NUMBER_CAPTION.test(text) && !TITLE_CAPTION.test(text),
  );
  const caption = findMaximum(
    stripItems.filter(({ text }) => TITLE_CAPTION.test(text)),
    (item) => -getGap(item, numberItem),
  );
  const maxGap = sheet.widthPx * MAX_CAPTION_GAP_FRACTION;
  const captionedItems = wordItems.filter(
    (item) =>
      caption &&
      item.fontSize > caption.fontSize &&
      item.y + item.height > caption.y &&
      getGap(caption, item) < maxGap,
  );
  if (captionedItems.length > 0)
    return joinParagraph(
      findMaximum(captionedItems, (item) => -getGap(caption, item)),
      items,
    );

  const isInLine = (item) =>
    item.x + item.width > numberItem.x || item.y + item.height > numberItem.y - maxGap;
  const prominentItems = wordItems.filter(
    (item) => item.fontSize >= numberItem.fontSize * 0.4 && isInLine(item),
  );
  const isSameColumn = (item) => item.x + item.width > numberItem.x - maxGap / 2;
  const firstLine = findMaximum(
    prominentItems,
    (item) =>
      ((isSameColumn(item) ? 4 : 1) * (DRAWING_WORD.test(item.text) ? 3 : 1)) /
      (getGap(item, numberItem) + maxGap),
  );
  return firstLine ? joinParagraph(findLastRotatedLine(firstLine, prominentItems), items) : '';
}

/** Returns { number, title } from the sheet's text, or null when it has no sheet number. */
export function readTitleBlock(textItems, sheet) {
  const stripItems = textItems.filter(
    ({ x, y }) =>
      x > sheet.widthPx * (1 - STRIP_FRACTION) || y > sheet.heightPx * (1 - STRIP_FRACTION),
  );
  const numberItem = findNumberItem(stripItems, sheet);
  if (!numberItem) return null;
  return {
    number: numberItem.text.replace(/ /g, ''),
    title: findTitle(stripItems, numberItem, sheet),
  };
}
