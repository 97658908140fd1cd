/** The analysis of a sheet that has no text or lines to read. */
export const EMPTY_ANALYSIS = { isScan: false, printedScales: [], views: [], dimensions: [] };

/** Resolves to { isScan, printedScales, views, dimensions }. options are the engine request's. */
export async function analyzeSheet(sheetDocuments, sheet, options) {
  if (sheet.kind === 'image') return { ...EMPTY_ANALYSIS, isScan: true };
  return sheetDocuments.request('analyzeScale', sheet, {}, options);
}
