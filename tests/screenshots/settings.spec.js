import {
  expect,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { buildSampleProject } from '../support/buildProject';
import { captureScreen } from './captureScreen';

test('settings and licenses', async ({ page }) => {
  await launchApp(page);
  await tapTab(page, 'Settings');
  await captureScreen(page, 'settings', { isMainScreen: true });
  await tapButton(page, 'Currency: USD ($)');
  await captureScreen(page, 'settings-currency');
  await page.getByRole('radio', { name: 'USD' }).tap();
  await page.getByRole('button', { name: 'About Tallyrod' }).tap();
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: 'Open-source licenses' }).tap();
  await captureScreen(page, 'licenses');
  await page.getByRole('button', { name: 'axios' }).tap();
  await captureScreen(page, 'license-text');
});

test('a failed save', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildSampleProject());
  await openRoute(page, 'ProjectHome');
  await page.evaluate(() =>
    globalThis.tallyrod.projectStore.setState({ saveError: new Error('disk is full') }),
  );
  await captureScreen(page, 'save-error');
});

test('unreadable storage at startup', async ({ page }) => {
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new Error('storage is unreadable');
    };
  });
  await page.goto('/');
  await expect(page.getByText('Tallyrod can’t read its storage')).toBeVisible();
  await captureScreen(page, 'startup-error');
});
