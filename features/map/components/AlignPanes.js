import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { Fill } from '../../../components/Stack';
import { useDrawingSnap } from '../../../components/useDrawingSnap';
import { SPACING } from '../../../constants/theme';
import { useIsTallLayout, useStyles } from '../../../contexts/useTheme';
import { MAP_COLORS } from '../../../lib/geodesy/mapScene';
import { isComplete } from '../../../lib/placement/alignment';
import { toMapCoordinate } from '../../../lib/placement/placementGeometry';
import { EMPTY_SCENE } from '../../../lib/takeoff/markupScene';
import { useMapStatus } from '../hooks/useMapStatus';
import { useSheetOverlays } from '../hooks/useSheetOverlays';
import { MapButton } from './MapButton';
import { MapHandle } from './MapHandle';
import { MapPane } from './MapPane';
import { MAP_NOTICES } from './MapUnavailable';

const LABEL_OFFSET_Y = -26;

function getPairColor(pair, activeId) {
  if (pair.id === activeId) return MAP_COLORS.active;
  return pair.isCheck ? MAP_COLORS.checkPoint : MAP_COLORS.pin;
}

function getPairMark({ isCheck, number }) {
  return isCheck ? 'C' : String(number);
}

function SheetSide({ sheet, pairs, activeId, onUpdatePair }) {
  const layers = useMemo(() => [{ sheet }], [sheet]);
  const snapPoint = useDrawingSnap(sheet);
  const [drag, setDrag] = useState(null);
  const marks = pairs
    .filter(({ sheetPoint }) => sheetPoint)
    .map((pair) => ({
      id: pair.id,
      point: drag?.id === pair.id ? drag.point : pair.sheetPoint,
      color: getPairColor(pair, activeId),
      text: getPairMark(pair),
    }));
  return (
    <SheetCanvas
      label={`Sheet ${sheet.name}`}
      layers={layers}
      scene={EMPTY_SCENE}
      activeScene={{
        shapes: [],
        markers: marks.map((mark) => ({ ...mark, kind: 'handle' })),
        labels: marks.map((mark) => ({ ...mark, offsetY: LABEL_OFFSET_Y })),
      }}
      isPlacing={activeId !== null}
      snapPoint={snapPoint}
      handles={marks}
      onPlace={(sheetPoint) => onUpdatePair(activeId, { sheetPoint })}
      onHandleMove={(id, point) => setDrag(point && { id, point })}
      onHandleDrop={(id, sheetPoint) => {
        setDrag(null);
        onUpdatePair(id, { sheetPoint });
      }}
    />
  );
}

function MapSide({ sheet, pairs, activeId, placement, opacity, onUpdatePair, ...paneProps }) {
  const placedSheets = useMemo(
    () => (placement ? [{ sheet, placement: { ...placement, opacity } }] : []),
    [sheet, placement, opacity],
  );
  const { overlays, takeoffScene } = useSheetOverlays(placedSheets);
  // A takeoff's label would cover the control points.
  const scene = useMemo(() => ({ ...takeoffScene, labels: [] }), [takeoffScene]);
  const placedPairs = pairs.filter(({ coord }) => coord);
  const handles = placedPairs.map((pair) => {
    const [color, text] = [getPairColor(pair, activeId), getPairMark(pair)];
    return {
      id: pair.id,
      coord: pair.coord,
      variant: color + text,
      element: <MapHandle kind="pin" color={color} text={text} />,
    };
  });
  const residualLines = placedPairs
    .filter(({ residualFt }) => residualFt !== null)
    .map((pair) => ({
      points: [pair.coord, toMapCoordinate(placement, pair.sheetPoint)],
      color: getPairColor(pair, activeId),
      width: 2,
    }));
  return (
    <MapPane
      search="button"

      overlays={overlays}
      scene={scene}
      activeScene={{ ...EMPTY_SCENE, shapes: residualLines }}
      handles={handles}
      onTap={(coord) => activeId !== null && onUpdatePair(activeId, { coord })}
      onHandleDrop={(id, coord) => onUpdatePair(id, { coord })}
      {...paneProps}
    />
  );
}

/** Returns the side that the next tap goes to, or null when either can take it. */
function getNextSide({ pairs, activeId }) {
  const pair = pairs.find(({ id }) => id === activeId);
  if (!pair || isComplete(pair)) return null;
  return pair.sheetPoint ? 'map' : 'sheet';
}

/**
 * The sheet and the map together. Either can take most of the space, and on a small phone the one
 * that the next tap goes to does. Without a map, the sheet takes it all.
 */
export function AlignPanes({ isSideBySide, placement, opacity, focus, ...pairProps }) {
  const styles = useStyles(createStyles);
  const mapStatus = useMapStatus();
  const isSmall = !useIsTallLayout() && !isSideBySide;
  const defaultSide = isSmall ? getNextSide(pairProps) : null;
  const [choice, setChoice] = useState(null);
  const enlargedSide = choice?.defaultSide === defaultSide ? choice.side : defaultSide;

  function renderSizeButton(side) {
    const isEnlarged = side === enlargedSide;
    return (
      <MapButton
        icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
        label={`${isEnlarged ? 'Shrink' : 'Enlarge'} the ${side}`}
        onPress={() => setChoice({ defaultSide, side: isEnlarged ? null : side })}
      />
    );
  }

  const hasMap = mapStatus === 'ready';
  return (
    <Fill style={[styles.panes, isSideBySide && styles.row]}>
      <Fill style={enlargedSide === 'sheet' && styles.enlarged}>
        {!hasMap && <Banner message={MAP_NOTICES[mapStatus].title} />}
        <SheetSide {...pairProps} />
        {hasMap && <View style={styles.sheetButton}>{renderSizeButton('sheet')}</View>}
      </Fill>
      {hasMap && (
        <Fill style={enlargedSide === 'map' && styles.enlarged}>
          <MapSide
            {...pairProps}
            placement={placement}
            opacity={opacity}
            focus={focus}
            extraButton={renderSizeButton('map')}
          />
        </Fill>
      )}
    </Fill>
  );
}

const createStyles = (colors) => ({
  panes: { gap: 2, backgroundColor: colors.navigation },
  row: { flexDirection: 'row' },
  enlarged: { flex: 4 },
  sheetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
