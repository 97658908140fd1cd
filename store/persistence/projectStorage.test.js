import { createMemoryKeyValueStore } from '../../dev/fakes/createMemoryKeyValueStore';
import { buildSampleProject } from '../../tests/support/buildProject';
import { addWall } from '../../tests/support/storageHarness';
import { applyCommand } from '../applyCommand';
import { updateMeasurement } from '../measurements/commands';
import { listProjectSummaries, loadProject, saveProject } from './projectStorage';
import { computeChunkSignature } from './storedRecords';

let keyValueStore;
let savedState;
let projectId;

const findKey = (text) => [...keyValueStore.values].find(([, value]) => value.includes(text))[0];

function editValue(key, edit) {
  keyValueStore.values.set(key, edit(keyValueStore.values.get(key)));
}

async function saveCommand(command, input) {
  savedState = await saveProject(
    keyValueStore,
    savedState,
    applyCommand(savedState.project, command, input),
  );
}

const saveLabel = (label) =>
  saveCommand(updateMeasurement, { measurementId: 'wall', changes: { label } });

beforeEach(async () => {
  keyValueStore = createMemoryKeyValueStore();
  const project = buildSampleProject((draft) => {
    addWall(draft, { id: 'wall', label: 'North wall' });
    addWall(draft, { sheetId: 'C-301' });
  });
  projectId = project.info.id;
  savedState = await saveProject(keyValueStore, null, project);
});

test('one edit writes one chunk and one manifest', async () => {
  const previousKeys = new Set(keyValueStore.values.keys());
  await saveLabel('East wall');

  const newKeys = [...keyValueStore.values.keys()].filter((key) => !previousKeys.has(key));
  expect(newKeys.map((key) => key.split('/')[2])).toEqual(['chunk', 'manifest']);
});

test('storage holds the chunks of the last two saves only', async () => {
  for (const label of ['Label 1', 'Label 2', 'Label 3', 'Label 4']) await saveLabel(label);
  expect([...keyValueStore.values.values()].join().match(/Label \d/g)).toEqual([
    'Label 3',
    'Label 4',
  ]);
});

test('a record of over 2 MB is split into values under 512 KB and read back whole', async () => {
  const points = Array.from({ length: 80_000 }, (_, index) => [index / 7, index / 13]);
  await saveCommand(addWall, { id: 'long', points });

  const sizes = [...keyValueStore.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(512 * 1024);
  expect(
    (await loadProject(keyValueStore, projectId)).project.measurements['A-101'].long.points
      .flat()
      .join(),
  ).toBe(points.flat().join());
});

test('a record that moves to another partition is stored once', async () => {
  await saveCommand((draft) => {
    draft.measurements['C-301'].wall = {
      ...savedState.project.measurements['A-101'].wall,
      sheetId: 'C-301',
    };
    delete draft.measurements['A-101'];
  });
  expect((await loadProject(keyValueStore, projectId)).project).toEqual(savedState.project);
});

describe('a chunk written under another schema', () => {
  function rewriteChunk(edit) {
    const key = findKey('North wall');
    const getSignature = () => computeChunkSignature('measurements', keyValueStore.values.get(key));
    const signature = getSignature();
    editValue(key, edit);
    const otherSignature = getSignature().replace(/^\w+/, 'other');
    editValue(findKey('"sequence"'), (text) => text.replace(signature, otherSignature));
  }

  test('gets the default of a field that it lacks', async () => {
    rewriteChunk((text) => text.replace('"multiplier":1,', ''));
    const { project } = await loadProject(keyValueStore, projectId);
    expect(project.measurements['A-101'].wall.multiplier).toBe(1);
  });

  test('is validated', async () => {
    rewriteChunk((text) => text.replace('"length"', '"volume"'));
    await expect(loadProject(keyValueStore, projectId)).rejects.toThrow(/field "type"/);
  });
});

test('a chunk whose signature has no checksum opens whole', async () => {
  editValue(findKey('"sequence"'), (text) => text.replace(/:\w+("\])/g, '-1234$1'));
  expect((await loadProject(keyValueStore, projectId)).project).toEqual(savedState.project);
});

test('a save that fails after its first batch leaves none of its chunks', async () => {
  const storedValues = new Map(keyValueStore.values);
  const { multiSet } = keyValueStore;
  keyValueStore.multiSet = jest
    .fn()
    .mockImplementationOnce(multiSet)
    .mockRejectedValue(new Error('disk full'));
  const addLongLabels = (draft) => {
    for (let index = 0; index < 600; index += 1) addWall(draft, { label: 'x'.repeat(1500) });
  };

  await expect(saveCommand(addLongLabels)).rejects.toThrow('disk full');

  expect(keyValueStore.values).toEqual(storedValues);
});

test.each([
  ['a truncated chunk', 'North wall', (text) => text.slice(0, -9)],
  [
    'a chunk with an invalid field',
    'North wall',
    (text) => text.replace('"length"', '"spline curve"'),
  ],
  ['a chunk with one changed digit', 'North wall', (text) => text.replace('[180,', '[130,')],
  ['a truncated manifest', '"sequence"', (text) => text.slice(0, 40)],
])('%s is reported as damage and left as it is', async (_, searchText, edit) => {
  editValue(findKey(searchText), edit);
  const damagedValues = new Map(keyValueStore.values);

  await expect(loadProject(keyValueStore, projectId)).rejects.toMatchObject({
    code: 'projectDamaged',
  });
  expect(keyValueStore.values).toEqual(damagedValues);
});

test('a project from a newer version is refused', async () => {
  editValue(findKey('"sequence"'), (text) =>
    text.replace('"schemaVersion":1', '"schemaVersion":99'),
  );
  await expect(loadProject(keyValueStore, projectId)).rejects.toMatchObject({
    code: 'newerSchemaVersion',
  });
});

test('a manifest that storage cannot read marks only its own project', async () => {
  await saveProject(keyValueStore, null, buildSampleProject(undefined, 'Other'));
  const getItem = (key) =>
    key.includes(projectId) ? Promise.reject(new Error('row too big')) : keyValueStore.getItem(key);

  expect(await listProjectSummaries({ ...keyValueStore, getItem })).toMatchObject([
    { id: projectId, errorCode: 'projectDamaged' },
    { name: 'Other', sheetCount: 4, errorCode: null },
  ]);
});
