// Runs Metro, the Firebase emulators and the SMTP server until Metro exits. Arguments go to Expo.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { forwardPorts } = require('../cloud/forwardPorts');
const {
  FIREBASE_CONFIG,
  LOOPBACK_HOST,
  PORTS,
  SMTP_PASSWORD,
  TEST_LOGIN,
} = require('../cloud/settings');
const { startEmulators } = require('../cloud/startEmulators');
const { startMailServer } = require('../cloud/startMailServer');
const { DEV_DIRECTORY, EXPO_CLI_PATH, EXPO_ENVIRONMENT, prepareAssets } = require('./expoCli');

let emulators = null;

function printMessage({ from, to, subject, text }) {
  console.log(`\n--- Mail from ${from.address} to ${to.join(', ')}\n${subject}\n\n${text}---\n`);
}

/** The Auth emulator prints a password reset link in place of mailing it. */
function printResetLink(line) {
  if (line.includes('To reset the password')) console.log(line);
}

async function seedTestLogin() {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=${FIREBASE_CONFIG.apiKey}`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(TEST_LOGIN),
    },
  );
  if (!response.ok) throw new Error(`Creating the test login failed with HTTP ${response.status}.`);
}

async function startCloud() {
  emulators = startEmulators(printResetLink);
  await Promise.all([startMailServer(printMessage), emulators.whenReady]);
  await seedTestLogin();
  const phoneHost = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (phoneHost && phoneHost !== LOOPBACK_HOST)
    forwardPorts(phoneHost, [PORTS.auth, PORTS.firestore, PORTS.functions]);
  console.log(
    `\nFirebase emulators are ready. Sign in as ${TEST_LOGIN.email} with password ${TEST_LOGIN.password}.`,
  );
  console.log(
    `For the email provider, use any server and username with password ${SMTP_PASSWORD}. Mail prints here.\n`,
  );
}

async function runDevServers() {
  prepareAssets();
  const metro = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', '--dev-client', ...process.argv.slice(2)],
    { cwd: DEV_DIRECTORY, env: EXPO_ENVIRONMENT, stdio: 'inherit' },
  );
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => metro.kill(signal));
  startCloud().catch((error) =>
    console.warn(
      `\n${error.message}\nThe app runs without sign-in, quote sync, email and place search.\n`,
    ),
  );
  const [exitCode] = await once(metro, 'exit');
  await emulators?.stop();
  process.exit(exitCode ?? 0);
}

runDevServers();
