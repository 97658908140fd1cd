import { expect, test } from '@playwright/test';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/cloud/settings';
import { deleteAccount } from '../../functions/auth/deleteAccount';
import {
  admin,
  closeClients,
  createClient,
  createUniqueEmail,
  createUser,
} from './support/emulators';

test.afterEach(closeClients);

test('creating an account twice is refused with its reason', async () => {
  const { email, password } = await createUser();
  const { auth } = await createClient();

  await expect(auth.createAccount(email, password)).rejects.toMatchObject({ code: 'emailInUse' });
});

test('a password reset issues a link for the account', async () => {
  const { email } = await createUser();
  const { auth } = await createClient();

  await auth.sendPasswordReset(email);

  const { oobCodes } = await (
    await fetch(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)
  ).json();
  expect(oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal an unknown address', async () => {
  const { auth } = await createClient();

  await expect(auth.sendPasswordReset(createUniqueEmail())).resolves.toBeUndefined();
});

test('deleting an account needs a sign-in in the last five minutes', async () => {
  const { uid } = await createUser();
  const request = { auth: { uid, token: { auth_time: Date.now() / 1000 - 301 } } };

  await expect(deleteAccount(admin, request)).rejects.toMatchObject({
    details: { reason: 'signInRequired' },
  });
});
