// Runs tests/firebase against its own emulators and SMTP server. Arguments go to Playwright.
const { execFileSync, spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { EMULATOR_ENVIRONMENT, startEmulators } = require('../cloud/startEmulators');
const { startMailServer } = require('../cloud/startMailServer');
const { DEV_DIRECTORY, ROOT_DIRECTORY } = require('./expoCli');

function exportPreviewIfMissing() {
  if (process.env.PREVIEW_URL || fs.existsSync(path.join(DEV_DIRECTORY, 'dist/index.html'))) return;
  execFileSync(process.execPath, [path.join(__dirname, 'exportPreview.js')], { stdio: 'inherit' });
}

async function runTests() {
  exportPreviewIfMissing();
  await startMailServer(() => {});
  const emulators = startEmulators(() => {});
  let playwright = null;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => (playwright ? playwright.kill('SIGINT') : emulators.stop()));
  try {
    await emulators.whenReady;
    playwright = spawn(
      process.execPath,
      [
        require.resolve('@playwright/test/cli'),
        'test',
        '--project=firebase',
        ...process.argv.slice(2),
      ],
      { cwd: ROOT_DIRECTORY, env: EMULATOR_ENVIRONMENT, stdio: 'inherit' },
    );
    const [exitCode] = await once(playwright, 'exit');
    return exitCode ?? 1;
  } finally {
    await emulators.stop();
  }
}

runTests().then(process.exit, (error) => {
  console.error(error.message);
  process.exit(1);
});
