import fs from 'node:fs';
import { readTitleBlock } from '../../lib/sheets/readTitleBlock';
import { expect, launchApp, test } from '../e2e/support/app';
import { measureInk, requestEngine, storePlan } from '../e2e/support/engine';
import { getPlanPath, listPlanNames, readExpectedValues } from '../support/corpus';

const storeCorpusPlan = (page, fileName) =>
  storePlan(page, fileName, fs.readFileSync(getPlanPath(fileName)));

test.beforeEach(({ page }) => launchApp(page));

test('the first and last sheet of every plan draw', async ({ page }) => {
  for (const fileName of listPlanNames()) {
    const sheets = await storeCorpusPlan(page, fileName);

    for (const sheet of new Set([sheets[0], sheets.at(-1)])) {
      const { inkFraction } = await measureInk(page, sheet);
      expect(inkFraction, fileName).toBeGreaterThan(0.002);
      expect(inkFraction, fileName).toBeLessThan(0.5);
    }
  }
});

for (const { file, expected } of readExpectedValues().sheetNumbers) {
  test(`reads the sheet numbers of ${file}`, async ({ page }) => {
    const numbers = [];
    for (const sheet of await storeCorpusPlan(page, file)) {
      const { textItems } = await requestEngine(page, 'extractText', sheet);
      numbers.push(readTitleBlock(textItems, sheet)?.number);
    }

    expect(numbers).toEqual(expected);
  });
}
