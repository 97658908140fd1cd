import { AppError } from '../AppError';

const POINT_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const COMMA_DECIMAL = /^\d*,\d+$/;
const POINT_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;

function parseUnsignedNumber(digits) {
  if (POINT_DECIMAL.test(digits)) return Number(digits);
  if (COMMA_GROUPED.test(digits)) return Number(digits.replace(/,/g, ''));
  if (COMMA_DECIMAL.test(digits) || POINT_GROUPED.test(digits)) {
    return Number(digits.replace(/\./g, '').replace(',', '.'));
  }
  return NaN;
}

/**
 * Parses a typed number, with an optional sign, currency symbol or percent sign.
 * A comma before exactly three digits groups thousands; any other comma is a decimal comma.
 */
export function parseNumber(text) {
  const signedDigits = text.replace(/[$€£%]/g, '').trim();
  const magnitude = parseUnsignedNumber(signedDigits.replace(/^[-−+]\s*/, ''));
  if (!Number.isFinite(magnitude))
    throw new AppError('invalidNumber', `text "${text}" is not a number`);
  return /^[-−]/.test(signedDigits) ? 0 - magnitude : magnitude;
}
