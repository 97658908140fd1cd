import { summarizeEstimate } from '../estimate/summary';
import { listCurrentSheets } from '../sheets/selectors';

function toCoverSheet({ fileUri, kind, pageIndex, widthPx, heightPx }) {
  return { fileUri, kind, pageIndex, widthPx, heightPx };
}

/** Returns what the projects list shows besides project.info. It is stored in the manifest. */
export function summarizeProject(project) {
  const sheets = listCurrentSheets(project);
  return {
    sheetCount: sheets.length,
    coverSheet: sheets.length > 0 ? toCoverSheet(sheets[0]) : null,
    estimate: summarizeEstimate(project),
  };
}
