import { AppError } from '../../lib/AppError';
import { isJsonEqual } from '../../lib/assistant/isJsonEqual';
import { runInSlices } from '../../lib/steps';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { getRecord } from '../records';
import { createSettingsStore } from '../settings/createSettingsStore';
import { releaseFiles } from '../trash/cleanup';
import {
  addAppliedChange,
  applyChange,
  applyChanges,
  markChangesRejected,
  proposeChange,
  revertChange,
} from './commands';
import { getEdit } from './edits/getEdit';
import { findRepeatedChange, inspectChange, listPendingChanges, simulateChange } from './selectors';

const OUTSIDE_UNDO_HISTORY = { isUndoable: false };

export function getOpenProject(services) {
  const { project } = getStore(services, createProjectStore).getState();
  if (!project) throw new AppError('noOpenProject', 'no project is open in the app');
  return project;
}

function getSettings(services) {
  return getStore(services, createSettingsStore).getState().value;
}

export function assertLiveControl(services) {
  if (!getSettings(services).aiLiveControl)
    throw new AppError('liveControlOff', 'aiLiveControl is false');
}

function runCommand(services, ...args) {
  return getStore(services, createProjectStore).actions.runCommand(...args);
}

/**
 * The only way in for an AI edit. proposal is { callId, patch, fileUri? }. It is validated by a dry
 * run, and then stored as pending or applied, as the settings say. Returns { change, isRepeat }.
 */
export function submitChange(services, proposal) {
  assertLiveControl(services);
  const project = getOpenProject(services);
  const repeatedChange = findRepeatedChange(project, proposal);
  if (repeatedChange) return { change: repeatedChange, isRepeat: true };

  const settings = getSettings(services);
  const edit = getEdit(proposal);
  const { stateBefore, stateAfter, summary } = simulateChange(project, proposal, settings);
  if (edit.revert && isJsonEqual(stateBefore, stateAfter))
    throw new AppError('editHasNoEffect', `${proposal.patch.toolName} leaves its target unchanged`);

  const fields = { ...proposal, stateBefore, summary };
  let changeId;
  if (settings.aiRequireReview) {
    changeId = runCommand(services, proposeChange, fields, OUTSIDE_UNDO_HISTORY);
  } else {
    const externalIds = edit.applyExternally?.(services, project, proposal.patch.input);
    changeId = runCommand(
      services,
      addAppliedChange,
      { ...fields, externalIds },
      { isUndoable: !externalIds },
    );
  }
  return { change: getOpenProject(services).aiChanges[changeId], isRepeat: false };
}

function acceptExternalChange(services, change, summary) {
  const externalIds = getEdit(change).applyExternally(
    services,
    getOpenProject(services),
    change.patch.input,
  );
  runCommand(
    services,
    applyChange,
    { changeId: change.id, summary, externalIds },
    OUTSIDE_UNDO_HISTORY,
  );
}

/** isConflictConfirmed says that the user has seen that the target changed. */
export function acceptChange(services, { changeId, isConflictConfirmed = false }) {
  const project = getOpenProject(services);
  const change = getRecord(project, 'aiChanges', changeId);
  if (change.status !== 'pending')
    throw new AppError('changeAlreadyDecided', `change ${changeId} has status ${change.status}`);
  const { error, hasConflict, summary } = inspectChange(change, project, getSettings(services));
  if (error) throw error;
  if (hasConflict && !isConflictConfirmed)
    throw new AppError('changeTargetChanged', `target ${change.target} differs from stateBefore`);
  if (getEdit(change).applyExternally) acceptExternalChange(services, change, summary);
  else runCommand(services, applyChange, { changeId, summary });
}

function* planBatchInSteps(services, openProject, changeIds) {
  let project = openProject;
  const applications = [];
  const externalChanges = [];
  for (const change of listPendingChanges(project).filter(({ id }) => changeIds.includes(id))) {
    yield;
    const { error, hasConflict, summary, nextProject } = inspectChange(
      change,
      project,
      getSettings(services),
    );
    if (error || hasConflict) continue;
    if (getEdit(change).applyExternally) externalChanges.push({ change, summary });
    else applications.push({ changeId: change.id, summary });
    project = nextProject;
  }
  return { applications, externalChanges };
}

/**
 * Accepts a batch in order, as one undo step, and resolves to the accepted count. A change with a
 * conflict or an error stays pending, also when an earlier change of the batch causes it.
 */
export async function acceptChanges(services, { changeIds, signal }) {
  let project;
  let plan;
  // An edit between two slices may conflict with a change that was already inspected.
  do {
    project = getOpenProject(services);
    plan = await runInSlices(planBatchInSteps(services, project, changeIds), signal);
  } while (project !== getOpenProject(services));
  const { applications, externalChanges } = plan;
  runCommand(services, applyChanges, { applications });
  for (const { change, summary } of externalChanges)
    acceptExternalChange(services, change, summary);
  return applications.length + externalChanges.length;
}

/** Also deletes the files of rejected imports. */
export async function rejectChanges(services, { changeIds }) {
  const project = getOpenProject(services);
  const fileKeys = changeIds
    .map((id) => getRecord(project, 'aiChanges', id).fileUri)
    .filter(Boolean);
  const { actions, getState } = getStore(services, createProjectStore);
  // Redoing an undone acceptance would add sheets whose file is deleted.
  if (fileKeys.length > 0 && getState().history.redoSteps.length > 0) actions.clearHistory();
  await releaseFiles(services, fileKeys, () =>
    actions.updateProject(project.info.id, markChangesRejected, { changeIds }),
  );
}

export function undoChange(services, { changeId }) {
  const change = getRecord(getOpenProject(services), 'aiChanges', changeId);
  const { revertExternally } = getEdit(change);
  revertExternally?.(services, change.createdIds);
  runCommand(services, revertChange, { changeId }, { isUndoable: !revertExternally });
}
