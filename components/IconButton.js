import { RADIUS, TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** label is the accessibility label. color is a key of the theme's colors. */
export function IconButton({ icon, label, color = 'secondary', isOutlined, style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const createStyles = (colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  outlined: {
    width: 48,
    height: 48,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
});
