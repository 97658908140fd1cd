import { ScrollView, View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

/** An empty or error state. It shows illustration or else icon. children are further actions. */
export function EmptyState({
  icon,
  illustration,
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      {illustration ?? (
        <View style={styles.iconTile}>
          <Icon name={icon} size={32} color="accent" />
        </View>
      )}
      <Stack gap="sm" style={styles.column}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      <Stack gap="sm" style={styles.column}>
        {actionLabel && <Button label={actionLabel} onPress={onAction} />}
        {children}
      </Stack>
    </ScrollView>
  );
}

const createStyles = (colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: SPACING.xl,
  },
  column: { width: '100%', maxWidth: 340 },
  iconTile: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
