import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { loopbackMail } from '../../dev/functions/loopbackMail';
import { sendQuoteEmail, testEmailProvider } from '../../functions/email/quoteEmails';
import { getHashedReference } from '../../functions/shared/expiringDocuments';
import { admin, createUniqueEmail, listMailTo, PROVIDER } from './support/emulators';

const dependencies = { ...admin, ...loopbackMail };

function buildCall(fields) {
  return {
    auth: { uid: randomUUID() },
    data: {
      provider: PROVIDER,
      requestId: 'request',
      to: createUniqueEmail(),
      subject: 'Quote request: Paving',
      body: 'Asphalt: 854 SY',
      ...fields,
    },
  };
}

const expectRefusal = (promise, reason) =>
  expect(promise).rejects.toMatchObject({ details: { reason } });

test('a message reaches the SMTP server over TLS', async () => {
  const call = buildCall();

  await sendQuoteEmail(dependencies, call);

  expect(await listMailTo(call.data.to)).toEqual([
    {
      from: { name: 'Estimating', address: 'bids@example.com' },
      to: [call.data.to],
      subject: 'Quote request: Paving',
      text: 'Asphalt: 854 SY\n',
      isEncrypted: true,
    },
  ]);
});

test('a sender name that looks like an address list stays a name', async () => {
  const fromName = 'Smith, "Bids" <other@example.com>';
  const call = buildCall({ provider: { ...PROVIDER, fromName } });

  await sendQuoteEmail(dependencies, call);

  expect((await listMailTo(call.data.to))[0].from).toEqual({
    name: fromName,
    address: 'bids@example.com',
  });
});

test('a concurrent call and a later retry send one message', async () => {
  const call = buildCall();

  await Promise.allSettled([
    sendQuoteEmail(dependencies, call),
    sendQuoteEmail(dependencies, call),
  ]);
  await sendQuoteEmail(dependencies, call);

  expect(await listMailTo(call.data.to)).toHaveLength(1);
});

test('a retry after a connection drops mid-send does not send', async () => {
  const call = buildCall();
  const createTransport = () => ({
    verify: async () => true,
    sendMail: () => Promise.reject(new Error('Connection closed unexpectedly')),
  });
  await expectRefusal(
    sendQuoteEmail({ ...dependencies, createTransport }, call),
    'emailOutcomeUnknown',
  );

  await expectRefusal(sendQuoteEmail(dependencies, call), 'emailOutcomeUnknown');
  expect(await listMailTo(call.data.to)).toEqual([]);
});

test('a rejected message can be tried again', async () => {
  const call = buildCall({ to: 'nobody@rejected.example' });

  await expectRefusal(sendQuoteEmail(dependencies, call), 'smtpRejected');
  await expectRefusal(sendQuoteEmail(dependencies, call), 'smtpRejected');
});

test('the provider test reports a wrong password', () =>
  expectRefusal(
    testEmailProvider(dependencies, buildCall({ provider: { ...PROVIDER, password: 'wrong' } })),
    'smtpAuthFailed',
  ));

test('a signed-out call is refused', () =>
  expectRefusal(sendQuoteEmail(dependencies, { data: buildCall().data }), 'signInRequired'));

for (const [description, fields] of Object.entries({
  'a line break in the subject': { subject: 'Quote\r\nBcc: other@example.com' },
  'two recipients': { to: 'one@example.com, two@example.com' },
  'an oversized body': { body: 'x'.repeat(50_001) },
})) {
  test(`${description} is refused`, () =>
    expectRefusal(sendQuoteEmail(dependencies, buildCall(fields)), 'invalidCloudInput'));
}

test('the 61st call in an hour is refused', async () => {
  const call = buildCall();
  await getHashedReference(admin.firestore, 'rateLimits', ['email', call.auth.uid]).set({
    count: 59,
    expiresAt: new Date(Date.now() + 600_000),
  });
  await testEmailProvider(dependencies, call);

  await expectRefusal(sendQuoteEmail(dependencies, call), 'rateLimited');
});

test('the receipt holds no provider setting or message text', async () => {
  const call = buildCall();
  const { requestId, to, subject, body } = call.data;

  await sendQuoteEmail(dependencies, call);

  const receipt = await getHashedReference(admin.firestore, 'emailReceipts', [
    call.auth.uid,
    requestId,
    to,
    subject,
    body,
  ]).get();
  expect(Object.keys(receipt.data()).sort()).toEqual(['expiresAt', 'startedAt', 'status']);
});
