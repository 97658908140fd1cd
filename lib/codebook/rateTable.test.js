import { readRates } from '../../tests/support/readTables';
import { buildRatesCsv } from './rateTable';

const readCsv = (text) => readRates(Buffer.from(text));

test('an exported codebook imports unchanged', async () => {
  const items = [
    { code: '0010', description: '=8" PVC, SDR 35', unit: 'LF', costType: 'material', rate: 1.125 },
    {
      code: '2123.610',
      description: 'Sweeper 1½ CY',
      unit: 'HR',
      costType: 'equipment',
      rate: null,
    },
  ];
  expect((await readCsv(buildRatesCsv(items))).items).toEqual(items);
});

test('a column for each cost type gives an item for each rate', async () => {
  const { items } = await readCsv(
    'Description,Unit,Labor,Material Cost,Total Cost\nCurb,LF,$4.00,$9.50,$13.50',
  );
  expect(items).toMatchObject([
    { costType: 'labor', rate: 4 },
    { costType: 'material', rate: 9.5 },
  ]);
});

test('a rate that is not a number leaves the item unpriced, with a warning', async () => {
  expect(await readCsv('Description,Unit,Price\nCurb,LF,call')).toMatchObject({
    items: [{ rate: null }],
    warnings: [{ reason: 'unreadableRate' }],
  });
});

test('a repeated row is listed as skipped', async () => {
  expect(
    (await readCsv('Description,Unit,Price\nCurb,LF,4\nCURB,L.F.,5')).skippedRows.at(-1),
  ).toMatchObject({ rowNumber: 3, reason: 'duplicate' });
});
