import { useState } from 'react';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { ValueRow } from '../../../components/ValueRow';
import { useSetting } from '../../../contexts/useSettings';
import { formatDate } from '../../../lib/formatDate';
import { formatMoney, formatRate } from '../../../lib/units/formatMoney';
import { deleteReply } from '../../../store/quotes/commands';
import { useQuoteCommands } from '../hooks/useQuotes';

const COLLAPSED_RATE_COUNT = 5;

export function ReplyCard({ reply, isSuperseded }) {
  const currency = useSetting('currency');
  const { tryCommand } = useQuoteCommands();
  const [isExpanded, setIsExpanded] = useState(false);
  const { lineRates, unitRate, note } = reply;
  const shownRates = isExpanded ? lineRates : lineRates.slice(0, COLLAPSED_RATE_COUNT);
  return (
    <Card>
      <Row>
        <Fill>
          <Text variant="heading" isNumeric>
            {formatMoney(reply.price, currency)}
          </Text>
          <Text variant="caption" color="muted">
            {[formatDate(reply.receivedAt), reply.sourceRef].filter(Boolean).join(' · ')}
          </Text>
        </Fill>
        {isSuperseded && <Badge label="Superseded" />}
        <IconButton
          icon="trash-outline"
          label={`Delete reply of ${formatDate(reply.receivedAt)}`}
          onPress={() => tryCommand(deleteReply, { replyId: reply.id }, 'Reply deleted.')}
        />
      </Row>
      {(lineRates.length > 0 || unitRate !== null || note !== '') && <Divider />}
      {shownRates.map(({ lineItemId, description, unit, rate }) => (
        <ValueRow
          key={lineItemId}
          label={description}
          value={rate === null ? 'Excluded' : `${formatRate(rate, currency)} / ${unit}`}
          valueColor={rate === null ? 'warning' : 'text'}
        />
      ))}
      {shownRates.length < lineRates.length && (
        <Button
          variant="link"
          label={`Show all ${lineRates.length} lines`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {lineRates.length === 0 && unitRate !== null && (
        <ValueRow label="Unit rate" value={formatRate(unitRate, currency)} />
      )}
      {note !== '' && (
        <Text variant="caption" color="secondary">
          {note}
        </Text>
      )}
    </Card>
  );
}
