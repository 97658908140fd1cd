import fs from 'node:fs';
import { addModelElements } from '../../store/model3d/commands';
import { launchApp, openRoute, seedProject, tapButton, tapTab, test } from '../e2e/support/app';
import { zoomCanvasTo } from '../e2e/support/canvas';
import { buildBidProject } from '../support/buildBidProject';
import { buildModelProject } from '../support/buildModelProject';

const SETTLE_MS = 2500;

test.use({ deviceScaleFactor: 1.5 });

/** The README's docs/images/overview.png is a copy of this picture. */
test('overview', async ({ page, browser }) => {
  const images = [];
  async function addImage() {
    await page.waitForTimeout(SETTLE_MS);
    images.push(
      `<img src="data:image/png;base64,${(await page.screenshot()).toString('base64')}" style="border-radius: 28px; border: 6px solid #0F1B2D">`,
    );
  }
  await launchApp(page);
  await seedProject(page, buildBidProject());
  await openRoute(page, 'ProjectHome');
  await addImage();
  await tapButton(page, 'Open sheet A-101');
  await zoomCanvasTo(page, [220, 220, 1280, 1300]);
  await addImage();
  await tapButton(page, 'Back');
  await tapTab(page, 'Estimate');
  await addImage();
  const measurementIds = ['Floor', 'Perimeter', 'Shop wall', 'Office wall'];
  await seedProject(
    page,
    buildModelProject((draft) =>
      addModelElements(draft, { measurementIds, sizes: { height: 9, thickness: 0.5 } }),
    ),
  );
  await openRoute(page, 'Model');
  await page.getByRole('button', { name: /^Shop wall/ }).tap();
  await addImage();

  const montagePage = await browser.newPage({
    isMobile: false,
    deviceScaleFactor: 1,
    viewport: { width: 2600, height: 1400 },
  });
  await montagePage.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #E2E8F0">${images.join('')}</main>`,
  );
  fs.mkdirSync('screenshots', { recursive: true });
  await montagePage.locator('main').screenshot({ path: 'screenshots/overview.png' });
  await montagePage.close();
});
