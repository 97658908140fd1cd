import fs from 'node:fs';
import { expect, test } from '@playwright/test';
import { getSchedulePath, readExpectedValues } from '../support/corpus';
import { loadWithPhoneGlobals } from '../support/loadWithPhoneGlobals';

const ENTRY_SOURCE = `
  export { toSynchronous } from './lib/steps';
  export { parseCellNumber } from './lib/tables/cellNumbers';
  export { applyCommand } from './store/applyCommand';
  export { importRateItems } from './store/codebook/edits';
  export { updateLineItem } from './store/estimate/commands';
  export { getBidForm } from './store/estimate/selectors';
  export { createEmptyProject } from './store/records';
  export { importScheduleInSteps } from './store/schedule/commands';
  export { readRates, readSchedule, readTable } from './tests/support/readTables';
  export const toBytes = (values) => Uint8Array.from(values);
`;

let app;
test.beforeAll(() => {
  app = loadWithPhoneGlobals(ENTRY_SOURCE);
});

function readBytes(fileName) {
  return app.toBytes(fs.readFileSync(getSchedulePath(fileName)));
}

/** Imports the schedule, enters its published unit prices in priceField and returns the bid form. */
async function buildBidForm({ file, sheetName, unitPriceColumn }, priceField) {
  const bytes = readBytes(file);
  const schedule = await app.readSchedule(bytes, { sheetName });
  const { rows } = (await app.readTable(bytes)).find(({ name }) => name === schedule.sheetName);
  const columnIndex = unitPriceColumn.charCodeAt(0) - 'A'.charCodeAt(0);
  const importSchedule = app.toSynchronous(app.importScheduleInSteps);
  const project = app.applyCommand(app.createEmptyProject({ name: file }), (draft) => {
    importSchedule(draft, schedule).forEach((lineItemId, index) => {
      const price = app.parseCellNumber(
        rows[schedule.items[index].rowNumber - 1][columnIndex],
        '.',
      );
      app.updateLineItem(draft, { lineItemId, changes: { [priceField]: price } });
    });
  });
  return app.getBidForm(project);
}

for (const expected of readExpectedValues().schedules) {
  test(`${expected.file} gives its item count and quantity sum`, async () => {
    const { items } = await app.readSchedule(readBytes(expected.file), {
      sheetName: expected.sheetName,
    });

    expect(items).toHaveLength(expected.itemCount);
    expect(items.reduce((sum, { quantity }) => sum + quantity, 0)).toBeCloseTo(
      expected.quantitySum,
      6,
    );
  });

  for (const priceField of expected.publishedTotal ? ['unitPriceOverride', 'materialRate'] : []) {
    test(`${expected.file} gives its published totals with the prices as ${priceField}`, async () => {
      const { total, alternates } = await buildBidForm(expected, priceField);

      expect([total, alternates[0]?.total]).toEqual([
        expected.publishedTotal,
        expected.alternateTotal,
      ]);
    });
  }
}

test('the pay item catalogue imports unpriced, with the chosen cost type', async () => {
  const { items } = await app.readRates(readBytes('minnesota-dot-pay-items-2020.csv'));
  const records = new Map();

  app.importRateItems(records, { items, defaultCostType: 'subcontract' });

  expect(
    [...records.values()].filter(
      ({ rate, costType }) => rate === null && costType === 'subcontract',
    ),
  ).toHaveLength(8034);
});
