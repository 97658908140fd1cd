import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Fill, Row, Stack } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { SPACING, TOUCH_TARGET } from '../../../../constants/theme';

import { useFocusedProject } from '../../../../contexts/useFocusedProject';
import { useStyles } from '../../../../contexts/useTheme';
import { formatLineQuantity, getScopeTitle } from '../../../../lib/estimate/lineLabels';
import { groupBidRows } from '../../../../lib/reports/groupBidRows';
import { getBidForm, listLineSections } from '../../../../store/estimate/selectors';
import { useMoney } from '../../hooks/useMoney';
import { LineTitle } from '../LineTitle';
import { createBand, ListBlock, RowList } from '../RowList';
import { TableCell, TableTitles, useIsTableLayout } from '../TableColumns';
import { BidFormSummary, DifferenceRows } from './BidFormSummary';
import { ROW_WARNINGS, UnitPriceSheet } from './UnitPriceSheet';

const COLUMNS = {
  quantity: { title: 'Quantity', width: 120 },
  unitPrice: { title: 'Unit price', width: 120 },
  amount: { title: 'Amount', width: 136 },
};

function listItems(bidForm, lineSections, formatAmount) {
  const listRowItems = ({ rows }) => rows.map((row) => ({ type: 'row', key: row.line.id, row }));
  const listAlternateItems = (section) => {
    const { scope } = lineSections.find(({ scopeCode }) => scopeCode === section.scopeCode);
    const differenceItems =
      Number(section.difference) === 0 ? [] : [{ type: 'difference', key: scope.id, section }];
    return [
      createBand(scope.id, getScopeTitle(scope), formatAmount(section.total)),
      ...listRowItems(section),
      ...differenceItems,
    ];
  };
  const baseGroups = groupBidRows(bidForm.rows, lineSections);
  const listBaseItems = (group) => [
    createBand(
      group.scope?.id,
      baseGroups.length > 1 ? group.title : 'Base bid',
      formatAmount(group.total),
    ),
    ...listRowItems(group),
  ];
  return [...baseGroups.flatMap(listBaseItems), ...bidForm.alternates.flatMap(listAlternateItems)];
}

function listBadges({ line, isOverridden, isBalancing, warning }) {
  return [
    line.paymentBasis === 'plan' && { label: 'Plan quantity' },
    isOverridden && { tone: 'info', label: 'Your price' },
    isBalancing && { tone: 'info', label: 'Takes the difference' },
    warning && { tone: 'warning', label: ROW_WARNINGS[warning].label },
  ].filter(Boolean);
}

function BidFormRow({ row, isTable, onPress }) {
  const styles = useStyles(createStyles);
  const { formatAmount, formatUnitRate } = useMoney();
  const quantityText = formatLineQuantity(row.quantity, row.line.unit);
  const priceText = formatUnitRate(row.unitPrice);
  const amountText = formatAmount(row.extension);
  const badges = listBadges(row).map((props) => <Badge key={props.label} {...props} />);
  const title = (
    <Fill>
      <LineTitle line={row.line} />
    </Fill>
  );

  if (isTable) {
    return (
      <Touchable style={styles.row} onPress={onPress}>
        <Row>
          {title}
          {badges.length > 0 && <Stack gap="xs">{badges}</Stack>}
          <TableCell column={COLUMNS.quantity} variant="body">
            {quantityText}
          </TableCell>
          <TableCell column={COLUMNS.unitPrice} variant="body" color="text">
            {priceText}
          </TableCell>
          <TableCell column={COLUMNS.amount} variant="bodyMedium" color="text">
            {amountText}
          </TableCell>
        </Row>
      </Touchable>
    );
  }
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row align="flex-start">
        {title}
        <Text variant="bodyMedium" isNumeric>
          {amountText}
        </Text>
      </Row>
      <Row gap="xs" style={styles.details}>
        <Text variant="caption" color="muted" style={styles.price}>
          {`${quantityText} × ${priceText}`}
        </Text>
        {badges}
      </Row>
    </Touchable>
  );
}

export function BidFormTab({ estimate, totals }) {
  const navigation = useNavigation();
  const isTable = useIsTableLayout();
  const project = useFocusedProject();
  const bidForm = getBidForm(project);
  const lineSections = listLineSections(project);
  const { formatAmount } = useMoney();
  const [editedLineId, setEditedLineId] = useState(null);
  const items = useMemo(
    () => listItems(bidForm, lineSections, formatAmount),
    [bidForm, lineSections, formatAmount],
  );
  const editedRow = editedLineId && items.find(({ key }) => key === editedLineId)?.row;

  if (totals.scopeTotals.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title="No bid items yet"
        message="Add and price lines first. Their unit prices appear here, with the markups spread in."
        actionLabel="Add lines"
        onAction={() => navigation.setParams({ tab: 'lines' })}
      />
    );
  }

  const renderRow = ({ type, row, section }) =>
    type === 'row' ? (
      <BidFormRow row={row} isTable={isTable} onPress={() => setEditedLineId(row.line.id)} />
    ) : (
      <ListBlock>
        <Card>
          <DifferenceRows section={section} totalLabel="Alternate total" />
        </Card>
      </ListBlock>
    );
  return (
    <>
      <RowList
        isTable
        items={items}
        renderRow={renderRow}
        header={
          <>
            <ListBlock>
              <BidFormSummary estimate={estimate} bidForm={bidForm} isSideBySide={isTable} />
            </ListBlock>
            {isTable && (
              <TableTitles columns={Object.values(COLUMNS)} endPadding={SPACING.gutter} />
            )}
          </>
        }
      />
      {editedRow && <UnitPriceSheet row={editedRow} onClose={() => setEditedLineId(null)} />}
    </>
  );
}

const createStyles = (colors) => ({
  row: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  details: { flexWrap: 'wrap', minHeight: 20 },
  price: { flexGrow: 1, flexShrink: 1 },
});
