import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { ActionMenu } from '../../../../components/ActionMenu';
import { Banner } from '../../../../components/Banner';
import { Divider } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { SearchField } from '../../../../components/SearchField';
import { Fill, Row, Stack } from '../../../../components/Stack';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { ValueRow } from '../../../../components/ValueRow';
import { SPACING, TOUCH_TARGET } from '../../../../constants/theme';
import { useFocusedProject } from '../../../../contexts/useFocusedProject';
import { useProject } from '../../../../contexts/useProject';
import { useIsShortLayout } from '../../../../contexts/useTheme';
import { toCents } from '../../../../lib/pricing/cents';
import { formatCount, formatNumber } from '../../../../lib/units/formatNumber';
import { getTakeoffStatus } from '../../../../store/estimate/evidence';
import { listLineSections } from '../../../../store/estimate/selectors';
import { useMoney } from '../../hooks/useMoney';
import { searchLines } from '../../searchLines';
import { LineMenu } from '../LineMenu';
import { ListNote, RowList } from '../RowList';
import { TableTitles, useIsTableLayout } from '../TableColumns';
import { COST_COLUMNS, TOTAL_COLUMN } from './costColumns';
import { LineRow } from './LineRow';
import { listAddActions } from './listAddActions';
import { ScopeBand, ScopeSheet } from './ScopeBand';
import { StartEstimate } from './StartEstimate';

const MIN_ITEM_COUNT_FOR_SEARCH = 15;
const TOOLBAR = { paddingLeft: SPACING.gutter, paddingVertical: SPACING.sm };
const TOTALS = {
  width: '100%',
  maxWidth: 440,
  alignSelf: 'flex-end',
  padding: SPACING.gutter,
  paddingRight: TOUCH_TARGET,
};

function listItems(sections, scopeTotals, query) {
  const costsByScope = new Map(
    scopeTotals.map(({ scopeCode, directCost }) => [scopeCode, directCost]),
  );
  return sections.flatMap(({ scopeCode, scope, lines }) => {
    const matches = searchLines(lines, query);
    if (matches.length === 0) return [];
    return [
      {
        type: 'scope',
        key: `scope ${scope?.id}`,
        scope,
        directCost: costsByScope.get(scopeCode) ?? 0,
      },
      ...matches.map((line) => ({ type: 'line', key: line.id, line })),
    ];
  });
}

function TakeoffBanner({ status: { quantityChanges, unusedEvidence } }) {
  const navigation = useNavigation();
  if (quantityChanges.length > 0) {
    return (
      <Banner
        message={`Takeoffs changed for ${formatCount(quantityChanges.length, 'line')}`}
        actionLabel="Refresh"
        onAction={() => navigation.navigate('RefreshQuantities')}
      />
    );
  }
  if (unusedEvidence.length === 0) return null;
  return (
    <Banner
      message={`${formatCount(unusedEvidence.length, 'takeoff')} not in the estimate`}
      actionLabel="Review"
      onAction={() => navigation.navigate('AddTakeoffLines')}
    />
  );
}

function TotalsFooter({ estimate, totals }) {
  const { formatAmount } = useMoney();
  const otherMarkups =
    (toCents(totals.bidTotal) - toCents(totals.directCost) - toCents(totals.indirect)) / 100;
  const hasAlternates = totals.alternates.length > 0;
  return (
    <Stack gap="sm" style={TOTALS}>
      <ValueRow
        label={hasAlternates ? 'Base bid direct cost' : 'Direct cost'}
        value={formatAmount(totals.directCost)}
      />
      <ValueRow
        label={`Indirect · ${formatNumber(estimate.indirectPct)}%`}
        value={formatAmount(totals.indirect)}
      />
      {otherMarkups !== 0 && <ValueRow label="Other markups" value={formatAmount(otherMarkups)} />}
      <ValueRow isTotal label="Total with markups" value={formatAmount(totals.bidTotal)} />
    </Stack>
  );
}

export function LinesTab({ estimate, totals }) {
  const navigation = useNavigation();
  const isTable = useIsTableLayout();
  const isShort = useIsShortLayout();
  const sections = useProject(listLineSections);
  const takeoffStatus = getTakeoffStatus(useFocusedProject());
  const [query, setQuery] = useState('');
  const [editedLineId, setEditedLineId] = useState(null);
  const [editedScopeId, setEditedScopeId] = useState(null);
  const [menuLine, setMenuLine] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const items = useMemo(
    () => listItems(sections, totals.scopeTotals, query),
    [sections, totals, query],
  );

  const toggleEditing = useCallback((lineItemId) => {
    if (commitPendingFields())
      setEditedLineId((currentId) => (currentId === lineItemId ? null : lineItemId));
  }, []);

  if (sections.length === 0) return <StartEstimate />;

  const renderRow = ({ type, line, scope, directCost }) =>
    type === 'scope' ? (
      <ScopeBand scope={scope} directCost={directCost} onEdit={setEditedScopeId} />
    ) : (
      <LineRow
        line={line}
        isTable={isTable}
        isChangedByAddendum={takeoffStatus.addendumLineIds.has(line.id)}
        isEditing={line.id === editedLineId}
        onToggleEditing={toggleEditing}
        onOpenMenu={setMenuLine}
      />
    );
  const openAddMenu = () => commitPendingFields() && setIsAdding(true);
  // A long list offers Add beside its search field, and a short one after its last line.
  const hasToolbar = query !== '' || items.length >= MIN_ITEM_COUNT_FOR_SEARCH;
  const header = (
    <>
      <TakeoffBanner status={takeoffStatus} />
      {hasToolbar && (
        <Row gap="xs" style={TOOLBAR}>
          <Fill>
            <SearchField placeholder="Search lines" value={query} onChangeText={setQuery} />
          </Fill>
          <IconButton icon="add" color="accent" label="Add lines" onPress={openAddMenu} />
        </Row>
      )}
      {isTable && (
        <TableTitles columns={[...COST_COLUMNS, TOTAL_COLUMN]} endPadding={TOUCH_TARGET} />
      )}
    </>
  );
  const footer = (
    <>
      {!hasToolbar && (
        <>
          <ListRow icon="add" color="accent" title="Add lines" onPress={openAddMenu} />
          <Divider />
        </>
      )}
      <TotalsFooter estimate={estimate} totals={totals} />
    </>
  );
  const isHeaderPinned = isTable && !isShort;

  return (
    <>
      {isHeaderPinned && header}
      <RowList
        isTable
        items={items}
        renderRow={renderRow}
        header={isHeaderPinned ? null : header}
        footer={items.length === 0 ? <ListNote>No line matches your search.</ListNote> : footer}
      />
      {isAdding && (
        <ActionMenu
          title="Add to the estimate"
          actions={listAddActions(navigation)}
          onClose={() => setIsAdding(false)}
        />
      )}
      {menuLine && <LineMenu line={menuLine} onClose={() => setMenuLine(null)} />}
      {editedScopeId && (
        <ScopeSheet scopeId={editedScopeId} onClose={() => setEditedScopeId(null)} />
      )}
    </>
  );
}
