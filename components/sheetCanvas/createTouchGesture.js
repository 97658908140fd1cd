import { Gesture } from 'react-native-gesture-handler';
import { makeMutable, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  anchorViewport,
  clampOffset,
  clampScale,
  getOffsetRanges,
  readViewport,
  toScreenPoint,
  toWorldPoint,
  writeViewport,
} from './viewport';

const TAP_SLOP = 8;
const HOLD_DELAY_MS = 250;
const HANDLE_RADIUS = 24;
const MAX_FLING_PAUSE_MS = 50;
const MIN_FLING_SPEED = 300;

// The touch state's mode is 'idle', 'pending' (one finger, not yet a tap, pan or drag), 'pan' or
// 'drag'. Pan and pinch stay on the UI thread. Taps and drags are reported to onPointerEvent.

function getCenter(touches) {
  'worklet';
  const [first, second = first] = touches;
  return [(first.x + second.x) / 2, (first.y + second.y) / 2];
}

function getSpread(touches) {
  'worklet';
  return touches.length < 2
    ? 1
    : Math.max(1, Math.hypot(touches[0].x - touches[1].x, touches[0].y - touches[1].y));
}

function findHandle(handles, viewport, finger) {
  'worklet';
  let nearest = null;
  let nearestDistance = HANDLE_RADIUS;
  for (const handle of handles) {
    const [x, y] = toScreenPoint(viewport, handle.point);
    const distance = Math.hypot(x - finger[0], y - finger[1]);
    if (distance < nearestDistance) {
      nearest = { id: handle.id, offset: [x - finger[0], y - finger[1]] };
      nearestDistance = distance;
    }
  }
  return nearest;
}

/**
 * values holds the shared values viewport, bounds, handles and isPlacing. onPointerEvent receives
 * { type: 'tap' | 'drag' | 'drop' | 'cancel', finger, handle } on the JavaScript thread.
 */
export function createTouchGesture(values, onPointerEvent) {
  const touchState = makeMutable({ mode: 'idle', touches: [], touchCount: 0 });

  const updateState = (changes) => {
    'worklet';
    touchState.set({ ...touchState.get(), ...changes });
  };

  const reportPointer = (type, finger) => {
    'worklet';
    scheduleOnRN(onPointerEvent, { type, finger, handle: touchState.get().handle });
  };

  const moveViewport = (previousTouches, touches) => {
    'worklet';
    const viewport = readViewport(values.viewport);
    const bounds = values.bounds.get();
    const scale = clampScale(
      (viewport.scale * getSpread(touches)) / getSpread(previousTouches),
      bounds,
    );
    const moved = anchorViewport(
      toWorldPoint(viewport, getCenter(previousTouches)),
      getCenter(touches),
      scale,
    );
    writeViewport(values.viewport, clampOffset(moved, bounds));

    const time = Date.now();
    const elapsedSeconds = Math.max(8, time - touchState.get().moveTime) / 1000;
    const velocity =
      touches.length === 1
        ? [(moved.x - viewport.x) / elapsedSeconds, (moved.y - viewport.y) / elapsedSeconds]
        : [0, 0];
    updateState({ moveTime: time, velocity });
  };

  const flingViewport = ({ velocity, moveTime, wasPinch }) => {
    'worklet';
    if (
      wasPinch ||
      Date.now() - moveTime > MAX_FLING_PAUSE_MS ||
      Math.hypot(velocity[0], velocity[1]) < MIN_FLING_SPEED
    )
      return;
    const ranges = getOffsetRanges(values.viewport.scale.get(), values.bounds.get());
    values.viewport.x.set(
      withDecay({ velocity: velocity[0], deceleration: 0.995, clamp: ranges.x }),
    );
    values.viewport.y.set(
      withDecay({ velocity: velocity[1], deceleration: 0.995, clamp: ranges.y }),
    );
  };

  const startTouch = (touches) => {
    'worklet';
    const viewport = readViewport(values.viewport);
    // Writing the current values stops a fling.
    writeViewport(values.viewport, viewport);
    const start = getCenter(touches);
    const touchCount = touchState.get().touchCount + 1;
    const handle = findHandle(values.handles.get(), viewport, start);
    touchState.set({
      mode: 'pending',
      touches,
      touchCount,
      start,
      handle,
      moveTime: Date.now(),
      velocity: [0, 0],
      wasPinch: false,
    });
    if (!values.isPlacing.get() || handle) return;
    setTimeout(() => {
      const state = touchState.get();
      if (state.mode !== 'pending' || state.touchCount !== touchCount) return;
      updateState({ mode: 'drag' });
      reportPointer('drag', getCenter(state.touches));
    }, HOLD_DELAY_MS);
  };

  const cancelDrag = () => {
    'worklet';
    if (touchState.get().mode === 'drag') reportPointer('cancel', null);
  };

  return Gesture.Manual()
    .withTestId('sheetCanvas')
    .onTouchesDown(({ changedTouches }, manager) => {
      'worklet';
      const state = touchState.get();
      const touches = [...state.touches, ...changedTouches.map(({ id, x, y }) => ({ id, x, y }))];
      if (state.mode === 'idle') {
        startTouch(touches);
        manager.begin();
        manager.activate();
      }
      if (touches.length > 1) {
        cancelDrag();
        updateState({ mode: 'pan', touches, wasPinch: true });
      }
    })
    .onTouchesMove(({ changedTouches }) => {
      'worklet';
      const state = touchState.get();
      if (state.mode === 'idle') return;
      const touches = state.touches.map((touch) => {
        const { id, x, y } = changedTouches.find((changed) => changed.id === touch.id) ?? touch;
        return { id, x, y };
      });
      const finger = getCenter(touches);
      const hasMoved =
        Math.hypot(finger[0] - state.start[0], finger[1] - state.start[1]) > TAP_SLOP;
      if (state.mode === 'pending' && !hasMoved) return;
      const startedMode = state.handle ? 'drag' : 'pan';
      const mode = state.mode === 'pending' ? startedMode : state.mode;
      updateState({ mode, touches });
      if (mode === 'pan') moveViewport(state.touches, touches);
      else reportPointer('drag', finger);
    })
    .onTouchesUp(({ changedTouches }, manager) => {
      'worklet';
      const state = touchState.get();
      const touches = state.touches.filter(
        (touch) => !changedTouches.some((changed) => changed.id === touch.id),
      );
      updateState({ touches });
      if (touches.length > 0 || state.mode === 'idle') return;
      if (state.mode === 'pan') flingViewport(state);
      else reportPointer(state.mode === 'drag' ? 'drop' : 'tap', getCenter(state.touches));
      updateState({ mode: 'idle' });
      manager.end();
    })
    .onTouchesCancelled((_, manager) => {
      'worklet';
      cancelDrag();
      updateState({ mode: 'idle', touches: [] });
      manager.fail();
    });
}
