import { useMemo } from 'react';
import { useSetting } from '../../../contexts/useSettings';
import { formatMoney, formatRate } from '../../../lib/units/formatMoney';

/** Returns formatters in the user's currency. formatChange adds a plus sign to an increase. */
export function useMoney() {
  const currency = useSetting('currency');
  return useMemo(
    () => ({
      formatAmount: (amount) => formatMoney(amount, currency),
      formatUnitRate: (rate) => formatRate(rate, currency),
      formatChange: (amount) => `${Number(amount) > 0 ? '+' : ''}${formatMoney(amount, currency)}`,
    }),
    [currency],
  );
}
