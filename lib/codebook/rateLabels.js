import { COST_TYPES } from '../pricing/priceLine';
import { formatRate } from '../units/formatMoney';

export const COST_TYPE_LABELS = {
  labor: 'Labor',
  material: 'Material',
  equipment: 'Equipment',
  subcontract: 'Subcontract',
};

export const COST_TYPE_OPTIONS = COST_TYPES.map((value) => ({
  value,
  label: COST_TYPE_LABELS[value],
}));

/** "$36.50 / LF". */
export function formatUnitRate(rate, unit, currency) {
  return [formatRate(rate, currency), unit].filter(Boolean).join(' / ');
}
