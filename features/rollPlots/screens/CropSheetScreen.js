import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { PointCanvas } from '../../../components/PointCanvas';
import { Screen } from '../../../components/Screen';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { useCommands } from '../../../components/useCommands';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { cropRollPlotSheet } from '../../../store/rollPlots/commands';
import { buildOutlineScene } from '../components/outlineScene';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';

const MIN_CORNER_COUNT = 3;

function getCaption(cornerCount, wasCropped) {
  if (cornerCount >= MIN_CORNER_COUNT) return 'Tap to add a corner, or drag one to move it.';
  if (cornerCount === 0 && wasCropped) return 'Tap new corners, or Done to show the whole sheet.';
  return 'Tap the corners of the part to keep.';
}

export function CropSheetScreen({ navigation, route }) {
  const { rollPlotId, sheetId } = route.params;
  const layer = useRollPlot(rollPlotId).layout?.layers.find(({ item }) => item.sheetId === sheetId);
  const { tryCommand } = useCommands();
  const [history, setHistory] = useState([layer?.clip ?? []]);
  const { allowLeaving, discardDialog } = useDiscardGuard(
    history.length > 1,
    'The corners you placed are not saved until you tap Done.',
    'Discard this crop?',
  );
  if (!layer) return <UnavailableScreen subject="sheet" />;

  const points = history.at(-1);
  const setPoints = (nextPoints) => setHistory([...history, nextPoints]);

  function saveCrop() {
    const input = { rollPlotId, sheetId, points: points.length > 0 ? points : null };
    if (history.length > 1 && !tryCommand(cropRollPlotSheet, input).isApplied) return;
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      isDark
      title={`Crop ${layer.sheet.name}`}
      subtitle="Follow its drawing or match line"
      actions={
        <IconButton
          icon="trash-outline"
          label="Clear crop"
          color="onNavigation"
          isDisabled={points.length === 0}
          onPress={() => setPoints([])}
        />
      }
    >
      <PointCanvas
        sheet={layer.sheet}
        points={points}
        buildScene={(corners) => buildOutlineScene(corners, { isClosed: true, isFilled: true })}
        onChange={setPoints}
      />
      <DrawingBar
        caption={getCaption(points.length, Boolean(layer.clip))}
        canUndo={history.length > 1}
        canFinish={points.length === 0 || points.length >= MIN_CORNER_COUNT}
        onUndo={() => setHistory(history.slice(0, -1))}
        onDone={saveCrop}
      />
      {discardDialog}
    </Screen>
  );
}
