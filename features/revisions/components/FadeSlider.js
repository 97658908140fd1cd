import { View } from 'react-native';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { Slider } from '../../../components/Slider';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { ADDED_COLOR, REMOVED_COLOR } from './inkColors';

function SliderEnd({ color, title, meaning }) {
  return (
    <Row>
      <ColorSwatch color={color} />
      <View>
        <Text variant="captionMedium">{title}</Text>
        <Text variant="small" color="muted">
          {meaning}
        </Text>
      </View>
    </Row>
  );
}

/** Fades from the old revision, at 0, to the new one, at 1. */
export function FadeSlider({ value, onChange }) {
  return (
    <Row gap="md" style={useStyles(createStyles).bar}>
      <SliderEnd color={REMOVED_COLOR} title="Old" meaning="Removed" />
      <Fill>
        <Slider label="Old to new" value={value} onChange={onChange} />
      </Fill>
      <SliderEnd color={ADDED_COLOR} title="New" meaning="Added" />
    </Row>
  );
}

const createStyles = (colors) => ({
  bar: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
