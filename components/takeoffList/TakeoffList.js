import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { SPACING } from '../../constants/theme';
import { useFocusedProject } from '../../contexts/useFocusedProject';
import { useSetting } from '../../contexts/useSettings';
import { formatTotals } from '../../lib/takeoff/legend';
import { findOverlaps } from '../../store/measurements/findOverlaps';
import { groupTakeoffs, listTakeoffs } from '../../store/takeoffList/selectors';
import { Button } from '../Button';
import { Divider } from '../Card';
import { EmptyState } from '../EmptyState';
import { SectionBand } from '../Section';
import { SegmentedControl } from '../SegmentedControl';
import { Fill, Row } from '../Stack';
import { SelectionBar } from './SelectionBar';
import { TakeoffRow } from './TakeoffRow';

const SECTION_OPTIONS = [
  { value: 'group', label: 'Group' },
  { value: 'scope', label: 'Scope' },
  { value: 'sheet', label: 'Sheet' },
];
const CONTROLS = { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm };
const NO_SCROLL_ANCHOR = { disabled: true };

function listRows(takeoffs, sectionKind, units) {
  return groupTakeoffs(takeoffs, sectionKind).flatMap((section) => {
    const parts = section.takeoffs.flatMap((takeoff) => takeoff.parts);
    const totalText = formatTotals(parts, units).join(' · ');
    return [{ id: `section/${section.key}`, title: section.title, totalText }, ...section.takeoffs];
  });
}

/** The project's takeoffs, or only those with measurementIds. header scrolls above them. */
export function TakeoffList({ header, measurementIds }) {
  const navigation = useNavigation();
  const project = useFocusedProject();
  const units = useSetting('units');
  const [sectionKind, setSectionKind] = useState('group');
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState(null);

  const takeoffs = useMemo(() => {
    const includedIds = measurementIds && new Set(measurementIds);
    return listTakeoffs(project).filter(
      ({ parts }) => !includedIds || parts.some(({ id }) => includedIds.has(id)),
    );
  }, [project, measurementIds]);
  const rows = useMemo(
    () => listRows(takeoffs, sectionKind, units),
    [takeoffs, sectionKind, units],
  );
  const overlapIds = findOverlaps(project);

  function toggleTakeoff(id) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  function renderRow({ item }) {
    if (!item.parts) return <SectionBand title={item.title} value={item.totalText} />;
    return (
      <TakeoffRow
        takeoff={item}
        overlapIds={overlapIds}
        isSelected={selectedIds && selectedIds.has(item.id)}
        onToggle={() => toggleTakeoff(item.id)}
        onOpen={() =>
          navigation.navigate('SheetViewer', {
            sheetId: item.measurement.sheetId,
            measurementId: item.id,
          })
        }
      />
    );
  }

  const controls = takeoffs.length > 0 && (
    <Row gap="gutter" style={CONTROLS}>
      <Fill>
        <SegmentedControl
          label="List takeoffs by"
          options={SECTION_OPTIONS}
          value={sectionKind}
          onChange={setSectionKind}
        />
      </Fill>
      {!selectedIds && (
        <Button variant="link" label="Select" onPress={() => setSelectedIds(new Set())} />
      )}
    </Row>
  );

  return (
    <>
      <FlashList
        data={rows}
        extraData={selectedIds}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (item.parts ? 'takeoff' : 'section')}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {header}
            {controls}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="analytics-outline"
            title="No takeoffs yet"
            message="Open a sheet, set its scale, then measure lengths, areas and counts."
          />
        }
      />
      {selectedIds && (
        <SelectionBar
          takeoffs={takeoffs.filter(({ id }) => selectedIds.has(id))}
          onSelectAll={() => setSelectedIds(new Set(takeoffs.map(({ id }) => id)))}
          onDone={() => setSelectedIds(null)}
        />
      )}
    </>
  );
}
