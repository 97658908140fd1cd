import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Stack } from './Stack';
import { Text } from './Text';

/** The label, border, hint and error that every field shares. */
export function FieldFrame({ label, hint, error, isFocused, children }) {
  const styles = useStyles(createStyles);
  const message = error || hint;
  return (
    <Stack gap="xs">
      {label && (
        <Text variant="caption" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
        {children}
      </View>
      {Boolean(message) && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </Stack>
  );
}

const createStyles = (colors) => ({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalidBox: { borderColor: colors.danger },
});
