import { withTiming } from 'react-native-reanimated';
import { computeContentBox, computeMaxScale } from './layers';
import {
  anchorViewport,
  fitViewport,
  getVisibleBox,
  readViewport,
  toWorldPoint,
  writeViewport,
} from './viewport';

const ANIMATION = { duration: 220 };
/** After a rotation, the bars around the canvas lay out again within this time. */
const RELAYOUT_WINDOW_MS = 500;

function isSameViewport(first, second) {
  return ['scale', 'x', 'y'].every((field) => Math.abs(first[field] - second[field]) < 1e-6);
}

/** Moves the viewport from the JavaScript thread. A move made before layout waits for it. */
export function createCamera(values) {
  let bounds = { contentBox: [0, 0, 1, 1], maxScale: 1, size: null };
  let fittedBox = null;
  let fittedViewport = null;
  let relayoutEndTime = 0;
  // On the phone a write reaches the UI thread later, so the target stands in until it is seen.
  let viewport = readViewport(values.viewport);

  function moveTo(nextViewport) {
    viewport = nextViewport;
    writeViewport(values.viewport, nextViewport);
  }

  function zoomToBox(box) {
    fittedBox = box;
    if (!bounds.size) return;
    moveTo(fitViewport(box, bounds.size, bounds.maxScale));
    fittedViewport = viewport;
  }

  /** A view that the user has not moved stays so, and a rotation fits it again. */
  function centerOn(point) {
    const { size } = bounds;
    if (!size) return;
    const wasUnmoved = isSameViewport(viewport, fittedViewport);
    moveTo(anchorViewport(point, [size.width / 2, size.height / 2], viewport.scale));
    if (wasUnmoved) fittedViewport = viewport;
  }

  function updateBounds(changes) {
    bounds = { ...bounds, ...changes };
    if (bounds.size) values.bounds.set(bounds);
  }

  return {
    zoomToBox,
    centerOn,
    fitContent: () => zoomToBox(bounds.contentBox),
    setLayers: (layers) =>
      updateBounds({ contentBox: computeContentBox(layers), maxScale: computeMaxScale(layers) }),

    /** Returns { box, scale }, or null before layout. */
    getView: () =>
      bounds.size && { box: getVisibleBox(viewport, bounds.size), scale: viewport.scale },

    observeViewport(observedViewport) {
      viewport = observedViewport;
    },

    animateTo({ scale, x, y }) {
      writeViewport(values.viewport, {
        scale: withTiming(scale, ANIMATION),
        x: withTiming(x, ANIMATION),
        y: withTiming(y, ANIMATION),
      });
    },

    /**
     * A new width fits an unmoved view again, and keeps the center of any other. A bar that changes
     * only the height must not move the drawing under the finger.
     */
    setSize(size) {
      const previousSize = bounds.size;
      updateBounds({ size });
      if (previousSize?.width === size.width && Date.now() >= relayoutEndTime) return;
      if (previousSize && previousSize.width !== size.width)
        relayoutEndTime = Date.now() + RELAYOUT_WINDOW_MS;
      if (!previousSize || isSameViewport(viewport, fittedViewport)) {
        zoomToBox(fittedBox ?? bounds.contentBox);
      } else {
        centerOn(toWorldPoint(viewport, [previousSize.width / 2, previousSize.height / 2]));
      }
    },
  };
}
