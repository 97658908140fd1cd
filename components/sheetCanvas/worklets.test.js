import { scheduleOnRN } from 'react-native-worklets';
import { withDecay } from 'react-native-reanimated';
import { createTouchGesture } from './createTouchGesture';
import { drawFrame } from './drawFrame';

// Jest and the browser run a worklet as an ordinary function. The UI thread has only the values
// that the worklet captured when it was defined, and can call only other worklets.

const onPointerEvent = () => {};
const LIBRARY_WORKLETS = [scheduleOnRN, withDecay];

/** Returns the names that worklet, or a worklet that it calls, cannot use on the UI thread. */
function listUnusableCaptures(worklet) {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (value === undefined) return [name];
    if (typeof value !== 'function' || LIBRARY_WORKLETS.includes(value)) return [];
    return value.__closure ? listUnusableCaptures(value) : [name];
  });
}

test('drawFrame captures only defined values and worklets', () => {
  expect(listUnusableCaptures(drawFrame)).toEqual([]);
});

test.each(['onTouchesDown', 'onTouchesMove', 'onTouchesUp', 'onTouchesCancelled'])(
  '%s captures no JavaScript-thread function but the one that it schedules',
  (callbackName) => {
    const { handlers } = createTouchGesture({}, onPointerEvent);

    expect(new Set(listUnusableCaptures(handlers[callbackName]))).toEqual(
      new Set(['onPointerEvent']),
    );
  },
);
