import { listActiveRecords } from '../records';

/** Resolves to [{ fileUri, fileName, sheets, isMissing }] for the sheets outside Trash. */
export function listSourceFiles(fileStore, project) {
  const filesByKey = new Map();
  for (const sheet of listActiveRecords(project.sheets)) {
    const { fileUri, fileName } = sheet;
    if (!filesByKey.has(fileUri)) filesByKey.set(fileUri, { fileUri, fileName, sheets: [] });
    filesByKey.get(fileUri).sheets.push(sheet);
  }
  return Promise.all(
    [...filesByKey.values()].map(async (file) => ({
      ...file,
      isMissing: (await fileStore.getUri(file.fileUri)) === null,
    })),
  );
}
