import { once } from 'node:events';
import http from 'node:http';
import { json as readJson } from 'node:stream/consumers';

/** A reply that is never sent. */
export const NO_REPLY = Symbol('no reply');

function createReply(message) {
  return {
    status: 200,
    body: { choices: [{ index: 0, message: { role: 'assistant', ...message } }] },
  };
}

export function createTextReply(content) {
  return createReply({ content });
}

/** A string input is sent as it is, for malformed arguments. */
export function createToolReply(name, input) {
  const argumentsText = typeof input === 'string' ? input : JSON.stringify(input);
  return createReply({
    content: null,
    tool_calls: [
      { id: `call_${name}`, type: 'function', function: { name, arguments: argumentsText } },
    ],
  });
}

export function createErrorReply(status, message = 'Request refused') {
  return { status, body: { error: { message } } };
}

/**
 * Serves Chat Completions on loopback. Each request takes the next of `replies`, and is recorded in
 * `requests` as { url, authorization, body }.
 */
export async function startScriptedProvider() {
  const replies = [];
  const requests = [];
  const server = http.createServer(async (request, response) => {
    requests.push({
      url: request.url,
      authorization: request.headers.authorization,
      body: await readJson(request),
    });
    const reply = replies.shift() ?? createErrorReply(500, 'The script has no reply left');
    if (reply === NO_REPLY) return;
    response.writeHead(reply.status, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${server.address().port}/v1`,
    replies,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
