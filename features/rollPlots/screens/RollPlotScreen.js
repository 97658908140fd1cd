import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { ToolBar } from '../../../components/ToolBar';
import { SPACING } from '../../../constants/theme';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useIsWideLayout } from '../../../contexts/useTheme';
import { transformPoint } from '../../../lib/geometry/affine';
import { formatScale } from '../../../lib/scale/formatScale';
import { MEASUREMENT_TYPE_LABELS } from '../../../lib/takeoff/getMeasurementName';
import { getGroupColor, listVisibleMeasurements } from '../../../lib/takeoff/markupScene';
import { listTappedMeasurements } from '../../../lib/takeoff/measurementIndex';
import { formatCount } from '../../../lib/units/formatNumber';
import { getRollPlotScene, listRollPlotMarkups } from '../../../store/rollPlots/markupSelectors';
import { findRollPlotOverlaps } from '../../../store/rollPlots/selectors';
import { LayoutNotice } from '../components/LayoutNotice';
import { MeasureBar } from '../components/MeasureBar';
import { MeasurementSummary } from '../components/MeasurementSummary';
import { NoSheetsState } from '../components/NoSheetsState';
import { buildOutlineScene } from '../components/outlineScene';
import { PositionStrip } from '../components/PositionStrip';
import { RollPlotActions } from '../components/RollPlotActions';
import { UnavailableScreen } from '../components/UnavailableScreen';
import { useRollPlot } from '../hooks/useRollPlot';
import { useRollPlotDrawing } from '../hooks/useRollPlotDrawing';
import { useRollPlotSnap } from '../hooks/useRollPlotSnap';

const INLINE_STRIP = { flex: 1 };
const STRIP_ROW = { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xs };

function findTappedMeasurement(markups, groups, point, tolerancePx) {
  return markups
    .flatMap(({ layer, measurements }) => {
      const visibleMeasurements = listVisibleMeasurements(measurements, groups).map(
        ({ measurement }) => measurement,
      );
      return listTappedMeasurements(
        visibleMeasurements,
        transformPoint(layer.inverseMatrix, point),
        tolerancePx / layer.factor,
      ).slice(0, 1);
    })
    .at(-1);
}

function RollPlotViewer({ navigation, rollPlot, layout, menuButton }) {
  const { layers, scaleFtPerPx } = layout;
  const units = useSetting('units');
  const isWide = useIsWideLayout();
  const groups = useProject((project) => project.groups);
  const markups = useProject((project) => listRollPlotMarkups(project, rollPlot));
  const scene = useProject((project) => getRollPlotScene(project, rollPlot, units));
  const overlapIds = useProject((project) => findRollPlotOverlaps(project, rollPlot));
  const canvasRef = useRef(null);
  const stripRef = useRef(null);
  const [selectedId, setSelectedId] = useState(null);
  const [isSnapOn, setIsSnapOn] = useState(true);
  const drawing = useRollPlotDrawing(rollPlot.id);
  const { type, livePoints, groupId } = drawing;
  const { snapPoint, setViewBox } = useRollPlotSnap(markups, isSnapOn && type !== null);
  const selected =
    selectedId &&
    markups.flatMap(({ measurements }) => measurements).find(({ id }) => id === selectedId);

  const activeScene = useMemo(() => {
    const isArea = type === 'area';
    const outlineScene = buildOutlineScene(livePoints, {
      color: getGroupColor(groups[groupId]),
      isClosed: isArea,
      isFilled: isArea,
    });
    return type === 'count' ? { ...outlineScene, shapes: [] } : outlineScene;
  }, [type, livePoints, groups, groupId]);

  const measureTools = ['length', 'area', 'count', 'pipe'].map((toolType) => ({
    id: toolType,
    label: MEASUREMENT_TYPE_LABELS[toolType],
    icon: toolType,
    isSelected: type === toolType,
    isDisabled: scaleFtPerPx === null,
    onPress() {
      setSelectedId(null);
      drawing.finishShape(type === toolType ? null : toolType);
    },
  }));
  const lastTool = type
    ? {
        id: 'snap',
        label: isSnapOn ? 'Snap on' : 'Snap off',
        icon: isSnapOn ? 'magnet' : 'magnet-outline',
        onPress: () => setIsSnapOn(!isSnapOn),
      }
    : {
        id: 'arrange',
        label: 'Arrange',
        icon: 'move-outline',
        onPress: () => navigation.navigate('RollPlotEditor', { rollPlotId: rollPlot.id }),
      };

  const positionStrip = (
    <PositionStrip
      ref={stripRef}
      layout={layout}
      onShowBox={(box) => canvasRef.current.zoomToBox(box)}
      onCenter={(point) => canvasRef.current.centerOn(point)}
    />
  );

  return (
    <Screen
      isDark
      title={rollPlot.name}
      subtitle={`${formatCount(layers.length, 'sheet')} · ${formatScale({ scaleFtPerPx, kind: layers[0].sheet.kind }, units)}`}
      actions={
        <>
          {isWide && <View style={INLINE_STRIP}>{positionStrip}</View>}
          {menuButton}
        </>
      }
      headerContent={!isWide && <View style={STRIP_ROW}>{positionStrip}</View>}
    >
      <LayoutNotice rollPlotId={rollPlot.id} layout={layout} />
      {overlapIds.size > 0 && (
        <Banner
          tone="warning"
          message={`Possible double count: ${formatCount(overlapIds.size, 'takeoff')} cover the same ground.`}
          actionLabel="Review"
          onAction={() => navigation.navigate('TakeoffList', { measurementIds: [...overlapIds] })}
        />
      )}
      <SheetCanvas
        ref={canvasRef}
        label={`Roll plot ${rollPlot.name}`}
        layers={layers}
        scene={scene}
        activeScene={activeScene}
        isPlacing={type !== null}
        snapPoint={snapPoint}
        onPlace={drawing.addPoint}
        onPreview={drawing.setPreviewPoint}
        onTap={(point, tolerancePx) =>
          setSelectedId(findTappedMeasurement(markups, groups, point, tolerancePx)?.id ?? null)
        }
        onViewportChange={({ box }) => {
          stripRef.current?.setViewBox(box);
          setViewBox(box);
        }}
      />
      {type && <MeasureBar drawing={drawing} scaleFtPerPx={scaleFtPerPx} />}
      <ToolBar tools={[...measureTools, lastTool]} />
      {selected && (
        <MeasurementSummary
          measurement={selected}
          isOverlapping={overlapIds.has(selected.id)}
          onClose={() => setSelectedId(null)}
        />
      )}
      <DiscardGuard
        hasChanges={drawing.points.length > 0}
        title="Discard this takeoff?"
        message="The points you placed are not saved until you tap Done."
      />
    </Screen>
  );
}

export function RollPlotScreen({ navigation, route }) {
  const { rollPlot, layout } = useRollPlot(route.params.rollPlotId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!rollPlot) return <UnavailableScreen />;
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Roll plot actions"
      color="onNavigation"
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <>
      {layout.layers.length > 0 ? (
        <RollPlotViewer
          navigation={navigation}
          rollPlot={rollPlot}
          layout={layout}
          menuButton={menuButton}
        />
      ) : (
        <Screen isDark title={rollPlot.name} actions={menuButton}>
          <NoSheetsState rollPlotId={rollPlot.id} />
        </Screen>
      )}
      <RollPlotActions
        rollPlot={isMenuOpen ? rollPlot : null}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
