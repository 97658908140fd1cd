import { StandardFonts } from 'pdf-lib';

const RASTER_FONT_SIZE = 64;
const RASTER_FONT = `${RASTER_FONT_SIZE}px sans-serif`;
/** The extent of a rasterized line above and below its baseline, in font sizes. */
const ASCENT = 1;
const DESCENT = 0.375;

function createRasterContext(width, height) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  context.font = RASTER_FONT;
  return context;
}

/**
 * Resolves to the text functions for one PDF. Helvetica encodes Windows-1252 only, so a line with
 * any other character is drawn as an image in the phone's own fonts, which cover every script.
 */
export async function createTypesetter(output) {
  const font = await output.embedFont(StandardFonts.Helvetica);
  const encodableCodePoints = new Set(font.getCharacterSet());
  const measuringContext = createRasterContext(1, 1);
  const isEncodable = (text) =>
    Array.from(text).every((character) => encodableCodePoints.has(character.codePointAt(0)));

  function measureText(text, size) {
    if (isEncodable(text)) return font.widthOfTextAtSize(text, size);
    return (measuringContext.measureText(text).width * size) / RASTER_FONT_SIZE;
  }

  /** Returns text as one line, shortened with an ellipsis when it is wider than maxWidth. */
  function truncateText(text, size, maxWidth) {
    const characters = Array.from(text.replace(/\s+/g, ' '));
    let line = characters.join('');
    while (characters.length > 0 && measureText(line, size) > maxWidth) {
      characters.pop();
      line = `${characters.join('').trimEnd()}…`;
    }
    return line;
  }

  async function rasterizeText(text, { red, green, blue }) {
    const context = createRasterContext(
      Math.ceil(measureText(text, RASTER_FONT_SIZE)) + 1,
      (ASCENT + DESCENT) * RASTER_FONT_SIZE,
    );
    context.fillStyle = `rgb(${red * 255}, ${green * 255}, ${blue * 255})`;
    context.fillText(text, 0, ASCENT * RASTER_FONT_SIZE);
    const blob = await context.canvas.convertToBlob({ type: 'image/png' });
    return output.embedPng(await blob.arrayBuffer());
  }

  /** Draws one line with its baseline starting at x, y. */
  async function drawText(page, text, { x, y, size, color }) {
    if (isEncodable(text)) {
      page.drawText(text, { x, y, size, color, font });
      return;
    }
    const image = await rasterizeText(text, color);
    page.drawImage(image, { x, y: y - DESCENT * size, ...image.scale(size / RASTER_FONT_SIZE) });
  }

  return { measureText, truncateText, drawText };
}
