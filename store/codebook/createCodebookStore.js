import { createStore } from 'zustand/vanilla';
import { AppError } from '../../lib/AppError';
import { runInSlices, toSynchronous } from '../../lib/steps';
import { createSaver } from '../persistence/createSaver';
import {
  archiveUnreadableChunks,
  deleteUnusedChunks,
  loadCodebook,
  saveCodebook,
} from './codebookStorage';

/**
 * Holds the company codebook. State: { records, isLoaded, loadError, saveError, isDamaged }, where
 * records is an immutable Map of rate items and assemblies by id.
 */
export function createCodebookStore({ keyValueStore }) {
  let savedState = null;
  let savedRecords = new Map();

  const store = createStore(() => ({
    records: savedRecords,
    isLoaded: false,
    loadError: null,
    saveError: null,
    isDamaged: false,
  }));
  const { getState, setState } = store;

  const saver = createSaver({
    hasChanges: () => getState().records !== savedRecords,
    async save() {
      const { records, isDamaged } = getState();
      if (!isDamaged) savedState = await archiveUnreadableChunks(keyValueStore, savedState);
      savedState = await saveCodebook(keyValueStore, savedState, records);
      savedRecords = records;
      await deleteUnusedChunks(keyValueStore, savedState);
    },
    onSettled: (saveError) => setState({ saveError }),
  });

  async function loadRecords() {
    setState({ loadError: null });
    try {
      savedState = await loadCodebook(keyValueStore);
      savedRecords = new Map(
        savedState.chunks
          .flatMap(({ records }) => records ?? [])
          .map((record) => [record.id, record]),
      );
      setState({
        records: savedRecords,
        isLoaded: true,
        isDamaged: savedState.chunks.some(({ records }) => records === null),
      });
    } catch (loadError) {
      setState({ loadError });
    }
  }

  function commitRecords(records) {
    setState({ records });
    saver.flush();
  }

  /** Stops reporting the unreadable chunks. A copy of the records starts the save that archives them. */
  function dismissDamage() {
    setState({ isDamaged: false });
    commitRecords(new Map(getState().records));
  }

  function getLoadedRecords() {
    const { records, isLoaded } = getState();
    if (!isLoaded) throw new AppError('codebookNotLoaded', 'edit ran while isLoaded was false');
    return records;
  }

  function commitEdit(records, result) {
    const previousRecords = getState().records;
    commitRecords(records);
    function undoEdit() {
      const isLatestEdit = getState().records === records;
      if (isLatestEdit) commitRecords(previousRecords);
      return isLatestEdit;
    }
    return { result, undo: undoEdit };
  }

  /**
   * Runs edit(records, input) on a copy of the records; a throw changes nothing. Returns
   * { result, undo }. undo() returns false, and does nothing, after a later edit.
   */
  function applyEdit(edit, input) {
    const records = new Map(getLoadedRecords());
    return commitEdit(records, edit(records, input));
  }

  /** Like applyEdit, for a generator function. Nothing changes when signal aborts. */
  async function applyEditInSlices(editInSteps, input, signal) {
    const previousRecords = getLoadedRecords();
    const records = new Map(previousRecords);
    const result = await runInSlices(editInSteps(records, input), signal);
    // After another edit between two slices, a run without pauses starts from its result.
    return getState().records === previousRecords
      ? commitEdit(records, result)
      : applyEdit(toSynchronous(editInSteps), input);
  }

  return {
    ...store,
    whenLoaded: loadRecords(),
    actions: { applyEdit, applyEditInSlices, dismissDamage, loadRecords, flush: saver.flush },
  };
}
