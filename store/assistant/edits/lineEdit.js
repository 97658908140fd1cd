import { formatLineQuantity } from '../../../lib/estimate/lineLabels';
import { RATE_FIELDS } from '../../../lib/pricing/priceLine';
import { formatMoney, formatRate } from '../../../lib/units/formatMoney';
import { formatNumber } from '../../../lib/units/formatNumber';
import { editEstimate, updateLineItem } from '../../estimate/commands';
import { setTypedQuantity } from '../../estimate/quantityCommands';
import { getEstimateTotals } from '../../estimate/selectors';
import { getRecord } from '../../records';
import { compareTexts } from './summaryRows';
import { getActiveRecord, pickFields } from './targets';

const EDITED_FIELDS = ['description', ...RATE_FIELDS, 'wastePct', 'productionPerHour'];
const QUANTITY_MODE_LABELS = { takeoff: 'Takeoffs', typed: 'Typed', lumpSum: 'Lump sum' };

function formatFields(project, lineItemId, currency) {
  const line = project.lineItems[lineItemId];
  return {
    Description: line.description,
    Quantity: line.takeoffQty === null ? null : formatLineQuantity(line.takeoffQty, line.unit),
    'Quantity from': QUANTITY_MODE_LABELS[line.quantityMode],
    Labor: `${formatRate(line.laborRate, currency)} per ${line.productionPerHour ? 'hour' : line.unit}`,
    Material: formatRate(line.materialRate, currency),
    Equipment: formatRate(line.equipmentRate, currency),
    Subcontract: formatRate(line.subcontractRate, currency),
    Waste: `${formatNumber(line.wastePct)}%`,
    Production:
      line.productionPerHour && `${formatLineQuantity(line.productionPerHour, line.unit)} per hour`,
    'Line total': formatMoney(line.total, currency),
    'Bid total': formatMoney(getEstimateTotals(project).bidTotal, currency),
  };
}

export const lineUpdate = {
  targetField: 'lineItemId',
  readState: (project, { lineItemId }) => getActiveRecord(project, 'lineItems', lineItemId),

  apply(draft, input) {
    const { lineItemId, takeoffQty } = input;
    updateLineItem(draft, { lineItemId, changes: pickFields(input, EDITED_FIELDS) });
    if (takeoffQty !== undefined) setTypedQuantity(draft, { lineItemId, quantity: takeoffQty });
    return [];
  },

  revert(draft, { lineItemId }, stateBefore) {
    Object.assign(getRecord(draft, 'lineItems', lineItemId), stateBefore, { id: lineItemId });
    editEstimate(draft);
  },

  describe: ({ before, after, input: { lineItemId }, settings: { currency } }) => ({
    title: `Edit line: ${before.lineItems[lineItemId].description}`,
    location: 'Estimate',
    rows: compareTexts(
      formatFields(before, lineItemId, currency),
      formatFields(after, lineItemId, currency),
    ),
  }),
};
