import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import axios from 'axios';
import {
  createErrorReply,
  createTextReply,
  createToolReply,
  NO_REPLY,
  startScriptedProvider,
} from '../dev/assistant/startScriptedProvider';
import { getErrorMessage } from '../lib/getErrorMessage';
import { acceptChange, rejectChanges } from '../store/assistant/changeActions';
import { createConnectionStore } from '../store/assistant/createConnectionStore';
import { createConversationStore } from '../store/assistant/createConversationStore';
import { startToolPolling } from '../store/assistant/startToolPolling';
import { getStore } from '../store/getStore';
import { SAMPLE_FILE_KEY } from '../tests/support/buildProject';
import { createAssistantHarness } from '../tests/support/createAssistantHarness';
import { waitForState } from '../tests/support/createQuoteServices';
import { parseOptions } from './options';
import { resolvePlanFile } from './planFiles';
import { MAX_STEP_COUNT } from './runToolLoop';
import { startCompanion } from './startCompanion';

const TOKEN = 'test-pairing-token-0123';
const KEY = 'test-provider-key';
const STAMPS = { sheetId: 'A-101', points: [[10, 10]] };

let cleanups;
let importDirectory;

beforeEach(() => {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'companion-'));
  cleanups = [() => fs.rmSync(rootDirectory, { recursive: true })];
  importDirectory = path.join(rootDirectory, 'plans');
  fs.mkdirSync(importDirectory);
  for (const name of ['plans/set.pdf', 'plans/notes.txt', 'outside.pdf'])
    fs.writeFileSync(path.join(rootDirectory, name), '%PDF-1.7');
  fs.writeFileSync(path.join(importDirectory, 'renamed.pdf'), 'plain text');
  fs.symlinkSync(path.join(rootDirectory, 'outside.pdf'), path.join(importDirectory, 'link.pdf'));
});

afterEach(async () => {
  for (const cleanup of cleanups.reverse()) await cleanup();
});

async function startTestCompanion(overrides) {
  const options = parseOptions(['--port', '0', '--allow-host', 'proxy.example'], {
    TALLYROD_COMPANION_TOKEN: TOKEN,
  });
  const companion = await startCompanion({ ...options, importDirectory, ...overrides });
  cleanups.push(companion.close);
  return `http://127.0.0.1:${companion.port}`;
}

async function startPairedApp(overrides) {
  const harness = await createAssistantHarness();
  const { services, listeners } = harness;
  const provider = await startScriptedProvider();
  const connectionStore = getStore(services, createConnectionStore);
  await connectionStore.whenLoaded;
  await connectionStore.actions.pairCompanion({
    address: await startTestCompanion(overrides),
    token: TOKEN,
  });
  await connectionStore.actions.saveProvider({
    address: provider.address,
    model: 'scripted',
    key: KEY,
  });
  const { client } = connectionStore.getState();
  cleanups.push(provider.close, startToolPolling(services, client, listeners));

  const conversationStore = getStore(services, createConversationStore);
  /** Resolves to the finished turn. */
  async function sendRequest(...replies) {
    provider.replies.push(...replies);
    await conversationStore.actions.sendRequest('Count the doors');
    return conversationStore.getState().turns.at(-1);
  }
  return { ...harness, provider, client, connectionStore, conversationStore, sendRequest };
}

