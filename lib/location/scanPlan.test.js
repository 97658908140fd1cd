import { scanPlan } from './scanPlan';

const FILE = { fileUri: 'sources/plan.pdf', kind: 'pdf' };
const ADDRESS = { text: '123 MAIN ST, SPRINGFIELD, IL 62701', x: 0, y: 0, width: 200, height: 10 };
const NOTES = Array.from({ length: 30 }, (_, index) => ({
  text: 'NOTE',
  x: 500,
  y: index * 50,
  width: 30,
  height: 10,
}));

async function scanPages(textLayers, recognize = () => []) {
  const recognizeText = jest.fn(async (page, pass) => recognize(pass));
  const sheetDocuments = {
    request: async () => ({ pages: textLayers.map(() => ({ widthPx: 1000, heightPx: 500 })) }),
    getTextItems: async ({ pageIndex }) => textLayers[pageIndex],
  };
  const { candidates } = await scanPlan(
    { sheetDocuments, textRecognizer: { recognizeText } },
    FILE,
    { onProgress: () => {} },
  );
  const ocrPageIndexes = [...new Set(recognizeText.mock.calls.map(([page]) => page.pageIndex))];
  return { candidates, ocrPageIndexes, recognizeText };
}

test('runs OCR only on scanned pages once a text layer gives the site', async () => {
  expect((await scanPages([[...NOTES, ADDRESS], []])).ocrPageIndexes).toEqual([1]);
});

test('runs OCR on pages 1 to 3 when their text layers give nothing', async () => {
  expect((await scanPages([NOTES, NOTES, NOTES, [ADDRESS]])).ocrPageIndexes).toEqual([0, 1, 2]);
});

test('finds an address in a rotated title block', async () => {
  const { candidates } = await scanPages([[]], ({ angle }) => (angle === -90 ? [ADDRESS] : []));

  expect(candidates).toMatchObject([{ kind: 'address', sourcePage: 1 }]);
});

test('stops after the title-block strips when they give the site', async () => {
  const { recognizeText } = await scanPages([[]], () => [ADDRESS]);

  expect(recognizeText.mock.calls.map(([, { box }]) => box)).toEqual([
    [0, 420, 1000, 500],
    [840, 0, 1000, 500],
  ]);
});
