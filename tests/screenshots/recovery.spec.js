import { updateEstimate } from '../../store/estimate/commands';
import { deleteProject } from '../../store/project/commands';
import { deleteRecord } from '../../store/records';
import {
  chooseFiles,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  test,
} from '../e2e/support/app';
import { damageLatestSave, relabelMeasurements } from '../e2e/support/recovery';
import { buildSampleProject, insertSheet } from '../support/buildProject';
import { addWall, buildWallProject } from '../support/storageHarness';
import { captureScreen } from './captureScreen';

async function captureRoute(page, routeName, name, options) {
  await openRoute(page, routeName);
  await captureScreen(page, name, options);
}

test('Trash and storage', async ({ page }) => {
  await launchApp(page);
  await captureRoute(page, 'Trash', 'trash-empty');
  await seedProject(
    page,
    buildSampleProject(deleteProject, 'Oak Street Sewer Replacement and Lift Station, Phase 2'),
  );
  await seedProject(page, buildSampleProject(deleteProject, 'Warehouse A'));
  await captureScreen(page, 'trash', { isMainScreen: true });
  await seedProject(
    page,
    buildWallProject((draft) => {
      deleteRecord(draft, 'measurements', addWall(draft, { label: 'South wall' }));
      deleteRecord(draft, 'sheets', 'C-302');
      deleteRecord(draft, 'lineItems', Object.keys(draft.lineItems)[0]);
    }),
  );
  await captureRoute(page, 'ProjectTrash', 'deleted-items');
  await tapButton(page, 'Empty Trash');
  await captureScreen(page, 'deleted-items-purge');
  await tapButton(page, 'Cancel');
  await captureRoute(page, 'Storage', 'storage');
});

test('checkpoints and recovery', async ({ page }) => {
  const project = buildWallProject();
  await launchApp(page);
  await seedProject(page, project);
  await captureRoute(page, 'Checkpoints', 'checkpoints-empty');
  await tapButton(page, 'Make checkpoint');
  await page.getByText('Made by you').tap();
  await captureScreen(page, 'checkpoint-actions');
  await page.getByText('Restore this checkpoint').tap();
  await page.getByText(/^Restored to/).waitFor();
  await captureScreen(page, 'checkpoints');
  await relabelMeasurements(page, 'Edited');
  await damageLatestSave(page, 'Edited');
  await openRoute(page, 'RecoverProject', { projectId: project.info.id });
  await captureScreen(page, 'recover-project');
});

test('portable folders', async ({ page }) => {
  await launchApp(page);
  await seedProject(page, buildWallProject());
  await captureRoute(page, 'ExportProject', 'export-project', { isMainScreen: true });
  await seedProject(
    page,
    buildWallProject((draft) => {
      updateEstimate(draft, { changes: { externalDocRefs: ['Geotechnical report'] } });
      insertSheet(draft, {
        name: 'S-201',
        fileUri: 'sources/absent.pdf',
        fileName: 'Structural.pdf',
      });
    }),
  );
  await captureRoute(page, 'ExportProject', 'export-blocked');
  await captureRoute(page, 'ReattachFiles', 'source-files');
  await openRoute(page, 'ImportProject');
  const chooseZip = (file) => chooseFiles(page, () => tapButton(page, 'Choose zip'), file);
  await chooseZip('package.json');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'import-refused');
  await chooseZip('tests/fixtures/version1/portableFolder.zip');
  await page.getByRole('button', { name: 'Open project' }).waitFor();
  await captureScreen(page, 'import-done');
});