describe('request guards', () => {
  test.each([
    ['the token', 200, {}, {}],
    ['an allowed proxy host', 200, { Host: 'proxy.example' }, {}],
    ['no token', 401, { Authorization: false }, {}],
    ['a wrong token', 401, { Authorization: 'Bearer wrong' }, {}],
    ['another Host', 403, { Host: 'other.example' }, {}],
    ['a browser Origin', 403, { Origin: 'https://other.example' }, {}],
    ['a body over 1 MB', 413, {}, { text: 'x'.repeat(1_100_000) }],
    ['a body that is not an object', 400, {}, []],
  ])('a request with %s gets status %i', async (_, expectedStatus, headers, body) => {
    const response = await axios.post(`${await startTestCompanion()}/app/status`, body, {
      headers: { Authorization: `Bearer ${TOKEN}`, ...headers },
      validateStatus: null,
    });

    expect(response.status).toBe(expectedStatus);
  });

  test.each(['../outside.pdf', 'link.pdf', 'notes.txt', 'renamed.pdf', 'absent.pdf'])(
    '%s cannot be imported',
    async (fileName) => {
      await expect(resolvePlanFile(importDirectory, fileName)).rejects.toMatchObject({
        code: 'planFileNotAllowed',
      });
    },
  );

  test('nothing can be imported without an import directory', async () => {
    await expect(resolvePlanFile(null, 'set.pdf')).rejects.toMatchObject({
      code: 'importDirectoryNotSet',
    });
  });
});

describe('pairing', () => {
  test('a wrong token leaves the app unpaired', async () => {
    const { services } = await createAssistantHarness();
    const { actions, getState } = getStore(services, createConnectionStore);

    const pairing = actions.pairCompanion({ address: await startTestCompanion(), token: 'wrong' });

    await expect(pairing).rejects.toMatchObject({ code: 'companionTokenRefused' });
    expect(getState().client).toBeNull();
  });

  test('the token and the key are stored only in secure storage', async () => {
    const { services, sendRequest } = await startPairedApp();
    await sendRequest(createToolReply('place_stamps', STAMPS), createTextReply('Done'));

    const { keyValueStore } = services;
    const storedText = JSON.stringify(
      await keyValueStore.multiGet(await keyValueStore.getAllKeys()),
    );

    expect(storedText).toContain('place_stamps');
    expect(storedText).not.toMatch(new RegExp(`${KEY}|${TOKEN}`));
  });

  test('a stored key does not follow a new provider address', async () => {
    const {
      connectionStore: { actions },
      provider,
    } = await startPairedApp();

    await actions.saveProvider({
      address: `${provider.address}/other`,
      model: 'scripted',
      key: '',
    });

    expect(await actions.readProviderKey()).toBe('');
  });
});

describe('assistant panel', () => {
  test('a request runs its tools in the app and returns the answer', async () => {
    const { sendRequest, provider, listRecords } = await startPairedApp();

    const turn = await sendRequest(
      createToolReply('place_stamps', STAMPS),
      createTextReply('1 door'),
    );

    expect(turn).toMatchObject({
      status: 'completed',
      answer: '1 door',
      steps: [{ toolName: 'place_stamps', status: 'pending' }],
    });
    expect(listRecords('aiChanges')).toHaveLength(1);
    expect(provider.requests[1]).toMatchObject({
      url: '/v1/chat/completions',
      authorization: `Bearer ${KEY}`,
    });
  });

  test('a viewed region reaches the provider as an image', async () => {
    const { sendRequest, provider } = await startPairedApp();

    await sendRequest(
      createToolReply('view_region', { sheetId: 'A-101' }),
      createTextReply('Done'),
    );

    expect(provider.requests[1].body.messages.at(-1).content[1].image_url.url).toMatch(
      /^data:image\/png;base64,iVBOR/,
    );
  });

  test.each([
    ['providerUnauthorized', createErrorReply(401)],
    ['providerRateLimited', createErrorReply(429)],
    ['providerInvalidReply', { status: 200, body: '<html>' }],
  ])('the next request succeeds after %s', async (expectedCode, reply) => {
    const { sendRequest } = await startPairedApp();

    expect((await sendRequest(reply)).error.code).toBe(expectedCode);
    expect((await sendRequest(createTextReply('Done'))).status).toBe('completed');
  });

  test('the next request succeeds after a provider timeout', async () => {
    const { sendRequest } = await startPairedApp({ providerTimeoutMs: 3000 });

    expect((await sendRequest(NO_REPLY)).error.code).toBe('providerTimeout');
    expect((await sendRequest(createTextReply('Done'))).status).toBe('completed');
  });

  test.each([
    ['place_stamps', '{"sheetId":'],
    ['place_stamps', { points: 'all' }],
    ['purge_project', {}],
  ])('the model can correct the malformed call %s(%j)', async (toolName, input) => {
    const { sendRequest } = await startPairedApp();

    const turn = await sendRequest(
      createToolReply(toolName, input),
      createToolReply('place_stamps', STAMPS),
      createTextReply('Done'),
    );

    expect(turn).toMatchObject({
      status: 'completed',
      steps: [{ status: 'failed' }, { status: 'pending' }],
    });
  });

  test('a provider error that quotes the key is redacted', async () => {
    const { sendRequest } = await startPairedApp();

    const { error } = await sendRequest(createErrorReply(400, `Bad key ${KEY}`));

    expect(getErrorMessage(error)).toBe('Your provider returned error 400. Bad key [key]');
  });

  test('a request ends at the step limit', async () => {
    const { sendRequest } = await startPairedApp();

    const turn = await sendRequest(
      ...Array(MAX_STEP_COUNT + 1).fill(createToolReply('list_sheets', {})),
    );

    expect([turn.error.code, turn.steps.length]).toEqual(['stepLimitReached', MAX_STEP_COUNT]);
  });

  test('Stop ends the run in the companion', async () => {
    const { sendRequest, conversationStore, client } = await startPairedApp();
    const whenFinished = sendRequest(createToolReply('list_sheets', {}), NO_REPLY);
    await waitForState(conversationStore, ({ turns }) => turns[0].steps[0]?.status === 'done');

    conversationStore.actions.stopRequest();

    const { id, status } = await whenFinished;
    expect(status).toBe('stopped');
    // Revisions 1 and 2 are the start and the end of the one step.
    expect((await client.pollRun(id, 2)).status).toBe('stopped');
  });
});

