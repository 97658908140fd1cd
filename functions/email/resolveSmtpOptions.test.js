const { resolveSmtpOptions } = require('./resolveSmtpOptions');

// The resolver is a fake, and resolveSmtpOptions opens no socket.
const PUBLIC_ADDRESS = '93.184.215.14';
const PROVIDER = { host: 'smtp.example.com', port: 587, username: 'bids', password: 'secret' };

const resolveWith = (addresses, fields) =>
  resolveSmtpOptions({ ...PROVIDER, ...fields }, async () => addresses);
const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

test('the options pin the checked address, and verify the certificate against the name', async () => {
  expect(await resolveWith([PUBLIC_ADDRESS])).toMatchObject({
    host: PUBLIC_ADDRESS,
    tls: { servername: 'smtp.example.com' },
  });
});

test.each([
  [465, true],
  [587, false],
  [2525, false],
])('port %d requires TLS (implicit: %s)', async (port, secure) => {
  expect(await resolveWith([PUBLIC_ADDRESS], { port })).toMatchObject({ secure, requireTLS: true });
});

test.each([22, 25, 80, 443, 6379])('port %d is refused', (port) =>
  expectRefusal(resolveWith([PUBLIC_ADDRESS], { port }), 'invalidCloudInput'),
);

test.each([
  '0.0.0.0',
  '10.1.2.3',
  '100.64.0.1',
  '127.0.0.1',
  '169.254.1.1',
  '172.31.255.255',
  '192.168.1.1',
  '224.0.0.1',
  '255.255.255.255',
  '::1',
  '::ffff:127.0.0.1',
])('a name with %s among its addresses is refused', (address) =>
  expectRefusal(resolveWith([PUBLIC_ADDRESS, address]), 'smtpHostNotPublic'),
);

test('an IP address as the host is refused', () =>
  expectRefusal(resolveWith([PUBLIC_ADDRESS], { host: '127.0.0.1' }), 'smtpHostInvalid'));

test('a name that does not resolve is reported', () =>
  expectRefusal(
    resolveSmtpOptions(PROVIDER, () => Promise.reject(new Error('ENOTFOUND'))),
    'smtpHostNotFound',
  ));
