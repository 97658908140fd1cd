const nodemailer = require('nodemailer');
const { LOOPBACK_HOST, PORTS, SMTP_PASSWORD } = require('../cloud/settings');

/** Passes the public-host check. Nothing connects to it, since createTransport replaces the host. */
const PUBLIC_ADDRESS = '93.184.215.14';

/** The loopback server upgrades with STARTTLS and a self-signed certificate. */
function createTransport(options) {
  return nodemailer.createTransport({
    ...options,
    host: LOOPBACK_HOST,
    port: PORTS.smtp,
    secure: false,
    tls: { rejectUnauthorized: false },
  });
}

/** Delivers all mail to the loopback SMTP server, whichever provider the user names. */
const loopbackMail = {
  createTransport,
  resolveHost: async () => [PUBLIC_ADDRESS],
  sendOperatorMail: (message) =>
    createTransport({ auth: { user: 'operator', pass: SMTP_PASSWORD } }).sendMail({
      ...message,
      from: 'Tallyrod <sign-in@example.com>',
    }),
};

module.exports = { loopbackMail };
