import { launchApp, openRoute, seedProject, tapButton, test } from '../e2e/support/app';
import { buildWallProject } from '../support/storageHarness';
import { captureScreen } from './captureScreen';
import { stubService } from './stubService';

const READ_METHODS = [
  ['keyValueStore', 'getAllKeys'],
  ['keyValueStore', 'getItem'],
  ['keyValueStore', 'multiGet'],
  ['fileStore', 'list'],
  ['fileStore', 'getUri'],
];
const ROUTES_BY_NAME = {
  storage: 'Storage',
  'source-files': 'ReattachFiles',
  codebook: 'Codebook',
};

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildWallProject());
});

for (const [stateName, stub] of [
  ['loading', { outcome: 'pending' }],
  ['error', { outcome: 'reject' }],
]) {
  test(`screens that read storage: ${stateName}`, async ({ page }) => {
    for (const method of READ_METHODS) await stubService(page, ...method, stub);
    for (const [name, routeName] of Object.entries(ROUTES_BY_NAME)) {
      await openRoute(page, routeName);
      await captureScreen(page, `${name}-${stateName}`);
    }
  });
}

test('a sheet that is still being drawn', async ({ page }) => {
  await stubService(page, 'sheetDocuments', 'getTileUri', { outcome: 'pending' });
  await openRoute(page, 'SheetViewer', { sheetId: 'A-101' });
  await captureScreen(page, 'viewer-loading');
});

test('a sheet whose file is missing', async ({ page }) => {
  await stubService(page, 'sheetDocuments', 'getTileUri', {
    outcome: 'reject',
    code: 'fileNotFound',
  });
  await openRoute(page, 'SheetViewer', { sheetId: 'A-101' });
  await captureScreen(page, 'viewer-error');
});

test('a checkpoint in progress', async ({ page }) => {
  await openRoute(page, 'Checkpoints');
  await stubService(page, 'fileStore', 'put', { outcome: 'pending' });
  await tapButton(page, 'Make checkpoint');
  await captureScreen(page, 'checkpoints-progress');
});
