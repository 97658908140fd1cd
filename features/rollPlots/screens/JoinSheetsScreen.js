import { useState } from 'react';
import { PointPairEditor } from '../../../components/PointPairEditor';
import { Screen } from '../../../components/Screen';
import { SheetPicker } from '../../../components/SheetPicker';
import { useCommands } from '../../../components/useCommands';
import { useToast } from '../../../components/useToast';
import { useSetting } from '../../../contexts/useSettings';
import { formatDimension } from '../../../lib/units/formatQuantity';
import { joinRollPlotSheets } from '../../../store/rollPlots/commands';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';

const MAX_UNREPORTED_RESIDUAL_PX = 2;

function JoinEditor({ navigation, rollPlotId, layout, layer }) {
  const units = useSetting('units');
  const { tryCommand } = useCommands();
  const { showToast } = useToast();
  const otherLayers = layout.layers.filter((other) => other !== layer);
  const [targetId, setTargetId] = useState(null);
  const [isPickingTarget, setIsPickingTarget] = useState(false);

  const previousLayer = layout.layers[layout.layers.indexOf(layer) - 1];
  const targetLayer =
    otherLayers.find(({ sheet }) => sheet.id === targetId) ?? previousLayer ?? otherLayers[0];

  function joinSheets(points, targetPoints) {
    const input = {
      rollPlotId,
      sheetId: layer.item.sheetId,
      points,
      targetSheetId: targetLayer.item.sheetId,
      targetPoints,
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
      <PointPairEditor
        sides={[layer, targetLayer].map(({ sheet }) => ({ sheet, label: `Mark ${sheet.name}` }))}
        minPointCount={1}
        firstPointHint="A spot that both sheets show."
        submitLabel="Join"
        onSubmit={joinSheets}
      />
      {isPickingTarget && (
        <SheetPicker
          title={`Join ${layer.sheet.name} to`}
          sheets={otherLayers.map(({ sheet }) => sheet)}
          selectedId={targetLayer.sheet.id}
          onSelect={(sheet) => setTargetId(sheet.id)}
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
