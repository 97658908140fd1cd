import { buildSampleProject } from '../tests/support/buildProject';
import {
  addWall,
  buildWallProject,
  openStoredProject,
  readStoredProject,
  startStores,
} from '../tests/support/storageHarness';
import { updateMeasurement } from './measurements/commands';
import { listSheetMeasurements } from './measurements/selectors';
import { renameProject } from './project/commands';
import { removeRecord } from './records';

const listLabels = (project) => listSheetMeasurements(project, 'A-101').map(({ label }) => label);

test('an edit is present after a restart', async () => {
  const { services, actions, getProject } = await openStoredProject();
  actions.runCommand(addWall, { label: 'South wall' });
  await actions.flush();

  expect(await readStoredProject(services, getProject().info.id)).toEqual(getProject());
});

test('a command that breaks a schema changes nothing', async () => {
  const { actions, getProject } = await openStoredProject();
  const project = getProject();

  expect(() => actions.runCommand((draft) => void (draft.sheets['A-101'].widthPx = -1))).toThrow(
    /widthPx/,
  );
  expect(getProject()).toBe(project);
});

test('an update to a closed project leaves the open project open', async () => {
  const { actions, getProject, listNames } = await openStoredProject();
  const projectId = await actions.createProject('Warehouse A');

  await actions.updateProject(projectId, renameProject, { name: 'Warehouse B' });

  expect(listNames()).toEqual(['Mill Creek Shop', 'Warehouse B']);
  expect(getProject().info.name).toBe('Mill Creek Shop');
});

describe('undo history', () => {
  let stores;
  beforeEach(async () => {
    stores = await openStoredProject(buildSampleProject());
    stores.actions.runCommand(addWall, { id: 'first', label: 'First' });
    stores.actions.runCommand(addWall, { id: 'second', label: 'Second' });
  });

  test('undo reverts only the last edit', () => {
    stores.actions.undo();
    expect(listLabels(stores.getProject())).toEqual(['First']);
  });

  test('redo reapplies the undone edits in order', () => {
    [stores.actions.undo, stores.actions.undo, stores.actions.redo, stores.actions.redo].forEach(
      (action) => action(),
    );
    expect(listLabels(stores.getProject())).toEqual(['First', 'Second']);
  });

  test('a new edit discards the redo steps', () => {
    stores.actions.undo();
    stores.actions.runCommand(addWall, { label: 'Third' });
    stores.actions.redo();
    expect(listLabels(stores.getProject())).toEqual(['First', 'Third']);
  });

  test('an undo is saved', async () => {
    await stores.actions.flush();
    stores.actions.undo();
    await stores.actions.flush();
    expect(
      listLabels(await readStoredProject(stores.services, stores.getProject().info.id)),
    ).toEqual(['First']);
  });

  test('undo keeps an edit that is not undoable', () => {
    stores.actions.runCommand(renameProject, { name: 'Renamed' }, { isUndoable: false });
    stores.actions.undo();
    expect(stores.getProject().info.name).toBe('Renamed');
  });

  test('undo keeps another field of the same record that changed outside the history', () => {
    const edit = (changes, options) =>
      stores.actions.runCommand(updateMeasurement, { measurementId: 'first', changes }, options);
    edit({ label: 'Edited' });
    edit({ multiplier: 3 }, { isUndoable: false });
    stores.actions.undo();
    expect(stores.getProject().measurements['A-101'].first).toMatchObject({
      label: 'First',
      multiplier: 3,
    });
  });

  test('undo reverts an edit of the project info', () => {
    const { name } = stores.getProject().info;
    stores.actions.runCommand(renameProject, { name: 'Renamed' });
    stores.actions.undo();
    expect(stores.getProject().info.name).toBe(name);
  });

  test('a step whose record was removed outside the history clears the history', () => {
    stores.actions.runCommand(updateMeasurement, {
      measurementId: 'first',
      changes: { label: 'Edited' },
    });
    stores.actions.runCommand((draft) => removeRecord(draft, 'measurements', 'first'), null, {
      isUndoable: false,
    });
    stores.actions.undo();
    expect(listLabels(stores.getProject())).toEqual(['Second']);
    expect(stores.projectStore.getState().history.undoSteps).toEqual([]);
  });

  test('opening another project clears the history', async () => {
    await stores.actions.openProject(await stores.actions.createProject('Warehouse A'));
    expect(stores.projectStore.getState().history.undoSteps).toEqual([]);
  });
});

describe('on a full disk', () => {
  let stores;
  let multiSet;
  beforeEach(async () => {
    stores = await openStoredProject(buildWallProject());
    jest.useFakeTimers();
    multiSet = jest
      .spyOn(stores.services.keyValueStore, 'multiSet')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    stores.actions.runCommand(addWall, { label: 'South wall' });
    await stores.actions.flush();
  });
  afterEach(() => jest.useRealTimers());

  test('the edit stays in memory and the error is reported', () => {
    expect(listLabels(stores.getProject())).toEqual(['North wall', 'South wall']);
    expect(stores.projectStore.getState().saveError.message).toBe('SQLITE_FULL');
  });

  test('the save is retried without a further edit', async () => {
    multiSet.mockRestore();
    await jest.advanceTimersByTimeAsync(5000);

    expect(stores.projectStore.getState().saveError).toBeNull();
    expect(
      listLabels(await readStoredProject(stores.services, stores.getProject().info.id)),
    ).toContain('South wall');
  });

  test('the project with unsaved edits cannot be closed', async () => {
    await expect(stores.actions.closeProject()).rejects.toMatchObject({ code: 'unsavedChanges' });
  });

  test('adding a project fails with storageWriteFailed and lists nothing', async () => {
    await expect(
      stores.actions.addProject(buildSampleProject(undefined, 'Other')),
    ).rejects.toMatchObject({ code: 'storageWriteFailed' });
    expect((await startStores(stores.services)).listNames()).toEqual(['Mill Creek Shop']);
  });
});
