import { createContext, useContext, useState } from 'react';
import { TextInput, View } from 'react-native';
import { FONTS, SPACING } from '../constants/theme';
import { useServices } from '../contexts/ServicesContext';
import { useStyles, useTheme } from '../contexts/useTheme';
import { FieldFrame } from './FieldFrame';
import { Text } from './Text';

/** Inside a bottom sheet, a field uses the input that moves the sheet above the keyboard. */
export const IsInBottomSheetContext = createContext(false);

/** A controlled input. suffix is text; leading and trailing are elements. */
export function TextField({
  label,
  hint,
  error,
  suffix,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { BottomSheetInput } = useServices();
  const Input = useContext(IsInBottomSheetContext) ? BottomSheetInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      {leading}
      <Input
        aria-label={label}
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={colors.muted}
        style={[styles.input, props.multiline && styles.multilineInput]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {Boolean(suffix) && (
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </FieldFrame>
  );
}

const createStyles = (colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 15,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  suffix: { maxWidth: '55%' },
  trailing: { marginRight: -SPACING.md },
});
