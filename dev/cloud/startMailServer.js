const { once } = require('node:events');
const http = require('node:http');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { LOOPBACK_HOST, PORTS, SMTP_PASSWORD } = require('./settings');

/** Mail to this domain is rejected, which exercises a failed send. */
const REJECTED_DOMAIN = '@rejected.example';

/**
 * Starts an SMTP server that requires STARTTLS and SMTP_PASSWORD, and an HTTP inbox that lists the
 * received messages as JSON. Resolves to the function that stops both.
 */
async function startMailServer(onMessage) {
  const messages = [];
  const smtpServer = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, session, callback) =>
      password === SMTP_PASSWORD
        ? callback(null, { user: username })
        : callback(new Error('wrong password')),
    onRcptTo: ({ address }, session, callback) =>
      callback(address.endsWith(REJECTED_DOMAIN) ? new Error('no such mailbox') : null),
    onData(stream, { envelope, secure }, callback) {
      simpleParser(stream).then(({ from, subject, text }) => {
        const message = {
          from: from.value[0],
          to: envelope.rcptTo.map(({ address }) => address),
          subject,
          text,
          isEncrypted: secure,
        };
        messages.push(message);
        onMessage(message);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const inboxServer = http.createServer((request, response) => {
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(messages));
  });
  await once(smtpServer.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
  await once(inboxServer.listen(PORTS.inbox, LOOPBACK_HOST), 'listening');
  return () => [smtpServer, inboxServer].forEach((server) => server.close());
}

module.exports = { startMailServer };
