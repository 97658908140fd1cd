import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '../../../../components/Badge';
import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Fill, Row, Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { FORM_MAX_WIDTH, SPACING } from '../../../../constants/theme';
import { useStyles } from '../../../../contexts/useTheme';
import {
  compareOwnerQuantity,
  formatOwnerDifference,
} from '../../../../lib/estimate/compareOwnerQuantity';
import { formatLineQuantity } from '../../../../lib/estimate/lineLabels';
import { isCostedOnOwnerQuantity } from '../../../../lib/pricing/priceLine';
import { isLineAwaitingReview, isLineUnpriced } from '../../../../store/estimate/selectors';
import { useMoney } from '../../hooks/useMoney';
import { isSingleLumpSum } from '../../isSingleLumpSum';
import { LineQuantityFields } from '../LineQuantityFields';
import { LineTitle } from '../LineTitle';
import { TableCell } from '../TableColumns';
import { COST_COLUMNS, TOTAL_COLUMN } from './costColumns';

function describeQuantities(line) {
  const { quantityMode, takeoffQty, ownerQty, unit } = line;
  if (isSingleLumpSum(line)) return 'Lump sum';
  if (takeoffQty === null)
    return ownerQty === null ? 'No quantity' : `Owner ${formatLineQuantity(ownerQty, unit)}`;
  const takeoffText = `${quantityMode === 'takeoff' ? 'Takeoff' : 'Typed'} ${formatLineQuantity(takeoffQty, unit)}`;
  if (ownerQty === null) return takeoffText;
  const basisNote = isCostedOnOwnerQuantity(line) && ownerQty !== takeoffQty ? ' (costed)' : '';
  return `${takeoffText} · Owner ${formatLineQuantity(ownerQty)}${basisNote}`;
}

function getDifferenceTone({ difference, isFlagged }) {
  if (isFlagged) return 'warning';
  return difference === 0 ? 'success' : 'neutral';
}

function LineBadges({ line, isChangedByAddendum }) {
  const comparison = line.quantityMode === 'lumpSum' ? null : compareOwnerQuantity(line);
  return (
    <>
      {isChangedByAddendum && <Badge tone="warning" label="Changed by addendum" />}
      {isLineAwaitingReview(line) && <Badge tone="warning" label="Needs review" />}
      {isLineUnpriced(line) && <Badge label="Unpriced" />}
      {comparison && (
        <Row gap="xs">
          {comparison.isFlagged && <Icon name="flag-outline" size={14} color="warning" />}
          <Badge tone={getDifferenceTone(comparison)} label={formatOwnerDifference(comparison)} />
        </Row>
      )}
    </>
  );
}

function CostCells({ line }) {
  const { formatAmount, formatUnitRate } = useMoney();
  return (
    <>
      {COST_COLUMNS.map((column) => (
        <TableCell key={column.title} column={column}>
          {column.formatCell(line, formatUnitRate)}
        </TableCell>
      ))}
      <TableCell column={TOTAL_COLUMN} variant="bodyMedium" color="text">
        {formatAmount(line.total)}
      </TableCell>
    </>
  );
}

/** One line of the estimate. While isEditing, its quantity fields show below it. */
export const LineRow = memo(function LineRow({
  line,
  isTable,
  isChangedByAddendum,
  isEditing,
  onToggleEditing,
  onOpenMenu,
}) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const { formatAmount } = useMoney();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          style={styles.content}
          onPress={() => navigation.navigate('LineEditor', { lineItemId: line.id })}
          onLongPress={() => onOpenMenu(line)}
        >
          <Row align="baseline">
            <Fill>
              <LineTitle line={line} />
            </Fill>
            {isTable ? (
              <CostCells line={line} />
            ) : (
              <Text variant="bodyMedium" isNumeric>
                {formatAmount(line.total)}
              </Text>
            )}
          </Row>
          <Row gap="xs" style={styles.details}>
            <Text variant="caption" color="muted" style={styles.quantities}>
              {describeQuantities(line)}
            </Text>
            <LineBadges line={line} isChangedByAddendum={isChangedByAddendum} />
          </Row>
        </Touchable>
        <IconButton
          icon={isEditing ? 'checkmark' : 'create-outline'}
          color={isEditing ? 'accent' : 'muted'}
          label={isEditing ? 'Done editing quantity' : `Edit quantity of ${line.description}`}
          onPress={() => onToggleEditing(line.id)}
        />
      </View>
      {isEditing && (
        <Stack style={styles.editor}>
          <LineQuantityFields key={line.id} line={line} autoFocus />
        </Stack>
      )}
    </View>
  );
});

const createStyles = (colors) => ({
  row: { backgroundColor: colors.surface },
  summary: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.gutter, paddingVertical: 10 },
  details: { flexWrap: 'wrap', justifyContent: 'flex-end', minHeight: 20 },
  quantities: { flexGrow: 1, flexShrink: 1 },
  editor: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
    maxWidth: FORM_MAX_WIDTH,
  },
});
