import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const CELL_SIZE = 24;

/** The faint grid behind navy surfaces. It fills its parent. */
export function BlueprintGrid() {
  const patternId = useId();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      pointerEvents="none"
      aria-hidden
    >
      <Defs>
        <Pattern id={patternId} width={CELL_SIZE} height={CELL_SIZE} patternUnits="userSpaceOnUse">
          <Path
            d={`M${CELL_SIZE} 0H0V${CELL_SIZE}`}
            fill="none"
            stroke="#FFFFFF"
            strokeOpacity={0.09}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
