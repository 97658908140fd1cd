import { multiplyMatrices, transformPoint } from '../../lib/geometry/affine';
import { computeBoundingBox, doBoxesIntersect } from '../../lib/geometry/points';
import { getSheetMatrix } from './getSheetMatrix';
import { readFloats, withHeapBuffer } from './runtime';

/** Limits on the step from one character's origin to the next, in font sizes. */
const MAX_ADVANCE = 1.9;
const MAX_BASELINE_SHIFT = 0.6;
const SPACE_CODE = 32;

function readCharacter(pdfium, textPage, index, sheetMatrix, pointer) {
  pdfium.FPDFText_GetMatrix(textPage, index, pointer);
  const [a, b, c, d] = multiplyMatrices(sheetMatrix, readFloats(pdfium, pointer, 6));
  pdfium.FPDFText_GetCharBox(textPage, index, pointer, pointer + 8, pointer + 16, pointer + 24);
  pdfium.FPDFText_GetCharOrigin(textPage, index, pointer + 32, pointer + 40);
  const [left, right, bottom, top, originX, originY] = pdfium.pdfium.HEAPF64.subarray(
    pointer / 8,
    pointer / 8 + 6,
  );
  const corners = [
    transformPoint(sheetMatrix, [left, top]),
    transformPoint(sheetMatrix, [right, bottom]),
  ];
  return {
    corners,
    origin: transformPoint(sheetMatrix, [originX, originY]),
    angle: Math.atan2(b, a),
    fontSize: Math.abs(pdfium.FPDFText_GetFontSize(textPage, index)) * Math.hypot(c, d),
  };
}

function continuesLine(previous, next) {
  const [cos, sin] = [Math.cos(previous.angle), Math.sin(previous.angle)];
  const deltaX = next.origin[0] - previous.origin[0];
  const deltaY = next.origin[1] - previous.origin[1];
  const fontSize = Math.max(previous.fontSize, next.fontSize);
  const advance = (deltaX * cos + deltaY * sin) / fontSize;
  const baselineShift = (deltaY * cos - deltaX * sin) / fontSize;
  return (
    Math.cos(next.angle - previous.angle) > 0.999 &&
    advance > -0.5 &&
    advance < MAX_ADVANCE &&
    Math.abs(baselineShift) < MAX_BASELINE_SHIFT
  );
}

function toTextItem({ text, characters }) {
  const roundCoordinate = (value) => Math.round(value * 100) / 100;
  const [minX, minY, maxX, maxY] = computeBoundingBox(characters.flatMap(({ corners }) => corners));
  return {
    text,
    x: roundCoordinate(minX),
    y: roundCoordinate(minY),
    width: roundCoordinate(maxX - minX),
    height: roundCoordinate(maxY - minY),
    angle: roundCoordinate((characters[0].angle * 180) / Math.PI),
    fontSize: roundCoordinate(characters[0].fontSize),
  };
}

/**
 * Returns the page's lines of text as { text, x, y, width, height, angle, fontSize }, in sheet
 * pixels. The box is axis-aligned, and angle is the reading direction in degrees clockwise.
 */
export function readTextItems(pdfium, page) {
  const sheetMatrix = getSheetMatrix(pdfium, page);
  const textPage = pdfium.FPDFText_LoadPage(page.handle);
  const characterCount = pdfium.FPDFText_CountChars(textPage);
  const lines = [];
  withHeapBuffer(pdfium, 48, (pointer) => {
    let separator = '';
    for (let index = 0; index < characterCount; index += 1) {
      const codePoint = pdfium.FPDFText_GetUnicode(textPage, index);
      if (codePoint <= SPACE_CODE) {
        separator = ' ';
        continue;
      }
      const character = readCharacter(pdfium, textPage, index, sheetMatrix, pointer);
      const line = lines.at(-1);
      if (line && continuesLine(line.characters.at(-1), character)) {
        line.text += separator + String.fromCodePoint(codePoint);
        line.characters.push(character);
      } else {
        lines.push({ text: String.fromCodePoint(codePoint), characters: [character] });
      }
      separator = '';
    }
  });
  pdfium.FPDFText_ClosePage(textPage);
  const pageBox = [0, 0, page.widthPx, page.heightPx];
  return lines
    .map(toTextItem)
    .filter(({ x, y, width, height }) => doBoxesIntersect([x, y, x + width, y + height], pageBox));
}
