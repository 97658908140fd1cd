import Big from 'big.js';

/** Rounds value half up to maxDecimals, pads it to minDecimals and groups its thousands. */
export function formatNumber(value, { minDecimals = 0, maxDecimals = 2 } = {}) {
  const rounded = new Big(value).round(maxDecimals, Big.roundHalfUp);
  const [integerDigits, decimalDigits = ''] = rounded.abs().toFixed().split('.');
  const grouped = integerDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  const decimals = decimalDigits.padEnd(minDecimals, '0');
  return `${rounded.lt(0) ? '−' : ''}${grouped}${decimals && `.${decimals}`}`;
}

/** "1 sheet", "2,000 sheets". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
