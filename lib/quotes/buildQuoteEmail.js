import { format, parseISO } from 'date-fns';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { getCostedQuantity } from '../pricing/priceLine';
import { formatNumber } from '../units/formatNumber';

export const MAX_EMAIL_BODY_LENGTH = 50_000;

/** A line break in a header would start another header. */
export function toHeaderText(text) {
  return text.replace(/\s+/g, ' ').trim().slice(0, MAX_NAME_LENGTH);
}

function describeLine(line) {
  const quantity = getCostedQuantity(line);
  const itemPrefix = line.itemNumber ? `Item ${line.itemNumber}, ` : '';
  return `- ${itemPrefix}${line.description}: ${quantity ? `${formatNumber(quantity)} ${line.unit}` : 'quantity to be confirmed'}`;
}

/** Returns { subject, body } for a request. It reads only each line's item number, description, quantity and unit. */
export function buildQuoteEmail({ request, vendorName, lines, company }) {
  const { projectName, scopeName, followUpAt } = request;
  const deadline = followUpAt ? ` by ${format(parseISO(followUpAt), 'MMMM d')}` : '';
  const paragraphs = [
    `Hello ${vendorName},`,
    `We are bidding ${projectName} and would like your quote for ${scopeName}${lines.length > 0 ? ':' : '.'}`,
    lines.map(describeLine).join('\n'),
    `Please send your unit prices${deadline}, and note any exclusions, freight, tax and lead time. Quantities are our estimate; check them against the plans.`,
    ['Thank you,', company.name, company.phone].filter(Boolean).join('\n'),
  ];
  return {
    subject: toHeaderText(`Quote request: ${scopeName}, ${projectName}`),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}

/** Returns a mailto: URL (RFC 6068). to may be null. */
export function buildMailtoUrl({ to, subject, body }) {
  const recipient = encodeURIComponent(to ?? '').replace('%40', '@');
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(toHeaderText(subject))}&body=${encodedBody}`;
}
