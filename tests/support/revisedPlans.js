import { degrees, PDFDocument } from 'pdf-lib';
import { createSamplePlanSet } from '../../dev/sample/createSamplePlanSet';
import { drawFloorPlan, toFloorPlanPoint } from '../../dev/sample/drawFloorPlan';

/** Resolves to a copy of a PDF whose first page has its content moved right and down. */
export async function shiftPlan(bytes, [shiftX, shiftY]) {
  const pdfDocument = await PDFDocument.load(bytes);
  pdfDocument.getPage(0).translateContent(shiftX, -shiftY);
  return pdfDocument.save();
}

/** The sample floor plan with a partition across the shop, no office casework and a new note. */
function drawRevisedFloorPlan(pen) {
  drawFloorPlan(pen);
  pen.drawBox([...toFloorPlanPoint(51, 0.5), ...toFloorPlanPoint(51.5, 20)], {
    width: 1.4,
    fill: 0.62,
  });
  pen.drawBox([...toFloorPlanPoint(3.8, 3.8), ...toFloorPlanPoint(10.2, 7.2)], {
    fill: 1,
    gray: 1,
  });
  pen.drawNotes(
    'ADDENDUM NOTES',
    ['ADD CMU PARTITION IN SHOP.', 'OFFICE CASEWORK IS BY OWNER.'],
    [1800, 620],
  );
}

const REVISED_SHEET = { number: 'A-101', title: 'FLOOR PLAN', draw: drawRevisedFloorPlan };

const toPickedFile = (name, bytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.from(bytes),
});

/** Resolves to a picked file with a revised A-101, moved by shift, and a new sheet A-501. */
export async function createAddendumFile(shift) {
  const bytes = await createSamplePlanSet([
    REVISED_SHEET,
    {
      number: 'A-501',
      title: 'WALL DETAILS',
      draw: (pen) => pen.drawBox([900, 400, 1100, 1200], { width: 3, fill: 0.62 }),
    },
  ]);
  return toPickedFile('Addendum 1.pdf', await shiftPlan(bytes, shift));
}

/** Resolves to a picked file with the revised A-101 turned 90° clockwise, which no shift aligns. */
export async function createRotatedFile() {
  const pdfDocument = await PDFDocument.load(await createSamplePlanSet([REVISED_SHEET]));
  pdfDocument.getPage(0).setRotation(degrees(90));
  return toPickedFile('A-101.pdf', await pdfDocument.save());
}
