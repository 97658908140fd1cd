import { applyPatches } from 'immer';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../lib/AppError';
import { parseName } from '../lib/parseName';
import { applyCommand, executeCommand } from './applyCommand';
import { createSaver } from './persistence/createSaver';
import {
  listProjectSummaries,
  loadProject,
  saveProject,
  toProjectSummary,
} from './persistence/projectStorage';
import { createEmptyProject } from './records';
import { EMPTY_HISTORY, moveStepToRedo, moveStepToUndo, recordStep } from './undoHistory';

function stampUpdatedAt(project) {
  return { ...project, info: { ...project.info, updatedAt: new Date().toISOString() } };
}

/** Holds the summaries of all projects, and the one open project with its undo history. */
export function createProjectStore({ keyValueStore }) {
  let savedState = null;
  let lastOperation = Promise.resolve();

  const store = createStore(() => ({
    summaries: [],
    project: null,
    history: EMPTY_HISTORY,
    saveError: null,
  }));
  const { getState, setState } = store;
  const hasChanges = () => savedState !== null && savedState.project !== getState().project;

  const saver = createSaver({
    hasChanges,
    async save() {
      savedState = await saveProject(keyValueStore, savedState, getState().project);
      putSummary(savedState.manifest);
    },
    onSettled: (saveError) => setState({ saveError }),
  });

  function putSummary(manifest) {
    const others = getState().summaries.filter(({ id }) => id !== manifest.info.id);
    setState({ summaries: [...others, toProjectSummary(manifest)] });
  }

  /** Serializes the operations that open, close or rewrite whole projects. */
  function runExclusive(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function replaceOpenProject(nextSavedState) {
    do {
      if (!(await saver.flush()))
        throw new AppError('unsavedChanges', 'open project failed to save');
    } while (hasChanges());
    savedState = nextSavedState;
    setState({ project: nextSavedState?.project ?? null, history: EMPTY_HISTORY });
  }

  function commitProject(project, history) {
    setState({ project: stampUpdatedAt(project), history });
    saver.flush();
  }

  /** Applies command(draft, input) to the open project and returns the command's result. */
  function runCommand(command, input, { isUndoable = true } = {}) {
    const { project: openProject, history } = getState();
    if (!openProject) throw new AppError('noOpenProject', `${command.name} needs an open project`);
    const { project, result, ...step } = executeCommand(openProject, command, input);
    if (project !== openProject)
      commitProject(project, isUndoable ? recordStep(history, step) : history);
    return result;
  }

  function undo() {
    const { project, history } = getState();
    const step = history.undoSteps.at(-1);
    if (step) commitProject(applyPatches(project, step.inversePatches), moveStepToRedo(history));
  }

  function redo() {
    const { project, history } = getState();
    const step = history.redoSteps.at(-1);
    if (step) commitProject(applyPatches(project, step.patches), moveStepToUndo(history));
  }

  /** Stores a complete new project without opening it, and returns its id. */
  async function addProject(project) {
    putSummary((await saveProject(keyValueStore, null, project)).manifest);
    return project.info.id;
  }

  const actions = {
    runCommand,
    undo,
    redo,
    addProject,
    flush: saver.flush,
    clearHistory: () => setState({ history: EMPTY_HISTORY }),
    createProject: async (name) => addProject(createEmptyProject({ name: parseName(name) })),
    closeProject: () => runExclusive(() => replaceOpenProject(null)),

    loadSummaries: () =>
      runExclusive(async () => setState({ summaries: await listProjectSummaries(keyValueStore) })),

    openProject: (projectId) =>
      runExclusive(async () => {
        if (getState().project?.info.id === projectId) return;
        await replaceOpenProject(await loadProject(keyValueStore, projectId));
      }),

    /** Applies a command to any project, open or not, outside the undo history. */
    updateProject: (projectId, command, input) =>
      runExclusive(async () => {
        if (getState().project?.info.id === projectId) {
          runCommand(command, input, { isUndoable: false });
          await saver.flush();
          return;
        }
        const storedState = await loadProject(keyValueStore, projectId);
        const project = stampUpdatedAt(applyCommand(storedState.project, command, input));
        putSummary((await saveProject(keyValueStore, storedState, project)).manifest);
      }),
  };

  return { ...store, actions };
}
