import { parsePrintedScales } from './detectScales';

const NOT_TO_SCALE = /(^|[ :])(N\.?T\.?S\.?|NOT TO SCALE|NO SCALE|SCALE:? ?NONE)$/i;
const MAX_LABEL_LENGTH = 48;
/** How far a title may be from its scale label, in the label's font sizes. */
const MAX_TITLE_RISE = 4;
const MAX_TITLE_GAP = 30;

function isHorizontal({ angle }) {
  return Math.abs(angle) < 1;
}

/** Returns the largest text just above label or before it on its line, or null. */
function findTitleItem(textItems, label) {
  const candidates = textItems.filter((item) => {
    const rise = (label.y + label.height - (item.y + item.height)) / label.fontSize;
    const gap = (label.x - (item.x + item.width)) / label.fontSize;
    const maxGap = rise < 1 ? MAX_TITLE_GAP : MAX_TITLE_RISE;
    return (
      item !== label &&
      isHorizontal(item) &&
      item.fontSize >= label.fontSize &&
      rise > -1 &&
      rise <= MAX_TITLE_RISE &&
      gap <= maxGap &&
      item.x <= label.x + label.width &&
      /[a-z]{3}/i.test(item.text)
    );
  });
  const computeRank = (item) =>
    item.fontSize - Math.max(0, label.x - (item.x + item.width)) / MAX_TITLE_RISE;
  return candidates.sort((first, second) => computeRank(second) - computeRank(first))[0] ?? null;
}

/**
 * Returns { name, scaleFtPerPx, box } for each view title: a scale label with the heading beside
 * it. scaleFtPerPx is the printed scale, or null for a view that is not to scale.
 */
export function findViewTitles(textItems) {
  return textItems.flatMap((label) => {
    if (!isHorizontal(label) || label.text.length > MAX_LABEL_LENGTH) return [];
    const [scaleFtPerPx = null] = parsePrintedScales(label.text);
    if (scaleFtPerPx === null && !NOT_TO_SCALE.test(label.text)) return [];
    const titleItem = findTitleItem(textItems, label);
    const { x, y, width } = titleItem ?? label;
    const box = [
      Math.min(x, label.x),
      Math.min(y, label.y),
      Math.max(x + width, label.x + label.width),
      label.y + label.height,
    ];
    return [{ name: titleItem?.text ?? '', scaleFtPerPx, box }];
  });
}
