import { degrees, PDFDocument, PDFName, PDFOperator, PDFString } from 'pdf-lib';
import { computeDistance, getBoxCorners } from '../../lib/geometry/points';
import { getLabelPoint } from '../../lib/takeoff/getLabelPoint';
import { ensureGroup } from '../../store/groups/commands';
import { addMeasurement } from '../../store/measurements/commands';
import { insertRecord } from '../../store/records';
import { buildProject, insertSheet } from '../support/buildProject';
import { encryptPdf } from '../support/encryptPdf';
import {
  captureSharedFile,
  expect,
  launchApp,
  openRoute,
  putFile,
  seedProject,
  test,
} from './support/app';
import { requestEngine, storePlan } from './support/engine';

const ROTATIONS = [0, 90, 180, 270];
const AREA_BOX = [40, 40, 140, 140];
const NOTE_RGB = [15, 27, 45];
const WHITE = [255, 255, 255];

/** Resolves to a PDF with one cropped page for each rotation, with the text "GRID A". */
async function createRotatedPlans() {
  const pdfDocument = await PDFDocument.create();
  for (const rotation of ROTATIONS) {
    const pdfPage = pdfDocument.addPage([1000, 800]);
    pdfPage.setCropBox(100, 60, 800, 600);
    pdfPage.setRotation(degrees(rotation));
    pdfPage.drawText('GRID A', { x: 400, y: 300, size: 20 });
  }
  return pdfDocument.save();
}

/** Resolves to a PDF with the text "GRID A", and a black fill on a layer that is switched off. */
async function createPlanWithHiddenLayer() {
  const pdfDocument = await PDFDocument.create();
  const { context, catalog } = pdfDocument;
  const groupRef = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Demolition') }));
  catalog.set(
    PDFName.of('OCProperties'),
    context.obj({ OCGs: [groupRef], D: { OFF: [groupRef] } }),
  );
  const pdfPage = pdfDocument.addPage([800, 600]);
  pdfPage.node
    .normalizedEntries()
    .Resources.set(PDFName.of('Properties'), context.obj({ Layer: groupRef }));
  pdfPage.pushOperators(PDFOperator.of('BDC', [PDFName.of('OC'), PDFName.of('Layer')]));
  pdfPage.drawRectangle({ width: 800, height: 600 });
  pdfPage.pushOperators(PDFOperator.of('EMC'));
  pdfPage.drawText('GRID A', { x: 400, y: 300 });
  return pdfDocument.save();
}

/** Marks up sheets with one area and one note, exports them, and resolves to the PDF's pages. */
async function exportSheets(page, sheets, noteText = 'Verify in field') {
  const project = buildProject((draft) => {
    const groupId = ensureGroup(draft, { name: 'Carpet' });
    sheets.forEach((sheet, index) => {
      const sheetId = insertSheet(draft, { ...sheet, name: `A-${index}`, scaleFtPerPx: 0.1 });
      addMeasurement(draft, { sheetId, groupId, type: 'area', points: getBoxCorners(AREA_BOX) });
      insertRecord(draft, 'callouts', {
        sheetId,
        point: [300, 200],
        leaderPoint: [140, 140],
        text: noteText,
      });
    });
  });
  return exportProject(page, project);
}

async function exportProject(page, project) {
  await seedProject(page, project);
  await openRoute(page, 'ExportMarkups');
  const { bytes } = await captureSharedFile(page, () =>
    page.getByRole('button', { name: /^Export \d/ }).tap(),
  );
  return storePlan(page, 'export.pdf', bytes);
}

async function readTextItems(page, sheet) {
  return (await requestEngine(page, 'extractText', sheet)).textItems;
}

async function readPixel(page, sheet, [x, y]) {
  const { pngBase64 } = await requestEngine(page, 'renderTile', sheet, {
    tile: { scale: 1, x, y, width: 1, height: 1 },
  });
  return page.evaluate(async (base64) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(
      await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob()),
      0,
      0,
    );
    return [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
  }, pngBase64);
}

