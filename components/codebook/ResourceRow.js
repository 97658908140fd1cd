import { View } from 'react-native';
import { useSetting } from '../../contexts/useSettings';
import { findAssemblyRates } from '../../lib/codebook/computeLineRates';
import { COST_TYPE_LABELS } from '../../lib/codebook/rateLabels';
import { computeUnitCost } from '../../lib/pricing/priceLine';
import { formatMoney, formatRate } from '../../lib/units/formatMoney';
import { formatCount, formatNumber } from '../../lib/units/formatNumber';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const PRICE = { alignItems: 'flex-end', maxWidth: '40%' };

function describeResource({ kind, code, costType, components, productionPerHour, unit }) {
  const details =
    kind === 'rate'
      ? [COST_TYPE_LABELS[costType] ?? 'No cost type']
      : [
          formatCount(components.length, 'rate'),
          productionPerHour && `${formatNumber(productionPerHour)} ${unit} per hour`,
        ];
  return [code, ...details].filter(Boolean).join(' · ');
}

function formatPrice(resource, currency) {
  if (resource.kind === 'rate')
    return resource.rate === null ? null : formatRate(resource.rate, currency);
  const rates = findAssemblyRates(resource);
  return rates && formatMoney(computeUnitCost(rates), currency);
}

/** A rate item or an assembly with its cost for one unit. note is a further line of the subtitle. */
export function ResourceRow({ resource, note, ...props }) {
  const price = formatPrice(resource, useSetting('currency'));
  return (
    <ListRow
      title={resource.description}
      subtitle={[describeResource(resource), note].filter(Boolean).join('\n')}
      trailing={
        <View style={PRICE}>
          {price ? (
            <Text variant="bodyMedium" isNumeric>
              {price}
            </Text>
          ) : (
            <Badge label="Unpriced" />
          )}
          {resource.unit !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              per {resource.unit}
            </Text>
          )}
        </View>
      }
      {...props}
    />
  );
}
