import { PDFDocument } from 'pdf-lib';
import { createSamplePlanSet } from '../../../dev/sample/createSamplePlanSet';
import { buildProject, insertSheet } from '../../support/buildProject';
import { launchApp, openRoute, seedProject } from './app';
import { storePlan } from './engine';

/** Resolves to the bytes of the PDF with every page printed at half size. */
export async function createHalfSizeCopy(pdfBytes) {
  const pdfDocument = await PDFDocument.load(pdfBytes);
  for (const pdfPage of pdfDocument.getPages()) pdfPage.scale(0.5, 0.5);
  return pdfDocument.save();
}

function drawView(pen, { title, scaleText, pxPerFt, left, bottom, widthsFt, heightFt }) {
  let x = left;
  for (const widthFt of widthsFt) {
    const right = x + widthFt * pxPerFt;
    const top = bottom - heightFt * pxPerFt;
    pen.drawBox([x, top, right, bottom], { width: 3, fill: 0.95 });
    pen.drawDimension([x, top - 40], [right, top - 40], `${widthFt}'-0"`);
    x = right;
  }
  pen.drawViewTitle(title, scaleText, [left, bottom + 70]);
}

/** Resolves to the bytes of one sheet with a plan at 1/8" and two details at 3/4". */
export function createDetailSheet() {
  const detail = { scaleText: `3/4" = 1'-0"`, pxPerFt: 54, left: 1500, heightFt: 7 };
  function draw(pen) {
    drawView(pen, {
      title: 'FOUNDATION PLAN',
      scaleText: `1/8" = 1'-0"`,
      pxPerFt: 9,
      left: 200,
      bottom: 1400,
      widthsFt: [30, 42, 36],
      heightFt: 80,
    });
    drawView(pen, { ...detail, title: 'FOOTING DETAIL', bottom: 700, widthsFt: [4, 6] });
    drawView(pen, { ...detail, title: 'PIER DETAIL', bottom: 1400, widthsFt: [3, 5] });
  }
  return createSamplePlanSet([{ number: 'S-101', title: 'FOUNDATION', draw }]);
}

/** Starts the app on a project whose one sheet, S-1, is a page of the file, and opens Calibrate. */
export async function openCalibrateOnFile(page, fileName, bytes, pageIndex = 0) {
  await launchApp(page);
  const sheets = await storePlan(page, fileName, bytes);
  await seedProject(
    page,
    buildProject((draft) => void insertSheet(draft, { ...sheets[pageIndex], name: 'S-1' })),
  );
  await openRoute(page, 'Calibrate', { sheetId: 'S-1' });
}
