import { randomInt } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_COMPANION_PORT, parsePairingToken } from '../lib/assistant/connection';

/** Lowercase, and without the characters that are easily confused. 20 of them hold 99 bits. */
const TOKEN_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

export const USAGE = `Usage: npm run companion -- [options]

  --port <number>               Port on 127.0.0.1 (default ${DEFAULT_COMPANION_PORT}; 0 picks a free one)
  --import-directory <path>     Directory whose PDFs and images the AI may import
  --allow-host <name>           Host name of your HTTPS proxy (repeatable)
  --allow-origin <origin>       Browser origin that may call the companion (repeatable)
  --provider-timeout <seconds>  Time limit for one provider reply (default 120)

TALLYROD_COMPANION_TOKEN sets the pairing token. Without it, each start prints a new one.`;

const OPTION_DEFINITIONS = {
  help: { type: 'boolean', default: false },
  port: { type: 'string', default: String(DEFAULT_COMPANION_PORT) },
  'import-directory': { type: 'string' },
  'allow-host': { type: 'string', multiple: true, default: [] },
  'allow-origin': { type: 'string', multiple: true, default: [] },
  'provider-timeout': { type: 'string', default: '120' },
};

function createToken() {
  const createGroup = () =>
    Array.from({ length: 4 }, () => TOKEN_ALPHABET[randomInt(TOKEN_ALPHABET.length)]).join('');
  return Array.from({ length: 5 }, createGroup).join('-');
}

function readToken(text) {
  if (text === undefined) return createToken();
  try {
    return parsePairingToken(text);
  } catch {
    throw new Error('TALLYROD_COMPANION_TOKEN must be 16 to 200 letters, digits, "-" or "_"');
  }
}

function parseInteger(values, name, min, max) {
  const value = Number(values[name]);
  if (!/^\d+$/.test(values[name]) || value < min || value > max)
    throw new Error(`--${name} "${values[name]}" is not an integer from ${min} to ${max}`);
  return value;
}

function resolveDirectory(directory, workingDirectory) {
  if (directory === undefined) return null;
  const absolutePath = path.resolve(workingDirectory, directory);
  if (!fs.statSync(absolutePath, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`--import-directory "${absolutePath}" is not a directory`);
  return absolutePath;
}

/** Returns startCompanion's options, or null for --help. */
export function parseOptions(args, environment) {
  const { values } = parseArgs({ args, options: OPTION_DEFINITIONS });
  if (values.help) return null;
  return {
    port: parseInteger(values, 'port', 0, 65_535),
    token: readToken(environment.TALLYROD_COMPANION_TOKEN),
    // npm runs a script in the package's root, and passes the user's directory as INIT_CWD.
    importDirectory: resolveDirectory(values['import-directory'], environment.INIT_CWD ?? '.'),
    allowedHosts: values['allow-host'].map((host) => host.toLowerCase()),
    allowedOrigins: values['allow-origin'],
    providerTimeoutMs: parseInteger(values, 'provider-timeout', 1, 300) * 1000,
  };
}
