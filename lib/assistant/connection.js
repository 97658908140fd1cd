import { AppError } from '../AppError';
import { createPatternParser } from '../parseFields';

export const DEFAULT_COMPANION_PORT = 8765;
export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
/** How long the companion holds a poll that has nothing to deliver. */
export const POLL_TIMEOUT_MS = 20_000;
export const MAX_PROMPT_LENGTH = 4000;

const ADDRESS_PATTERN = /^(https?):\/\/([a-z\d.-]+)(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/?$/i;
const MAX_PORT = 65_535;

/** Returns a base URL without a trailing slash. Only a loopback host may use HTTP. */
export function parseAddress(text) {
  const match = text.trim().match(ADDRESS_PATTERN);
  if (!match || Number(match[3]) > MAX_PORT)
    throw new AppError('invalidAddress', 'address is not an http or https base URL');
  const [, scheme, host, port, path] = match;
  if (scheme.toLowerCase() === 'http' && !LOOPBACK_HOSTS.includes(host.toLowerCase()))
    throw new AppError('insecureAddress', `host ${host} is not loopback, and needs https`);
  return `${scheme}://${host}`.toLowerCase() + (port ? `:${port}` : '') + path;
}

function createTrimmingParser(pattern, errorCode) {
  const parseText = createPatternParser(pattern, errorCode);
  return (text) => parseText(text.trim());
}

export const parsePairingToken = createTrimmingParser(/^[\w-]{16,200}$/, 'invalidPairingToken');
export const parseModelName = createTrimmingParser(/^\S{1,200}$/, 'modelRequired');
/** Empty for a local provider that needs no key. The key goes in an HTTP header. */
export const parseProviderKey = createTrimmingParser(/^[!-~]{0,1000}$/, 'invalidProviderKey');
