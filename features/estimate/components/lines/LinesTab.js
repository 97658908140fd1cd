import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionMenu } from '../../../../components/ActionMenu';
import { Banner } from '../../../../components/Banner';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../../components/FloatingButton';
import { SearchField } from '../../../../components/SearchField';
import { Stack } from '../../../../components/Stack';
import { commitPendingFields } from '../../../../components/useAutosaveText';
import { ValueRow } from '../../../../components/ValueRow';
import { SPACING, TOUCH_TARGET } from '../../../../constants/theme';
import { useProject } from '../../../../contexts/useProject';
import { useIsWideLayout } from '../../../../contexts/useTheme';
import { getLineNumber } from '../../../../lib/estimate/lineLabels';
import { toCents } from '../../../../lib/pricing/cents';
import { formatCount, formatNumber } from '../../../../lib/units/formatNumber';
import { getTakeoffStatus } from '../../../../store/estimate/evidence';
import { listLineSections } from '../../../../store/estimate/selectors';
import { useFocusedProject } from '../../hooks/useFocusedProject';
import { useMoney } from '../../hooks/useMoney';
import { LineMenu } from '../LineMenu';
import { ListNote, RowList } from '../RowList';
import { CostColumnTitles } from './CostColumns';
import { LineRow } from './LineRow';
import { listAddActions } from './listAddActions';
import { ScopeBand, ScopeSheet } from './ScopeBand';
import { StartEstimate } from './StartEstimate';

const MIN_ITEM_COUNT_FOR_SEARCH = 15;
const MIN_HEIGHT_FOR_PINNED_HEADER = 640;
const SEARCH = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm };
const TOTALS = {
  padding: SPACING.gutter,
  paddingRight: TOUCH_TARGET,
  paddingBottom: FLOATING_BUTTON_CLEARANCE,
};

function listItems(sections, scopeTotals, query) {
  const searchText = query.trim().toLowerCase();
  const isMatch = (line) =>
    `${getLineNumber(line)} ${line.code} ${line.description}`.toLowerCase().includes(searchText);
  const costsByScope = new Map(
    scopeTotals.map(({ scopeCode, directCost }) => [scopeCode, directCost]),
  );
  return sections.flatMap(({ scopeCode, scope, lines }) => {
    const matches = searchText === '' ? lines : lines.filter(isMatch);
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
  const isWide = useIsWideLayout();
  const { height } = useWindowDimensions();
  const sections = useProject(listLineSections);
  const takeoffStatus = useFocusedProject(getTakeoffStatus);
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
        isChangedByAddendum={takeoffStatus.addendumLineIds.has(line.id)}
        isEditing={line.id === editedLineId}
        onToggleEditing={toggleEditing}
        onOpenMenu={setMenuLine}
      />
    );
  const searchField = (query !== '' || items.length >= MIN_ITEM_COUNT_FOR_SEARCH) && (
    <View style={SEARCH}>
      <SearchField placeholder="Search lines" value={query} onChangeText={setQuery} />
    </View>
  );
  const header = (
    <>
      <TakeoffBanner status={takeoffStatus} />
      {searchField}
      {isWide && <CostColumnTitles />}
    </>
  );
  const isHeaderPinned = isWide && height >= MIN_HEIGHT_FOR_PINNED_HEADER;

  return (
    <>
      {isHeaderPinned && header}
      <RowList
        items={items}
        renderRow={renderRow}
        header={isHeaderPinned ? null : header}
        footer={
          items.length === 0 ? (
            <ListNote>No line matches your search.</ListNote>
          ) : (
            <TotalsFooter estimate={estimate} totals={totals} />
          )
        }
      />
      {editedLineId === null && <FloatingButton label="Add" onPress={() => setIsAdding(true)} />}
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
