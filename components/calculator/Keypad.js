import { RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useStyles } from '../../contexts/useTheme';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const KEYS = {
  clear: { text: 'C', label: 'Clear' },
  backspace: { icon: 'backspace-outline', label: 'Backspace' },
  '(': { label: 'Open bracket' },
  ')': { label: 'Close bracket' },
  '^': { text: 'xʸ', label: 'Power' },
  '÷': { label: 'Divide' },
  '×': { label: 'Multiply' },
  '−': { label: 'Minus' },
  '+': { label: 'Plus' },
  '.': { label: 'Decimal point' },
  "'": { text: 'ft', label: 'Feet' },
  '"': { text: 'in', label: 'Inches' },
  '/': { text: 'a/b', label: 'Fraction of an inch' },
  'sqrt(': { text: '√', label: 'Square root' },
  pi: { text: 'π', label: 'Pi' },
  'ceil(': { text: 'ceil', label: 'Round up' },
  'floor(': { text: 'floor', label: 'Round down' },
  '=': { label: 'Equals' },
};

const COMMON_ROWS = [
  ['clear', '(', ')', 'backspace'],
  ['7', '8', '9', '÷'],
  ['4', '5', '6', '×'],
  ['1', '2', '3', '−'],
  ['0', '.', '=', '+'],
];
const FIRST_COLUMN = {
  imperial: ['^', "'", '"', '/', 'ceil('],
  metric: ['^', 'sqrt(', 'pi', 'floor(', 'ceil('],
};

function Key({ name, onPress }) {
  const styles = useStyles(createStyles);
  const { text = name, label = name, icon } = KEYS[name] ?? {};
  const isDigit = /^[\d.]$/.test(name);
  return (
    <Touchable
      aria-label={label}
      style={[styles.key, isDigit && styles.digitKey]}
      onPress={() => onPress(name)}
    >
      {icon ? (
        <Icon name={icon} size={22} color="secondary" />
      ) : (
        <Text
          variant="bodyMedium"
          color={isDigit ? 'text' : 'secondary'}
          numberOfLines={1}
          style={text.length === 1 && styles.symbol}
        >
          {text}
        </Text>
      )}
    </Touchable>
  );
}

/** onPressKey receives '=' or a key of applyKey. units is 'imperial' or 'metric'. */
export function Keypad({ units, onPressKey }) {
  return (
    <Stack gap="xs">
      {COMMON_ROWS.map((names, rowIndex) => (
        <Row key={names[0]} gap="xs">
          {[FIRST_COLUMN[units][rowIndex], ...names].map((name) => (
            <Key key={name} name={name} onPress={onPressKey} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const createStyles = (colors) => ({
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.section,
  },
  digitKey: { borderColor: colors.inputBorder, backgroundColor: colors.surface },
  symbol: { fontSize: 17 },
});
