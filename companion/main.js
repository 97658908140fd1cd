import { parseOptions, USAGE } from './options';
import { startCompanion } from './startCompanion';

async function runProgram() {
  const options = parseOptions(process.argv.slice(2), process.env);
  if (!options) {
    console.log(USAGE);
    return;
  }
  const { port } = await startCompanion(options);
  console.log(`Tallyrod companion is running. Press Ctrl+C to stop it.

  Address         http://localhost:${port}
  Pairing token   ${options.token}
  MCP endpoint    http://127.0.0.1:${port}/mcp (send the token as "Authorization: Bearer <token>")
  Plan imports    ${options.importDirectory ?? 'off (see --import-directory)'}

In the app, open Settings > AI assistant and enter the address and the token.
Android over USB: adb reverse tcp:${port} tcp:${port}. iPhone: see docs/assistant.md.`);
}

runProgram().catch((error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
