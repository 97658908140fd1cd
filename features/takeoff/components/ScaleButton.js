import Ionicons from '@expo/vector-icons/Ionicons';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { darkTheme, RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useSetting } from '../../../contexts/useSettings';
import { useStyles } from '../../../contexts/useTheme';
import { formatScale } from '../../../lib/scale/formatScale';

/** Shows the sheet's scale and whether it is checked, and opens Calibrate. */
export function ScaleButton({ sheet, isReadOnly }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const scaleText = formatScale(sheet, useSetting('units'));
  const isChecked = sheet.scaleCheckedAt !== null;
  const isUnchecked = sheet.scaleFtPerPx !== null && !isChecked;
  // The header is navy in both themes, so the status takes the dark theme's colors.
  const statusColor = darkTheme.colors[isChecked ? 'success' : 'warning'];
  return (
    <Touchable
      aria-label={`Scale: ${scaleText}${isUnchecked ? ', not checked' : ''}`}
      disabled={isReadOnly}
      style={styles.target}
      onPress={() => navigation.navigate('Calibrate', { sheetId: sheet.id })}
    >
      <Row gap="xs" style={styles.chip}>
        <Ionicons
          aria-hidden
          name={isChecked ? 'checkmark-circle' : 'alert-circle'}
          size={16}
          color={statusColor}
        />
        <View>
          <Text
            variant="captionMedium"
            color="onNavigation"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {scaleText}
          </Text>
          {isUnchecked && (
            <Text variant="small" maxFontSizeMultiplier={1.2} style={{ color: statusColor }}>
              Not checked
            </Text>
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 32,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    backgroundColor: colors.navigationRaised,
  },
});
