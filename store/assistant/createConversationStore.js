import { createStore } from 'zustand/vanilla';
import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { createConnectionStore } from './createConnectionStore';

/** The number of earlier requests that the provider gets as context. */
const MAX_CONTEXT_TURN_COUNT = 5;

function toMessages(turns, prompt) {
  const context = turns
    .filter(({ status }) => status === 'completed')
    .slice(-MAX_CONTEXT_TURN_COUNT);
  return [
    ...context.flatMap((turn) => [
      { role: 'user', content: turn.prompt },
      { role: 'assistant', content: turn.answer },
    ]),
    { role: 'user', content: prompt },
  ];
}

/**
 * The assistant panel's conversation about the open project, in memory only. A turn is
 * { id, prompt, status: 'running' | 'completed' | 'stopped' | 'failed', steps, answer, error }.
 */
export function createConversationStore(services) {
  const connectionStore = getStore(services, createConnectionStore);
  const store = createStore(() => ({ turns: [], draft: '' }));
  let activeRun = null;

  function updateTurn(turnId, changes) {
    store.setState(({ turns }) => ({
      turns: turns.map((turn) => (turn.id === turnId ? { ...turn, ...changes } : turn)),
    }));
  }

  async function followRun({ runId, client, controller: { signal } }, messages) {
    const key = await connectionStore.actions.readProviderKey();
    let run = await client.startRun(
      { runId, messages, provider: { ...connectionStore.getState().provider, key } },
      signal,
    );
    while (!signal.aborted) {
      const { status, steps, answer, error } = run;
      updateTurn(runId, {
        status,
        steps,
        answer,
        error: error && new AppError(error.code, error.message, error.details),
      });
      if (status !== 'running') return;
      run = await client.pollRun(runId, run.revision, signal);
    }
  }

  function endActiveRun(changes) {
    const { runId, client, controller } = activeRun;
    activeRun = null;
    controller.abort();
    updateTurn(runId, changes);
    // A companion that misses this ends the run itself, when nothing polls it.
    client.stopRun(runId).catch(() => {});
  }

  function stopRequest() {
    if (activeRun) endActiveRun({ status: 'stopped' });
  }

  async function sendRequest(prompt) {
    const { client } = connectionStore.getState();
    if (activeRun || !client) return;
    const run = { runId: createId(), client, controller: new AbortController() };
    const { turns } = store.getState();
    activeRun = run;
    store.setState({
      turns: [
        ...turns,
        { id: run.runId, prompt, status: 'running', steps: [], answer: '', error: null },
      ],
    });
    try {
      await followRun(run, toMessages(turns, prompt));
      if (activeRun === run) activeRun = null;
    } catch (error) {
      if (activeRun === run) endActiveRun({ status: 'failed', error });
    }
  }

  function clearConversation() {
    stopRequest();
    store.setState({ turns: [] });
  }

  getStore(services, createProjectStore).subscribe(({ project }, previous) => {
    if (project?.info.id !== previous.project?.info.id) clearConversation();
  });

  return {
    ...store,
    actions: {
      sendRequest,
      stopRequest,
      clearConversation,
      setDraft: (draft) => store.setState({ draft }),
    },
  };
}
