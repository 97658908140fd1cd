// A viewport is { scale, x, y }: screen = world × scale + (x, y). A size is { width, height }.
// Each function is a worklet, so both the gestures and the JavaScript thread can call it.

const FIT_PADDING = 12;
const MIN_FIT_FRACTION = 0.6;

export function toWorldPoint(viewport, point) {
  'worklet';
  return [(point[0] - viewport.x) / viewport.scale, (point[1] - viewport.y) / viewport.scale];
}

export function toScreenPoint(viewport, point) {
  'worklet';
  return [point[0] * viewport.scale + viewport.x, point[1] * viewport.scale + viewport.y];
}

/** Returns the viewport at scale that shows worldPoint at screenPoint. */
export function anchorViewport(worldPoint, screenPoint, scale) {
  'worklet';
  return {
    scale,
    x: screenPoint[0] - worldPoint[0] * scale,
    y: screenPoint[1] - worldPoint[1] * scale,
  };
}

export function getVisibleBox(viewport, size) {
  'worklet';
  return [...toWorldPoint(viewport, [0, 0]), ...toWorldPoint(viewport, [size.width, size.height])];
}

export function fitViewport(box, size, maxScale) {
  'worklet';
  const scale = Math.min(
    (size.width - 2 * FIT_PADDING) / (box[2] - box[0]),
    (size.height - 2 * FIT_PADDING) / (box[3] - box[1]),
    maxScale,
  );
  return anchorViewport(
    [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2],
    [size.width / 2, size.height / 2],
    scale,
  );
}

/** bounds is { contentBox, size, maxScale }. */
export function clampScale(scale, bounds) {
  'worklet';
  const minScale =
    fitViewport(bounds.contentBox, bounds.size, bounds.maxScale).scale * MIN_FIT_FRACTION;
  return Math.min(bounds.maxScale, Math.max(minScale, scale));
}

/** Returns the ranges of x and y that keep some content at the center of the screen. */
export function getOffsetRanges(scale, { contentBox, size }) {
  'worklet';
  return {
    x: [size.width / 2 - contentBox[2] * scale, size.width / 2 - contentBox[0] * scale],
    y: [size.height / 2 - contentBox[3] * scale, size.height / 2 - contentBox[1] * scale],
  };
}

export function clampOffset({ scale, x, y }, bounds) {
  'worklet';
  const ranges = getOffsetRanges(scale, bounds);
  return {
    scale,
    x: Math.min(ranges.x[1], Math.max(ranges.x[0], x)),
    y: Math.min(ranges.y[1], Math.max(ranges.y[0], y)),
  };
}

/** viewportValues holds one shared value for each field of a viewport. */
export function readViewport(viewportValues) {
  'worklet';
  return {
    scale: viewportValues.scale.get(),
    x: viewportValues.x.get(),
    y: viewportValues.y.get(),
  };
}

export function writeViewport(viewportValues, viewport) {
  'worklet';
  viewportValues.scale.set(viewport.scale);
  viewportValues.x.set(viewport.x);
  viewportValues.y.set(viewport.y);
}
