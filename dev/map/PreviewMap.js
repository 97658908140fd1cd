import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { Badge } from '../../components/Badge';
import { projectToWorld, unprojectFromWorld } from '../../lib/geodesy/webMercator';
import { computeDistance } from '../../lib/geometry/points';
import { GridLayer, OverlayLayer, SceneLayer } from './PreviewMapLayers';

const HANDLE_RADIUS = 22;
const MAX_ZOOM = 22;
const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  handle: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  notice: { position: 'absolute', left: 8, bottom: 8 },
});

/** A stand-in for services/map/MapboxMap that needs no token or network. It has the same props. */
export function PreviewMap({
  camera: requestedCamera,
  mapType,
  overlays,
  scene,
  activeScene,
  handles,
  onTap,
  onHandleTap,
  onHandleMove,
  onHandleDrop,
  onCameraChange,
  onLoad,
}) {
  const [size, setSize] = useState([0, 0]);
  const [moved, setMoved] = useState(null);
  const [drag, setDrag] = useState(null);
  const camera = moved?.from === requestedCamera ? moved.camera : requestedCamera;

  const reportCamera = useEffectEvent(onCameraChange);
  const reportLoad = useEffectEvent(onLoad);
  useEffect(() => void reportCamera(camera), [camera]);
  useEffect(() => void reportLoad(), []);

  const [centerX, centerY] = projectToWorld(camera.center, camera.zoom);
  const [left, top] = [centerX - size[0] / 2, centerY - size[1] / 2];
  const toCoord = ({ x, y }) => unprojectFromWorld([left + x, top + y], camera.zoom);

  function toScreen(coord) {
    const [x, y] = projectToWorld(coord, camera.zoom);
    return [x - left, y - top];
  }

  function findHandle({ x, y }) {
    return handles.findLast(
      ({ coord }) => computeDistance(toScreen(coord), [x, y]) <= HANDLE_RADIUS,
    );
  }

  function moveCamera(deltaX, deltaY, scale) {
    setMoved((previous) => {
      const { center, zoom } =
        previous?.from === requestedCamera ? previous.camera : requestedCamera;
      const [x, y] = projectToWorld(center, zoom);
      const nextZoom = Math.max(0, Math.min(MAX_ZOOM, zoom + Math.log2(scale)));
      return {
        from: requestedCamera,
        camera: { center: unprojectFromWorld([x - deltaX, y - deltaY], zoom), zoom: nextZoom },
      };
    });
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onBegin((event) => setDrag(findHandle(event) ?? null))
    .onChange((event) => {
      if (!drag) return moveCamera(event.changeX, event.changeY, 1);
      setDrag({ ...drag, coord: toCoord(event) });
      return onHandleMove(drag.id, toCoord(event));
    })
    .onEnd((event) => drag && onHandleDrop(drag.id, toCoord(event)))
    .onFinalize(() => setDrag(null));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => moveCamera(0, 0, scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((event) => {
      const handle = findHandle(event);
      if (handle) onHandleTap(handle.id);
      else onTap(toCoord(event));
    });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View
        testID="map"
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) => setSize([layout.width, layout.height])}
        onWheel={({ deltaY }) => moveCamera(0, 0, 2 ** (-deltaY / 300))}
      >
        <View pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg width={size[0]} height={size[1]}>
            <GridLayer camera={camera} size={size} mapType={mapType} />
            {overlays.map((overlay) => (
              <OverlayLayer key={overlay.id} overlay={overlay} toScreen={toScreen} />
            ))}
            <SceneLayer scene={scene} toScreen={toScreen} />
            <SceneLayer scene={activeScene} toScreen={toScreen} />
          </Svg>
          {handles.map(({ id, coord, element }) => {
            const [x, y] = toScreen(drag?.id === id ? drag.coord : coord);
            return (
              <View key={id} style={[styles.handle, { left: x, top: y }]}>
                {element}
              </View>
            );
          })}
          <View style={styles.notice}>
            <Badge label="Preview map" />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}
