import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { lightTheme, TOUCH_TARGET } from '../../../constants/theme';

const { paper } = lightTheme.colors;
const CENTERED = { alignItems: 'center', justifyContent: 'center' };
const TARGET = { ...CENTERED, width: TOUCH_TARGET, height: TOUCH_TARGET };
const DIAMETERS = { midpoint: 10, vertex: 18, pin: 28 };
const CENTER_DOT = { width: 8, height: 8, borderRadius: 4, backgroundColor: paper };

/** A draggable point, centered on its coordinate. A pin shows text, or a dot without it. */
export function MapHandle({ kind, color, isSelected, text }) {
  const diameter = DIAMETERS[kind];
  const isSolid = kind === 'pin' || isSelected;
  const circle = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    borderWidth: kind === 'vertex' ? 3 : 2,
    borderColor: isSolid ? paper : color,
    backgroundColor: isSolid ? color : paper,
  };
  return (
    <View style={TARGET}>
      <View collapsable={false} style={[CENTERED, circle]}>
        {text && (
          <Text variant="small" color="onAccent" maxFontSizeMultiplier={1}>
            {text}
          </Text>
        )}
        {kind === 'pin' && !text && <View style={CENTER_DOT} />}
      </View>
    </View>
  );
}
