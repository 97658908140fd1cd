import { AppError } from '../AppError';
import { FEET_PER_UNIT } from './lengthUnits';
import { parseNumber } from './parseNumber';

const AMOUNT = '(?:\\d+[ -]+)?\\d+/\\d+|[\\d.,]+';
const STATION = /^(?:sta\.? ?)?(\d+)\+(\d{2,3}(?:\.\d+)?)(?: ?(ft|m))?$/;
const FEET_AND_INCHES = new RegExp(`^(${AMOUNT}) ?ft ?-? ?(${AMOUNT})(?: ?in)?$`);
const SINGLE_AMOUNT = new RegExp(`^(${AMOUNT}) ?(${Object.keys(FEET_PER_UNIT).join('|')})?$`);

function normalizeText(text) {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[–—−]/g, '-')
    .replace(/["“”″]|['‘’′]{2}|inch(es)?|in\./g, 'in')
    .replace(/['‘’′]|feet|foot|ft\.|lf/g, 'ft')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseAmount(amountText) {
  const fraction = amountText.match(/^(?:(\d+)[ -]+)?(\d+)\/(\d+)$/);
  if (!fraction) return parseNumber(amountText);
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + numerator / denominator;
}

function parseNormalizedLength(text, defaultUnit) {
  const station = text.match(STATION);
  if (station) {
    const [, stationDigits, offsetDigits, unit] = station;
    const isMetric = (unit ?? defaultUnit).endsWith('m');
    return Number(stationDigits + offsetDigits) * FEET_PER_UNIT[isMetric ? 'm' : 'ft'];
  }
  const feetAndInches = text.match(FEET_AND_INCHES);
  if (feetAndInches)
    return parseAmount(feetAndInches[1]) + parseAmount(feetAndInches[2]) * FEET_PER_UNIT.in;
  const single = text.match(SINGLE_AMOUNT);
  return single ? parseAmount(single[1]) * FEET_PER_UNIT[single[2] ?? defaultUnit] : NaN;
}

/** Returns text in feet. defaultUnit ('ft', 'in', 'm' or 'mm') applies to a bare number. */
export function parseLength(text, defaultUnit) {
  const feet = parseNormalizedLength(normalizeText(text), defaultUnit);
  if (!Number.isFinite(feet)) throw new AppError('invalidLength', `text "${text}" is not a length`);
  return feet;
}

/** Like parseLength, and accepts a leading minus sign, for elevations and offsets. */
export function parseSignedLength(text, defaultUnit) {
  const unsignedText = text.replace(/^\s*[-−]/, '');
  const feet = parseLength(unsignedText, defaultUnit);
  return unsignedText === text ? feet : 0 - feet;
}
