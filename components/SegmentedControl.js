import { View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among two to four options, each { value, label }. label names the group. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="captionMedium"
              color={isSelected ? 'text' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.card,
    backgroundColor: colors.section,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { backgroundColor: colors.surface, borderColor: colors.inputBorder },
});
