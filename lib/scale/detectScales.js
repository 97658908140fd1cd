import { parseLength } from '../units/parseLength';
import { formatScale } from './formatScale';
import { findStandardScale, PIXELS_PER_PAPER_FOOT } from './standardScales';

const INCHES = `(?:\\d+[ -])?\\d+/\\d+|\\d*\\.?\\d+`;
const IMPERIAL_SCALE = new RegExp(
  `(?:^|[^\\w/.-])(${INCHES}) ?" ?= ?(\\d[\\d,]*(?:\\.\\d+)? ?'(?: ?-? ?\\d+ ?")?)`,
  'g',
);
const RATIO_SCALE = /(?:^|[^\w:./])1 ?: ?(\d{1,2},\d{3}|\d+)(?![\d:.]\d|\w)/g;
const SCALE_WORD = /\bscales?\b/i;
const SLOPE_WORD = /\b(slopes?|pitch|ramp|fall|batter|grade|max|min)\b/i;
const VERTICAL_WORD = '(?:\\bVERT(?:ICAL)?\\b\\.?|\\bV\\b)';
const ANY_SCALE = `(?:1 ?" ?= ?\\d+ ?'|1 ?: ?\\d+)`;
const VERTICAL_SCALE = new RegExp(
  `${VERTICAL_WORD}(?: SCALE)?:? ?${ANY_SCALE}|${ANY_SCALE} ?\\(?${VERTICAL_WORD}\\)?$`,
  'i',
);
/** A ratio alone on a line is a scale only from here up: 1:2 to 1:12 are usually slopes. */
const MIN_BARE_RATIO = 20;

/** Rewrites typographic quotes, fractions and unit words as ASCII feet and inch marks. */
export function normalizeDrawingText(text) {
  return text
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[–—−]/g, '-')
    .replace(/[“”″]|['‘’′]{2}|\binch(es)?\b|\bin\b\.?(?= ?=)/gi, '"')
    .replace(/[‘’′]|\b(feet|foot|ft)\b/gi, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function computeImperialScale(inchesText, lengthText) {
  const computeScale = (text) =>
    parseLength(lengthText, 'ft') / (parseLength(text, 'in') * PIXELS_PER_PAPER_FOOT);
  const scaleFtPerPx = computeScale(inchesText);
  // In `3 1/8" = 1'-0"` the 3 is the view's number, since no such scale exists.
  const fractionText = inchesText.match(/^\d+[ -](.+)$/)?.[1];
  return fractionText && !findStandardScale(scaleFtPerPx)
    ? computeScale(fractionText)
    : scaleFtPerPx;
}

function listImperialScales(text) {
  return [...text.matchAll(IMPERIAL_SCALE)].flatMap(([, inchesText, lengthText]) => {
    try {
      return [computeImperialScale(inchesText, lengthText)];
    } catch (error) {
      if (error.name === 'AppError') return [];
      throw error;
    }
  });
}

function listRatioScales(text) {
  const ratios = [...text.matchAll(RATIO_SCALE)].map(([, digits]) =>
    Number(digits.replace(',', '')),
  );
  const isBare =
    /^1 ?: ?[\d,]+( ?@ ?A\d)?$/.test(text) &&
    ratios[0] >= MIN_BARE_RATIO &&
    findStandardScale(ratios[0] / PIXELS_PER_PAPER_FOOT);
  return isBare || SCALE_WORD.test(text)
    ? ratios.map((ratio) => ratio / PIXELS_PER_PAPER_FOOT)
    : [];
}

/** Returns the feet per sheet pixel of each scale that one line of text states. */
export function parsePrintedScales(lineText) {
  if (!/[=:]/.test(lineText)) return [];
  // A profile's exaggerated vertical scale does not measure lengths.
  const text = normalizeDrawingText(lineText).replace(VERTICAL_SCALE, '');
  if (SLOPE_WORD.test(text) && !SCALE_WORD.test(text)) return [];
  return [...listImperialScales(text), ...listRatioScales(text)]
    .filter((scaleFtPerPx) => Number.isFinite(scaleFtPerPx) && scaleFtPerPx > 0)
    .map((scaleFtPerPx) => findStandardScale(scaleFtPerPx)?.scaleFtPerPx ?? scaleFtPerPx);
}

/** Returns one { label, scaleFtPerPx } for each distinct scale printed in textItems. */
export function detectScales(textItems) {
  const scales = new Set(textItems.flatMap(({ text }) => parsePrintedScales(text)));
  return [...scales].map((scaleFtPerPx) => ({
    label: formatScale({ scaleFtPerPx }),
    scaleFtPerPx,
  }));
}
