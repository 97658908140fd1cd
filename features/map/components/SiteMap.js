import { useMemo } from 'react';
import { useCommands } from '../../../components/useCommands';
import { useProject } from '../../../contexts/useProject';
import { useSetting } from '../../../contexts/useSettings';
import { useIsShortLayout } from '../../../contexts/useTheme';
import { findMeasureAt } from '../../../lib/geodesy/findMeasureAt';
import { buildMeasuresScene, buildOutline, MAP_COLORS } from '../../../lib/geodesy/mapScene';
import { EMPTY_SCENE, mergeScenes } from '../../../lib/takeoff/markupScene';
import { moveLocationPin } from '../../../store/map/commands';
import { listLocationPins, listMapMeasures, listPlacedSheets } from '../../../store/map/selectors';
import { useSheetOverlays } from '../hooks/useSheetOverlays';
import { MapHandle } from './MapHandle';
import { MapPane } from './MapPane';

function listDrawingHandles({ handles, selectedIndex }) {
  return handles.map(({ id, index, coord, isMidpoint }) => {
    const isSelected = !isMidpoint && index === selectedIndex;
    return {
      id,
      coord,
      variant: isSelected ? 'selected' : '',
      element: (
        <MapHandle
          kind={isMidpoint ? 'midpoint' : 'vertex'}
          color={MAP_COLORS.active}
          isSelected={isSelected}
        />
      ),
    };
  });
}

/**
 * The project's map. Taps and drags go to the shape being edited, else to place (a search result
 * that is not saved yet), else to the saved measurements and pins.
 */
export function SiteMap({ focus, selectedId, drawing, place, onSelect, onChangePlace }) {
  const units = useSetting('units');
  const isShort = useIsShortLayout();
  const { tryCommand } = useCommands();
  const measures = useProject(listMapMeasures);
  const pins = useProject(listLocationPins);
  const { overlays, takeoffScene } = useSheetOverlays(useProject(listPlacedSheets));
  const { shape, draftKind } = drawing;

  const scene = useMemo(
    () =>
      mergeScenes([
        takeoffScene,
        buildMeasuresScene(
          measures.filter(({ id }) => id !== selectedId),
          units,
        ),
      ]),
    [takeoffScene, measures, selectedId, units],
  );
  const pinHandles = pins.map(({ id, lat, lng }) => ({
    id,
    coord: [lng, lat],
    element: <MapHandle kind="pin" color={MAP_COLORS.pin} />,
  }));
  const pinMarkers = pinHandles.map(({ coord }) => ({ point: coord, color: MAP_COLORS.pin }));
  const movePlace = (coord) => onChangePlace({ ...place, coord });
  const selectMeasureAt = (coord, zoom) =>
    onSelect(findMeasureAt(measures, coord, zoom)?.id ?? null);

  function getModeProps() {
    if (shape) {
      return {
        activeScene: {
          ...EMPTY_SCENE,
          shapes: shape.coords.length > 1 ? [buildOutline(shape, MAP_COLORS.active)] : [],
          markers: pinMarkers,
        },
        handles: listDrawingHandles(drawing),
        onTap: draftKind ? drawing.addPoint : selectMeasureAt,
        onHandleTap: drawing.tapHandle,
        onHandleMove: drawing.moveHandle,
        onHandleDrop: drawing.dropHandle,
      };
    }
    if (place) {
      return {
        activeScene: { ...EMPTY_SCENE, markers: pinMarkers },
        handles: [
          {
            id: 'place',
            coord: place.coord,
            element: <MapHandle kind="pin" color={MAP_COLORS.active} />,
          },
        ],
        onTap: movePlace,
        onHandleDrop: (_, coord) => movePlace(coord),
      };
    }
    return {
      handles: pinHandles,
      onTap: selectMeasureAt,
      onHandleTap: onSelect,
      onHandleDrop: (pinId, coord) => tryCommand(moveLocationPin, { pinId, coord }, 'Pin moved'),
    };
  }

  return (
    <MapPane
      focus={focus}
      search={isShort ? 'button' : 'field'}
      unavailableHint="Your saved measurements, pins and sheets are still listed."
      overlays={overlays}
      scene={scene}
      onSelectPlace={(result) =>
        !draftKind && onChangePlace({ ...result, coord: [result.lng, result.lat] })
      }
      {...getModeProps()}
    />
  );
}
