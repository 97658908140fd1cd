import { applyPatches, createDraft, enablePatches, finishDraft, produceWithPatches } from 'immer';
import { toSynchronous } from '../lib/steps';
import { diffProjects } from './diffProjects';
import { projectInfoSchema } from './project/schema';
import { isKnownValidRecord, parseRecord } from './records';

enablePatches();

/** A record that fails its schema would make the saved project unreadable. */
function* validateChangesInSteps(before, after) {
  if (before.info !== after.info) parseRecord(projectInfoSchema, after.info);
  for (const { collection, record } of diffProjects(before, after)) {
    if (record && !isKnownValidRecord(record)) parseRecord(collection.schema, record);
    yield;
  }
}

const validateChanges = toSynchronous(validateChangesInSteps);

/**
 * Runs command(draft, input) and returns { project, result, patches, inversePatches }.
 * result is the command's return value, which must not be a draft. A throw changes nothing.
 */
export function executeCommand(project, command, input) {
  let result;
  const [nextProject, patches, inversePatches] = produceWithPatches(project, (draft) => {
    result = command(draft, input);
  });
  validateChanges(project, nextProject);
  return { project: nextProject, result, patches, inversePatches };
}

/** Like executeCommand, for a command that is a generator function. */
export function* executeCommandInSteps(project, commandInSteps, input) {
  const draft = createDraft(project);
  const result = yield* commandInSteps(draft, input);
  let undoStep;
  const nextProject = finishDraft(draft, (patches, inversePatches) => {
    undoStep = { patches, inversePatches };
  });
  yield;
  yield* validateChangesInSteps(project, nextProject);
  return { project: nextProject, result, ...undoStep };
}

/** Returns project after an undo or redo step's patches. Throws when they no longer apply. */
export function replayPatches(project, patches) {
  const nextProject = applyPatches(project, patches);
  validateChanges(project, nextProject);
  return nextProject;
}

/** Returns project after command(draft, input). */
export function applyCommand(project, command, input) {
  return executeCommand(project, command, input).project;
}
