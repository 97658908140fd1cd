import { AppError } from '../../lib/AppError';
import { formatDate } from '../../lib/formatDate';
import { planQuoteRates } from '../../lib/quotes/planQuoteRates';
import { addLineItems, applyLineRates, updateLineItem } from '../estimate/commands';
import { readSnapshot } from '../records';
import { listScopeLines } from './selectors';

const LUMP_SUM_UNIT = 'LS';
/** A subcontract price covers the whole line, so the user's own rates would count it twice. */
const NO_OWN_RATES = { laborRate: 0, materialRate: 0, equipmentRate: 0, productionPerHour: null };

/**
 * A project command. Prices the scope's lines from reply, as costType 'material' or 'subcontract'.
 * A lump sum is divided among the lines, or becomes a new line when none has a quantity.
 */
export function applyQuoteToEstimate(draft, { reply, vendorName, scope, costType }) {
  const { isLumpSum, lineRates } = planQuoteRates(
    reply,
    listScopeLines(readSnapshot(draft), scope.code),
    costType,
  );
  const source = {
    kind: 'quote',
    label: [vendorName, reply.sourceRef, formatDate(reply.receivedAt)].filter(Boolean).join(', '),
    referenceId: reply.id,
    ...(isLumpSum && { originalRate: reply.price, originalUnit: LUMP_SUM_UNIT }),
  };
  const applyRate = (lineItemId, rate) =>
    applyLineRates(draft, { lineItemId, rates: { [`${costType}Rate`]: rate }, source });

  if (lineRates.length === 0) {
    if (!isLumpSum)
      throw new AppError(
        'quoteHasNoRates',
        `reply ${reply.id} prices no line of scope ${scope.code}`,
      );
    const [lineItemId] = addLineItems(draft, {
      lines: [{ description: scope.name, unit: LUMP_SUM_UNIT, scopeCode: scope.code }],
    });
    applyRate(lineItemId, reply.price);
  }
  for (const { line, rate } of lineRates) {
    if (costType === 'subcontract')
      updateLineItem(draft, { lineItemId: line.id, changes: NO_OWN_RATES });
    applyRate(line.id, rate);
  }
}
