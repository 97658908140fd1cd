import {
  createErrorReply,
  createTextReply,
  createToolReply,
  NO_REPLY,
} from '../../dev/assistant/startScriptedProvider';
import { SAMPLE_FILE_NAME } from '../../dev/sample/createSamplePlanSet';
import { listAllRecords } from '../../store/records';
import { buildSampleProject } from '../support/buildProject';
import {
  expect,
  getVisibleText,
  launchApp,
  openRoute,
  readProject,
  restartApp,
  seedProject,
  tapButton,
} from './support/app';
import {
  createGridPoints,
  pairCompanion,
  saveProvider,
  sendRequest,
  test,
} from './support/assistant';
import { getCanvas } from './support/canvas';

const STAMPS = { sheetId: 'A-101', points: createGridPoints(3), label: 'Doors' };

async function openPairedProject(page, companion, settings) {
  await launchApp(page, settings);
  await seedProject(page, buildSampleProject());
  await pairCompanion(page, companion);
}

async function readRecords(page, collectionName) {
  return listAllRecords(await readProject(page), collectionName).filter(
    ({ deletedAt }) => !deletedAt,
  );
}

async function callAllActions({ callTool }) {
  return {
    importResult: await callTool('import_plan', { fileName: SAMPLE_FILE_NAME }),
    navigationResult: await callTool('navigate_to_sheet', { sheetId: 'A-101' }),
    stampResult: await callTool('place_stamps', STAMPS),
  };
}

test('acceptance 11: with review on, AI edits are pending and the sheet is unchanged until Accept', async ({
  page,
  companion,
}) => {
  await openPairedProject(page, companion);

  const { importResult, stampResult } = await callAllActions(companion);

  expect([importResult.status, stampResult.status]).toEqual(['pending', 'pending']);
  await expect(getCanvas(page)).toBeVisible();
  await restartApp(page);
  await page.waitForFunction(() => globalThis.tallyrod.projectStore.getState().project);
  await openRoute(page, 'AiChanges');
  await expect(getVisibleText(page, 'Place 3 stamps')).toBeVisible();
  await expect(getVisibleText(page, '0 ea → 3 ea')).toBeVisible();
  expect(await readRecords(page, 'measurements')).toEqual([]);
  expect(await readRecords(page, 'sheets')).toHaveLength(4);

  await tapButton(page, 'Accept all');

  await expect(getVisibleText(page, 'Nothing to review')).toBeVisible();
  expect(await readRecords(page, 'sheets')).toHaveLength(8);
  expect(await readRecords(page, 'measurements')).toMatchObject([
    { sheetId: 'A-101', computedQty: 3, source: 'ai', reviewedAt: null },
  ]);
});

test('with review off, AI edits apply at once and can be undone', async ({ page, companion }) => {
  await openPairedProject(page, companion, { aiRequireReview: false });

  const { importResult } = await callAllActions(companion);

  await expect(getCanvas(page)).toBeVisible();
  expect(await readRecords(page, 'measurements')).toHaveLength(1);
  const sheetId = importResult.createdIds[1];
  const { items } = await companion.callTool('search_text', { sheetId, query: 'A-101' });
  expect(items[0].text).toContain('A-101');
  const { content } = await companion.client.callTool({
    name: 'view_region',
    arguments: { sheetId, box: [0, 0, 512, 256] },
  });
  const png = Buffer.from(content[1].data, 'base64');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1024, 512]);

  await openRoute(page, 'AiChanges', { tab: 'history' });
  await expect(getVisibleText(page, 'Place 3 stamps')).toBeVisible();
  await page.getByRole('button', { name: 'Undo', exact: true }).first().tap();
  await expect(getVisibleText(page, 'Undone')).toBeVisible();
  expect(await readRecords(page, 'measurements')).toEqual([]);
});

test('with live control off, every write and navigation is refused', async ({
  page,
  companion,
}) => {
  await openPairedProject(page, companion);
  await openRoute(page, 'AiChanges');
  await page.getByRole('switch', { name: 'Live control' }).tap();
  await expect(getVisibleText(page, 'The AI can only read')).toBeVisible();
  const projectBefore = await readProject(page);

  const results = await callAllActions(companion);

  expect(Object.values(results).map(({ error }) => error.code)).toEqual(
    Array(3).fill('liveControlOff'),
  );
  expect(await readProject(page)).toEqual(projectBefore);
  await expect(getCanvas(page)).toHaveCount(0);
});

test('the panel retries after a refused key, and keeps its edit when the companion is killed', async ({
  page,
  companion,
  provider,
}) => {
  await openPairedProject(page, companion);
  await saveProvider(page, provider);
  await openRoute(page, 'Assistant');
  provider.replies.push(createErrorReply(401), createToolReply('place_stamps', STAMPS), NO_REPLY);

  await sendRequest(page, 'Count the doors');
  await expect(page.getByRole('alert')).toContainText('Your provider refused the key.');
  await tapButton(page, 'Try again');
  await expect.poll(() => provider.requests.length).toBe(3);
  await companion.stop();

  await expect(getVisibleText(page, 'The assistant is off.')).toBeVisible();
  provider.replies.push(
    createToolReply('place_stamps', STAMPS),
    createTextReply('I found 3 doors.'),
  );
  await companion.restart();
  await tapButton(page, 'Try again');
  await expect(getVisibleText(page, 'I found 3 doors.')).toBeVisible();
  await expect(getVisibleText(page, '1 edit waiting for you')).toBeVisible();
});
