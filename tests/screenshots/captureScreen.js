import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { setFontScale } from './setFontScale';

const RENDER_MS = 300;
const SETTLE_MS = 800;
/** A screen with a spinner never has two equal frames. */
const MAX_SETTLE_ATTEMPT_COUNT = 6;
const LARGE_FONT_SCALE = 1.5;
const LAYOUTS = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1024, height: 1366 },
};
const AXE_RULES = [
  'button-name',
  'label',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'role-img-alt',
  'color-contrast',
  'target-size',
];

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/** Software rendering takes seconds to redraw a resized canvas, so this waits for two equal frames. */
async function resizeViewport(page, size) {
  await page.setViewportSize(size);
  let previousFrame = null;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame)) return;
    previousFrame = frame;
  }
}

async function checkAccessibility(page, name) {
  const hasDialog = (await page.locator('[aria-modal="true"]').count()) > 0;
  const builder = new AxeBuilder({ page }).setLegacyMode().withRules(AXE_RULES).exclude('iframe');
  const { violations } = await (
    hasDialog ? builder.include('[aria-modal="true"]') : builder
  ).analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
  expect.soft(descriptions, `axe violations on ${name}`).toEqual([]);
}

/**
 * Writes screenshots/<name>-light.png and -dark.png, and checks labels, contrast and target sizes.
 * With isMainScreen it also captures 150% text, a small phone, landscape and a tablet.
 */
export async function captureScreen(page, name, { isMainScreen = false } = {}) {
  // react-native-web misses a color scheme change that arrives during a render.
  await page.waitForTimeout(RENDER_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
    await checkAccessibility(page, `${name}-${colorScheme}`);
  }
  if (!isMainScreen) return;
  await setFontScale(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, `${name}-largeText`);
  await setFontScale(page, 1);
  const phoneSize = page.viewportSize();
  for (const [layoutName, size] of Object.entries(LAYOUTS)) {
    await resizeViewport(page, size);
    await saveScreenshot(page, `${name}-${layoutName}`);
  }
  await resizeViewport(page, phoneSize);
}
