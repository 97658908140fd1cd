import { getCropTile } from '../../lib/sheets/tilePyramid';

/** 150 dpi. A PDF sheet pixel is 1/72 inch. */
const PDF_SCALE = 150 / 72;
/** A plan reduced to letter size, or a photo, is read as if its longer side had this many pixels. */
const MIN_SHEET_PIXEL_COUNT = 3600;
const MAX_SHEET_PIXEL_COUNT = 6400;

function getSheetPixelCount({ kind, widthPx, heightPx }) {
  const pixelCount = Math.max(widthPx, heightPx) * (kind === 'pdf' ? PDF_SCALE : 1);
  return Math.min(MAX_SHEET_PIXEL_COUNT, Math.max(MIN_SHEET_PIXEL_COUNT, pixelCount));
}

/** On-device OCR. loadArchiveUri resolves to a URI of ocr.zip that the document engine can read. */
export function createTextRecognizer(sheetDocuments, loadArchiveUri) {
  let archiveUriPromise = null;

  function getArchiveUri() {
    archiveUriPromise ??= loadArchiveUri().catch((error) => {
      archiveUriPromise = null;
      throw error;
    });
    return archiveUriPromise;
  }

  return {
    /**
     * Resolves to the lines of text in box (sheet pixels) that read at angle degrees clockwise, in
     * the form of sheetDocuments.getTextItems. options are those of documentEngine.request.
     */
    async recognizeText(sheet, { box, angle = 0 }, options) {
      const scale = getSheetPixelCount(sheet) / Math.max(sheet.widthPx, sheet.heightPx);
      const tile = getCropTile(box, Math.max(box[2] - box[0], box[3] - box[1]) * scale);
      const params = { tile, angle, archiveUri: await getArchiveUri() };
      const { textItems } = await sheetDocuments.request('recognizeText', sheet, params, options);
      return textItems;
    },
  };
}
