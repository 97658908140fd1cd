import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../contexts/useTheme';

export function PlanIllustration() {
  const { colors } = useTheme();
  return (
    <Svg width={164} height={118} viewBox="0 0 164 118" aria-hidden>
      <Rect x={14} y={1} width={149} height={103} rx={8} fill={colors.border} />
      <Rect
        x={1}
        y={13}
        width={149}
        height={103}
        rx={8}
        fill={colors.surface}
        stroke={colors.inputBorder}
      />
      <Path
        d="M62 42h32v24h34v32H62"
        fill="none"
        stroke={colors.muted}
        strokeWidth={2}
        strokeOpacity={0.7}
      />
      <Rect
        x={24}
        y={42}
        width={38}
        height={56}
        fill={colors.infoBackground}
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Path d="M24 25v8M24 29h70M94 25v8" stroke={colors.accent} strokeWidth={1.5} />
    </Svg>
  );
}
