import { IconButton } from '../../../components/IconButton';
import { FLOATING_SHADOW } from '../../../constants/theme';
import { useTheme } from '../../../contexts/useTheme';

/** An icon button that floats over a map or a sheet. */
export function MapButton({ isOn, ...props }) {
  const { colors } = useTheme();
  return (
    <IconButton
      color={isOn ? 'accent' : 'text'}
      style={[FLOATING_SHADOW, { backgroundColor: colors.surface }]}
      {...props}
    />
  );
}
