import { MAX_NAME_LENGTH } from '../../constants/limits';
import { computeLineRates } from '../../lib/codebook/computeLineRates';
import { applyLineRates } from '../estimate/commands';
import {
  getRecord,
  insertRecord,
  listActiveRecords,
  parseRecord,
  readSnapshot,
  removeRecord,
} from '../records';
import { resourceSchema } from './schema';

function findLibraryEntry(draft, resource) {
  // Parsing puts the keys in the schema's order.
  const text = JSON.stringify(parseRecord(resourceSchema, resource));
  return listActiveRecords(readSnapshot(draft.libraryEntries)).find(
    (entry) => JSON.stringify(entry.resource) === text,
  );
}

/** Copies the rates of a rate item or an assembly onto a line, and keeps it in the project's library. */
export function applyResource(draft, { lineItemId, resource }) {
  const rates = computeLineRates(resource, getRecord(draft, 'lineItems', lineItemId));
  const name = [resource.code, resource.description]
    .filter(Boolean)
    .join(' ')
    .slice(0, MAX_NAME_LENGTH);
  const original =
    resource.kind === 'rate' ? { originalRate: resource.rate, originalUnit: resource.unit } : {};
  applyLineRates(draft, {
    lineItemId,
    rates,
    source: {
      kind: 'codebook',
      label: `the codebook, ${name}`,
      referenceId: resource.id,
      ...original,
    },
  });
  if (!findLibraryEntry(draft, resource)) insertRecord(draft, 'libraryEntries', { resource });
}

/** Lines keep the rates that they took from resource. */
export function removeLibraryResource(draft, { resource }) {
  removeRecord(draft, 'libraryEntries', findLibraryEntry(draft, resource)?.id);
}
