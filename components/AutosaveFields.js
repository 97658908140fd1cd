import { Platform } from 'react-native';
import { useSetting } from '../contexts/useSettings';
import { formatNumber } from '../lib/units/formatNumber';
import { formatDimension } from '../lib/units/formatQuantity';
import { parseSignedLength } from '../lib/units/parseLength';
import { parseNumber } from '../lib/units/parseNumber';
import { TextField } from './TextField';
import { useAutosaveText } from './useAutosaveText';

// Each field calls onSave when editing ends. onSave may throw an AppError to reject the value.

/** Keyboard props for lengths, which need quotes, slashes and unit letters besides digits. */
export const LENGTH_KEYBOARD = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', default: 'visible-password' }),
  autoCapitalize: 'none',
  autoCorrect: false,
};

export function AutosaveTextField({ value, onSave, ...props }) {
  return <TextField {...useAutosaveText(value ?? '', onSave)} {...props} />;
}

function formatDefaultNumber(value) {
  return formatNumber(value, { maxDecimals: 5 });
}

/** value is a number, or null when blank. */
export function NumberField({
  value,
  onSave,
  format = formatDefaultNumber,
  parse = parseNumber,
  ...props
}) {
  return (
    <AutosaveTextField
      value={value === null ? '' : format(value)}
      onSave={(text) => onSave(text.trim() === '' ? null : parse(text))}
      keyboardType="decimal-pad"
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}

/** value is in feet, or null. A bare number is feet or meters; when isSmall, inches or millimeters. */
export function LengthField({ isSmall, ...props }) {
  const units = useSetting('units');
  const [largeUnit, smallUnit] = units === 'metric' ? ['m', 'mm'] : ['ft', 'in'];
  return (
    <NumberField
      format={(feet) => formatDimension(feet, units)}
      parse={(text) => parseSignedLength(text, isSmall ? smallUnit : largeUnit)}
      {...LENGTH_KEYBOARD}
      {...props}
    />
  );
}
