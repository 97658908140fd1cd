const { spawn, spawnSync } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const readline = require('node:readline');
const { PROJECT_ID } = require('./settings');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const STARTUP_TIMEOUT_MS = 180_000;
const READY_LINE = 'All emulators ready';

/** These settings turn off the metadata server probe and the update checks. */
const EMULATOR_ENVIRONMENT = {
  ...process.env,
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  npm_config_offline: 'true',
};

function assertInstalled(command, description) {
  if (spawnSync('which', [command]).status !== 0)
    throw new Error(`${description} is not installed: no "${command}" on PATH.`);
}

/**
 * Starts the Auth, Firestore and Functions emulators, and passes each output line to onLine.
 * Returns { whenReady, stop }. whenReady rejects with the CLI's output when they fail to start.
 */
function startEmulators(onLine) {
  assertInstalled('firebase', 'The Firebase CLI (npm install --global firebase-tools@14)');
  assertInstalled('java', 'Java 17 or later');
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      '--config=firebase.emulators.json',
      '--non-interactive',
    ],
    // Detached, so that Ctrl+C reaches the CLI only through stop(). A second SIGINT would orphan Java.
    {
      cwd: ROOT_DIRECTORY,
      env: EMULATOR_ENVIRONMENT,
      detached: true,
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const whenExited = once(child, 'exit');

  const whenReady = new Promise((resolve, reject) => {
    const lines = [];
    const rejectWithOutput = (cause) =>
      reject(new Error(`The Firebase emulators ${cause}:\n${lines.join('\n')}`));
    setTimeout(
      rejectWithOutput,
      STARTUP_TIMEOUT_MS,
      `did not start in ${STARTUP_TIMEOUT_MS} ms`,
    ).unref();
    child.on('close', () => rejectWithOutput('exited'));
    for (const input of [child.stdout, child.stderr]) {
      readline.createInterface({ input }).on('line', (line) => {
        lines.push(line);
        onLine(line);
        if (line.includes(READY_LINE)) resolve();
      });
    }
  });

  function stop() {
    if (!child.killed) child.kill('SIGINT');
    return whenExited;
  }
  return { whenReady, stop };
}

module.exports = { EMULATOR_ENVIRONMENT, startEmulators };
