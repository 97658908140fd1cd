import { getSearchText } from '../../lib/codebook/searchRecords';
import { memoizeByReference } from '../memoizeByReference';
import { listActiveRecords } from '../records';

const MISSING_RATE_ITEM = {
  code: '',
  description: 'Missing rate',
  unit: '',
  costType: 'material',
  rate: null,
};

/** Sorts by code, then description. localeCompare is too slow on the phone for thousands of items. */
function sortRecords(records) {
  return records
    .map((record) => ({ record, key: getSearchText(record) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ record }) => record);
}

function listRecordsOfKind(records, kind) {
  return sortRecords([...records.values()].filter((record) => record.kind === kind));
}

/** Returns assembly with a copy of each component's rate item, as computeLineRates takes it. */
function resolveAssembly(assembly, records) {
  const components = assembly.components.map((component) => {
    const { code, description, unit, costType, rate } =
      records.get(component.rateItemId) ?? MISSING_RATE_ITEM;
    return { ...component, code, description, unit, costType, rate };
  });
  return { ...assembly, components };
}

const getRateItems = memoizeByReference((records) => listRecordsOfKind(records, 'rate'));
const getAssemblies = memoizeByReference((records) =>
  listRecordsOfKind(records, 'assembly').map((assembly) => resolveAssembly(assembly, records)),
);
const getLibraryResources = memoizeByReference((entries) =>
  sortRecords(entries.map(({ resource }) => resource)),
);

export function listRateItems(codebookState) {
  return getRateItems(codebookState.records);
}

export function listAssemblies(codebookState) {
  return getAssemblies(codebookState.records);
}

/** Returns the project's copies of the rate items and assemblies that its lines have used. */
export function listLibraryResources(project) {
  return getLibraryResources(listActiveRecords(project.libraryEntries));
}
