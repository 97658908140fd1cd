import { createMemoryServices } from '../../dev/fakes/createMemoryServices';
import { createFakePortableServices } from '../../dev/portable/createFakePortableServices';
import { createCheckpointStore } from '../../store/checkpoints/createCheckpointStore';
import { COLLECTIONS } from '../../store/collections';
import { createProjectStore } from '../../store/createProjectStore';
import { addLineItems } from '../../store/estimate/commands';
import { getStore } from '../../store/getStore';
import { addGroup } from '../../store/groups/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { listAllRecords } from '../../store/records';
import { ensureScope } from '../../store/scopes/commands';
import { resumeCleanups } from '../../store/trash/cleanup';
import { buildSampleProject, SAMPLE_FILE_KEY } from './buildProject';

export const SOURCE_TEXT = '%PDF-1.7 sample plans';

export function createStorageServices() {
  const services = createMemoryServices();
  return { ...services, ...createFakePortableServices(services) };
}

/** Starts the stores afresh on the storage of previousServices, as a launch of the app does. */
export async function startStores(previousServices = createStorageServices()) {
  const services = { ...previousServices };
  const projectStore = getStore(services, createProjectStore);
  await projectStore.actions.loadSummaries();
  await resumeCleanups(services);
  return {
    services,
    projectStore,
    actions: projectStore.actions,
    checkpointStore: getStore(services, createCheckpointStore),
    getProject: () => projectStore.getState().project,
    listNames: () =>
      projectStore
        .getState()
        .summaries.map(({ name }) => name)
        .sort(),
  };
}

/** Like startStores, with project stored and open and the sample source file present. */
export async function openStoredProject(project = buildWallProject(), services) {
  const stores = await startStores(services);
  await stores.services.fileStore.put(SAMPLE_FILE_KEY, { text: SOURCE_TEXT });
  await stores.actions.openProject(await stores.actions.addProject(project));
  return stores;
}

/** Resolves to the project as a new launch reads it. */
export async function readStoredProject(services, projectId) {
  const { actions, getProject } = await startStores(services);
  await actions.openProject(projectId);
  return getProject();
}

/** Adds a 10 ft length to A-101 and returns its id. */
export function addWall(draft, fields) {
  return addMeasurement(draft, {
    sheetId: 'A-101',
    type: 'length',
    points: [
      [0, 0],
      [180, 0],
    ],
    ...fields,
  });
}

/** The sample set with one grouped measurement, labelled "North wall", that feeds one line. */
export function buildWallProject(populate = () => {}) {
  return buildSampleProject((draft) => {
    const scopeCode = ensureScope(draft, { name: 'Framing' });
    const groupId = addGroup(draft, { name: 'Exterior walls' });
    const id = addWall(draft, { label: 'North wall', groupId, scopeCode });
    const line = {
      description: 'Stud wall',
      unit: 'LF',
      takeoffQty: 10,
      materialRate: 5,
      laborRate: 2,
      scopeCode,
    };
    addLineItems(draft, {
      lines: [{ ...line, quantityMode: 'takeoff', quantitySources: [{ kind: 'measurement', id }] }],
    });
    populate(draft);
  });
}

/** Returns project's records with each id and file key replaced by its index of first appearance. */
export function normalizeIds(project) {
  const indexesById = new Map();
  const records = COLLECTIONS.map(({ name }) => [name, listAllRecords(project, name)]);
  const text = JSON.stringify(Object.fromEntries(records), (field, value) => {
    if (!/^id$|Ids?$|^fileUri$/.test(field) || value === null) return value;
    return [value].flat().map((id) => {
      if (!indexesById.has(id)) indexesById.set(id, indexesById.size);
      return indexesById.get(id);
    });
  });
  return JSON.parse(text);
}

export async function listStoredKeys({ keyValueStore, fileStore }) {
  const files = await fileStore.list();
  return [...(await keyValueStore.getAllKeys()), ...files.map(({ key }) => key)].sort();
}
