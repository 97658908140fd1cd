import fs from 'node:fs';
import { test as baseTest, expect } from '@playwright/test';
import { createSamplePlanSet } from '../../../dev/sample/createSamplePlanSet';
import { SAMPLE_FILE_KEY } from '../../support/buildProject';

const SHEET_REST_MS = 700;

/** Playwright's test, which also fails on any uncaught error in the page. */
export const test = baseTest.extend({
  async page({ page }, use) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});
export { expect };

export async function waitForApp(page) {
  await page.waitForFunction(() => globalThis.tallyrod?.navigationRef.isReady(), null, {
    timeout: 120_000,
  });
}

/** Starts the app on empty storage, past the welcome screen. */
export async function launchApp(page, settings = {}) {
  await page.goto('/');
  await waitForApp(page);
  await page.evaluate((values) => {
    globalThis.tallyrod.settingsStore.getState().update({ hasSeenWelcome: true, ...values });
    globalThis.tallyrod.navigationRef.resetRoot({ index: 0, routes: [{ name: 'Tabs' }] });
  }, settings);
}

/** Reloads the page once every edit is stored. */
export async function restartApp(page) {
  await page.evaluate(() => globalThis.tallyrod.projectStore.actions.flush());
  await page.reload();
  await waitForApp(page);
}

export async function putFile(page, key, bytes) {
  await page.evaluate(
    ([fileKey, base64]) => globalThis.tallyrod.services.fileStore.put(fileKey, { base64 }),
    [key, Buffer.from(bytes).toString('base64')],
  );
}

/** Stores the sample plans and project (see tests/support/buildProject), and opens the project. */
export async function seedProject(page, project) {
  await putFile(page, SAMPLE_FILE_KEY, await createSamplePlanSet());
  await page.evaluate(async (projectJson) => {
    const { actions } = globalThis.tallyrod.projectStore;
    await actions.openProject(await actions.addProject(JSON.parse(projectJson)));
  }, JSON.stringify(project));
}

export async function readProject(page) {
  return JSON.parse(
    await page.evaluate(() => JSON.stringify(globalThis.tallyrod.projectStore.getState().project)),
  );
}

export async function openRoute(page, name, params) {
  await page.evaluate(
    (args) => globalThis.tallyrod.navigationRef.navigate(...args),
    [name, params],
  );
}

export async function tapButton(page, name) {
  await page.getByRole('button', { name, exact: true }).tap();
}

export async function tapTab(page, name) {
  await page.getByRole('tab', { name }).tap();
}

/** Locates text on the current screen. Screens lower in a stack stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function fillField(page, name, text) {
  const field = page.getByRole('textbox', { name, exact: true });
  await field.fill(text);
  await field.blur();
}

/** Answers the file picker that openPicker opens. files are paths or { name, mimeType, buffer }. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}

/** Resolves to the { fileName, bytes } that startSharing hands to the share sheet. */
export async function captureSharedFile(page, startSharing) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 60_000 }),
    startSharing(),
  ]);
  return { fileName: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
}

/** A bottom sheet slides to a new height shortly after its content changes, which moves its buttons. */
export async function waitForBottomSheet(page) {
  const getTop = async () => (await page.getByRole('dialog').boundingBox()).y;
  await expect(async () => {
    const previousTop = await getTop();
    await page.waitForTimeout(SHEET_REST_MS);
    expect(await getTop()).toBe(previousTop);
  }).toPass();
}
