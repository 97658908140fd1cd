import { ActivityIndicator, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Stack } from './Stack';
import { Text } from './Text';

const TRACK = { height: 4, borderRadius: 2, overflow: 'hidden' };
const CENTERED = { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg };

/** fraction runs from 0 to 1. color and trackColor are keys of the theme's colors. */
export function ProgressBar({ label, fraction, color = 'accentFill', trackColor = 'border' }) {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      style={[TRACK, { backgroundColor: colors[trackColor] }]}
    >
      <View style={[TRACK, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

export function Spinner({ label = 'Loading' }) {
  return <ActivityIndicator aria-label={label} color={useTheme().colors.accent} />;
}

/** Fills its parent while a screen's content loads. */
export function LoadingState({ message }) {
  return (
    <Stack style={CENTERED}>
      <Spinner label={message} />
      <Text color="muted" align="center">
        {message}
      </Text>
    </Stack>
  );
}

/** Shows long work. fraction is null when the total is unknown. */
export function ProgressDialog({ title, message, fraction = null, onCancel }) {
  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      {fraction === null ? (
        <Spinner label={title} />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
      {onCancel && <Button variant="secondary" label="Cancel" onPress={onCancel} />}
    </Dialog>
  );
}
