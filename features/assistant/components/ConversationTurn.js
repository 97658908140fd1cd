import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Spinner } from '../../../components/Progress';
import { Fill, Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useStyles } from '../../../contexts/useTheme';
import { TOOLS } from '../../../lib/assistant/tools';
import { getErrorMessage } from '../../../lib/getErrorMessage';

const ICONS_BY_STATUS = {
  running: { name: 'ellipsis-horizontal-circle-outline', color: 'muted' },
  done: { name: 'checkmark-circle-outline', color: 'success' },
  pending: { name: 'time-outline', color: 'info' },
  failed: { name: 'alert-circle-outline', color: 'warning' },
};
const SETTINGS_ERROR_CODES = [
  'providerUnauthorized',
  'providerUnreachable',
  'providerInvalidReply',
  'providerFailed',
];

function Step({ toolName, status, errorMessage }) {
  return (
    <Row align="flex-start">
      <Icon size={18} {...ICONS_BY_STATUS[status]} />
      <Fill>
        <Text variant="caption" color="secondary">
          {TOOLS[toolName]?.label ?? 'Unknown step'}
        </Text>
        {status === 'failed' && (
          <Text variant="caption" color="warning">
            {errorMessage}
          </Text>
        )}
      </Fill>
      {status === 'pending' && <Badge label="Proposed" tone="info" />}
    </Row>
  );
}

/** onRetry is null when the request cannot be sent again now. */
export function ConversationTurn({ turn, onRetry }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { prompt, status, steps, answer, error } = turn;
  const canRetry = onRetry !== null && (status === 'failed' || status === 'stopped');
  return (
    <Stack gap="sm">
      <View style={styles.prompt}>
        <Text color="onNavigation" selectable>
          {prompt}
        </Text>
      </View>
      <Card aria-live="polite">
        {steps.length > 0 && (
          <Stack gap="sm">
            {steps.map((step, index) => (
              <Step key={index} {...step} />
            ))}
          </Stack>
        )}
        {status === 'running' && (
          <Row>
            <Spinner label="Working" />
            <Text color="muted">Working…</Text>
          </Row>
        )}
        {status === 'completed' && <Text selectable>{answer}</Text>}
        {status === 'stopped' && (
          <Text color="muted">Stopped. Any edits so far are in AI Changes.</Text>
        )}
        {status === 'failed' && <Banner isInset tone="danger" message={getErrorMessage(error)} />}
        {canRetry && (
          <Row gap="lg" style={styles.actions}>
            <Button variant="link" icon="refresh-outline" label="Try again" onPress={onRetry} />
            {SETTINGS_ERROR_CODES.includes(error?.code) && (
              <Button
                variant="link"
                label="Settings"
                onPress={() => navigation.navigate('AssistantSettings')}
              />
            )}
          </Row>
        )}
      </Card>
    </Stack>
  );
}

const createStyles = (colors) => ({
  prompt: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.navigationRaised,
  },
  actions: { marginVertical: -SPACING.sm },
});
