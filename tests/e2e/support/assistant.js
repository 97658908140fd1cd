/* eslint import/no-unresolved: ["error", { ignore: ["^@modelcontextprotocol/"] }] -- the resolver does not read "exports" */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import readline from 'node:readline';
import { Client } from '@modelcontextprotocol/sdk/client/index.js';
import { StreamableHTTPClientTransport } from '@modelcontextprotocol/sdk/client/streamableHttp.js';
import { startScriptedProvider } from '../../../dev/assistant/startScriptedProvider';
import { createSamplePlanSet, SAMPLE_FILE_NAME } from '../../../dev/sample/createSamplePlanSet';
import { expect, fillField, getVisibleText, openRoute, tapButton, test as appTest } from './app';

const TOKEN = 'test-pairing-token-0123';
const PROVIDER_KEY = 'test-provider-key';

/** Runs the program behind `npm run companion`, and resolves to { port, stop }. */
async function spawnCompanion(args) {
  const child = spawn(process.execPath, ['companion/start.js', ...args], {
    env: { ...process.env, TALLYROD_COMPANION_TOKEN: TOKEN },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const whenExited = once(child, 'exit');
  for await (const line of readline.createInterface(child.stdout)) {
    const port = line.match(/http:\/\/localhost:(\d+)/)?.[1];
    if (port) return { port, stop: () => child.kill('SIGKILL') && whenExited };
  }
  throw new Error('companion exited before it printed its address');
}

/** Adds the fixtures companion (the real process, with the SDK's MCP client) and provider. */
export const test = appTest.extend({
  async companion({ baseURL }, use, testInfo) {
    const importDirectory = testInfo.outputPath('plans');
    await fs.mkdir(importDirectory, { recursive: true });
    await fs.writeFile(`${importDirectory}/${SAMPLE_FILE_NAME}`, await createSamplePlanSet());
    const args = ['--import-directory', importDirectory, '--allow-origin', new URL(baseURL).origin];
    let companionProcess = await spawnCompanion([...args, '--port', '0']);
    const { port } = companionProcess;
    const address = `http://127.0.0.1:${port}`;

    const client = new Client({ name: 'tallyrod-tests', version: '1.0.0' });
    const requestInit = { headers: { Authorization: `Bearer ${TOKEN}` } };
    try {
      await client.connect(
        new StreamableHTTPClientTransport(new URL(`${address}/mcp`), { requestInit }),
      );
      await use({
        address,
        client,
        /** Resolves to the JSON of the result's text. */
        callTool: async (name, input = {}) =>
          JSON.parse((await client.callTool({ name, arguments: input })).content[0].text),
        stop: () => companionProcess.stop(),
        async restart() {
          companionProcess = await spawnCompanion([...args, '--port', port]);
        },
      });
    } finally {
      await client.close();
      await companionProcess.stop();
    }
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
  async provider({}, use) {
    const provider = await startScriptedProvider();
    await use(provider);
    provider.close();
  },
});

export async function pairCompanion(page, { address }) {
  await openRoute(page, 'AssistantSettings');
  await fillField(page, 'Companion address', address);
  await fillField(page, 'Pairing token', TOKEN);
  await tapButton(page, 'Pair');
  await expect(getVisibleText(page, 'Connected')).toBeVisible();
}

/** Call it on the assistant's settings screen. */
export async function saveProvider(page, { address }) {
  await fillField(page, 'Provider address', address);
  await fillField(page, 'Model', 'scripted');
  await page.getByLabel('Provider key').fill(PROVIDER_KEY);
  await tapButton(page, 'Save provider');
  await expect(getVisibleText(page, 'Provider saved.')).toBeVisible();
}

export async function sendRequest(page, prompt) {
  await page.getByRole('textbox', { name: 'Request' }).fill(prompt);
  await tapButton(page, 'Send');
}

export function createGridPoints(pointCount) {
  return Array.from({ length: pointCount }, (_, index) => [
    400 + (index % 25) * 60,
    400 + Math.floor(index / 25) * 50,
  ]);
}
