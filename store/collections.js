import { assistantCollections } from './assistant/schema';
import { resourceLibraryCollections } from './codebook/schema';
import { estimateCollections } from './estimate/schema';
import { groupCollections } from './groups/schema';
import { mapCollections } from './map/schema';
import { measurementCollections } from './measurements/schema';
import { modelCollections } from './model3d/schema';
import { revisionCollections } from './revisions/schema';
import { rollPlotCollections } from './rollPlots/schema';
import { scopeCollections } from './scopes/schema';
import { sheetCollections } from './sheets/schema';

/**
 * The registry that drives persistence, Trash, checkpoints and portable folders.
 *
 * - name: key in the project. project[name] is { [id]: record }.
 * - schema: zod schema of one record.
 * - partitionField: when set, project[name] is { [record[partitionField]]: { [id]: record } }.
 * - fileKeyField: field that holds a FileStore key.
 * - exportCategory: 'estimates', 'history' or 'resourceLibrary', when its export is optional.
 * - parent: { field, collectionName } of the record whose purge also purges this one.
 * - trash: { label, getName(record) }, when deleted records are listed in Trash.
 */
export const COLLECTIONS = [
  ...sheetCollections,
  ...measurementCollections,
  ...groupCollections,
  ...scopeCollections,
  ...estimateCollections,
  ...resourceLibraryCollections,
  ...mapCollections,
  ...rollPlotCollections,
  ...revisionCollections,
  ...modelCollections,
  ...assistantCollections,
];

export const COLLECTIONS_BY_NAME = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection.name, collection]),
);
