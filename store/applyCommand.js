import { createDraft, finishDraft, produce } from 'immer';
import { toSynchronous } from '../lib/steps';
import { diffProjects } from './diffProjects';
import { projectInfoSchema } from './project/schema';
import { isKnownValidRecord, parseRecord } from './records';

/** Checks only the fields of record that differ from those of previousRecord, which is valid. */
function isValidEdit({ shape }, record, previousRecord) {
  const fields = Object.keys(record);
  return (
    fields.length === Object.keys(previousRecord).length &&
    fields.every(
      (field) =>
        field in previousRecord &&
        (record[field] === previousRecord[field] || shape[field].safeParse(record[field]).success),
    )
  );
}

/**
 * Returns the undo step from before to after (see undoHistory.js). Throws on a record that fails
 * its schema, which would make the saved project unreadable.
 */
function* validateChangesInSteps(before, after) {
  if (before.info !== after.info) parseRecord(projectInfoSchema, after.info);
  const changes = diffProjects(before, after);
  for (const { collection, record, previousRecord } of changes) {
    if (!record || isKnownValidRecord(record)) continue;
    if (!previousRecord || !isValidEdit(collection.schema, record, previousRecord))
      parseRecord(collection.schema, record);
    yield;
  }
  return { changes, info: after.info, previousInfo: before.info };
}

const validateChanges = toSynchronous(validateChangesInSteps);

/**
 * Runs command(draft, input) and returns { project, result, step }. result is the command's return
 * value, which must not be a draft. A throw changes nothing.
 */
export function executeCommand(project, command, input) {
  let result;
  const nextProject = produce(project, (draft) => {
    result = command(draft, input);
  });
  return { project: nextProject, result, step: validateChanges(project, nextProject) };
}

/** Like executeCommand, for a command that is a generator function. */
export function* executeCommandInSteps(project, commandInSteps, input) {
  const draft = createDraft(project);
  const result = yield* commandInSteps(draft, input);
  const nextProject = finishDraft(draft);
  yield;
  const step = yield* validateChangesInSteps(project, nextProject);
  return { project: nextProject, result, step };
}

/** Returns project after command(draft, input). */
export function applyCommand(project, command, input) {
  return executeCommand(project, command, input).project;
}
