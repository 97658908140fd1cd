import { formatNumber } from '../../lib/units/formatNumber';

export const FIELD_LABELS = {
  description: 'Description',
  quantity: 'Quantity',
  unit: 'Unit',
  itemNumber: 'Item number',
  code: 'Code',
  section: 'Section',
};

function formatQuantityValue(quantity) {
  return quantity === null ? 'Blank' : formatNumber(quantity, { maxDecimals: 5 });
}

export function formatItemQuantity({ quantity, unit }) {
  return `${formatQuantityValue(quantity)} ${unit}`.trim();
}

export function formatItemReference({ itemNumber, code }) {
  return [itemNumber && `Item ${itemNumber}`, code].filter(Boolean).join(' · ');
}

/** One line for each changed field, as in "Quantity: 400 → 410". */
export function describeChanges({ item, entry, fields }) {
  const formatValue = (source, field) =>
    field === 'quantity' ? formatQuantityValue(source.quantity) : source[field] || 'None';
  return fields
    .map(
      (field) =>
        `${FIELD_LABELS[field]}: ${formatValue(entry, field)} → ${formatValue(item, field)}`,
    )
    .join('\n');
}
