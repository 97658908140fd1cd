import '@rnmapbox/maps/setup-jest';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { NativeModules, View } from 'react-native';
import { fitPlacement } from '../../lib/placement/fitPlacement';
import { getOverlayCorners } from '../../lib/placement/placementGeometry';
import { EMPTY_SCENE } from '../../lib/takeoff/markupScene';
import { createMapboxView } from './createMapboxView';
import { createMapServices } from './createMapServices';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  hasServicesEnabledAsync: jest.fn(async () => true),
  watchPositionAsync: jest.fn(),
}));

// The library's mock omits this event type, which both native modules export.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'CameraChanged';

const NORTH_UP_PLACEMENT = fitPlacement([
  { sx: 0, sy: 100, lat: 40, lng: -100 },
  { sx: 0, sy: 0, lat: 40.001, lng: -100 },
]);
const OVERLAY = {
  id: 'a',
  uri: 'file:///a.png',
  opacity: 0.6,
  corners: getOverlayCorners(NORTH_UP_PLACEMENT, { widthPx: 200, heightPx: 100 }),
};

const MAP_PROPS = {
  camera: { center: [-100, 40], zoom: 15 },
  mapType: 'streets',
  overlays: [],
  scene: EMPTY_SCENE,
  activeScene: EMPTY_SCENE,
  handles: [],
};

/** Returns the props that the installed library hands to native views whose type matches. */
function listNativeProps(typePattern) {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && typePattern.test(type))
    .map(({ props }) => props);
}

async function renderMap(props) {
  const MapboxView = createMapboxView('pk.test');
  render(
    <View>
      <MapboxView {...MAP_PROPS} {...props} />
    </View>,
  );
  // The library mounts its native views after its first layout.
  await act(async () => {});
  const frame = screen.root.find(({ type, props: { onLayout } }) => type === 'View' && onLayout);
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
}

describe('Mapbox', () => {
  test('starts with the token and with telemetry off', async () => {
    await renderMap();

    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(NativeModules.RNMBXModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test('starts again on the mount after a failed start', async () => {
    const { setAccessToken } = NativeModules.RNMBXModule;
    setAccessToken.mockClear().mockRejectedValueOnce(new Error('the SDK did not start'));
    const MapboxView = createMapboxView('pk.test');
    render(<MapboxView key="first" {...MAP_PROPS} onError={() => {}} />);
    await act(async () => {});

    screen.rerender(<MapboxView key="second" {...MAP_PROPS} />);
    await act(async () => {});

    expect(setAccessToken).toHaveBeenCalledTimes(2);
  });

  test('shows satellite imagery with its attribution', async () => {
    await renderMap({ mapType: 'satellite' });

    expect(listNativeProps(/RNMBXMapView/)[0]).toMatchObject({
      styleURL: expect.stringContaining('satellite'),
      attributionEnabled: true,
      logoEnabled: true,
    });
  });

  test('draws a sheet below fills, lines, markers and labels', async () => {
    await renderMap({ overlays: [OVERLAY] });

    const layerIds = listNativeProps(/RNMBX(Fill|Line|Circle|Symbol)Layer/).map(({ id }) => id);
    expect(layerIds.slice(0, 5)).toEqual([
      'scene-fills',
      'scene-casings',
      'scene-lines',
      'scene-markers',
      'scene-labels',
    ]);
    expect(listNativeProps(/RNMBXRasterLayer/)).toMatchObject([{ belowLayerID: 'scene-fills' }]);
  });

  test('passes image corners clockwise from the top left, longitude first', async () => {
    await renderMap({ overlays: [OVERLAY] });

    const expectedCorners = [
      [-100, 40.001],
      [-99.9974, 40.001],
      [-99.9974, 40],
      [-100, 40],
    ];
    expect(listNativeProps(/RNMBXImageSource/)[0].coordinates).toEqual(
      expectedCorners.map((corner) => corner.map((degrees) => expect.closeTo(degrees, 4))),
    );
  });

  test('passes a polygon as a closed ring, longitude first', async () => {
    const points = [
      [-100, 40],
      [-99, 40],
      [-99, 41],
    ];

    await renderMap({
      scene: {
        ...EMPTY_SCENE,
        shapes: [{ points, color: '#000000', isClosed: true, isFilled: true }],
      },
    });

    const [fill] = JSON.parse(listNativeProps(/RNMBXShapeSource/)[0].shape).features;
    expect(fill.geometry).toEqual({ type: 'Polygon', coordinates: [[...points, [-100, 40]]] });
  });

  test('reports a native tap as [lng, lat]', async () => {
    const onTap = jest.fn();
    await renderMap({ onTap });

    listNativeProps(/RNMBXMapView/)[0].onPress({
      nativeEvent: { payload: JSON.stringify({ geometry: { coordinates: [-100, 40] } }) },
    });

    expect(onTap).toHaveBeenCalledWith([-100, 40]);
  });

  test('reports where a handle was dropped', async () => {
    const onHandleDrop = jest.fn();
    await renderMap({
      handles: [{ id: 'pin', coord: [-100, 40], element: <View /> }],
      onHandleDrop,
    });

    const annotation = screen.root.find(({ type }) => type === 'RNMBXPointAnnotation');
    fireEvent(annotation, 'mapboxPointAnnotationDragEnd', {
      nativeEvent: { payload: { geometry: { coordinates: [-101, 41] } } },
    });

    expect(onHandleDrop).toHaveBeenCalledWith('pin', [-101, 41]);
  });

  test('has no view without a token', () => {
    expect(createMapServices({}).MapView).toBeNull();
  });
});

describe('deviceLocation', () => {
  test('reports longitude first and accuracy in feet', async () => {
    const onPosition = jest.fn();
    Location.watchPositionAsync.mockImplementationOnce(async (_, callback) =>
      callback({ coords: { latitude: 40, longitude: -100, accuracy: 3.048 } }),
    );

    await deviceLocation.watchPosition(onPosition);

    expect(onPosition).toHaveBeenCalledWith({ coord: [-100, 40], accuracyFt: expect.closeTo(10) });
  });

  test('rejects with locationDenied without permission', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await expect(deviceLocation.watchPosition(jest.fn())).rejects.toMatchObject({
      code: 'locationDenied',
    });
  });
});
