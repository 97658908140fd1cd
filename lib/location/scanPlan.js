import { findLocationCandidates, MAX_PAGE_COUNT } from './findLocationCandidates';

/** A scan can carry a stamp or a page number as text, so a few lines are not a text layer. */
const MIN_TEXT_LAYER_LINE_COUNT = 20;

// Regions are [minX, minY, maxX, maxY] as fractions of the sheet.
const BOTTOM_STRIP = [0, 0.84, 1, 1];
const RIGHT_STRIP = [0.84, 0, 1, 1];
const TOP_STRIP = [0, 0, 1, 0.16];
const LEFT_STRIP = [0, 0, 0.16, 1];

/** OCR passes, [region, angle], in stages. A later stage runs only while the site is unknown. */
const OCR_STAGES = [
  [
    [BOTTOM_STRIP, 0],
    [RIGHT_STRIP, 0],
  ],
  [
    [RIGHT_STRIP, -90],
    [RIGHT_STRIP, 90],
  ],
  [
    [[0, 0, 1, 0.32], 0],
    [[0, 0.28, 1, 0.6], 0],
    [[0, 0.56, 1, 0.88], 0],
  ],
  // The title block of a sheet that was scanned sideways.
  [
    [BOTTOM_STRIP, 90],
    [LEFT_STRIP, 90],
    [TOP_STRIP, -90],
  ],
];

function hasSite(candidates) {
  return candidates.some(({ kind, isLikelyOffice }) => kind !== 'town' && !isLikelyOffice);
}

/**
 * Reads pages 1 to 3 of file ({ fileUri, kind }) and resolves to { pages, candidates }. It uses OCR
 * on pages without a text layer, and on every page when the text layers do not give the site.
 * onProgress({ pages, candidates, message, fraction }) runs before each step.
 */
export async function scanPlan({ sheetDocuments, textRecognizer }, file, { signal, onProgress }) {
  const { pages: pageSizes } = await sheetDocuments.request('openDocument', file, {}, { signal });
  const pages = pageSizes
    .slice(0, MAX_PAGE_COUNT)
    .map((size, pageIndex) => ({ fileUri: file.fileUri, kind: file.kind, pageIndex, ...size }));
  const textItemsByPage = [];
  for (const page of pages) {
    onProgress({
      pages,
      candidates: [],
      message: `Reading page ${page.pageIndex + 1}`,
      fraction: 0,
    });
    textItemsByPage.push(await sheetDocuments.getTextItems(page, { signal }));
  }
  let candidates = findLocationCandidates(textItemsByPage);

  const ocrPages = hasSite(candidates)
    ? pages.filter(({ pageIndex }) => textItemsByPage[pageIndex].length < MIN_TEXT_LAYER_LINE_COUNT)
    : pages;
  const passCount = ocrPages.length * OCR_STAGES.flat().length;
  let passIndex = 0;
  for (const stage of OCR_STAGES) {
    for (const page of ocrPages) {
      const { pageIndex, widthPx, heightPx } = page;
      for (const [[minX, minY, maxX, maxY], angle] of stage) {
        passIndex += 1;
        onProgress({
          pages,
          candidates,
          message: `Recognizing text on page ${pageIndex + 1}`,
          fraction: passIndex / (passCount + 1),
        });
        const box = [minX * widthPx, minY * heightPx, maxX * widthPx, maxY * heightPx];
        const textItems = await textRecognizer.recognizeText(page, { box, angle }, { signal });
        textItemsByPage[pageIndex] = [...textItemsByPage[pageIndex], ...textItems];
        candidates = findLocationCandidates(textItemsByPage);
      }
    }
    if (hasSite(candidates)) break;
  }
  return { pages, candidates };
}
