import { createStore } from 'zustand/vanilla';
import { AppError } from '../lib/AppError';
import { parseName } from '../lib/parseName';
import { runInSlices, toSynchronous } from '../lib/steps';
import { applyCommand, executeCommand, executeCommandInSteps } from './applyCommand';
import { createSaver } from './persistence/createSaver';
import { createTaskQueue } from './persistence/createTaskQueue';
import {
  listProjectSummaries,
  loadProject,
  overwriteProject,
  saveProject,
  toProjectSummary,
} from './persistence/projectStorage';
import { toStorageError } from './persistence/toStorageError';
import { createEmptyProject, freezeProject } from './records';
import {
  EMPTY_HISTORY,
  invertStep,
  moveStepToRedo,
  moveStepToUndo,
  recordStep,
  replayStep,
} from './undoHistory';

function stampUpdatedAt(project) {
  return { ...project, info: { ...project.info, updatedAt: new Date().toISOString() } };
}

/** Holds the summaries of all projects, and the one open project with its undo history. */
export function createProjectStore({ keyValueStore }) {
  let savedState = null;
  /** Serializes the operations that open, close or rewrite whole projects. */
  const runExclusive = createTaskQueue();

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

  function removeSummary(projectId) {
    setState({ summaries: getState().summaries.filter(({ id }) => id !== projectId) });
  }

  async function saveClosedProject(storedState, project) {
    try {
      putSummary((await saveProject(keyValueStore, storedState, project)).manifest);
    } catch (error) {
      throw toStorageError(error);
    }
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

  function getOpenProject(command) {
    const { project } = getState();
    if (!project) throw new AppError('noOpenProject', `${command.name} needs an open project`);
    return project;
  }

  function commitExecution({ project, result, step }, { isUndoable = true } = {}) {
    const { project: openProject, history } = getState();
    if (project !== openProject)
      commitProject(project, isUndoable ? recordStep(history, step) : history);
    return result;
  }

  /** Applies command(draft, input) to the open project and returns the command's result. */
  function runCommand(command, input, options) {
    return commitExecution(executeCommand(getOpenProject(command), command, input), options);
  }

  /** Like runCommand, for a generator function. Nothing changes when options.signal aborts. */
  async function runCommandInSlices(commandInSteps, input, options = {}) {
    const project = getOpenProject(commandInSteps);
    const steps = executeCommandInSteps(project, commandInSteps, input);
    const execution = await runInSlices(steps, options.signal);
    const latestProject = getOpenProject(commandInSteps);
    if (latestProject === project) return commitExecution(execution, options);
    if (latestProject.info.id !== project.info.id)
      throw new AppError('noOpenProject', `project ${project.info.id} is no longer open`);
    // Another edit came between two slices. A run without pauses cannot be overtaken again.
    return runCommand(toSynchronous(commandInSteps), input, options);
  }

  function commitReplay(step, nextHistory) {
    let project;
    try {
      project = applyCommand(getState().project, replayStep, step);
    } catch {
      // An edit outside the history removed a record that the remaining steps depend on.
      setState({ history: EMPTY_HISTORY });
      return;
    }
    commitProject(project, nextHistory);
  }

  function undo() {
    const { history } = getState();
    const step = history.undoSteps.at(-1);
    if (step) commitReplay(invertStep(step), moveStepToRedo(history));
  }

  function redo() {
    const { history } = getState();
    const step = history.redoSteps.at(-1);
    if (step) commitReplay(step, moveStepToUndo(history));
  }

  /** Stores a complete new project without opening it, and returns its id. */
  async function addProject(project) {
    await saveClosedProject(null, project);
    return project.info.id;
  }

  const actions = {
    runCommand,
    runCommandInSlices,
    undo,
    redo,
    addProject,
    removeSummary,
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
        await saveClosedProject(storedState, project);
      }),

    /** Replaces the open project's records with those of an earlier state, and keeps its info. */
    replaceRecords(earlierProject) {
      const { project } = getState();
      if (project?.info.id !== earlierProject.info.id)
        throw new AppError('noOpenProject', `project ${earlierProject.info.id} is not open`);
      commitProject(freezeProject({ ...earlierProject, info: project.info }), EMPTY_HISTORY);
    },

    /** Stores project in place of the damaged data under the same id. */
    repairProject: (project) =>
      runExclusive(async () => putSummary(await overwriteProject(keyValueStore, project))),
  };

  return { ...store, actions };
}
