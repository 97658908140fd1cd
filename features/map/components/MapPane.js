import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { BottomSheet } from '../../../components/BottomSheet';
import { Row, Stack } from '../../../components/Stack';
import { SPACING } from '../../../constants/theme';
import { useServices } from '../../../contexts/ServicesContext';
import { buildPositionScene } from '../../../lib/geodesy/mapScene';
import { wrapCoordinate } from '../../../lib/geodesy/webMercator';
import { getPlaceFocus, PLACE_KINDS } from '../../../lib/location/placeKinds';
import { EMPTY_SCENE, mergeScenes } from '../../../lib/takeoff/markupScene';
import { useMapCamera } from '../hooks/useMapCamera';
import { useMapStatus } from '../hooks/useMapStatus';
import { usePosition } from '../hooks/usePosition';
import { LocationErrorBanner } from './LocationErrorBanner';
import { MapButton } from './MapButton';
import { MapUnavailable } from './MapUnavailable';
import { PlaceSearch } from './PlaceSearch';

/** Below this zoom, the map's center says nothing about where the user works. */
const MIN_NEAR_ZOOM = 6;
const PANE = { flex: 1, overflow: 'hidden' };
const CONTROLS = { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm };
const SEARCH = { width: '100%', maxWidth: 420 };
const BUTTONS = { alignSelf: 'flex-end' };

/**
 * The map with its search, style and location controls, or the reason that it cannot show.
 * - focus: see useMapCamera.
 * - search: 'field' or 'button', if any. onSelectPlace(place) follows a move to a result.
 * - onTap(coord, zoom). overlays, scenes and handles are those of services.MapView.
 */
export function MapPane({
  focus,
  search,
  unavailableHint,
  extraButton,
  overlays = [],
  scene = EMPTY_SCENE,
  activeScene = EMPTY_SCENE,
  handles,
  onTap,
  onSelectPlace,
  onHandleTap,
  onHandleMove,
  onHandleDrop,
}) {
  const { MapView, network } = useServices();
  const status = useMapStatus();
  const { camera, getLiveCamera, setLiveCamera, keepLiveCamera, moveTo, handleLayout } =
    useMapCamera(focus);
  const [isSatellite, setIsSatellite] = useState(false);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [load, setLoad] = useState({ attempt: 0, status: 'loading' });
  const { position, error, isWaiting, requestPosition, stopWatching } = usePosition({
    onFirstPosition: ({ coord }) => moveTo({ coords: [coord], zoom: PLACE_KINDS.coordinates.zoom }),
  });
  const isLocating = isWaiting || position !== null;

  // The map unmounts while the phone is offline.
  const handleNetworkChange = useEffectEvent(keepLiveCamera);
  useEffect(() => network.subscribe(() => handleNetworkChange()), [network]);

  function getNear() {
    const { center, zoom } = getLiveCamera();
    if (zoom < MIN_NEAR_ZOOM) return null;
    // Whole degrees are enough for ranking, and keep the site's position off the server.
    const [lng, lat] = wrapCoordinate(center).map(Math.round);
    return { lat, lng };
  }

  function selectPlace(place) {
    setIsSearchOpen(false);
    moveTo(getPlaceFocus(place));
    onSelectPlace?.(place);
  }

  if (status !== 'ready') return <MapUnavailable status={status} hint={unavailableHint} />;
  const Buttons = search === 'button' ? Row : Stack;
  return (
    <View testID="map-pane" style={PANE} onLayout={handleLayout}>
      {camera && (
        <MapView
          key={load.attempt}
          camera={camera}
          mapType={isSatellite ? 'satellite' : 'streets'}
          overlays={overlays}
          scene={scene}
          activeScene={
            position ? mergeScenes([buildPositionScene(position), activeScene]) : activeScene
          }
          handles={handles}
          onTap={(coord) => onTap(wrapCoordinate(coord), getLiveCamera().zoom)}
          onHandleTap={(id) => onHandleTap?.(id)}
          onHandleMove={(id, coord) => onHandleMove?.(id, wrapCoordinate(coord))}
          onHandleDrop={(id, coord) => onHandleDrop(id, wrapCoordinate(coord))}
          onCameraChange={setLiveCamera}
          onLoad={() => setLoad({ ...load, status: 'loaded' })}
          // A single failed tile is also reported as an error, and needs no message.
          onError={() => load.status === 'loading' && setLoad({ ...load, status: 'failed' })}
        />
      )}
      <Stack gap="sm" pointerEvents="box-none" style={CONTROLS}>
        {search === 'field' && (
          <View pointerEvents="box-none" style={SEARCH}>
            <PlaceSearch isFloating getNear={getNear} onSelect={selectPlace} />
          </View>
        )}
        <Buttons gap="sm" pointerEvents="box-none" style={BUTTONS}>
          {search === 'button' && (
            <MapButton
              icon="search-outline"
              label="Search the map"
              onPress={() => setIsSearchOpen(true)}
            />
          )}
          <MapButton
            icon={isSatellite ? 'map-outline' : 'earth-outline'}
            label={isSatellite ? 'Show streets' : 'Show satellite'}
            onPress={() => setIsSatellite(!isSatellite)}
          />
          <MapButton
            icon={isLocating ? 'navigate' : 'navigate-outline'}
            label={isLocating ? 'Hide my location' : 'My location'}
            isOn={isLocating}
            onPress={isLocating ? stopWatching : requestPosition}
          />
          {extraButton}
        </Buttons>
        {isWaiting && <Banner isInset message="Finding your position…" />}
        {error && <LocationErrorBanner isInset error={error} onRetry={requestPosition} />}
        {load.status === 'failed' && (
          <Banner
            isInset
            tone="danger"
            message="The map could not load."
            actionLabel="Retry"
            onAction={() => setLoad({ attempt: load.attempt + 1, status: 'loading' })}
          />
        )}
      </Stack>
      {isSearchOpen && (
        <BottomSheet title="Search the map" onClose={() => setIsSearchOpen(false)}>
          <PlaceSearch autoFocus getNear={getNear} onSelect={selectPlace} />
        </BottomSheet>
      )}
    </View>
  );
}
