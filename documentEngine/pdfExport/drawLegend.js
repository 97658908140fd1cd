import { lightTheme } from '../../constants/theme';
import { parseHexColor } from './paths';

// Sizes are in PDF points at a sizeFactor of 1.
const MARGIN = 28;
const HEADER_HEIGHT = 44;
const ROW_HEIGHT = 22;
const COLUMN_WIDTH = 340;
const COLUMN_GAP = 32;
const SWATCH_SIZE = 11;
const FONT_SIZE = 12;
const TITLE_FONT_SIZE = 17;
const TEXT_COLOR = parseHexColor(lightTheme.colors.text);
const MUTED_COLOR = parseHexColor(lightTheme.colors.secondary);

function countRowsPerColumn(legend, pageWidth, sizeFactor) {
  const columnCount = Math.max(
    1,
    Math.floor((pageWidth / sizeFactor - 2 * MARGIN + COLUMN_GAP) / (COLUMN_WIDTH + COLUMN_GAP)),
  );
  return Math.ceil(legend.rows.length / columnCount);
}

/** Returns the height of the strip that the legend takes below the drawing. */
export function measureLegendHeight(legend, pageWidth, sizeFactor) {
  return (
    (2 * MARGIN + HEADER_HEIGHT + countRowsPerColumn(legend, pageWidth, sizeFactor) * ROW_HEIGHT) *
    sizeFactor
  );
}

/** Draws legend between the bottom of the page and context.bottom. */
export async function drawLegend({ page, sizeFactor, typesetter, bottom }, legend) {
  const toPage = (left, top) => ({ x: left * sizeFactor, y: bottom - top * sizeFactor });
  const measureText = (text) => typesetter.measureText(text, FONT_SIZE);

  function drawLine(
    text,
    [left, baseline],
    { maxWidth, fontSize = FONT_SIZE, color = TEXT_COLOR },
  ) {
    const line = typesetter.truncateText(text, fontSize, maxWidth);
    return typesetter.drawText(page, line, {
      ...toPage(left, baseline),
      size: fontSize * sizeFactor,
      color,
    });
  }

  const pageWidth = page.getWidth();
  const maxWidth = pageWidth / sizeFactor - 2 * MARGIN;
  page.drawLine({
    start: { x: 0, y: bottom },
    end: { x: pageWidth, y: bottom },
    thickness: sizeFactor,
    color: MUTED_COLOR,
  });
  await drawLine(legend.title, [MARGIN, MARGIN + FONT_SIZE], {
    maxWidth,
    fontSize: TITLE_FONT_SIZE,
  });
  await drawLine(legend.subtitle, [MARGIN, MARGIN + FONT_SIZE + 19], {
    maxWidth,
    color: MUTED_COLOR,
  });

  const rowsPerColumn = countRowsPerColumn(legend, pageWidth, sizeFactor);
  for (const [index, { color, name, quantity }] of legend.rows.entries()) {
    const left = MARGIN + Math.floor(index / rowsPerColumn) * (COLUMN_WIDTH + COLUMN_GAP);
    const baseline = MARGIN + HEADER_HEIGHT + ((index % rowsPerColumn) + 1) * ROW_HEIGHT - 6;
    const swatchSize = SWATCH_SIZE * sizeFactor;
    page.drawRectangle({
      ...toPage(left, baseline + 1),
      width: swatchSize,
      height: swatchSize,
      color: parseHexColor(color),
    });
    await drawLine(name, [left + SWATCH_SIZE + 7, baseline], {
      maxWidth: COLUMN_WIDTH - measureText(quantity) - 4 * SWATCH_SIZE,
    });
    await drawLine(quantity, [left + COLUMN_WIDTH - measureText(quantity), baseline], { maxWidth });
  }
}
