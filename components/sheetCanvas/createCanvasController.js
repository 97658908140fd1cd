import { PixelRatio } from 'react-native';
import { makeMutable } from 'react-native-reanimated';
import { getTileBox } from '../../lib/sheets/tilePyramid';
import { getPageKey } from '../../lib/sheets/getPageKey';
import { compileScene } from './compileScene';
import { createCamera } from './createCamera';
import { createPointerHandler } from './createPointerHandler';
import { createTileLoader } from './createTileLoader';
import { createTouchGesture } from './createTouchGesture';
import { MAGNIFIER_RADIUS, MAGNIFIER_ZOOM } from './drawFrame';
import { getLayerMatrix, getLayerOutline } from './layers';
import {
  createPath,
  decodeImage,
  measureTextWidth,
  releaseResource,
  toSvgPath,
} from './skiaResources';

const REFRESH_INTERVAL_MS = 120;
/** The overlay is compiled this far beyond the view, as a fraction of its size, to cover a pan. */
const OVERLAY_MARGIN = 0.3;
const EMPTY_SCENE = { batches: [], markers: [], labels: [] };

function createSharedValues() {
  return {
    viewport: { scale: makeMutable(1), x: makeMutable(0), y: makeMutable(0) },
    bounds: makeMutable({ contentBox: [0, 0, 1, 1], maxScale: 1, size: { width: 1, height: 1 } }),
    layers: makeMutable([]),
    scene: makeMutable(EMPTY_SCENE),
    activeScene: makeMutable(EMPTY_SCENE),
    font: makeMutable(null),
    pointer: makeMutable(null),
    handles: makeMutable([]),
    isPlacing: makeMutable(false),
  };
}

function expandView({ box: [minX, minY, maxX, maxY], scale }) {
  const [marginX, marginY] = [(maxX - minX) * OVERLAY_MARGIN, (maxY - minY) * OVERLAY_MARGIN];
  return { box: [minX - marginX, minY - marginY, maxX + marginX, maxY + marginY], scale };
}

function getMagnifierView([x, y], viewScale) {
  const scale = viewScale * MAGNIFIER_ZOOM;
  const radius = MAGNIFIER_RADIUS / scale;
  return { box: [x - radius, y - radius, x + radius, y + radius], scale };
}

function toDrawnTile({ tile, image, isMagnified }) {
  const [minX, minY, maxX, maxY] = getTileBox(tile);
  return {
    image,
    isMagnified,
    source: { x: 0, y: 0, width: image.width(), height: image.height() },
    destination: { x: minX, y: minY, width: maxX - minX, height: maxY - minY },
  };
}

function toDrawnLayer(layer) {
  const [a, b, c, d, e, f] = getLayerMatrix(layer);
  return {
    matrix: [a, c, e, b, d, f, 0, 0, 1],
    outline: createPath(toSvgPath(getLayerOutline(layer), true)),
    opacity: layer.opacity ?? 1,
    tint: layer.tint ?? null,
  };
}

/**
 * The canvas's state outside React: it feeds the shared values that drawFrame reads, so that
 * panning, loading tiles and dragging render no component. onStatusChange receives
 * { isLoading, error } only when one of them changes.
 */
