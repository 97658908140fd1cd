import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useIsWideLayout } from '../contexts/useTheme';
import { ScrollBody } from './Screen';

const MAX_WIDTH = 1120;
const STACKED = { gap: 20 };
const SIDE_BY_SIDE = { flexDirection: 'row', gap: SPACING.lg };
const WIDE_COLUMN = { ...STACKED, flex: 1, minWidth: 0 };

/** A ScrollBody with secondColumn beside children in the wide layout, and else below them. */
export function TwoColumnBody({ secondColumn, children }) {
  const isWide = useIsWideLayout();
  const columnStyle = isWide ? WIDE_COLUMN : STACKED;
  return (
    <ScrollBody maxWidth={MAX_WIDTH}>
      <View style={isWide ? SIDE_BY_SIDE : STACKED}>
        <View style={columnStyle}>{children}</View>
        <View style={columnStyle}>{secondColumn}</View>
      </View>
    </ScrollBody>
  );
}
