import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { BYTES_PER_MB } from '../constants/limits';
import { parseAddress, parseModelName, parseProviderKey } from '../lib/assistant/connection';
import { createCallQueue } from './createCallQueue';
import { createRunManager } from './createRunManager';
import { createToolCaller } from './createToolCaller';
import { handleMcpRequest } from './handleMcpRequest';
import {
  assertAllowedSource,
  assertAuthorized,
  HttpError,
  readJsonBody,
  sendJson,
  setCorsHeaders,
} from './http';

const MAX_BODY_BYTES = BYTES_PER_MB;
/** A poll carries the previous call's result, which can hold an image. */
const MAX_POLL_BYTES = 8 * BYTES_PER_MB;

const pollSchema = z.object({
  clientId: z.string(),
  reply: z.object({ callId: z.string(), result: z.looseObject({}) }).nullable(),
});
const runIdSchema = z.object({ runId: z.string() });
const runPollSchema = runIdSchema.extend({ revision: z.int() });
const runSchema = runIdSchema.extend({
  messages: z.array(z.object({ role: z.enum(['user', 'assistant']), content: z.string() })).min(1),
  provider: z.object({
    address: z.string().transform(parseAddress),
    model: z.string().transform(parseModelName),
    key: z.string().transform(parseProviderKey),
  }),
});

/** Returns a route that answers with the JSON of handleInput(input, signal). */
function defineJsonRoute(schema, handleInput, maxByteCount = MAX_BODY_BYTES) {
  return async ({ request, response, signal }) => {
    const input = schema.parse(await readJsonBody(request, maxByteCount));
    sendJson(response, 200, (await handleInput(input, signal)) || {});
  };
}

function createRoutes({ callQueue, callTool, runManager }) {
  async function pollToolCall({ clientId, reply }, signal) {
    if (reply) callQueue.settleCall(reply);
    return { call: await callQueue.waitForCall(clientId, signal) };
  }

  async function sendPlanFile({ response, url }) {
    const planFile = callQueue.findPlanFile(url.searchParams.get('callId'));
    if (!planFile) throw new HttpError(404, 'callId is not a running import');
    response.writeHead(200, {
      'Content-Type': 'application/octet-stream',
      'Content-Length': planFile.fileSize,
      'Cache-Control': 'no-store',
    });
    await pipeline(fs.createReadStream(planFile.filePath), response);
  }

  return {
    'POST /mcp': async (context) =>
      handleMcpRequest(
        { ...context, body: await readJsonBody(context.request, MAX_BODY_BYTES) },
        callTool,
      ),
    'POST /app/status': defineJsonRoute(z.object({}), () => ({ name: 'tallyrod-companion' })),
    'POST /app/poll': defineJsonRoute(pollSchema, pollToolCall, MAX_POLL_BYTES),
    'GET /app/plan': sendPlanFile,
    'POST /app/runs/start': defineJsonRoute(runSchema, runManager.startRun),
    'POST /app/runs/poll': defineJsonRoute(runPollSchema, runManager.pollRun),
    'POST /app/runs/stop': defineJsonRoute(runIdSchema, runManager.stopRun),
  };
}

function sendError(response, error) {
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const isInvalidInput = error.name === 'ZodError' || error.name === 'AppError';
  sendJson(response, error.status ?? (isInvalidInput ? 400 : 500), { error: error.message });
}

/** Listens on 127.0.0.1 and resolves to { port, close }. options come from parseOptions. */
export async function startCompanion(options) {
  const callQueue = createCallQueue();
  const callTool = createToolCaller(callQueue, options.importDirectory);
  const runManager = createRunManager(callTool, options.providerTimeoutMs);
  const routes = createRoutes({ callQueue, callTool, runManager });

  async function handleRequest(request, response) {
    assertAllowedSource(request, options);
    setCorsHeaders(request, response);
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
      return;
    }
    assertAuthorized(request, options.token);
    const url = new URL(request.url, 'http://localhost');
    const routeKey = `${request.method} ${url.pathname}`;
    // An MCP client takes 405 to mean that the server opens no event stream.
    if (!routes[routeKey])
      throw new HttpError(url.pathname === '/mcp' ? 405 : 404, `no route for ${routeKey}`);
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    await routes[routeKey]({ request, response, url, signal: controller.signal });
  }

  const server = http.createServer((request, response) =>
    handleRequest(request, response).catch((error) => sendError(response, error)),
  );
  await once(server.listen(options.port, '127.0.0.1'), 'listening');
  return {
    port: server.address().port,
    async close() {
      runManager.stopAllRuns();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
