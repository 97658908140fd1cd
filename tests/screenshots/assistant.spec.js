import {
  createErrorReply,
  createTextReply,
  createToolReply,
  NO_REPLY,
} from '../../dev/assistant/startScriptedProvider';
import { addLineItems } from '../../store/estimate/commands';
import {
  expect,
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
} from '../e2e/support/app';
import { pairCompanion, saveProvider, sendRequest, test } from '../e2e/support/assistant';
import { readCanvasView } from '../e2e/support/canvas';
import { buildSampleProject } from '../support/buildProject';
import { captureScreen } from './captureScreen';

const STAMPS = {
  sheetId: 'A-101',
  label: 'Doors',
  points: [
    [700, 520],
    [1010, 520],
    [1320, 760],
    [860, 980],
  ],
};
const LINE = {
  id: 'slab',
  description: 'Slab on grade, 6"',
  unit: 'SF',
  takeoffQty: 2400,
  materialRate: 4.2,
};

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await seedProject(
    page,
    buildSampleProject((draft) => addLineItems(draft, { lines: [LINE] })),
  );
});

test('assistant panel', async ({ page, companion, provider }) => {
  await openRoute(page, 'Assistant');
  await captureScreen(page, 'assistant-off');
  await tapButton(page, 'Set up');
  await captureScreen(page, 'assistant-settings');
  await pairCompanion(page, companion);
  await saveProvider(page, provider);
  await page.getByRole('button', { name: /Ask the assistant/ }).tap();
  await captureScreen(page, 'assistant-empty');

  provider.replies.push(
    createToolReply('list_sheets', {}),
    createToolReply('place_stamps', '{"sheetId":'),
    createToolReply('place_stamps', STAMPS),
    createTextReply('I found 4 doors on A-101 and proposed a stamp on each.'),
    createErrorReply(429),
    NO_REPLY,
  );
  await sendRequest(page, 'Count the doors on the floor plan');
  await expect(page.getByText('I found 4 doors')).toBeVisible();
  await sendRequest(page, 'Now the windows');
  await tapButton(page, 'Try again');
  await captureScreen(page, 'assistant-conversation', { isMainScreen: true });
});

test('AI changes', async ({ page, companion }) => {
  await pairCompanion(page, companion);
  await openRoute(page, 'AiChanges');
  await captureScreen(page, 'ai-changes-empty');
  await companion.callTool('place_stamps', STAMPS);
  await companion.callTool('edit_estimate_line', { lineItemId: 'slab', materialRate: 4.65 });
  await companion.callTool('edit_estimate_line', { lineItemId: 'slab', wastePct: 5 });
  await captureScreen(page, 'ai-changes-pending', { isMainScreen: true });

  await tapButton(page, 'Preview');
  await readCanvasView(page);
  await captureScreen(page, 'ai-changes-preview');
  await page.evaluate(() => globalThis.tallyrod.navigationRef.goBack());
  await tapButton(page, 'Accept all');
  await expect(getVisibleText(page, 'Accept anyway')).toBeVisible();
  await captureScreen(page, 'ai-changes-conflict');
  await tapTab(page, 'History');
  await captureScreen(page, 'ai-changes-history');

  const points = [
    [700, 520],
    [1300, 520],
    [1300, 900],
    [700, 900],
  ];
  await companion.callTool('add_measurement', { sheetId: 'A-101', type: 'area', points });
  await tapTab(page, 'Pending');
  await tapButton(page, 'Preview');
  await readCanvasView(page);
  await companion.callTool('add_note', { sheetId: 'A-101', text: 'Verify slab', point: points[0] });
  await expect(getVisibleText(page, 'AI proposes: Add a label')).toBeVisible();
  await captureScreen(page, 'ai-changes-area-preview');
});
