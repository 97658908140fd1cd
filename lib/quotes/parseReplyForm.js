import { AppError } from '../AppError';
import { parseFields } from '../parseFields';
import { parseNumber } from '../units/parseNumber';
import { extendRateCents, sumCents } from './compareQuotes';

/** Returns null for blank text. */
function parseAmount(text = '') {
  if (text.trim() === '') return null;
  const amount = parseNumber(text);
  if (amount < 0) throw new AppError('quoteAmountNegative', `amount ${amount} < 0`);
  return amount;
}

/**
 * texts holds price, unitRate and a rate under each line's id. Returns { amounts, extendedPrice,
 * errors }, where amounts is a reply's { price, unitRate, lineRates }, or null when errors has a field.
 * A blank price is the sum of the extended rates.
 */
export function parseReplyForm(texts, excludedLineIds, lines) {
  const pricedLines = lines.filter(({ id }) => !excludedLineIds.includes(id));
  const fieldNames = ['price', 'unitRate', ...pricedLines.map(({ id }) => id)];
  const { values, errors } = parseFields(
    texts,
    Object.fromEntries(fieldNames.map((name) => [name, parseAmount])),
  );
  const ratedLines = pricedLines.filter(({ id }) => typeof values[id] === 'number');
  const extendedPrice =
    ratedLines.length > 0
      ? sumCents(ratedLines.map((line) => extendRateCents(line, values[line.id]))) / 100
      : null;
  const price = values.price ?? extendedPrice;
  if (price === null && !errors.price)
    errors.price = new AppError('quotePriceRequired', 'price and every rate are blank');
  if (Object.keys(errors).length > 0) return { amounts: null, extendedPrice, errors };

  const lineRates = lines
    .filter((line) => excludedLineIds.includes(line.id) || values[line.id] !== null)
    .map(({ id, description, unit }) => ({
      lineItemId: id,
      description,
      unit,
      rate: values[id] ?? null,
    }));
  const unitRate = lines.length === 1 ? (lineRates[0]?.rate ?? null) : values.unitRate;
  return { amounts: { price, unitRate, lineRates }, extendedPrice, errors };
}