export function createCanvasController({ sheetDocuments, haptics }, onStatusChange) {
  const values = createSharedValues();
  const camera = createCamera(values);
  const pathsBySceneName = { scene: [], activeScene: [] };
  let props = { layers: [] };
  let drawnLayers = [];
  let status = { isLoading: true, error: null };
  let magnifierPoint = null;
  let refreshTimer = null;
  let hasViewChanged = false;

  const tileLoader = createTileLoader({
    sheetDocuments,
    images: { decode: decodeImage, release: releaseResource },
    pixelRatio: PixelRatio.get(),
    onChange({ tilesByLayer, error }) {
      values.layers.set(
        drawnLayers.map((layer, index) => ({
          ...layer,
          tiles: tilesByLayer[index].map(toDrawnTile),
        })),
      );
      const isLoading =
        status.isLoading &&
        tilesByLayer.length > 0 &&
        tilesByLayer.every((tiles) => tiles.length === 0);
      if (isLoading !== status.isLoading || error?.code !== status.error?.code)
        setStatus({ isLoading, error });
    },
  });

  const pointerHandler = createPointerHandler({
    values,
    haptics,
    camera,
    getProps: () => props,
    onMagnifierChange(point) {
      magnifierPoint = point;
      scheduleRefresh();
    },
  });

  function setStatus(nextStatus) {
    status = nextStatus;
    onStatusChange(status);
  }

  function refreshScene(sceneName) {
    const view = camera.getView();
    if (!view) return;
    const { font } = props;
    const scene = props[sceneName] ?? {};
    const compiled = compileScene(
      font ? scene : { ...scene, labels: [] },
      expandView(view),
      (text) => measureTextWidth(font, text),
    );
    const batches = compiled.batches.map((batch) => ({
      ...batch,
      strokePath: createPath(batch.strokePath),
      fillPath: batch.fillPath ? createPath(batch.fillPath) : null,
    }));
    values[sceneName].set({ ...compiled, batches });
    pathsBySceneName[sceneName].forEach(releaseResource);
    pathsBySceneName[sceneName] = batches
      .flatMap((batch) => [batch.strokePath, batch.fillPath])
      .filter(Boolean);
  }

  function refreshTiles() {
    const view = camera.getView();
    if (view)
      tileLoader.update(
        props.layers,
        view,
        magnifierPoint && getMagnifierView(magnifierPoint, view.scale),
      );
  }

  function refreshView() {
    refreshTimer = null;
    refreshTiles();
    if (!hasViewChanged || !camera.getView()) return;
    hasViewChanged = false;
    refreshScene('scene');
    refreshScene('activeScene');
    props.onViewportChange?.(camera.getView());
  }

  function scheduleRefresh() {
    refreshTimer ??= setTimeout(refreshView, REFRESH_INTERVAL_MS);
  }

  function applyLayers(previousLayers) {
    const listPages = (layers) =>
      layers
        .map(({ sheet }) => getPageKey(sheet))
        .sort()
        .join();
    drawnLayers.forEach((layer) => releaseResource(layer.outline));
    drawnLayers = props.layers.map(toDrawnLayer);
    camera.setLayers(props.layers);
    if (listPages(previousLayers) !== listPages(props.layers)) {
      setStatus({ isLoading: true, error: null });
      if (props.initialBox) camera.zoomToBox(props.initialBox);
      else camera.fitContent();
    }
    refreshTiles();
  }

  return {
    values,
    camera,
    gesture: createTouchGesture(values, pointerHandler.handleEvent),
    retry: tileLoader.retry,

    setProps(nextProps) {
      const previous = props;
      props = nextProps;
      if (props.layers !== previous.layers) applyLayers(previous.layers);
      if (props.font !== previous.font) values.font.set(props.font);
      if (props.isPlacing !== previous.isPlacing) values.isPlacing.set(Boolean(props.isPlacing));
      if (props.handles !== previous.handles)
        values.handles.set(
          (props.handles ?? []).map(({ id, point }) => ({ id, point: [...point] })),
        );
      for (const sceneName of Object.keys(pathsBySceneName)) {
        if (props[sceneName] !== previous[sceneName] || props.font !== previous.font)
          refreshScene(sceneName);
      }
    },

    setSize({ width, height }) {
      if (width === 0 || height === 0) return;
      camera.setSize({ width, height });
      clearTimeout(refreshTimer);
      hasViewChanged = true;
      refreshView();
    },

    handleViewportChange(viewport) {
      camera.observeViewport(viewport);
      hasViewChanged = true;
      scheduleRefresh();
    },

    dispose() {
      clearTimeout(refreshTimer);
      props = { layers: [] };
      drawnLayers = [];
      values.layers.set([]);
      pointerHandler.stop();
      tileLoader.clear();
    },
  };
}