test.beforeEach(({ page }) => launchApp(page));

test('rotated and cropped pages keep their vector drawing in register with the markups', async ({
  page,
}) => {
  const sheets = await storePlan(page, 'rotated.pdf', await createRotatedPlans());

  const exportedPages = await exportSheets(page, sheets);

  for (const [index, sheet] of sheets.entries()) {
    const [{ x, y, angle }] = await readTextItems(page, sheet);
    const textItems = await readTextItems(page, exportedPages[index]);
    const drawingText = textItems.find(({ text }) => text === 'GRID A');
    const areaLabel = textItems.find(({ text }) => text === '100 sq ft');
    expect(Math.hypot(drawingText.x - x, drawingText.y - y)).toBeLessThan(0.5);
    expect(Math.cos(((drawingText.angle - angle) * Math.PI) / 180)).toBeCloseTo(1);
    const labelCenter = [areaLabel.x + areaLabel.width / 2, areaLabel.y + areaLabel.height / 2];
    expect(
      computeDistance(labelCenter, getLabelPoint('area', [getBoxCorners(AREA_BOX)])),
    ).toBeLessThan(2);
    expect(textItems.find(({ text }) => text.startsWith('Carpet')).y).toBeGreaterThan(
      sheet.heightPx,
    );
  }
});

test('a password-protected sheet exports without its password or its hidden layers', async ({
  page,
}) => {
  const sheet = {
    fileUri: 'sources/locked.pdf',
    kind: 'pdf',
    pageIndex: 0,
    widthPx: 800,
    heightPx: 600,
  };
  await putFile(
    page,
    sheet.fileUri,
    await encryptPdf(await createPlanWithHiddenLayer(), 'bid day'),
  );
  await expect(requestEngine(page, 'openDocument', sheet)).rejects.toThrow();
  await page.evaluate(
    (fileUri) => globalThis.tallyrod.services.sheetDocuments.setPassword(fileUri, 'bid day'),
    sheet.fileUri,
  );

  const [exportedPage] = await exportSheets(page, [sheet]);

  expect((await readTextItems(page, exportedPage)).map(({ text }) => text)).toContain('GRID A');
  expect(await readPixel(page, exportedPage, [700, 500])).toEqual(WHITE);
});

test('an image sheet exports with a note outside Latin-1', async ({ page }) => {
  const pngBytes = await page.evaluate(async () => {
    const context = new OffscreenCanvas(800, 600).getContext('2d');
    context.fillStyle = '#808080';
    context.fillRect(400, 300, 400, 300);
    return [...new Uint8Array(await (await context.canvas.convertToBlob()).arrayBuffer())];
  });
  const sheets = await storePlan(page, 'scan.png', pngBytes);

  const [exportedPage] = await exportSheets(page, sheets, 'Łódź ⌀8″ Труба 排水管 🚧');

  expect(await readPixel(page, exportedPage, [700, 500])).toEqual([128, 128, 128]);
  // This pixel is in the note's box, above its text.
  expect(await readPixel(page, exportedPage, [300, 193])).toEqual(NOTE_RGB);
});

test('two areas of one room keep both quantities readable', async ({ page }) => {
  const [sheet] = await storePlan(page, 'plan.pdf', await createRotatedPlans());
  const project = buildProject((draft) => {
    const sheetId = insertSheet(draft, { ...sheet, name: 'A-1', scaleFtPerPx: 0.1 });
    const points = getBoxCorners([40, 40, 240, 240]);
    for (const name of ['Floor', 'Ceiling'])
      addMeasurement(draft, {
        sheetId,
        groupId: ensureGroup(draft, { name }),
        label: name,
        type: 'area',
        points,
      });
  });

  const [exportedPage] = await exportProject(page, project);

  const [first, second] = (await readTextItems(page, exportedPage)).filter(({ text }) =>
    text.includes('· 400 sq ft'),
  );
  expect(Math.abs(first.y - second.y)).toBeGreaterThan(first.height);
});
