import { useWindowDimensions, View } from 'react-native';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { COST_COLORS, SPACING } from '../../../constants/theme';
import { useIsShortLayout } from '../../../contexts/useTheme';
import { useMoney } from '../hooks/useMoney';

/** In a lower window, the cost bar would leave too little room for the lines. */
const MIN_HEIGHT_FOR_COST_BAR = 640;

const SHORT_HEADER = { paddingRight: SPACING.gutter };
const HEADER = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs };
const BAR = { flexDirection: 'row', gap: 2 };
const LEGEND = { flexWrap: 'wrap', columnGap: SPACING.gutter, rowGap: 0 };

function listCostParts({ costs, directCost, bidTotal }) {
  return [
    { label: 'Labor', color: COST_COLORS.labor, amount: Number(costs.labor) },
    { label: 'Material', color: COST_COLORS.material, amount: Number(costs.material) },
    { label: 'Equipment', color: COST_COLORS.equipment, amount: Number(costs.equipment) },
    { label: 'Subs', color: COST_COLORS.subcontract, amount: Number(costs.subcontract) },
    { label: 'Markups', color: COST_COLORS.markups, amount: Number(bidTotal) - Number(directCost) },
  ].filter(({ amount }) => amount > 0);
}

function CostBar({ parts }) {
  const { formatAmount } = useMoney();
  const sum = parts.reduce((total, { amount }) => total + amount, 0);
  return (
    <Stack
      gap="xs"
      accessible
      role="img"
      aria-label={parts.map(({ label, amount }) => `${label} ${formatAmount(amount)}`).join(', ')}
    >
      <View style={BAR}>
        {parts.map(({ label, color, amount }) => (
          <View
            key={label}
            style={{
              flexGrow: (100 * amount) / sum,
              minWidth: 4,
              height: 8,
              borderRadius: 2,
              backgroundColor: color,
            }}
          />
        ))}
      </View>
      <Row style={LEGEND}>
        {parts.map(({ label, color }) => (
          <Row key={label} gap="xs">
            <ColorSwatch color={color} size={9} />
            <Text variant="small" color="muted">
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

/** The bid total, with children (the tabs) below it, or beside it in a short window. */
export function BidTotalHeader({ totals, children }) {
  const { formatAmount } = useMoney();
  const { height, fontScale } = useWindowDimensions();
  const isShort = useIsShortLayout();
  const label = (
    <Text variant="caption" color="muted">
      {totals.alternates.length > 0 ? 'Base bid total' : 'Bid total'}
    </Text>
  );
  const renderTotal = (variant) => (
    <Text testID="bid-total" variant={variant} isNumeric numberOfLines={1} adjustsFontSizeToFit>
      {formatAmount(totals.bidTotal)}
    </Text>
  );

  if (isShort) {
    return (
      <Row style={SHORT_HEADER}>
        <Fill>{children}</Fill>
        {label}
        {renderTotal('heading')}
      </Row>
    );
  }
  const parts = listCostParts(totals);
  return (
    <>
      <Stack gap="sm" style={HEADER}>
        <View>
          {label}
          {renderTotal('figure')}
        </View>
        {height / fontScale >= MIN_HEIGHT_FOR_COST_BAR && parts.length > 0 && (
          <CostBar parts={parts} />
        )}
      </Stack>
      {children}
    </>
  );
}
