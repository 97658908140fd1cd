import { View } from 'react-native';
import { RADIUS } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';
import { Text } from './Text';

const BADGE = { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADIUS.badge };

/** tone: 'neutral', 'success', 'warning', 'danger' or 'info'. */
export function Badge({ label, tone = 'neutral' }) {
  const { colors } = useTheme();
  return (
    <View style={[BADGE, { backgroundColor: colors[`${tone}Background`] }]}>
      <Text variant="small" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
