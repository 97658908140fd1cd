// WebKit, which prints on iOS, does not repeat a table's header on later pages. So the pages
// are laid out here, from generous estimates of Helvetica's widths. Sizes are in CSS pixels.

/** US Letter inside half-inch margins, at the 90 pixels an inch of iOS. Android fits 96. */
export const PAGE_WIDTH = 675;
const PAGE_HEIGHT = 850;

const SPACE_WIDTH_EM = 0.28;

function estimateWordWidth(word, fontSize) {
  const narrowCount = word.length - word.replace(/[a-z\d.,:;'"()/$-]/g, '').length;
  const wideCount = word.replace(/[ -\u024f]/g, '').length;
  return (0.74 * word.length - 0.2 * narrowCount + 0.3 * wideCount) * fontSize;
}

/** Returns the number of lines that text wraps to in a box of width. */
export function estimateLineCount(text, width, fontSize) {
  if (text === '') return 0;
  if (text.length * fontSize <= width) return 1;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateWordWidth(word, fontSize);
    if (lineWidth > 0 && lineWidth + wordWidth > width) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineCount += Math.floor(wordWidth / width);
    lineWidth += (wordWidth % width) + SPACE_WIDTH_EM * fontSize;
  }
  return lineCount;
}

/** Returns the height of the piece at index with those that must follow it on the same page. */
function measureRun(pieces, index) {
  let height = pieces[index].height;
  for (let next = index + 1; next < pieces.length && pieces[next - 1].keepsWithNext; next += 1)
    height += pieces[next].height;
  return height;
}

/**
 * Splits pieces ([{ height, keepsWithNext, repeatedHeight }]) into pages. repeatedHeight is that of
 * the table header which is drawn again when the piece starts a page.
 */
export function paginatePieces(pieces) {
  const pages = [[]];
  let usedHeight = 0;
  pieces.forEach((piece, index) => {
    const isPageFull = usedHeight + measureRun(pieces, index) > PAGE_HEIGHT;
    if (isPageFull && index > 0 && !pieces[index - 1].keepsWithNext) {
      pages.push([]);
      usedHeight = piece.repeatedHeight ?? 0;
    }
    pages.at(-1).push(piece);
    usedHeight += piece.height;
  });
  return pages;
}
