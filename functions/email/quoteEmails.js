const { z } = require('zod');
const { createRefusal, getSignedInUid, parseInput } = require('../shared/callables');
const {
  HOUR_MS,
  MINUTE_MS,
  consumeHourlyQuota,
  getHashedReference,
  readUnexpired,
} = require('../shared/expiringDocuments');
const { resolveSmtpOptions } = require('./resolveSmtpOptions');

const MAX_CALLS_PER_HOUR = 60;
const RECEIPT_LIFETIME_MS = 7 * 24 * HOUR_MS;
/** Longer than the function's timeout: an older unfinished send is no longer running. */
const MAX_SEND_DURATION_MS = 2 * MINUTE_MS;

const addressSchema = z.email().max(254);
const headerTextSchema = z
  .string()
  .max(200)
  .regex(/^[^\r\n]*$/);
const providerSchema = z.object({
  host: z.string().min(1).max(253),
  port: z.number(),
  username: z.string().min(1).max(254),
  password: z.string().min(1).max(500),
  fromName: headerTextSchema,
  fromEmail: addressSchema,
});
const testSchema = z.object({ provider: providerSchema });
const sendSchema = testSchema.extend({
  requestId: z.string().min(1).max(64),
  to: addressSchema,
  subject: headerTextSchema.min(1),
  body: z.string().min(1).max(50_000),
});

function getConnectionFailureReason({ code, message }) {
  if (code === 'EAUTH') return 'smtpAuthFailed';
  return code === 'ETLS' || /certificate|ssl|tls/i.test(message)
    ? 'smtpTlsFailed'
    : 'smtpUnreachable';
}

/** Resolves to a transport that has connected and authenticated once. Errors carry no provider setting. */
async function openVerifiedTransport({ createTransport, resolveHost }, provider) {
  const transport = createTransport(await resolveSmtpOptions(provider, resolveHost));
  try {
    await transport.verify();
  } catch (error) {
    throw createRefusal(
      'failed-precondition',
      getConnectionFailureReason(error),
      `SMTP connection failed with ${error.code}`,
    );
  }
  return transport;
}

async function testEmailProvider(dependencies, request) {
  const uid = getSignedInUid(request);
  const { provider } = parseInput(testSchema, request.data);
  await consumeHourlyQuota(dependencies.firestore, ['email', uid], MAX_CALLS_PER_HOUR);
  await openVerifiedTransport(dependencies, provider);
  return {};
}

const createUnknownOutcomeError = () =>
  createRefusal(
    'unknown',
    'emailOutcomeUnknown',
    'the SMTP server did not confirm or reject the message',
  );

/** Resolves to true when this call may send, and to false when the message is already sent. */
function claimReceipt(firestore, reference) {
  return firestore.runTransaction(async (transaction) => {
    const receipt = await readUnexpired(transaction, reference);
    if (!receipt) {
      transaction.set(reference, {
        status: 'sending',
        startedAt: Date.now(),
        expiresAt: new Date(Date.now() + RECEIPT_LIFETIME_MS),
      });
      return true;
    }
    if (receipt.status === 'sent') return false;
    if (receipt.status === 'sending' && Date.now() - receipt.startedAt < MAX_SEND_DURATION_MS) {
      throw createRefusal('aborted', 'emailInProgress', 'another call is sending this message');
    }
    throw createUnknownOutcomeError();
  });
}

/** Sends at most once for each request, recipient and text. Only a definite rejection allows a retry. */
async function sendQuoteEmail(dependencies, request) {
  const { firestore } = dependencies;
  const uid = getSignedInUid(request);
  const { provider, requestId, to, subject, body } = parseInput(sendSchema, request.data);
  await consumeHourlyQuota(firestore, ['email', uid], MAX_CALLS_PER_HOUR);
  const transport = await openVerifiedTransport(dependencies, provider);

  const receipt = getHashedReference(firestore, 'emailReceipts', [
    uid,
    requestId,
    to,
    subject,
    body,
  ]);
  if (!(await claimReceipt(firestore, receipt))) return {};
  try {
    await transport.sendMail({
      from: { name: provider.fromName, address: provider.fromEmail },
      to,
      subject,
      text: body,
    });
  } catch (error) {
    if (!error.responseCode) {
      await receipt.update({ status: 'unknown' });
      throw createUnknownOutcomeError();
    }
    await receipt.delete();
    throw createRefusal(
      'failed-precondition',
      'smtpRejected',
      `SMTP server answered ${error.responseCode}`,
    );
  }
  await receipt.update({ status: 'sent' });
  return {};
}

module.exports = { sendQuoteEmail, testEmailProvider };
