import { AppError } from '../../lib/AppError';

const SIZE_TOLERANCE_PX = 0.5;

export function markProjectExported(draft) {
  draft.info.lastExportedAt = new Date().toISOString();
}

function isSameSize(page, sheet) {
  return ['widthPx', 'heightPx'].every(
    (field) => Math.abs(page[field] - sheet[field]) <= SIZE_TOLERANCE_PX,
  );
}

/** Moves the sheets of previousFileUri to the stored file fileUri, whose pages must match them. */
export function reattachSourceFile(draft, { previousFileUri, fileUri, kind, pages }) {
  const sheets = Object.values(draft.sheets).filter((sheet) => sheet.fileUri === previousFileUri);
  if (sheets.length === 0)
    throw new AppError('reattachMismatch', `no sheet uses ${previousFileUri}`);
  for (const sheet of sheets) {
    const page = pages[sheet.pageIndex];
    if (kind !== sheet.kind || !page || !isSameSize(page, sheet))
      throw new AppError(
        'reattachMismatch',
        `page ${sheet.pageIndex} of ${fileUri} does not match sheet ${sheet.id}`,
      );
    sheet.fileUri = fileUri;
  }
}
