import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';

const THUMB_SIZE = 24;
const ACCESSIBLE_STEPS = { increment: 0.1, decrement: -0.1 };
const ACCESSIBLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** value runs from 0 to 1. label is the accessibility label. */
export function Slider({ label, value, onChange }) {
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const setClampedValue = (nextValue) => onChange(Math.min(1, Math.max(0, nextValue)));
  const moveThumb = ({ x }) => setClampedValue((x - THUMB_SIZE / 2) / (width - THUMB_SIZE));
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveThumb).onUpdate(moveThumb);
  const thumbOffset = value * Math.max(0, width - THUMB_SIZE);
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(value * 100)}
        accessibilityActions={ACCESSIBLE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          setClampedValue(value + ACCESSIBLE_STEPS[nativeEvent.actionName])
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.container}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
        </View>
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const createStyles = (colors) => ({
  container: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: colors.inputBorder },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accentFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.accentFill,
    backgroundColor: colors.paper,
  },
});
