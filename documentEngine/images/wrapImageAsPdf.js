import { AppError } from '../../lib/AppError';
import { readBlobBytes } from '../files';
import { describeJpeg } from './describeJpeg';
import { describePng } from './describePng';
import { transcodeToJpeg } from './encodeImage';

const JPEG_FIRST_BYTE = 0xff;

/** For each EXIF orientation, the matrix that shows the stored image upright in a unit square. */
const ORIENTATION_MATRICES = {
  1: '1 0 0 1 0 0',
  2: '-1 0 0 1 1 0',
  3: '-1 0 0 -1 1 1',
  4: '1 0 0 -1 0 1',
  5: '0 -1 -1 0 1 1',
  6: '0 -1 1 0 0 1',
  7: '0 1 1 0 0 0',
  8: '0 1 -1 0 1 0',
};

async function describeImage(blob) {
  try {
    if (readBlobBytes(blob, 0, 1)[0] === JPEG_FIRST_BYTE) return describeJpeg(blob);
    return (await describePng(blob)) ?? describeJpeg(await transcodeToJpeg(blob));
  } catch (error) {
    throw new AppError('unreadableFile', `image is not a valid JPEG or PNG: ${error.message}`);
  }
}

function assemblePdf(objects) {
  let body = new Blob(['%PDF-1.7\n']);
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((parts, index) => {
    table += `${String(body.size).padStart(10, '0')} 00000 n \n`;
    body = new Blob([body, `${index + 1} 0 obj\n`, ...parts, '\nendobj\n']);
  });
  return new Blob([
    body,
    table,
    `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.size}\n%%EOF`,
  ]);
}

/**
 * Resolves to a one-page PDF around the image's compressed data, with one point for each upright
 * pixel. PDFium then decodes a large scan row by row, and every request treats images as PDFs.
 */
export async function wrapImageAsPdf(blob) {
  const { width, height, orientation, dictionary, data } = await describeImage(blob);
  const isTransposed = orientation >= 5 && orientation <= 8;
  const [pageWidth, pageHeight] = isTransposed ? [height, width] : [width, height];
  const content = `${pageWidth} 0 0 ${pageHeight} 0 0 cm ${ORIENTATION_MATRICES[orientation] ?? ORIENTATION_MATRICES[1]} cm /Scan Do`;
  return assemblePdf([
    ['<< /Type /Catalog /Pages 2 0 R >>'],
    ['<< /Type /Pages /Count 1 /Kids [3 0 R] >>'],
    [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${pageWidth} ${pageHeight}] /Contents 4 0 R /Resources << /XObject << /Scan 5 0 R >> >> >>`,
    ],
    [`<< /Length ${content.length} >>\nstream\n${content}\nendstream`],
    [
      `<< /Subtype /Image /Width ${width} /Height ${height} ${dictionary} /Length ${data.size} >>\nstream\n`,
      data,
      '\nendstream',
    ],
  ]);
}
