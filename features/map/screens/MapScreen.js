import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Fill } from '../../../components/Stack';
import { ToolBar } from '../../../components/ToolBar';
import { useProject, useProjectStore } from '../../../contexts/useProject';
import { useIsWideLayout, useStyles } from '../../../contexts/useTheme';
import { getMapFocus } from '../../../store/map/getMapFocus';
import { listLocationPins, listMapMeasures, listPlacedSheets } from '../../../store/map/selectors';
import { DraftBar } from '../components/DraftBar';
import { SavedList } from '../components/SavedList';
import {
  MeasurePanel,
  PinPanel,
  PlacedSheetPanel,
  PlacePanel,
} from '../components/SelectionPanels';
import { SiteMap } from '../components/SiteMap';
import { useMapDrawing } from '../hooks/useMapDrawing';
import { useMapStatus } from '../hooks/useMapStatus';

const DRAWING_TOOLS = [
  { id: 'line', label: 'Line', icon: 'length' },
  { id: 'polygon', label: 'Area', icon: 'area' },
];

function MapWorkspace({ navigation, initialId }) {
  const styles = useStyles(createStyles);
  const store = useProjectStore();
  const isWide = useIsWideLayout();
  const isMapReady = useMapStatus() === 'ready';
  const projectName = useProject((project) => project.info.name);
  const [selectedId, setSelectedId] = useState(initialId);
  const [focus, setFocus] = useState(() => getMapFocus(store.getState().project, initialId));
  const [place, setPlace] = useState(null);
  const [isListOpen, setIsListOpen] = useState(false);
  const measure = useProject(listMapMeasures).find(({ id }) => id === selectedId);
  const pin = useProject(listLocationPins).find(({ id }) => id === selectedId);
  const placedSheet = useProject(listPlacedSheets).find(
    ({ placement }) => placement.id === selectedId,
  );
  const drawing = useMapDrawing(measure);
  const { draftKind } = drawing;
  const isListInline = isWide || !isMapReady;

  function selectItem(id) {
    setPlace(null);
    setSelectedId(id);
  }

  function changePlace(nextPlace) {
    setSelectedId(null);
    setPlace(nextPlace);
  }

  function showSavedItem(id) {
    setIsListOpen(false);
    if (!drawing.closeDraft().isClosed) return;
    selectItem(id);
    setFocus(getMapFocus(store.getState().project, id));
  }

  function toggleTool(kind) {
    if (!drawing.closeDraft().isClosed) return;
    selectItem(null);
    if (kind !== draftKind) drawing.startDraft(kind);
  }

  const openRoute = (name) => drawing.closeDraft().isClosed && navigation.navigate(name);
  const clearSelection = () => selectItem(null);
  const tools = [
    ...DRAWING_TOOLS.map((tool) => ({
      ...tool,
      isSelected: tool.id === draftKind,
      isDisabled: !isMapReady,
      onPress: () => toggleTool(tool.id),
    })),
    {
      id: 'locate',
      label: 'Locate',
      icon: 'scan-outline',
      onPress: () => openRoute('LocateFromPlan'),
    },
    { id: 'align', label: 'Align', icon: 'locate-outline', onPress: () => openRoute('AlignSheet') },
    !isListInline && {
      id: 'saved',
      label: 'Saved',
      icon: 'list-outline',
      onPress: () => setIsListOpen(true),
    },
  ].filter(Boolean);

  const panel = (
    <>
      {draftKind && (
        <DraftBar drawing={drawing} onDone={() => selectItem(drawing.closeDraft().mapMeasureId)} />
      )}
      {measure && (
        <MeasurePanel
          measure={measure}
          drawing={drawing}
          canEditShape={isMapReady}
          onClose={clearSelection}
        />
      )}
      {pin && <PinPanel pin={pin} onClose={clearSelection} />}
      {placedSheet && <PlacedSheetPanel placedSheet={placedSheet} onClose={clearSelection} />}
      {place && <PlacePanel place={place} onPlaced={selectItem} onClose={clearSelection} />}
    </>
  );

  return (
    <Screen
      isDark
      title="Map"
      subtitle={projectName}
      actions={
        <IconButton
          icon="layers-outline"
          label="Placements"
          color="onNavigation"
          onPress={() => openRoute('Placements')}
        />
      }
    >
      <Fill style={isWide && styles.row}>
        <SiteMap
          focus={focus}
          selectedId={selectedId}
          drawing={drawing}
          place={place}
          onSelect={selectItem}
          onChangePlace={changePlace}
        />
        <View style={[styles.details, isWide ? styles.sidebar : isListInline && styles.lowerList]}>
          {isListInline && (
            <ScrollView>
              <SavedList onSelect={showSavedItem} />
            </ScrollView>
          )}
          {panel}
        </View>
      </Fill>
      <ToolBar tools={tools} />
      {isListOpen && (
        <BottomSheet title="Saved on the map" isFlush onClose={() => setIsListOpen(false)}>
          <SavedList onSelect={showSavedItem} />
        </BottomSheet>
      )}
      <DiscardGuard
        hasChanges={drawing.canFinish}
        title="Discard this measurement?"
        message="The points you placed are not saved until you tap Done."
      />
    </Screen>
  );
}

/** Params: one of mapMeasureId, pinId or placementId, which the map opens on. */
export function MapScreen({ navigation, route: { params = {} } }) {
  const initialId = params.mapMeasureId ?? params.pinId ?? params.placementId ?? null;
  return <MapWorkspace key={initialId} navigation={navigation} initialId={initialId} />;
}

const createStyles = (colors) => ({
  row: { flexDirection: 'row' },
  details: { backgroundColor: colors.surface },
  sidebar: { width: 360, borderLeftWidth: 1, borderLeftColor: colors.border },
  lowerList: { flex: 2 },
});
