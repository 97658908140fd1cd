import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/theme';
import { formatDateTime } from '../../../lib/formatDate';
import { ChangeRows } from './ChangeRows';

const BADGES_BY_STATUS = {
  applied: { label: 'Applied', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'neutral' },
  undone: { label: 'Undone', tone: 'neutral' },
};
const FOOTER = { marginVertical: -SPACING.sm, minHeight: 44 };

export function DecidedChangeCard({ change, onUndo, onReopen }) {
  const navigation = useNavigation();
  const { status, summary, patch, createdIds } = change;
  return (
    <Card>
      <Row align="flex-start">
        <Fill>
          <Text numberOfLines={2}>{summary.title}</Text>
          <Text variant="caption" color="muted">
            {summary.location}
          </Text>
        </Fill>
        <Badge {...BADGES_BY_STATUS[status]} />
      </Row>
      <ChangeRows rows={summary.rows} />
      <Row gap="gutter" style={FOOTER}>
        <Fill>
          <Text variant="caption" color="muted">
            {formatDateTime(change.decidedAt ?? change.createdAt)}
          </Text>
        </Fill>
        {status === 'applied' && patch.toolName === 'draft_quote_email' && (
          <Button
            variant="link"
            label="Open draft"
            onPress={() => navigation.navigate('QuoteEmail', { requestId: createdIds[0] })}
          />
        )}
        {status === 'applied' && <Button variant="link" label="Undo" onPress={onUndo} />}
        {status === 'rejected' && patch.toolName !== 'import_plan' && (
          <Button variant="link" label="Review again" onPress={onReopen} />
        )}
      </Row>
    </Card>
  );
}
