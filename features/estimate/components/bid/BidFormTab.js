import { useMemo, useState } from 'react';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { Fill, Row } from '../../../../components/Stack';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { SPACING } from '../../../../constants/theme';
import { useProject } from '../../../../contexts/useProject';
import { useStyles } from '../../../../contexts/useTheme';
import { formatLineQuantity, getScopeTitle } from '../../../../lib/estimate/lineLabels';
import { getBidForm } from '../../../../store/estimate/selectors';
import { listScopes } from '../../../../store/scopes/selectors';
import { useFocusedProject } from '../../hooks/useFocusedProject';
import { useMoney } from '../../hooks/useMoney';
import { LineTitle } from '../LineTitle';
import { createBand, ListBlock, RowList } from '../RowList';
import { BidFormSummary, DifferenceRows } from './BidFormSummary';
import { ROW_WARNINGS, UnitPriceSheet } from './UnitPriceSheet';

function listItems(bidForm, scopes, formatAmount) {
  const listRowItems = ({ rows }) => rows.map((row) => ({ type: 'row', key: row.line.id, row }));
  const listAlternateItems = (section) => {
    const scope = scopes.find(({ code }) => code === section.scopeCode);
    const differenceItems =
      Number(section.difference) === 0 ? [] : [{ type: 'difference', key: scope.id, section }];
    return [
      createBand(scope.id, getScopeTitle(scope), formatAmount(section.total)),
      ...listRowItems(section),
      ...differenceItems,
    ];
  };
  return [
    createBand('base', 'Base bid', formatAmount(bidForm.total)),
    ...listRowItems(bidForm),
    ...bidForm.alternates.flatMap(listAlternateItems),
  ];
}

function BidFormRow({ row, onPress }) {
  const styles = useStyles(createStyles);
  const { formatAmount, formatUnitRate } = useMoney();
  const { line } = row;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row align="flex-start">
        <Fill>
          <LineTitle line={line} />
        </Fill>
        <Text variant="bodyMedium" isNumeric>
          {formatAmount(row.extension)}
        </Text>
      </Row>
      <Row gap="xs" style={styles.details}>
        <Text
          variant="caption"
          color="muted"
          style={styles.price}
        >{`${formatLineQuantity(row.quantity, line.unit)} × ${formatUnitRate(row.unitPrice)}`}</Text>
        {line.paymentBasis === 'plan' && <Badge label="Plan quantity" />}
        {row.isOverridden && <Badge tone="info" label="Your price" />}
        {row.isBalancing && <Badge tone="info" label="Takes the difference" />}
        {row.warning && <Badge tone="warning" label={ROW_WARNINGS[row.warning].label} />}
      </Row>
    </Touchable>
  );
}

export function BidFormTab({ estimate, totals }) {
  const bidForm = useFocusedProject(getBidForm);
  const scopes = useProject(listScopes);
  const { formatAmount } = useMoney();
  const [editedLineId, setEditedLineId] = useState(null);
  const items = useMemo(
    () => listItems(bidForm, scopes, formatAmount),
    [bidForm, scopes, formatAmount],
  );
  const editedRow = editedLineId && items.find(({ key }) => key === editedLineId)?.row;

  if (totals.scopeTotals.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title="No bid items yet"
        message="Add and price lines first. Their unit prices appear here, with the markups spread in."
      />
    );
  }

  const renderRow = ({ type, row, section }) =>
    type === 'row' ? (
      <BidFormRow row={row} onPress={() => setEditedLineId(row.line.id)} />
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
        items={items}
        renderRow={renderRow}
        header={
          <ListBlock>
            <BidFormSummary estimate={estimate} bidForm={bidForm} />
          </ListBlock>
        }
      />
      {editedRow && <UnitPriceSheet row={editedRow} onClose={() => setEditedLineId(null)} />}
    </>
  );
}

const createStyles = (colors) => ({
  row: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  details: { flexWrap: 'wrap', minHeight: 20 },
  price: { flexGrow: 1, flexShrink: 1 },
});
