import { expect, test } from '@playwright/test';
import { loopbackMail } from '../../dev/functions/loopbackMail';
import {
  getCodeReference,
  requestSignInCode,
  verifySignInCode,
} from '../../functions/auth/signInCodes';
import {
  admin,
  createUniqueEmail,
  createUser,
  listMailTo,
  readSignInCode,
} from './support/emulators';

// The handlers run in this process against the emulators; app.spec.js calls them as deployed.
const dependencies = { ...admin, ...loopbackMail };
const CODE_INVALID = { details: { reason: 'signInCodeInvalid' } };

const requestCode = (email) => requestSignInCode(dependencies, { data: { email } });
const verifyCode = (email, code) => verifySignInCode(dependencies, { data: { email, code } });
const readStoredCode = async (email) =>
  (await getCodeReference(admin.firestore, email).get()).data();

async function createUserWithCode() {
  const user = await createUser();
  await requestCode(user.email);
  const code = await readSignInCode(user.email);
  return { ...user, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('a code returns a custom token for its user, once', async () => {
  const { uid, email, code } = await createUserWithCode();

  const { token } = await verifyCode(email.toUpperCase(), code);

  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid).toBe(uid);
  await expect(verifyCode(email, code)).rejects.toMatchObject(CODE_INVALID);
});

test('the stored document holds a salted hash that expires in 10 minutes', async () => {
  const startTime = Date.now();
  const { email } = await createUserWithCode();

  const stored = await readStoredCode(email);

  expect(Object.keys(stored).sort()).toEqual(['attemptCount', 'expiresAt', 'hash', 'salt', 'uid']);
  expect(stored.expiresAt.toMillis() - 600_000).toBeGreaterThanOrEqual(startTime);
  expect(stored.expiresAt.toMillis() - 600_000).toBeLessThanOrEqual(Date.now());
});

test('an expired code is refused', async () => {
  const { email, code } = await createUserWithCode();
  await getCodeReference(admin.firestore, email).update({ expiresAt: new Date(Date.now() - 1) });

  await expect(verifyCode(email, code)).rejects.toMatchObject(CODE_INVALID);
});

test('five wrong attempts, two of them concurrent, lock the code', async () => {
  const { email, code, wrongCode } = await createUserWithCode();
  const attemptWrongCode = () =>
    expect(verifyCode(email, wrongCode)).rejects.toMatchObject(CODE_INVALID);

  await Promise.all([attemptWrongCode(), attemptWrongCode()]);
  for (let index = 0; index < 3; index += 1) await attemptWrongCode();

  await expect(verifyCode(email, code)).rejects.toMatchObject(CODE_INVALID);
});

test('an unknown address gets the same response and no mail', async () => {
  const unknownEmail = createUniqueEmail();
  const { email } = await createUser();

  const [unknownResponse, knownResponse] = await Promise.all([
    requestCode(unknownEmail),
    requestCode(email),
  ]);

  expect(unknownResponse).toEqual(knownResponse);
  expect(await listMailTo(unknownEmail)).toEqual([]);
});

test('a code does not restore a deleted account', async () => {
  const { uid, email, code } = await createUserWithCode();
  await admin.auth.deleteUser(uid);

  await expect(verifyCode(email, code)).rejects.toMatchObject(CODE_INVALID);
});

test('the sixth code for one address in an hour is refused', async () => {
  const email = createUniqueEmail();
  for (let index = 0; index < 5; index += 1) await requestCode(email);

  await expect(requestCode(email)).rejects.toMatchObject({ details: { reason: 'rateLimited' } });
});
