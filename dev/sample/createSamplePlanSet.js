import { PDFDocument, StandardFonts } from 'pdf-lib';
import { createPen, SHEET_SIZE } from './createPen';
import { drawFloorPlan } from './drawFloorPlan';
import { drawUtilityPlan } from './drawUtilityPlan';

export const SAMPLE_FILE_NAME = 'Mill Creek plans.pdf';

export const SAMPLE_SHEETS = [
  { number: 'G-001', title: 'COVER SHEET', draw: drawCover },
  { number: 'A-101', title: 'FLOOR PLAN', draw: drawFloorPlan },
  { number: 'C-301', title: 'SEWER PLAN WEST', draw: (pen) => drawUtilityPlan(pen, 0, 'C-302') },
  { number: 'C-302', title: 'SEWER PLAN EAST', draw: (pen) => drawUtilityPlan(pen, 500, 'C-301') },
];

function drawCover(pen) {
  pen.drawText('MILL CREEK MAINTENANCE SHOP', [1150, 300], {
    size: 84,
    isBold: true,
    isCentered: true,
  });
  pen.drawText('PROJECT SITE: 1200 MILL CREEK RD', [1150, 390], { size: 36, isCentered: true });
  pen.drawText('SPRINGFIELD, IL 62702', [1150, 436], { size: 36, isCentered: true });
  pen.drawPath('M560 1040V740L1150 590L1740 740V1040Z', { width: 3, fill: 0.92 });
  for (const x of [1130, 1440]) {
    for (let y = 800; y < 1040; y += 40) pen.drawBox([x, y, x + 240, y + 40], { fill: 1 });
  }
  for (const x of [640, 810]) pen.drawBox([x, 840, x + 120, 940], { fill: 1 });
  pen.drawBox([990, 880, 1060, 1040], { fill: 1 });
  pen.drawLine([400, 1040], [1900, 1040], { width: 5 });
  pen.drawNotes(
    'SHEET INDEX',
    SAMPLE_SHEETS.map(({ number, title }) => `${number}  ${title}`),
    [560, 1240],
  );
  pen.drawNotes(
    'GENERAL NOTES',
    [
      'THIS IS A SAMPLE SET FOR A FICTIONAL PROJECT.',
      'LOCATE EXISTING UTILITIES BEFORE EXCAVATING.',
    ],
    [1340, 1240],
  );
}

function drawTitleBlock(pen, { number, title }) {
  pen.drawBox([54, 36, 2556, 1692], { width: 3 });
  pen.drawLine([2260, 36], [2260, 1692], { width: 2 });
  const cells = [
    [
      36,
      'DESIGNED BY',
      ['SAMPLE DESIGN GROUP', '40 EXAMPLE AVE, SUITE 300', 'PEORIA, IL 61602'],
      14,
    ],
    [420, 'PROJECT', ['MILL CREEK', 'MAINTENANCE SHOP'], 22],
    [900, 'ISSUED FOR', ['BID'], 14],
    [1400, 'SHEET TITLE', [title], 22],
    [1560, 'SHEET NUMBER', [], 0],
  ];
  for (const [top, caption, lines, size] of cells) {
    pen.drawLine([2260, top], [2556, top]);
    pen.drawText(caption, [2274, top + 20], { size: 9 });
    lines.forEach((line, index) =>
      pen.drawText(line, [2274, top + 56 + index * size * 1.4], { size }),
    );
  }
  pen.drawText(number, [2408, 1660], { size: 64, isBold: true, isCentered: true });
}

/** Resolves to the bytes of a 24 × 36 inch PDF. sheets is [{ number, title, draw(pen) }]. */
export async function createSamplePlanSet(sheets = SAMPLE_SHEETS) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const fonts = {
    regular: await pdfDocument.embedFont(StandardFonts.Helvetica),
    bold: await pdfDocument.embedFont(StandardFonts.HelveticaBold),
  };
  for (const sheet of sheets) {
    const pen = createPen(pdfDocument.addPage(SHEET_SIZE), fonts);
    drawTitleBlock(pen, sheet);
    sheet.draw(pen);
  }
  return pdfDocument.save();
}
