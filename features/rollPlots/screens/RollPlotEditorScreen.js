import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { Screen } from '../../../components/Screen';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { SheetPicker } from '../../../components/SheetPicker';
import { DrawingBar } from '../../../components/takeoff/DrawingBar';
import { ToolBar } from '../../../components/ToolBar';
import { useCommands } from '../../../components/useCommands';
import { useProjectState, useProjectStore } from '../../../contexts/useProject';
import { transformPoint } from '../../../lib/geometry/affine';
import { computeBoundingBox } from '../../../lib/geometry/points';
import { findVisibleLayer, getBoxCenter } from '../../../lib/rollPlot/layout';
import { NOTE_COLOR } from '../../../lib/takeoff/markupScene';
import { setEdgeOffsets } from '../../../store/rollPlots/commands';
import { LayoutNotice } from '../components/LayoutNotice';
import { NoSheetsState } from '../components/NoSheetsState';
import { GUIDE_COLOR } from '../components/outlineScene';
import { PositionSheet } from '../components/PositionSheet';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';

const LABEL_OFFSET_Y = -28;

function getOutlineCenter(outline) {
  return getBoxCenter(computeBoundingBox(outline));
}

function buildSheetNameScene(layers) {
  return {
    shapes: layers.map(({ outline }) => ({
      points: outline,
      color: NOTE_COLOR,
      isClosed: true,
      width: 0.5,
    })),
    markers: [],
    labels: layers.map(({ sheet, outline }) => ({
      point: getOutlineCenter(outline),
      text: sheet.name,
      color: NOTE_COLOR,
      offsetY: LABEL_OFFSET_Y,
    })),
  };
}

/** While the handle is dragged, a dashed outline shows the sheet's new position. */
function buildSelectionScene({ outline }, handlePoint, dragPoint) {
  const point = dragPoint ?? handlePoint;
  const points = outline.map(([x, y]) => [
    x + point[0] - handlePoint[0],
    y + point[1] - handlePoint[1],
  ]);
  return {
    shapes: [{ points, color: GUIDE_COLOR, isClosed: true, isDashed: Boolean(dragPoint) }],
    markers: [{ point, color: GUIDE_COLOR, kind: 'handle' }],
    labels: [],
  };
}

/** Returns the next step for the selected layer. */
function getCaption(layers, layer) {
  const isUntouched = ({ item }) => !item.crop && item.offsetX === 0 && item.offsetY === 0;
  if (layers.length > 1 && layers.every(isUntouched)) return 'Crop each sheet, then join them.';
  const isOverlapping = layer.item.order > 0 && layer.item.offsetX < 0;
  return isOverlapping && !layer.item.crop
    ? 'Crop it to show the sheet below.'
    : 'Tap a sheet, then drag its dot.';
}

function RollPlotEditor({ navigation, rollPlot, layout }) {
  const rollPlotId = rollPlot.id;
  const { layers } = layout;
  const { tryCommand } = useCommands();
  const { undo } = useProjectStore().actions;
  const lastStep = useProjectState(({ history }) => history.undoSteps.at(-1));
  const [initialStep] = useState(lastStep);
  const [selection, setSelection] = useState(null);
  const [dragPoint, setDragPoint] = useState(null);
  const [openPanel, setOpenPanel] = useState(null);
  const canvasRef = useRef(null);
  // Order, Crop and Join are other screens, and each can move the sheets out of view.
  useFocusEffect(useCallback(() => canvasRef.current?.fitContent(), []));

  const layer =
    layers.find(({ sheet }) => sheet.id === selection?.sheetId) ?? layers[1] ?? layers[0];
  const itemKey = { rollPlotId, sheetId: layer.item.sheetId };
  // The handle goes where the sheet was tapped, so that it is in reach at any zoom.
  const handlePoint =
    selection?.sheetId === layer.sheet.id && selection.sheetPoint
      ? transformPoint(layer.matrix, selection.sheetPoint)
      : getOutlineCenter(layer.outline);
  const scene = useMemo(() => buildSheetNameScene(layers), [layers]);

  function selectAtPoint(point) {
    const tappedLayer = findVisibleLayer(layers, point);
    if (tappedLayer)
      setSelection({
        sheetId: tappedLayer.sheet.id,
        sheetPoint: transformPoint(tappedLayer.inverseMatrix, point),
      });
  }

  function dropSheet(_, [x, y]) {
    setDragPoint(null);
    const { offsetX, offsetY } = layer.item;
    tryCommand(setEdgeOffsets, {
      ...itemKey,
      offsetX: offsetX + x - handlePoint[0],
      offsetY: offsetY + y - handlePoint[1],
    });
  }

  function finishEditing() {
    const { routes } = navigation.getState();
    if (routes.at(-2)?.name === 'RollPlot') navigation.goBack();
    else navigation.replace('RollPlot', { rollPlotId });
  }

  const tools = [
    {
      id: 'order',
      label: 'Order',
      icon: 'list-outline',
      onPress: () => navigation.navigate('RollPlotOrder', { rollPlotId }),
    },
    {
      id: 'crop',
      label: 'Crop',
      icon: 'crop-outline',
      onPress: () => navigation.navigate('RollPlotCrop', itemKey),
    },
    {
      id: 'join',
      label: 'Join',
      icon: 'git-merge-outline',
      isDisabled: layers.length < 2,
      onPress: () => navigation.navigate('RollPlotJoin', itemKey),
    },
    {
      id: 'position',
      label: 'Position',
      icon: 'move-outline',
      onPress: () => setOpenPanel('position'),
    },
  ];

  return (
    <Screen
      isDark
      title={`Arrange ${layer.sheet.name}`}
      subtitle={rollPlot.name}
      onPressTitle={() => setOpenPanel('sheets')}
    >
      <LayoutNotice rollPlotId={rollPlotId} layout={layout} />
      <SheetCanvas
        ref={canvasRef}
        label={`Layout of ${rollPlot.name}`}
        layers={layers}
        scene={scene}
        activeScene={buildSelectionScene(layer, handlePoint, dragPoint)}
        handles={[{ id: layer.sheet.id, point: handlePoint }]}
        onTap={selectAtPoint}
        onHandleMove={(_, point) => setDragPoint(point)}
        onHandleDrop={dropSheet}
      />
      <DrawingBar
        caption={getCaption(layers, layer)}
        canUndo={Boolean(lastStep) && lastStep !== initialStep}
        onUndo={undo}
        onDone={finishEditing}
      />
      <ToolBar tools={tools} />
      {openPanel === 'position' && (
        <PositionSheet
          key={layer.sheet.id}
          rollPlotId={rollPlotId}
          layout={layout}
          layer={layer}
          onClose={() => setOpenPanel(null)}
        />
      )}
      {openPanel === 'sheets' && (
        <SheetPicker
          title="Sheet to arrange"
          sheets={layers.map(({ sheet }) => sheet)}
          selectedId={layer.sheet.id}
          onSelect={(sheet) => setSelection({ sheetId: sheet.id })}
          onClose={() => setOpenPanel(null)}
        />
      )}
    </Screen>
  );
}

export function RollPlotEditorScreen({ navigation, route }) {
  const { rollPlot, layout } = useRollPlot(route.params.rollPlotId);
  if (!rollPlot) return <UnavailableScreen />;
  if (layout.layers.length > 0)
    return <RollPlotEditor navigation={navigation} rollPlot={rollPlot} layout={layout} />;
  return (
    <Screen isDark title="Arrange" subtitle={rollPlot.name}>
      <NoSheetsState rollPlotId={rollPlot.id} />
    </Screen>
  );
}
