import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Card';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionBand } from '../../../components/Section';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';

import { compareSolids } from '../../../lib/model3d/compareSolids';
import { formatDifference, formatSolidSize } from '../../../lib/model3d/formatSolid';
import { formatMoney } from '../../../lib/units/formatMoney';
import { compareCosts } from '../../../store/model3d/compareCosts';
import { listSolids } from '../../../store/model3d/selectors';
import { ModelViewport } from '../components/ModelViewport';

const STATUSES = {
  added: { label: 'Added', tone: 'success', color: '#34D399' },
  removed: { label: 'Removed', tone: 'danger', color: '#F87171' },
  changed: { label: 'Changed', tone: 'warning', color: '#FBBF24' },
  unchanged: { label: 'Unchanged', color: '#CBD5E1' },
};
const LEGEND = { flexWrap: 'wrap', paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md };

function listCostRows(costs, currency) {
  const formatCents = (cents) => `${cents > 0 ? '+' : ''}${formatMoney(cents / 100, currency)}`;
  if (costs.length === 0)
    return [
      { band: { title: 'Direct cost' } },
      {
        row: {
          title: 'Not priced',
          subtitle:
            'To see the cost difference, tap an element in the model, put it in the estimate and price its line.',
        },
      },
    ];
  const totalCents = costs.reduce((sum, { differenceCents }) => sum + (differenceCents ?? 0), 0);
  return [
    { band: { title: 'Direct cost, at today’s rates', value: formatCents(totalCents) } },
    ...costs.map(({ line, differenceCents }) => ({
      row: {
        title: line.description,
        ...(differenceCents === null
          ? { subtitle: 'Left out: its formula fails for one version.' }
          : { value: formatCents(differenceCents) }),
      },
    })),
  ];
}

function listDifferenceRows({ groups, elements }, units, onSelect) {
  const changedElements = elements.filter(({ status }) => status !== 'unchanged');
  const groupRows = groups
    .map(({ name, difference }) => ({
      row: { title: name, subtitle: formatDifference(difference, units) },
    }))
    .filter(({ row }) => row.subtitle);
  const describeSize = ({ before, solid }) =>
    [...new Set([before ?? solid, solid].map((version) => formatSolidSize(version, units)))].join(
      ' → ',
    );
  return [
    { band: { title: 'By group' } },
    ...(groupRows.length > 0
      ? groupRows
      : [{ row: { title: 'No quantity differs', color: 'muted' } }]),
    {
      band: {
        title: 'By element',
        value: `${changedElements.length} of ${elements.length} differ`,
      },
    },
    ...changedElements.map((element) => ({
      row: {
        title: element.solid.name,
        subtitle: `${formatDifference(element.difference, units) || 'Same quantities'}\n${describeSize(element)}`,
        trailing: <Badge {...STATUSES[element.status]} />,
        onPress: () => onSelect(element.solid.id),
      },
    })),
  ];
}

/** afterId is null for the current model. */
export function ModelComparisonScreen({
  route: {
    params: { beforeId, afterId },
  },
}) {
  const project = useProject((openProject) => openProject);
  const units = useSetting('units');
  const currency = useSetting('currency');
  const { width, height } = useWindowDimensions();
  const [selectedId, setSelectedId] = useState(null);
  const before = project.modelVersions[beforeId];
  const after = project.modelVersions[afterId] ?? {
    name: 'Current model',
    elements: listSolids(project),
  };

  const comparison = useMemo(
    () => compareSolids(before.elements, after.elements),
    [before.elements, after.elements],
  );
  const costs = useMemo(
    () => compareCosts(project, before.elements, after.elements),
    [project, before.elements, after.elements],
  );
  const statusById = useMemo(
    () => new Map(comparison.elements.map(({ solid, status }) => [solid.id, status])),
    [comparison],
  );
  const getHighlightColor = useCallback(
    (solid) => STATUSES[statusById.get(solid.id)].color,
    [statusById],
  );

  // The view shows the sheet of the selected element, or else that of the first difference.
  const { elements } = comparison;
  const sheetId = (
    elements.find(({ solid }) => solid.id === selectedId) ??
    elements.find(({ status }) => status !== 'unchanged') ??
    elements[0]
  )?.solid.sheetId;
  const solids = useMemo(
    () => elements.map(({ solid }) => solid).filter((solid) => solid.sheetId === sheetId),
    [elements, sheetId],
  );
  const rows = useMemo(
    () => [
      ...listCostRows(costs, currency),
      ...listDifferenceRows(comparison, units, setSelectedId),
    ],
    [costs, currency, comparison, units],
  );

  const legend = (
    <Row gap="md" style={LEGEND}>
      {Object.values(STATUSES).map(({ label, color }) => (
        <Row key={label} gap="xs">
          <ColorSwatch color={color} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
  return (
    <Screen isDark title="Compare versions" subtitle={`${before.name} → ${after.name}`}>
      <Fill style={{ flexDirection: width > height ? 'row' : 'column' }}>
        <ModelViewport
          solids={solids}
          groundSheet={project.sheets[sheetId]}
          selectedId={selectedId}
          getHighlightColor={getHighlightColor}
          onSelect={setSelectedId}
        />
        <Fill>
          <FlashList
            data={rows}
            getItemType={({ band }) => (band ? 'band' : 'row')}
            ListHeaderComponent={legend}
            ItemSeparatorComponent={Divider}
            renderItem={({ item: { band, row } }) =>
              band ? <SectionBand {...band} /> : <ListRow {...row} />
            }
          />
        </Fill>
      </Fill>
    </Screen>
  );
}
