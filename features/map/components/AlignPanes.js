import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { SheetCanvas } from '../../../components/sheetCanvas/SheetCanvas';
import { Fill } from '../../../components/Stack';
import { useDrawingSnap } from '../../../components/useDrawingSnap';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { MAP_COLORS } from '../../../lib/geodesy/mapScene';
import { toMapCoordinate } from '../../../lib/placement/placementGeometry';
import { EMPTY_SCENE } from '../../../lib/takeoff/markupScene';
import { useSheetOverlays } from '../hooks/useSheetOverlays';
import { MapButton } from './MapButton';
import { MapHandle } from './MapHandle';
import { MapPane } from './MapPane';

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
      unavailableHint="You can still enter coordinates or use your position."
      overlays={overlays}
      scene={takeoffScene}
      activeScene={{ ...EMPTY_SCENE, shapes: residualLines }}
      handles={handles}
      onTap={(coord) => activeId !== null && onUpdatePair(activeId, { coord })}
      onHandleDrop={(id, coord) => onUpdatePair(id, { coord })}
      {...paneProps}
    />
  );
}

/** The sheet and the map together. Either can take most of the space. */
export function AlignPanes({ isSideBySide, placement, opacity, focus, ...pairProps }) {
  const styles = useStyles(createStyles);
  const [enlargedSide, setEnlargedSide] = useState(null);

  function renderSizeButton(side) {
    const isEnlarged = side === enlargedSide;
    return (
      <MapButton
        icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
        label={`${isEnlarged ? 'Shrink' : 'Enlarge'} the ${side}`}
        onPress={() => setEnlargedSide(isEnlarged ? null : side)}
      />
    );
  }

  return (
    <Fill style={[styles.panes, isSideBySide && styles.row]}>
      <Fill style={enlargedSide === 'sheet' && styles.enlarged}>
        <SheetSide {...pairProps} />
        <View style={styles.sheetButton}>{renderSizeButton('sheet')}</View>
      </Fill>
      <Fill style={enlargedSide === 'map' && styles.enlarged}>
        <MapSide
          {...pairProps}
          placement={placement}
          opacity={opacity}
          focus={focus}
          extraButton={renderSizeButton('map')}
        />
      </Fill>
    </Fill>
  );
}

const createStyles = (colors) => ({
  panes: { gap: 2, backgroundColor: colors.navigation },
  row: { flexDirection: 'row' },
  enlarged: { flex: 4 },
  sheetButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
