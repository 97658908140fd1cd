import { useEffect, useRef, useState } from 'react';
import { isCancellationError } from '../lib/cancellation';
import { useToast } from './useToast';

/** Each update renders the caller's screen, which would slow a task that reports often. */
const MIN_UPDATE_INTERVAL_MS = 150;

/**
 * Runs one cancellable task at a time. runTask(title, task) calls
 * task({ signal, onProgress({ message, fraction }) }), shows a failure in a toast and resolves to
 * the task's result, or to undefined after a failure. progress is null or ProgressDialog's props.
 */
export function useTask() {
  const { showError } = useToast();
  const [progress, setProgress] = useState(null);
  const activeController = useRef(null);

  useEffect(() => () => activeController.current?.abort(), []);

  async function runTask(title, task) {
    if (activeController.current) return undefined;
    const controller = new AbortController();
    activeController.current = controller;
    let lastUpdate = null;
    const onProgress = (update) => {
      if (activeController.current !== controller) return;
      const isTooSoon =
        lastUpdate !== null &&
        lastUpdate.message === update.message &&
        Date.now() - lastUpdate.time < MIN_UPDATE_INTERVAL_MS;
      if (isTooSoon) return;
      lastUpdate = { message: update.message, time: Date.now() };
      setProgress({ title, onCancel: () => controller.abort(), ...update });
    };
    onProgress({});
    try {
      return await task({ signal: controller.signal, onProgress });
    } catch (error) {
      if (!isCancellationError(error)) showError(error);
      return undefined;
    } finally {
      activeController.current = null;
      setProgress(null);
    }
  }

  return { progress, runTask };
}
