import { computeDistance } from '../../lib/geometry/points';
import {
  anchorViewport,
  clampOffset,
  clampScale,
  readViewport,
  toWorldPoint,
  writeViewport,
} from './viewport';

/** In screen points. A drag shows the magnifier, so it needs less help than a tap. */
const TAP_TOLERANCE = 16;
const DRAG_TOLERANCE = 10;
const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_SLOP = 32;
const DOUBLE_TAP_ZOOM = 2.5;
const EDGE_WIDTH = 36;
const EDGE_PAN_STEP = 0.3;
const EDGE_PAN_INTERVAL_MS = 16;
const SNAP_FLASH_MS = 600;

function getEdgeStep(position, length) {
  const depth = Math.max(0, EDGE_WIDTH - position) - Math.max(0, position - (length - EDGE_WIDTH));
  return Math.max(-EDGE_WIDTH, Math.min(EDGE_WIDTH, depth)) * EDGE_PAN_STEP;
}

/** Turns the gesture's taps and drags into SheetCanvas's callbacks, with snapping and edge panning. */
export function createPointerHandler({ values, haptics, getProps, camera, onMagnifierChange }) {
  let lastTap = null;
  let lastSnap = null;
  let timer = null;

  function resolvePoint({ finger, handle }, tolerance) {
    const viewport = readViewport(values.viewport);
    const [offsetX, offsetY] = handle?.offset ?? [0, 0];
    const point = toWorldPoint(viewport, [finger[0] + offsetX, finger[1] + offsetY]);
    const snap =
      getProps().snapPoint?.(point, tolerance / viewport.scale, handle?.id ?? null) ?? null;
    const slidesAlongLine = snap?.kind === 'line' || snap?.kind === 'angle';
    const isSameSnap =
      snap &&
      snap.kind === lastSnap?.kind &&
      (slidesAlongLine || computeDistance(snap.point, lastSnap.point) === 0);
    if (snap && !isSameSnap) haptics.playSelection();
    lastSnap = snap;
    return { point: snap?.point ?? point, snapKind: snap?.kind ?? null };
  }

  function showPointer(pointer) {
    values.pointer.set(pointer && { ...pointer, point: [...pointer.point] });
    onMagnifierChange(pointer?.finger ? pointer.point : null);
  }

  function reportPreview(handle, point) {
    if (handle) getProps().onHandleMove?.(handle.id, point);
    else getProps().onPreview?.(point);
  }

  function dragPointer(event) {
    const pointer = resolvePoint(event, DRAG_TOLERANCE);
    showPointer({ ...pointer, finger: event.finger });
    reportPreview(event.handle, pointer.point);

    const bounds = values.bounds.get();
    const stepX = getEdgeStep(event.finger[0], bounds.size.width);
    const stepY = getEdgeStep(event.finger[1], bounds.size.height);
    if (stepX === 0 && stepY === 0) return;
    timer = setTimeout(() => {
      const { scale, x, y } = readViewport(values.viewport);
      writeViewport(values.viewport, clampOffset({ scale, x: x + stepX, y: y + stepY }, bounds));
      dragPointer(event);
    }, EDGE_PAN_INTERVAL_MS);
  }

  function placePoint(event, tolerance) {
    const pointer = resolvePoint(event, tolerance);
    lastSnap = null;
    showPointer({ ...pointer, finger: null });
    timer = setTimeout(() => showPointer(null), SNAP_FLASH_MS);
    const tolerancePx = tolerance / values.viewport.scale.get();
    if (event.handle) getProps().onHandleDrop?.(event.handle.id, pointer.point, tolerancePx);
    else getProps().onPlace?.(pointer.point, tolerancePx);
  }

  function zoomAt(finger, viewport) {
    const bounds = values.bounds.get();
    const scale = clampScale(viewport.scale * DOUBLE_TAP_ZOOM, bounds);
    const isAtClosestZoom = scale <= viewport.scale * 1.01;
    if (isAtClosestZoom) camera.fitContent();
    else
      camera.animateTo(
        clampOffset(anchorViewport(toWorldPoint(viewport, finger), finger, scale), bounds),
      );
  }

  function tapPointer({ finger }) {
    if (getProps().isPlacing) {
      placePoint({ finger }, TAP_TOLERANCE);
      return;
    }
    const viewport = readViewport(values.viewport);
    const isDoubleTap =
      lastTap &&
      Date.now() - lastTap.time < DOUBLE_TAP_MS &&
      computeDistance(lastTap.finger, finger) < DOUBLE_TAP_SLOP;
    lastTap = isDoubleTap ? null : { finger, time: Date.now() };
    showPointer(null);
    if (isDoubleTap) zoomAt(finger, viewport);
    else getProps().onTap?.(toWorldPoint(viewport, finger), TAP_TOLERANCE / viewport.scale);
  }

  const handlersByType = {
    tap: tapPointer,
    drag: dragPointer,
    drop(event) {
      if (!event.handle) reportPreview(null, null);
      placePoint(event, DRAG_TOLERANCE);
    },
    cancel({ handle }) {
      showPointer(null);
      reportPreview(handle, null);
    },
  };

  return {
    handleEvent(event) {
      clearTimeout(timer);
      handlersByType[event.type](event);
    },
    stop: () => clearTimeout(timer),
  };
}
