import { AppError } from '../../lib/AppError';
import { COLLECTIONS, COLLECTIONS_BY_NAME } from '../collections';
import { getEstimate } from '../estimate/selectors';
import { listFileKeys } from '../persistence/listFileKeys';

export const ALL_CATEGORIES = {
  sources: true,
  estimates: true,
  history: true,
  resourceLibrary: true,
};

const NO_REFERENCES = [];

export function listExternalDocuments(project) {
  return getEstimate(project)?.externalDocRefs ?? NO_REFERENCES;
}

export function assertExportable(project) {
  const { length } = listExternalDocuments(project);
  if (length > 0)
    throw new AppError('exportHasExternalDocuments', `externalDocRefs has ${length} entries`);
}

function isExported({ exportCategory, parent }, categories) {
  if (exportCategory && !categories[exportCategory]) return false;
  return !parent || isExported(COLLECTIONS_BY_NAME[parent.collectionName], categories);
}

/** Returns project without the collections of the categories that are off, or their children. */
export function selectExportedRecords(project, categories) {
  const omittedCollections = COLLECTIONS.filter(
    (collection) => !isExported(collection, categories),
  );
  return { ...project, ...Object.fromEntries(omittedCollections.map(({ name }) => [name, {}])) };
}

/** Resolves to the [{ key, uri, size }] of the files to export. A missing file is left out. */
export async function listExportedFiles(fileStore, project, categories) {
  const keys = new Set(listFileKeys(selectExportedRecords(project, categories)));
  const files = (await fileStore.list()).filter(
    ({ key }) => keys.has(key) && (categories.sources || !key.startsWith('sources/')),
  );
  return Promise.all(
    files.map(async ({ key, size }) => ({ key, size, uri: await fileStore.getUri(key) })),
  );
}
