import Svg, { Path } from 'react-native-svg';
import { MARKER_SHAPES } from '../../../components/sheetCanvas/markerPaths';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../constants/theme';
import { useStyles, useTheme } from '../../../contexts/useTheme';
import { STAMPS } from '../../../lib/takeoff/stamps';

/** SVG paths around the origin, in a 24 pt box like the canvas's markers. */
const GLYPHS = {
  rectangle: 'M-9 -6H9V6H-9Z',
  arc: 'M-9 6a9 9 0 0 1 18 0',
  snap: 'M-7 -8V1a7 7 0 0 0 14 0V-8H3V1a3 3 0 0 1 -6 0V-8ZM-7 -4H-3M3 -4H7',
  angle: 'M6 -7L-8 7H9M1 7a9 9 0 0 0 -2.6 -6.4',
};

function Glyph({ path, color, isFilled }) {
  return (
    <Svg width={20} height={20} viewBox="-12 -12 24 24" aria-hidden>
      <Path
        d={path}
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill={isFilled ? color : 'none'}
      />
    </Svg>
  );
}

/** The strip of options above the live quantity. */
export function OptionRow({ children }) {
  return <Row style={useStyles(createStyles).row}>{children}</Row>;
}

/** glyph is a key of GLYPHS. label names the option, and text is its short visible form. */
export function OptionToggle({ glyph, label, text = label, isOn, isDisabled, onChange }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = isOn ? 'info' : 'secondary';
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      isDisabled={isDisabled}
      style={[styles.toggle, isOn && styles.selectedToggle]}
      onPress={() => onChange(!isOn)}
    >
      <Glyph path={GLYPHS[glyph]} color={colors[color]} />
      <Text variant="small" color={color} maxFontSizeMultiplier={1}>
        {text}
      </Text>
    </Touchable>
  );
}

/** options is the result of useDrawingOptions. */
export function SnapToggles({ options: { isSnapEnabled, isAngleLocked, updateOptions } }) {
  return (
    <>
      <OptionToggle
        glyph="snap"
        label="Snap"
        isOn={isSnapEnabled}
        onChange={(isOn) => updateOptions({ isSnapEnabled: isOn })}
      />
      <OptionToggle
        glyph="angle"
        label="45° angle lock"
        text="45°"
        isOn={isAngleLocked}
        onChange={(isOn) => updateOptions({ isAngleLocked: isOn })}
      />
    </>
  );
}

export function StampGlyph({ stamp, color }) {
  const { svgPath, style } = MARKER_SHAPES[stamp];
  return <Glyph path={svgPath} color={color} isFilled={style === 'solid'} />;
}

/** One choice among the count stamps. */
export function StampChoices({ value, onChange }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Row gap="xs" role="radiogroup" aria-label="Stamp">
      {STAMPS.map((stamp) => {
        const isSelected = stamp.value === value;
        return (
          <Touchable
            key={stamp.value}
            role="radio"
            aria-label={stamp.label}
            aria-checked={isSelected}
            style={[styles.toggle, isSelected && styles.selectedToggle]}
            onPress={() => onChange(stamp.value)}
          >
            <StampGlyph stamp={stamp.value} color={isSelected ? colors.info : colors.secondary} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const createStyles = (colors) => ({
  row: { gap: 2, paddingLeft: SPACING.gutter, paddingRight: SPACING.xs, paddingTop: SPACING.xs },
  toggle: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  selectedToggle: { backgroundColor: colors.infoBackground },
});
