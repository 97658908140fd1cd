import fs from 'node:fs';
import { scanPlan } from '../../lib/location/scanPlan';
import { expect, launchApp, test } from '../e2e/support/app';
import { storePlan } from '../e2e/support/engine';
import { createPageServices } from '../e2e/support/map';
import { getPlanPath, readExpectedValues } from '../support/corpus';

async function findCandidates(page, fileName) {
  const [sheet] = await storePlan(page, fileName, fs.readFileSync(getPlanPath(fileName)));
  const { candidates } = await scanPlan(createPageServices(page), sheet, { onProgress: () => {} });
  return candidates;
}

function normalizeText(text) {
  return text.toUpperCase().replace(/\./g, '');
}

test('each site address is the first candidate', async ({ page }) => {
  await launchApp(page);
  for (const { file, street, postalCode } of readExpectedValues().siteAddresses) {
    const [{ text }] = await findCandidates(page, file);

    expect
      .soft(normalizeText(text), file)
      .toMatch(new RegExp(`^${normalizeText(street)},.* ${postalCode}$`));
  }
});

test('the paper scan gives its town', async ({ page }) => {
  await launchApp(page);

  const [candidate] = await findCandidates(page, 'sfmta-ocean-ave-title-scan.jpg');

  expect(candidate).toMatchObject({ kind: 'town', text: 'SAN FRANCISCO' });
});
