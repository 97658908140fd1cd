import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { PointCanvas } from '../../../components/PointCanvas';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SheetPicker } from '../../../components/SheetPicker';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCommands } from '../../../components/useCommands';
import { useToast } from '../../../components/useToast';
import { SPACING } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { formatDimension } from '../../../lib/units/formatQuantity';
import { joinRollPlotSheets } from '../../../store/rollPlots/commands';
import { buildOutlineScene, GUIDE_COLOR } from '../components/outlineScene';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';

const MAX_POINT_COUNT = 2;
const MAX_UNREPORTED_RESIDUAL_PX = 2;
const POINT_NAMES = ['A', 'B'];

function buildPointScene(points) {
  const labels = points.map((point, index) => ({
    point,
    text: POINT_NAMES[index],
    color: GUIDE_COLOR,
    offsetY: -28,
  }));
  return { ...buildOutlineScene(points, { isDashed: true, width: 1.5 }), labels };
}

function getCaption(side, { moving, target }) {
  if (side === 'target' && target.length < moving.length)
    return `Tap point ${POINT_NAMES[target.length]} on this sheet.`;
  if (side === 'target' || moving.length === MAX_POINT_COUNT) return 'Drag a point to adjust it.';
  return moving.length === 0
    ? 'Tap a point that both sheets show.'
    : 'Add a second point if the sheet must turn.';
}

function JoinEditor({ navigation, rollPlotId, layout, layer }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const { showToast } = useToast();
  const otherLayers = layout.layers.filter((other) => other !== layer);
  const [targetId, setTargetId] = useState(null);
  const [side, setSide] = useState('moving');
  const [pointsBySide, setPointsBySide] = useState({ moving: [], target: [] });
  const [isPickingTarget, setIsPickingTarget] = useState(false);

  const previousLayer = layout.layers[layout.layers.indexOf(layer) - 1];
  const targetLayer =
    otherLayers.find(({ sheet }) => sheet.id === targetId) ?? previousLayer ?? otherLayers[0];
  const { moving, target } = pointsBySide;
  const points = pointsBySide[side];
  const setPoints = (nextPoints) => setPointsBySide({ ...pointsBySide, [side]: nextPoints });
  const isComplete = moving.length > 0 && moving.length === target.length;

  function changeTarget(sheet) {
    if (sheet !== targetLayer.sheet) setPointsBySide({ moving, target: [] });
    setTargetId(sheet.id);
  }

  function joinSheets() {
    const input = {
      rollPlotId,
      sheetId: layer.item.sheetId,
      points: moving,
      targetSheetId: targetLayer.item.sheetId,
      targetPoints: target,
    };
    const { isApplied, result: residualPx } = tryCommand(
      joinRollPlotSheets,
      input,
      `${layer.sheet.name} joined to ${targetLayer.sheet.name}.`,
    );
    if (!isApplied) return;
    if (residualPx > MAX_UNREPORTED_RESIDUAL_PX && layout.scaleFtPerPx)
      showToast(
        `Joined, but each point is ${formatDimension(residualPx * layout.scaleFtPerPx, units)} off. Check the points and both scales.`,
      );
    navigation.goBack();
  }

  return (
    <Screen
      isDark
      title={`Join to ${targetLayer.sheet.name}`}
      subtitle={`${layer.sheet.name} moves into place`}
      onPressTitle={otherLayers.length > 1 ? () => setIsPickingTarget(true) : undefined}
    >
      <View style={styles.sides}>
        <SegmentedControl
          label="Sheet to mark"
          value={side}
          options={[
            { value: 'moving', label: `1. Mark ${layer.sheet.name}` },
            { value: 'target', label: `2. Mark ${targetLayer.sheet.name}` },
          ]}
          onChange={setSide}
        />
      </View>
      <PointCanvas
        sheet={(side === 'moving' ? layer : targetLayer).sheet}
        points={points}
        maxPointCount={side === 'target' && moving.length > 0 ? moving.length : MAX_POINT_COUNT}
        buildScene={buildPointScene}
        onChange={setPoints}
      />
      <Row style={styles.bar}>
        <Fill>
          <Text variant="caption" color="secondary" aria-live="polite">
            {getCaption(side, pointsBySide)}
          </Text>
        </Fill>
        <IconButton
          isOutlined
          icon="arrow-undo-outline"
          label="Undo"
          color="text"
          isDisabled={points.length === 0}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        {side === 'moving' && !isComplete ? (
          <Button label="Next" isDisabled={moving.length === 0} onPress={() => setSide('target')} />
        ) : (
          <Button label="Join" isDisabled={!isComplete} onPress={joinSheets} />
        )}
      </Row>
      {isPickingTarget && (
        <SheetPicker
          title={`Join ${layer.sheet.name} to`}
          sheets={otherLayers.map(({ sheet }) => sheet)}
          selectedId={targetLayer.sheet.id}
          onSelect={changeTarget}
          onClose={() => setIsPickingTarget(false)}
        />
      )}
    </Screen>
  );
}

export function JoinSheetsScreen({ navigation, route }) {
  const { rollPlotId, sheetId } = route.params;
  const { layout } = useRollPlot(rollPlotId);
  const layer = layout?.layers.find(({ item }) => item.sheetId === sheetId);
  if (!layer || layout.layers.length < 2) return <UnavailableScreen subject="sheet" />;
  return (
    <JoinEditor navigation={navigation} rollPlotId={rollPlotId} layout={layout} layer={layer} />
  );
}

const createStyles = (colors) => ({
  sides: { padding: SPACING.sm, backgroundColor: colors.surface },
  bar: {
    minHeight: 68,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
