import { listLineItems } from '../../store/estimate/selectors';
import {
  buildLineRates,
  buildReply,
  buildRequest,
  buildSewerProject,
  buildVendor,
} from '../support/buildQuotes';
import { expect, launchApp, seedProject, tapButton, tapTab, test, waitForApp } from './support/app';
import { seedQuotes } from './support/quotes';

// These need no emulator. tests/firebase/app.spec.js covers sign-in, sync and email.

test('Welcome is shown once, and needs no account', async ({ page }) => {
  await page.goto('/');
  await waitForApp(page);

  await tapButton(page, 'Continue without an account');
  await page.evaluate(() => globalThis.tallyrod.settingsStore.getState().flush());
  await page.reload();
  await waitForApp(page);

  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
});

test('an imported copy links its origin’s quotes, and levels an incomplete one', async ({
  page,
}) => {
  const project = buildSewerProject();
  await launchApp(page);
  await seedProject(page, { ...project, info: { ...project.info, originProjectId: 'origin' } });
  await seedQuotes(page, {
    vendors: [buildVendor()],
    quoteRequests: [buildRequest({ projectId: 'origin', status: 'replied' })],
    quoteReplies: [
      buildReply({
        price: 45_690,
        lineRates: buildLineRates(listLineItems(project), [34.9, null, 18.25]),
      }),
    ],
  });
  await tapTab(page, 'Quotes');
  await tapButton(page, 'Show here');
  await tapButton(page, 'Compare Sanitary sewer');
  const column = page.getByRole('radio', { name: /Valley Pipe/ });
  await expect(column).toHaveAccessibleName('Valley Pipe, $45,690.00, Incomplete');

  await page.getByRole('switch', { name: 'Plug gaps with my rates' }).click();

  await expect(column).toHaveAccessibleName('Valley Pipe, $75,390.00, Leveled, Lowest');
});
