import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../contexts/useTheme';
import { Icon } from './Icon';

const createCircle = (x, y, radius) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const TOOL_PATHS = {
  calibrate: 'M3 8h18v8H3zM7.5 8v4M12 8v3M16.5 8v4',
  length: `${createCircle(5, 19, 2)}${createCircle(19, 5, 2)}M6.5 17.5l11-11`,
  area: 'M4 4h9v7h7v9H4z',
  count: `${createCircle(7, 7, 3)}${createCircle(17.5, 10, 3)}${createCircle(9.5, 17.5, 3)}`,
  pipe: 'M3 16h4a2 2 0 0 0 2-2V9a5 5 0 0 1 5-5h7M3 20h5a5 5 0 0 0 5-5v-5a2 2 0 0 1 2-2h6',
};

/** name is a measuring tool (a key of TOOL_PATHS) or an Ionicon. */
export function ToolIcon({ name, size = 24, color = 'secondary' }) {
  const { colors } = useTheme();
  if (!TOOL_PATHS[name]) return <Icon name={name} size={size} color={color} />;
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={TOOL_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
