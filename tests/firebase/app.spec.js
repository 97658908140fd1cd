import { SMTP_PASSWORD, TEST_LOGIN } from '../../dev/cloud/settings';
import {
  expect,
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
  tapTab,
  test,
  waitForApp,
} from '../e2e/support/app';
import { seedQuotes } from '../e2e/support/quotes';
import { buildSewerProject, buildVendor } from '../support/buildQuotes';
import {
  admin,
  createUniqueEmail,
  createUser,
  listMailTo,
  readCollection,
  readSignInCode,
  warmUpFunctions,
} from './support/emulators';

test.beforeAll(() =>
  warmUpFunctions([
    'requestSignInCode',
    'verifySignInCode',
    'testEmailProvider',
    'sendQuoteEmail',
    'deleteAccount',
  ]),
);

const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();
const tapRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) }).tap();

async function createAccount(page, email) {
  await tapButton(page, 'Create account');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', TEST_LOGIN.password);
  await tapButton(page, 'Create account');
  await page.getByRole('tab', { name: 'Projects' }).waitFor();
}

async function signOutAndSignInByCode(page, email) {
  await tapButton(page, 'Account');
  await tapRow(page, 'Sign out');
  await tapButton(page, 'Sign in');
  await tapButton(page, 'Email me a code');
  await fillField(page, 'Email', email);
  await tapButton(page, 'Send code');
  await expectText(page, 'Check your email');
  await fillField(page, '6-digit code', await readSignInCode(email));
  await tapButton(page, 'Sign in');
  await expectText(page, 'All quotes are synced.');
  await tapButton(page, 'Back');
}

async function requestQuotes(page, emailsByVendorName) {
  await tapButton(page, 'Request quotes');

  for (const [name, email] of Object.entries(emailsByVendorName)) {
    await tapButton(page, 'New vendor');
    await fillField(page, 'Name', name);
    await fillField(page, 'Email', email);
    await tapButton(page, 'Save vendor');
  }
  await tapButton(page, 'Create 2 drafts');
}

async function setUpProvider(page) {
  await tapButton(page, 'Set up');
  await fillField(page, 'Server', 'smtp.example.com');
  await fillField(page, 'Username', 'bids');
  await fillField(page, 'Password', SMTP_PASSWORD);
  await tapButton(page, 'Test');
  await expectText(page, 'Connected. Your provider accepted these settings.');
  await tapButton(page, 'Save');
}

async function recordReply(page, sourceRef, [mainRate, manholeRate, lateralRate]) {
  await tapButton(page, 'Record a reply');
  await fillField(page, 'Source', sourceRef);
  await fillField(page, 'Rate for 8" PVC main', mainRate);
  await fillField(page, 'Rate for 48" manhole', manholeRate);
  await fillField(page, 'Rate for 6" lateral', lateralRate);
  await tapButton(page, 'Save reply');
  await expectText(page, 'Add a revised quote');
}

test('from a new account to a line priced from a quote', async ({ page }) => {
  const [email, vendorEmail] = [createUniqueEmail(), createUniqueEmail()];
  await page.goto('/');
  await waitForApp(page);

  await test.step('create an account, and sign in by code', async () => {
    await createAccount(page, email);
    await seedProject(page, buildSewerProject());
    await tapTab(page, 'Quotes');
    await signOutAndSignInByCode(page, email);
  });

  await test.step('send a request that the SMTP server receives', async () => {
    await requestQuotes(page, {
      'Valley Pipe': vendorEmail,
      'Ridge Supply': 'quotes@rejected.example',
    });
    await tapRow(page, 'Valley Pipe');
    await tapButton(page, 'Review email');
    await setUpProvider(page);
    expect(await listMailTo(vendorEmail)).toEqual([]);
    await tapButton(page, 'Send');
    await expectText(page, 'View email');
    expect(await listMailTo(vendorEmail)).toMatchObject([
      {
        subject: 'Quote request: Sanitary sewer, Oak Street Sewer',
        text: expect.stringContaining('8" PVC main: 1,100 LF'),
      },
    ]);
    await recordReply(page, 'Q-2291', ['36.50', '3,150', '19']);
    await tapButton(page, 'Back');
  });

  await test.step('a failed send stays draft', async () => {
    await tapRow(page, 'Ridge Supply');
    await tapButton(page, 'Review email');
    await tapButton(page, 'Send');
    await expect(page.getByRole('alert')).toContainText('refused this message');
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: 'Status: Draft' })).toBeVisible();
  });

  await test.step('compare two replies, and use the lowest', async () => {
    await recordReply(page, 'Phone', ['38.10', '2980', '21.40']);
    await tapButton(page, 'Compare');
    await expect(page.getByRole('radio', { name: /Valley Pipe/ })).toHaveAccessibleName(
      'Valley Pipe, $76,100.00, Lowest',
    );
    await expect(page.getByRole('radio', { name: /Ridge Supply/ })).toHaveAccessibleName(
      'Ridge Supply, $77,290.00, +1.6%',
    );
    await tapButton(page, 'Use Valley Pipe in estimate');
    await tapButton(page, 'Use these rates');
    expect((await readProject(page)).lineItems.main).toMatchObject({
      materialRate: 36.5,
      rateSources: {
        materialRate: { originalRate: 36.5, label: expect.stringContaining('Valley Pipe, Q-2291') },
      },
    });
  });

  const { uid } = await admin.auth.getUserByEmail(email);
  await expect
    .poll(async () => (await readCollection(uid, 'quoteReplies')).map(({ price }) => price).sort())
    .toEqual([76_100, 77_290]);
});

test('local quotes sync after sign-in, and are deleted with the account', async ({ page }) => {
  const { uid, email, password } = await createUser();
  await launchApp(page);
  await seedQuotes(page, { vendors: [buildVendor()] });

  await test.step('a wrong password is refused, and the right one syncs', async () => {
    await openRoute(page, 'Welcome');
    await fillField(page, 'Email', email);
    await fillField(page, 'Password', 'wrong password');
    await tapButton(page, 'Sign in');
    await expectText(page, 'That email and password don’t match.');
    await fillField(page, 'Password', password);
    await tapButton(page, 'Sign in');
    await expect
      .poll(() => readCollection(uid, 'vendors'))
      .toMatchObject([{ name: 'Valley Pipe' }]);
  });

  await test.step('the session outlasts a restart', async () => {
    await restartApp(page);
    await openRoute(page, 'Account');
    await expectText(page, 'All quotes are synced.');
  });

  await tapRow(page, 'Delete account');
  await fillField(page, 'Password', password);
  await tapButton(page, 'Delete');
  await expectText(page, 'Your account is deleted.');
  expect(await readCollection(uid, 'vendors')).toEqual([]);
  await expect(admin.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
