import { View } from 'react-native';
import { SPACING } from '../constants/theme';

/** A column with a gap. gap is a key of SPACING. */
export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

/** A row with a gap. gap is a key of SPACING. */
export function Row({ gap = 'sm', align = 'center', style, ...props }) {
  return (
    <View
      style={[{ flexDirection: 'row', alignItems: align, gap: SPACING[gap] }, style]}
      {...props}
    />
  );
}

/** Takes the free space of a Row or a column. */
export function Fill({ style, ...props }) {
  return <View style={[{ flex: 1, minWidth: 0 }, style]} {...props} />;
}
