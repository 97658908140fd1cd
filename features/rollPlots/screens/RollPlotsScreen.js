import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/FloatingButton';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { RADIUS } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useTheme } from '../../../contexts/useTheme';
import { formatCount } from '../../../lib/units/formatNumber';
import { listRollPlots } from '../../../store/rollPlots/selectors';
import { LayoutDiagram } from '../components/LayoutDiagram';
import { RollPlotActions } from '../components/RollPlotActions';
import { useRollPlot } from '../hooks/useRollPlot';

const MAX_LISTED_SHEET_COUNT = 4;
const LIST_CONTENT = { paddingBottom: FLOATING_BUTTON_CLEARANCE };

function describeSheets({ layers }) {
  const names = layers.map(({ sheet }) => sheet.name);
  const nameText =
    names.length > MAX_LISTED_SHEET_COUNT ? `${names[0]} to ${names.at(-1)}` : names.join(', ');
  return [formatCount(names.length, 'sheet'), nameText].filter(Boolean).join(' · ');
}

function RollPlotRow({ rollPlotId, onPress, onOpenMenu }) {
  const { colors } = useTheme();
  const { rollPlot, layout } = useRollPlot(rollPlotId);
  if (!rollPlot) return null;
  const diagram = (
    <View style={{ borderRadius: RADIUS.control, backgroundColor: colors.section }}>
      <LayoutDiagram
        layout={layout}
        width={88}
        height={56}
        colors={{ fill: colors.surface, stroke: colors.accent }}
      />
    </View>
  );
  return (
    <ListRow
      title={rollPlot.name}
      subtitle={describeSheets(layout)}
      leading={diagram}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    />
  );
}

export function RollPlotsScreen({ navigation }) {
  const rollPlots = useProject(listRollPlots);
  const projectName = useProject((project) => project.info.name);
  const [menuRollPlot, setMenuRollPlot] = useState(null);
  const startRollPlot = () => navigation.navigate('RollPlotPickSheets');
  return (
    <Screen title="Roll plots" subtitle={projectName}>
      {rollPlots.length === 0 ? (
        <EmptyState
          icon="albums-outline"
          title="No roll plots yet"
          message="Join sheets at their match lines, then review and measure a long job as one drawing."
          actionLabel="New roll plot"
          onAction={startRollPlot}
        />
      ) : (
        <>
          <FlashList
            data={rollPlots}
            keyExtractor={({ id }) => id}
            ItemSeparatorComponent={Divider}
            ListFooterComponent={Divider}
            contentContainerStyle={LIST_CONTENT}
            renderItem={({ item }) => (
              <RollPlotRow
                rollPlotId={item.id}
                onPress={() => navigation.navigate('RollPlot', { rollPlotId: item.id })}
                onOpenMenu={() => setMenuRollPlot(item)}
              />
            )}
          />
          <FloatingButton label="New roll plot" onPress={startRollPlot} />
        </>
      )}
      <RollPlotActions rollPlot={menuRollPlot} onClose={() => setMenuRollPlot(null)} />
    </Screen>
  );
}
