import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../contexts/useTheme';

/** The app's logo: a tally of five. */
export function AppMark({ size = 56 }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 56 56" aria-hidden>
      <Rect width={56} height={56} rx={12} fill={colors.accentFill} />
      <Path
        d="M17 15v26M24.3 15v26M31.7 15v26M39 15v26M10 35l36-14"
        stroke={colors.onAccent}
        strokeWidth={3.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
