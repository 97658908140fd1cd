const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Builds the document engine, and copies Skia's browser build to where the preview serves it. */
function prepareAssets() {
  execFileSync(process.execPath, [path.join(ROOT_DIRECTORY, 'documentEngine/build.js')], {
    stdio: 'inherit',
  });
  for (const name of ['canvaskit.js', 'canvaskit.wasm']) {
    fs.cpSync(
      require.resolve(`canvaskit-wasm/bin/full/${name}`),
      path.join(DEV_DIRECTORY, 'public', name),
    );
  }
}

/** Runs `expo export`. On two cores, Metro's default would be a single worker. */
function runExpoExport(args, cwd) {
  const workerArgs = ['--max-workers', String(os.availableParallelism())];
  execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...workerArgs, ...args], {
    cwd,
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
}

module.exports = {
  ROOT_DIRECTORY,
  DEV_DIRECTORY,
  EXPO_CLI_PATH,
  EXPO_ENVIRONMENT,
  prepareAssets,
  runExpoExport,
};
