import {
  Camera,
  CircleLayer,
  FillLayer,
  ImageSource,
  LineLayer,
  MapView,
  PointAnnotation,
  RasterLayer,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import { useEffect, useMemo, useRef, useState } from 'react';
import { lightTheme } from '../../constants/theme';
import { toFeatureCollection } from './toFeatureCollection';

const FILL = { flex: 1 };
const CAMERA_ANIMATION_MS = 500;
const LOWEST_LAYER_ID = 'scene-fills';
const COLOR = ['get', 'color'];
const LAYER_STYLES = {
  fill: { fillColor: COLOR, fillOpacity: 0.22 },
  casing: {
    lineColor: 'white',
    lineWidth: ['+', ['get', 'width'], 2],
    lineJoin: 'round',
    lineCap: 'round',
  },
  line: { lineColor: COLOR, lineWidth: ['get', 'width'], lineJoin: 'round', lineCap: 'round' },
  marker: { circleColor: COLOR, circleRadius: 5, circleStrokeColor: 'white', circleStrokeWidth: 2 },
  label: {
    textField: ['get', 'text'],
    textSize: 13,
    textColor: lightTheme.colors.text,
    textHaloColor: 'white',
    textHaloWidth: 2,
    textOffset: [0, -1.3],
    textMaxWidth: 20,
  },
};

function matchRole(role) {
  return ['==', ['get', 'role'], role];
}

function SceneSource({ id, scene }) {
  const shape = useMemo(() => toFeatureCollection(scene), [scene]);
  return (
    <ShapeSource id={id} shape={shape} maxZoomLevel={22}>
      <FillLayer id={`${id}-fills`} filter={matchRole('fill')} style={LAYER_STYLES.fill} />
      <LineLayer id={`${id}-casings`} filter={matchRole('line')} style={LAYER_STYLES.casing} />
      <LineLayer id={`${id}-lines`} filter={matchRole('line')} style={LAYER_STYLES.line} />
      <CircleLayer id={`${id}-markers`} filter={matchRole('marker')} style={LAYER_STYLES.marker} />
      <SymbolLayer id={`${id}-labels`} filter={matchRole('label')} style={LAYER_STYLES.label} />
    </ShapeSource>
  );
}

/**
 * The map view. Every coordinate is [lng, lat]. dev/map/PreviewMap takes the same props.
 * - camera: { center, zoom }. The map moves whenever it receives a new object.
 * - mapType: 'streets' or 'satellite'.
 * - overlays: [{ id, uri, corners, opacity }], with corners clockwise from the image's top left.
 * - scene and activeScene: { shapes, markers, labels }, as the sheet canvas takes them.
 * - handles: [{ id, coord, element, variant? }], draggable. element is drawn to a bitmap once for
 *   each variant.
 */
export function MapboxMap({
  camera,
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
  onError,
}) {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  // An annotation keeps its native selection and dragged position until it is remounted.
  const [generation, setGeneration] = useState(0);

  useEffect(() => {
    if (camera === initialCamera) return;
    cameraRef.current.setCamera({
      centerCoordinate: camera.center,
      zoomLevel: camera.zoom,
      animationDuration: CAMERA_ANIMATION_MS,
    });
  }, [camera, initialCamera]);

  return (
    <MapView
      style={FILL}
      styleURL={mapType === 'satellite' ? StyleURL.SatelliteStreet : StyleURL.Street}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoEnabled
      attributionEnabled
      onPress={({ geometry }) => onTap(geometry.coordinates)}
      onCameraChanged={({ properties: { center, zoom } }) => onCameraChange({ center, zoom })}
      onDidFinishLoadingMap={onLoad}
      onMapLoadingError={onError}
    >
      <Camera
        ref={cameraRef}
        defaultSettings={{ centerCoordinate: initialCamera.center, zoomLevel: initialCamera.zoom }}
      />
      <SceneSource id="scene" scene={scene} />
      <SceneSource id="active" scene={activeScene} />
      {overlays.map(({ id, uri, corners, opacity }) => (
        <ImageSource key={id} id={`sheet-${id}`} url={uri} coordinates={corners}>
          <RasterLayer
            id={`sheet-${id}-image`}
            belowLayerID={LOWEST_LAYER_ID}
            style={{ rasterOpacity: opacity, rasterFadeDuration: 0 }}
          />
        </ImageSource>
      ))}
      {handles.map(({ id, coord, element, variant = '' }) => (
        <PointAnnotation
          key={`${id}/${variant}/${generation}`}
          id={`${id}/${variant}/${generation}`}
          coordinate={coord}
          draggable
          onSelected={() => {
            setGeneration(generation + 1);
            onHandleTap(id);
          }}
          onDrag={({ geometry }) => onHandleMove(id, geometry.coordinates)}
          onDragEnd={({ geometry }) => {
            setGeneration(generation + 1);
            onHandleDrop(id, geometry.coordinates);
          }}
        >
          {element}
        </PointAnnotation>
      ))}
    </MapView>
  );
}
