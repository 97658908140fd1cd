import { formatNumber } from './formatNumber';

export const CURRENCY_SYMBOLS = { USD: '$', CAD: '$', AUD: '$', NZD: '$', EUR: '€', GBP: '£' };
export const MAX_RATE_DECIMALS = 5;

/** Formats amount (a number, decimal string or Big) as "$1,234.50". */
export function formatMoney(amount, currency = 'USD', maxDecimals = 2) {
  const digits = formatNumber(amount, { minDecimals: 2, maxDecimals });
  return digits.replace(/^−?/, (sign) => `${sign}${CURRENCY_SYMBOLS[currency]}`);
}

/** Formats a unit rate, which keeps up to five decimals. */
export function formatRate(rate, currency) {
  return formatMoney(rate, currency, MAX_RATE_DECIMALS);
}
