import Big from 'big.js';
import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { parseName } from '../../lib/parseName';
import { toCents } from '../../lib/pricing/cents';
import { MAX_RATE_DECIMALS } from '../../lib/units/formatMoney';
import { editEstimate, updateLineItem } from './commands';

const HOURS_IN_DAY = 24;

/** Adds an itemized indirect cost, or replaces the one with id. */
export function saveIndirectCost(draft, { id = createId(), name, amount }) {
  const { indirectCosts } = editEstimate(draft);
  const index = indirectCosts.findIndex((cost) => cost.id === id);
  indirectCosts[index === -1 ? indirectCosts.length : index] = {
    id,
    name: parseName(name),
    amount: toCents(amount) / 100,
  };
}

export function removeIndirectCost(draft, { id }) {
  const estimate = editEstimate(draft);
  estimate.indirectCosts = estimate.indirectCosts.filter((cost) => cost.id !== id);
}

export function setHoursPerDay(draft, { hoursPerDay }) {
  if (!(hoursPerDay > 0 && hoursPerDay <= HOURS_IN_DAY)) {
    throw new AppError(
      'invalidHoursPerDay',
      `hoursPerDay ${hoursPerDay} is outside (0, ${HOURS_IN_DAY}]`,
    );
  }
  editEstimate(draft).hoursPerDay = hoursPerDay;
}

/** unitPrice is null to use the computed price. An overridden line stops balancing the bid form. */
export function overrideUnitPrice(draft, { lineItemId, unitPrice }) {
  const estimate = editEstimate(draft);
  if (unitPrice !== null && estimate.balancingLineId === lineItemId)
    estimate.balancingLineId = null;
  const unitPriceOverride =
    unitPrice === null
      ? null
      : new Big(unitPrice).round(MAX_RATE_DECIMALS, Big.roundHalfUp).toNumber();
  updateLineItem(draft, { lineItemId, changes: { unitPriceOverride } });
}

/** Makes a lump-sum line absorb the bid form's difference. lineItemId is null to stop. */
export function setBalancingLine(draft, { lineItemId }) {
  if (lineItemId !== null)
    updateLineItem(draft, { lineItemId, changes: { unitPriceOverride: null } });
  editEstimate(draft).balancingLineId = lineItemId;
}

export function addExternalDocRef(draft, { reference }) {
  const text = reference.trim();
  const { externalDocRefs } = editEstimate(draft);
  if (text === '') throw new AppError('externalDocRequired', 'reference is blank');
  if (externalDocRefs.includes(text))
    throw new AppError('externalDocListed', `externalDocRefs has "${text}"`);
  externalDocRefs.push(text);
}

export function removeExternalDocRef(draft, { reference }) {
  const estimate = editEstimate(draft);
  estimate.externalDocRefs = estimate.externalDocRefs.filter((text) => text !== reference);
}
