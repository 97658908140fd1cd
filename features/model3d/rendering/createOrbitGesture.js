import { Gesture } from 'react-native-gesture-handler';

const TAP_SLOP = 8;

/**
 * The handlers are parameters because the worklets plugin turns a function declared beside a
 * gesture into a worklet, which copies the variables that it reads.
 */
export function createOrbitGesture({ onDrag, onPinch, onTap }) {
  const drag = Gesture.Pan().runOnJS(true).averageTouches(true).onChange(onDrag);
  const pinch = Gesture.Pinch().runOnJS(true).onChange(onPinch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP).onStart(onTap);
  return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap);
}
