import { degrees, rgb } from 'pdf-lib';
import { computeDistance, interpolatePoint } from '../../lib/geometry/points';

export const SHEET_SIZE = [2592, 1728];

const toGray = (level) => rgb(level, level, level);

/** Draws on a pdf-lib page in sheet pixels, with y pointing down. */
export function createPen(page, fonts) {
  const toPdfPoint = ([x, y]) => ({ x, y: SHEET_SIZE[1] - y });

  function drawLine(start, end, { width = 1, gray = 0, dash } = {}) {
    page.drawLine({
      start: toPdfPoint(start),
      end: toPdfPoint(end),
      thickness: width,
      color: toGray(gray),
      dashArray: dash,
    });
  }

  function drawPath(svgPath, { width = 1, gray = 0, fill, dash } = {}) {
    page.drawSvgPath(svgPath, {
      ...toPdfPoint([0, 0]),
      borderWidth: width,
      borderColor: toGray(gray),
      borderDashArray: dash,
      color: fill === undefined ? undefined : toGray(fill),
    });
  }

  function drawBox([minX, minY, maxX, maxY], style) {
    drawPath(`M${minX} ${minY}H${maxX}V${maxY}H${minX}Z`, style);
  }

  function drawCircle(center, radius, { width = 1, fill = 1 } = {}) {
    page.drawCircle({
      ...toPdfPoint(center),
      size: radius,
      borderWidth: width,
      borderColor: toGray(0),
      color: toGray(fill),
    });
  }

  /** [x, y] is on the baseline. isVertical text reads upward. */
  function drawText(text, [x, y], { size = 12, isBold, isCentered, isVertical } = {}) {
    const font = isBold ? fonts.bold : fonts.regular;
    const offset = isCentered ? font.widthOfTextAtSize(text, size) / 2 : 0;
    const origin = isVertical ? [x, y + offset] : [x - offset, y];
    page.drawText(text, {
      ...toPdfPoint(origin),
      size,
      font,
      rotate: degrees(isVertical ? 90 : 0),
    });
  }

  /** A horizontal or vertical dimension line that overshoots its extension lines and ticks. */
  function drawDimension(start, end, label) {
    const isVertical = start[0] === end[0];
    const overshoot = 8 / computeDistance(start, end);
    drawLine(
      interpolatePoint(start, end, -overshoot),
      interpolatePoint(start, end, 1 + overshoot),
      { width: 0.5 },
    );
    for (const [x, y] of [start, end]) {
      drawLine(isVertical ? [x - 10, y] : [x, y - 10], isVertical ? [x + 26, y] : [x, y + 26], {
        width: 0.5,
      });
      drawLine([x - 5, y + 5], [x + 5, y - 5], { width: 1.6 });
    }
    const [middleX, middleY] = interpolatePoint(start, end, 0.5);
    drawText(label, isVertical ? [middleX - 5, middleY] : [middleX, middleY - 5], {
      isCentered: true,
      isVertical,
    });
  }

  function drawViewTitle(title, scaleText, [x, y]) {
    drawCircle([x + 22, y], 22);
    drawText('1', [x + 22, y + 7], { size: 20, isCentered: true });
    drawText(title, [x + 56, y - 7], { size: 24, isBold: true });
    drawLine([x + 44, y], [x + 520, y], { width: 2 });
    drawText(`SCALE: ${scaleText}`, [x + 56, y + 19], { size: 13 });
  }

  function drawNotes(heading, notes, [x, y]) {
    drawText(heading, [x, y], { size: 18, isBold: true });
    drawLine([x, y + 8], [x + 400, y + 8]);
    notes.forEach((note, index) =>
      drawText(`${index + 1}. ${note}`, [x, y + 34 + index * 22], { size: 11 }),
    );
  }

  return {
    drawLine,
    drawPath,
    drawBox,
    drawCircle,
    drawText,
    drawDimension,
    drawViewTitle,
    drawNotes,
  };
}
