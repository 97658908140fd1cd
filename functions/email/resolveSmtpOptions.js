const { BlockList, isIP } = require('node:net');
const { createRefusal } = require('../shared/callables');

const IMPLICIT_TLS_PORT = 465;
const MAIL_PORTS = [IMPLICIT_TLS_PORT, 587, 2525];
const SMTP_TIMEOUT_MS = 10_000;

/** The IANA special-purpose IPv4 ranges, with multicast and the reserved class E. */
const NON_PUBLIC_RANGES = [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.0.0.0/24',
  '192.0.2.0/24',
  '192.88.99.0/24',
  '192.168.0.0/16',
  '198.18.0.0/15',
  '198.51.100.0/24',
  '203.0.113.0/24',
  '224.0.0.0/3',
];

const nonPublicAddresses = new BlockList();
for (const range of NON_PUBLIC_RANGES) {
  const [network, prefixLength] = range.split('/');
  nonPublicAddresses.addSubnet(network, Number(prefixLength));
}

function isPublicAddress(address) {
  return isIP(address) === 4 && !nonPublicAddresses.check(address);
}

/**
 * Resolves to nodemailer's options for provider. resolveHost(name) resolves to IPv4 addresses.
 * The options name the checked address, so a second DNS answer cannot redirect the connection.
 */
async function resolveSmtpOptions({ host, port, username, password }, resolveHost) {
  if (!MAIL_PORTS.includes(port))
    throw createRefusal(
      'invalid-argument',
      'invalidCloudInput',
      `port ${port} is not one of ${MAIL_PORTS}`,
    );
  if (isIP(host))
    throw createRefusal('invalid-argument', 'smtpHostInvalid', 'host is an IP address, not a name');
  const addresses = await resolveHost(host).catch(() => []);
  if (addresses.length === 0)
    throw createRefusal('not-found', 'smtpHostNotFound', 'host has no IPv4 address');
  if (!addresses.every(isPublicAddress))
    throw createRefusal(
      'invalid-argument',
      'smtpHostNotPublic',
      'host resolves to a non-public address',
    );
  return {
    host: addresses[0],
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { servername: host, minVersion: 'TLSv1.2' },
    auth: { user: username, pass: password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}

module.exports = { resolveSmtpOptions };
