import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { SectionBand } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { listLegendEntries } from '../../../lib/takeoff/legend';
import { findGroup, listGroups } from '../../../store/groups/selectors';
import {
  listCurrentMeasurements,
  listSheetCallouts,
  listSheetMeasurements,
} from '../../../store/measurements/selectors';
import { GroupEditor } from './GroupEditor';
import { LegendEntry } from './LegendEntry';
import { ViewerPanel } from './ViewerPanel';

const EXTENT_OPTIONS = [
  { value: 'sheet', label: 'This sheet' },
  { value: 'project', label: 'Whole project' },
];
const INSET = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm };
const EMPTY_MESSAGE = { padding: SPACING.lg };

/** Lists the groups with their totals, and the sheet's notes. onShowRecord(record) zooms to one. */
export function Legend({ sheet, onShowRecord, onClose }) {
  const [extent, setExtent] = useState('sheet');
  const [expandedGroupId, setExpandedGroupId] = useState(undefined);
  const [editedGroupId, setEditedGroupId] = useState(null);
  const isProjectWide = extent === 'project';
  const groups = useProject(listGroups);
  const editedGroup = useProject((project) => findGroup(project, editedGroupId));
  const callouts = useProject((project) => listSheetCallouts(project, sheet.id));
  const measurements = useProject((project) =>
    isProjectWide ? listCurrentMeasurements(project) : listSheetMeasurements(project, sheet.id),
  );
  const entries = useMemo(
    () =>
      listLegendEntries(measurements, groups).filter(
        (entry) => isProjectWide || entry.measurements.length > 0,
      ),
    [measurements, groups, isProjectWide],
  );

  if (editedGroup)
    return <GroupEditor group={editedGroup} onClose={() => setEditedGroupId(null)} />;
  return (
    <ViewerPanel isFlush title="Legend" onClose={onClose}>
      <View style={INSET}>
        <SegmentedControl
          label="Totals for"
          options={EXTENT_OPTIONS}
          value={extent}
          onChange={setExtent}
        />
      </View>
      {entries.length === 0 && (
        <Text color="secondary" align="center" style={EMPTY_MESSAGE}>
          No takeoffs yet. Measure with Length, Area, Count or Pipe run, and the totals show here.
        </Text>
      )}
      {entries.map((entry) => {
        const groupId = entry.group?.id ?? null;
        return (
          <LegendEntry
            key={String(groupId)}
            {...entry}
            isExpanded={groupId === expandedGroupId}
            onToggle={() => setExpandedGroupId(groupId === expandedGroupId ? undefined : groupId)}
            onEditGroup={() => setEditedGroupId(groupId)}
            onShowRecord={onShowRecord}
          />
        );
      })}
      {!isProjectWide && callouts.length > 0 && <SectionBand title="Labels and callouts" />}
      {!isProjectWide &&
        callouts.map((callout) => (
          <ListRow
            key={callout.id}
            icon={callout.leaderPoint ? 'chatbox-outline' : 'text-outline'}
            title={callout.text}
            onPress={() => onShowRecord(callout)}
          />
        ))}
    </ViewerPanel>
  );
}
