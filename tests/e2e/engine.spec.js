import { degrees, PDFDocument } from 'pdf-lib';
import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { expect, launchApp, test } from './support/app';
import { measureInk, requestEngine, storePlan } from './support/engine';

const toApproximateBox = (box) => box.map((value) => expect.closeTo(value, -0.5));

/** Four pages, one for each rotation, with an offset MediaBox, a CropBox and one mark. */
async function createRotatedPdf(drawMark) {
  const pdfDocument = await PDFDocument.create();
  for (const rotation of [0, 90, 180, 270]) {
    const page = pdfDocument.addPage();
    page.setMediaBox(-100, -100, 1000, 1000);
    page.setCropBox(100, 200, 400, 300);
    page.setRotation(degrees(rotation));
    drawMark(page);
  }
  return pdfDocument.save();
}

/** A 400 × 200 image with a black 40 × 20 block in its top left corner. */
async function createImage(page, mimeType, contextOptions) {
  const dataUrl = await page.evaluate(
    ([type, options]) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 200 });
      const context = canvas.getContext('2d', options);
      context.fillStyle = 'white';
      if (!options.alpha) context.fillRect(0, 0, 400, 200);
      context.fillStyle = 'black';
      context.fillRect(0, 0, 40, 20);
      return canvas.toDataURL(type);
    },
    [mimeType, contextOptions],
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

function addExifOrientation(jpeg, orientation) {
  const segment = Buffer.from(
    `ffe100224578696600004d4d002a000000080001011200030000000100${orientation.toString(16).padStart(2, '0')}000000000000`,
    'hex',
  );
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

test.beforeEach(({ page }) => launchApp(page));

test('extractText returns whole lines in sheet pixels', async ({ page }) => {
  const sheets = await storePlan(page, 'sample.pdf', await createSamplePlanSet());

  const { textItems } = await requestEngine(page, 'extractText', sheets[1]);

  const { x, y, height } = textItems.find(({ text }) => text === `SCALE: 1/4" = 1'-0"`);
  expect([x, y + height]).toEqual(toApproximateBox([416, 1479]));
});

test('rotated, cropped and offset pages draw in sheet pixels', async ({ page }) => {
  const sheets = await storePlan(
    page,
    'rotated.pdf',
    await createRotatedPdf((pdfPage) =>
      pdfPage.drawRectangle({ x: 110, y: 220, width: 100, height: 50 }),
    ),
  );

  const inks = await Promise.all(sheets.map((sheet) => measureInk(page, sheet)));

  expect(inks.map(({ box }) => box)).toEqual(
    [
      [10, 230, 110, 280],
      [20, 10, 70, 110],
      [290, 20, 390, 70],
      [230, 290, 280, 390],
    ].map(toApproximateBox),
  );
});

test('text positions agree with the drawn pixels at every rotation', async ({ page }) => {
  const sheets = await storePlan(
    page,
    'rotated.pdf',
    await createRotatedPdf((pdfPage) => pdfPage.drawText('HELM', { x: 130, y: 240, size: 40 })),
  );

  for (const sheet of sheets) {
    const [{ x, y, width, height }] = (await requestEngine(page, 'extractText', sheet)).textItems;

    expect([x, y, x + width, y + height]).toEqual(
      toApproximateBox((await measureInk(page, sheet)).box),
    );
  }
});

test('a JPEG is turned upright by its EXIF orientation', async ({ page }) => {
  const jpeg = await createImage(page, 'image/jpeg', { alpha: false });
  const expectedBoxes = {
    1: [0, 0, 40, 20],
    2: [360, 0, 400, 20],
    3: [360, 180, 400, 200],
    4: [0, 180, 40, 200],
    5: [0, 0, 20, 40],
    6: [180, 0, 200, 40],
    7: [180, 360, 200, 400],
    8: [0, 360, 20, 400],
  };

  for (const [orientation, expectedBox] of Object.entries(expectedBoxes)) {
    const [sheet] = await storePlan(
      page,
      'photo.jpg',
      addExifOrientation(jpeg, Number(orientation)),
    );

    expect((await measureInk(page, sheet)).box, `orientation ${orientation}`).toEqual(
      toApproximateBox(expectedBox),
    );
  }
});

test('opaque and transparent PNGs both draw on white', async ({ page }) => {
  for (const alpha of [false, true]) {
    const [sheet] = await storePlan(
      page,
      'scan.png',
      await createImage(page, 'image/png', { alpha }),
    );

    expect((await measureInk(page, sheet)).box).toEqual(toApproximateBox([0, 0, 40, 20]));
  }
});

test('a PDF past the page limit is refused', async ({ page }) => {
  const pdfDocument = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex <= 2000; pageIndex += 1) pdfDocument.addPage();

  await expect(storePlan(page, 'long.pdf', await pdfDocument.save())).rejects.toThrow(
    'pageCount 2001 > 2000',
  );
});

test('a scan tile from a batch equals the same tile rendered alone', async ({ page }) => {
  const [sheet] = await storePlan(page, 'scan.png', await createImage(page, 'image/png', {}));
  const tile = { scale: 1, x: 24, y: 8, width: 32, height: 32 };
  const batch = { scale: 1, x: 0, y: 0, width: 200, height: 100 };
  await requestEngine(page, 'renderTile', sheet, { tile: { ...tile, x: 0, y: 0 }, batch });

  const batchedTile = await requestEngine(page, 'renderTile', sheet, { tile, batch });

  expect(batchedTile).toEqual(await requestEngine(page, 'renderTile', sheet, { tile }));
});
