import { createFrameDecoder, encodeFrames } from '../../lib/engineFrames';
import { createEngineClient } from './createEngineClient';

const PAGE = { source: { uri: 'file:///plans.pdf' }, pageIndex: 0 };

function createHost() {
  const client = createEngineClient();
  const messages = [];
  const reload = jest.fn();
  return {
    client,
    messages,
    reload,
    connect: () =>
      client.connect({
        sendFrame: createFrameDecoder((message) => messages.push(message)),
        reload,
      }),
    reply: (message) => encodeFrames(message).forEach(client.receiveFrame),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a visible tile goes before an earlier background request', () => {
  const { client, messages, connect } = createHost();
  client.request('extractText', PAGE, { priority: 'background' });
  client.request('renderTile', PAGE, { priority: 'visible' });

  connect();

  expect(messages.map(({ method }) => method)).toEqual(['renderTile', 'extractText']);
});

test('a request cancelled in the queue never reaches the engine', async () => {
  const { client, messages, connect } = createHost();
  const controller = new AbortController();
  const response = client.request('renderTile', PAGE, { signal: controller.signal });

  controller.abort();
  connect();

  await expect(response).rejects.toMatchObject({ code: 'cancelled' });
  expect(messages).toEqual([]);
});

test('a result larger than one frame arrives whole', async () => {
  const { client, connect, reply } = createHost();
  const result = '📐'.repeat(400_000);
  connect();
  const response = client.request('renderTile', PAGE);

  reply({ id: 1, result });

  expect((await response) === result).toBe(true);
});

test('a request survives one crash', async () => {
  const { client, connect, reply } = createHost();
  connect();
  const response = client.request('renderTile', PAGE);

  client.handleCrash();
  connect();
  reply({ id: 1, result: 'tile' });

  expect(await response).toBe('tile');
});

test('a page that crashes the engine twice fails', async () => {
  const { client, connect } = createHost();
  connect();
  const response = client.request('renderTile', PAGE);

  for (let crashCount = 0; crashCount < 2; crashCount += 1) {
    client.handleCrash();
    connect();
  }

  await expect(response).rejects.toMatchObject({ code: 'engineCrashed' });
});

test('a timeout restarts the engine', async () => {
  const { client, connect, reload } = createHost();
  connect();
  const response = client.request('renderTile', PAGE, { timeoutMs: 1000 });

  jest.advanceTimersByTime(1000);

  await expect(response).rejects.toMatchObject({ code: 'engineTimeout' });
  expect(reload).toHaveBeenCalledTimes(1);
});

test('time in the background does not count toward a timeout', async () => {
  const { client, connect, reply } = createHost();
  connect();
  const response = client.request('renderTile', PAGE, { timeoutMs: 1000 });

  client.setIsInBackground(true);
  jest.advanceTimersByTime(60_000);
  client.setIsInBackground(false);
  reply({ id: 1, result: 'tile' });

  expect(await response).toBe('tile');
});

test('the timeout starts again in the foreground', async () => {
  const { client, connect } = createHost();
  connect();
  const response = client.request('renderTile', PAGE, { timeoutMs: 1000 });

  client.setIsInBackground(true);
  client.setIsInBackground(false);
  jest.advanceTimersByTime(1000);

  await expect(response).rejects.toMatchObject({ code: 'engineTimeout' });
});

test('terminations in the background do not count against the page', async () => {
  const { client, connect, reply } = createHost();
  connect();
  const response = client.request('renderTile', PAGE);

  client.setIsInBackground(true);
  for (let crashCount = 0; crashCount < 2; crashCount += 1) {
    client.handleCrash();
    connect();
  }
  reply({ id: 1, result: 'tile' });

  expect(await response).toBe('tile');
});