describe('plan import', () => {
  const IMPORT_REPLY = createToolReply('import_plan', { fileName: 'set.pdf' });

  test('a repeated import keeps one change and one file', async () => {
    const { sendRequest, services, listRecords } = await startPairedApp();

    await sendRequest(IMPORT_REPLY, IMPORT_REPLY, createTextReply('Done'));

    expect(listRecords('aiChanges')).toHaveLength(1);
    expect([...services.bytesByUri.keys()]).toEqual([
      `memory://files/${SAMPLE_FILE_KEY}`,
      `memory://files/${listRecords('aiChanges')[0].fileUri}`,
    ]);
  });

  test('rejecting an import deletes its file', async () => {
    const { sendRequest, services, listRecords } = await startPairedApp();
    await sendRequest(IMPORT_REPLY, createTextReply('Done'));

    await rejectChanges(services, { changeIds: [listRecords('aiChanges')[0].id] });

    expect(await services.fileStore.list('sources')).toMatchObject([{ key: SAMPLE_FILE_KEY }]);
  });

  test('redo cannot restore the sheets of a rejected import', async () => {
    const { sendRequest, services, listRecords, projectStore } = await startPairedApp();
    await sendRequest(IMPORT_REPLY, createTextReply('Done'));
    const changeId = listRecords('aiChanges')[0].id;
    acceptChange(services, { changeId });
    projectStore.actions.undo();
    await rejectChanges(services, { changeIds: [changeId] });

    projectStore.actions.redo();

    expect(listRecords('sheets')).toHaveLength(4);
  });

  test('a call whose result is lost with the connection is applied once', async () => {
    const { sendRequest, client, listRecords } = await startPairedApp();
    const { pollToolCall } = client;
    const pollSpy = jest.spyOn(client, 'pollToolCall').mockImplementation((reply, signal) => {
      if (!reply) return pollToolCall(reply, signal);
      pollSpy.mockRestore();
      return Promise.reject(new Error('connection reset'));
    });

    const turn = await sendRequest(IMPORT_REPLY, createTextReply('Done'));

    expect(turn.steps).toEqual([{ toolName: 'import_plan', status: 'pending' }]);
    expect(listRecords('aiChanges')).toHaveLength(1);
  });
});
