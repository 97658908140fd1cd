import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { expect, launchApp, test } from './support/app';
import { requestEngine, storePlan } from './support/engine';

test('extractText returns whole lines in sheet pixels', async ({ page }) => {
  await launchApp(page);
  const sheets = await storePlan(page, 'sample.pdf', await createSamplePlanSet());

  const { textItems } = await requestEngine(page, 'extractText', sheets[1]);

  const scaleItem = textItems.find(({ text }) => text === `SCALE: 1/4" = 1'-0"`);
  expect(Math.abs(scaleItem.x - 416)).toBeLessThan(2);
  expect(Math.abs(scaleItem.y + scaleItem.height - 1479)).toBeLessThan(2);
});
