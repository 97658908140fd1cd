import { PORTS, TEST_LOGIN } from '../../dev/cloud/settings';
import {
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  tapButton,
  tapTab,
  test,
  waitForApp,
} from '../e2e/support/app';
import { seedQuotes } from '../e2e/support/quotes';
import { buildRequest, buildVendor } from '../support/buildQuotes';
import { captureScreen } from './captureScreen';
import { stubService } from './stubService';

const USER_ID = 'estimator';
const EMAIL_PROVIDER = {
  host: 'smtp.example.com',
  port: 587,
  username: 'bids',
  password: 'password',
  fromName: 'Bids',
  fromEmail: 'bids@example.com',
};

/** Screenshots run without the emulators, so this answers the two requests of a password sign-in. */
async function stubSignIn(page) {
  const localId = USER_ID;
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = JSON.stringify({ sub: localId, iat: issuedAt, exp: issuedAt + 3600 });
  const idToken = `e30.${Buffer.from(claims).toString('base64url')}.`;
  const users = [{ localId, email: TEST_LOGIN.email }];
  await page.route(`**:${PORTS.auth}/identitytoolkit.googleapis.com/**`, (route) =>
    route.fulfill({
      json: { localId, idToken, refreshToken: 'refresh', expiresIn: '3600', users },
    }),
  );
}

async function stubRefusingBackend(page) {
  await page.evaluate(() =>
    Object.assign(globalThis.tallyrod.services.quoteBackend, {
      fetchServerTime: async () => Date.now(),
      subscribe(uid, collectionName, { onLoad }) {
        onLoad([], []);
        return () => {};
      },
    }),
  );
  for (const methodName of ['writeRecord', 'writeRecords'])
    await stubService(page, 'quoteBackend', methodName, {
      outcome: 'reject',
      code: 'cloudRefused',
    });
}

async function signIn(page) {
  await fillField(page, 'Email', TEST_LOGIN.email);
  await fillField(page, 'Password', TEST_LOGIN.password);
  await tapButton(page, 'Sign in');
}

test('welcome', async ({ page }) => {
  await page.goto('/');
  await waitForApp(page);
  await captureScreen(page, 'welcome', { isMainScreen: true });
  await tapButton(page, 'Create account');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'welcome-create-account');
  await tapButton(page, 'Back to sign in');
  await page.context().setOffline(true);
  await signIn(page);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'welcome-offline');
  await tapButton(page, 'Email me a code');
  await captureScreen(page, 'welcome-code');
});

test('code entry, password reset and a slow sign-in', async ({ page }) => {
  await page.goto('/');
  await waitForApp(page);
  await stubService(page, 'auth', 'requestSignInCode', { outcome: 'resolve' });
  await stubService(page, 'auth', 'signIn', { outcome: 'pending' });
  await fillField(page, 'Email', TEST_LOGIN.email);
  await tapButton(page, 'Email me a code');
  await tapButton(page, 'Send code');
  await captureScreen(page, 'welcome-enter-code');
  await tapButton(page, 'Back to sign in');
  await tapButton(page, 'Forgot password?');
  await captureScreen(page, 'welcome-reset-password');
  await tapButton(page, 'Back to sign in');
  await signIn(page);
  await captureScreen(page, 'welcome-signing-in');
});

test('a refused sync and a failed send', async ({ page }) => {
  await launchApp(page);
  await seedQuotes(page, { vendors: [buildVendor()], quoteRequests: [buildRequest()] });
  await stubSignIn(page);
  await stubRefusingBackend(page);
  await stubService(page, 'cloudFunctions', 'call', { outcome: 'reject', code: 'smtpAuthFailed' });
  await page.evaluate(
    ([key, provider]) =>
      globalThis.tallyrod.services.secureStore.set(key, JSON.stringify(provider)),
    [`emailProvider.${USER_ID}`, EMAIL_PROVIDER],
  );
  await tapTab(page, 'Quotes');
  await tapButton(page, 'Account');
  await tapButton(page, 'Sign in');
  await signIn(page);
  await getVisibleText(page, 'Signed in').waitFor();
  await openRoute(page, 'Vendors');
  await getVisibleText(page, 'Not synced').waitFor();
  await captureScreen(page, 'quotes-not-synced');
  await openRoute(page, 'QuoteEmail', { requestId: 'request' });
  await tapButton(page, 'Send');
  await page.getByText('The request is still a draft.').waitFor();
  await captureScreen(page, 'quotes-send-failed');
});

test('account and email provider', async ({ page }) => {
  await launchApp(page);
  await seedQuotes(page, { vendors: [buildVendor()], quoteRequests: [buildRequest()] });
  await stubSignIn(page);
  await tapTab(page, 'Quotes');
  await tapButton(page, 'Account');
  await captureScreen(page, 'account-signed-out');
  await tapButton(page, 'Sign in');
  await signIn(page);
  await getVisibleText(page, 'Signed in').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'account-offline');
  await page.getByRole('button', { name: /Delete account/ }).tap();
  await captureScreen(page, 'account-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await captureScreen(page, 'quotes-offline');
  await openRoute(page, 'EmailProvider');
  await captureScreen(page, 'email-provider');
});
