import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useStyles, useTheme } from '../contexts/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  link: 'accent',
  onNavigation: 'onNavigation',
};

/** variant: 'primary' (one for each screen), 'secondary', 'danger', 'link' or 'onNavigation'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isLoading,
  isDisabled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyMedium" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryButton },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.inputBorder },
  danger: { backgroundColor: colors.dangerBackground, borderWidth: 1, borderColor: colors.danger },
  link: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: 0, gap: SPACING.xs },
  onNavigation: { borderWidth: 1, borderColor: colors.onNavigationMuted },
});
