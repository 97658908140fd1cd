import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useSetting } from '../../../contexts/useSettings';
import { formatDate, toCalendarDate } from '../../../lib/formatDate';
import { isRequestOpen, isRequestOverdue } from '../../../lib/quotes/requestStatus';
import { formatMoney } from '../../../lib/units/formatMoney';
import { formatCount } from '../../../lib/units/formatNumber';
import { isRequestRefused, listReplies } from '../../../store/quotes/selectors';
import { useQuoteData } from '../hooks/useQuotes';

export const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  replied: { label: 'Replied', tone: 'success' },
  declined: { label: 'Declined', tone: 'warning' },
  closed: { label: 'Closed', tone: 'neutral' },
};
const TRAILING = { alignItems: 'flex-end' };

export function RequestBadge({ request }) {
  return isRequestOverdue(request, toCalendarDate(new Date())) ? (
    <Badge label="Overdue" tone="danger" />
  ) : (
    <Badge {...STATUS_BADGES[request.status]} />
  );
}

function describeDates(request, reply) {
  const dates = [
    reply
      ? `Replied ${formatDate(reply.receivedAt)}`
      : request.sentAt && `Sent ${formatDate(request.sentAt)}`,
    request.followUpAt && isRequestOpen(request) && `Follow up ${formatDate(request.followUpAt)}`,
  ];
  return dates.filter(Boolean).join(' · ') || 'Not sent yet';
}

/** caption is an optional line above the dates. usage comes from getEstimateUsage. */
export function RequestRow({ request, title, caption, usage }) {
  const navigation = useNavigation();
  const data = useQuoteData();
  const currency = useSetting('currency');
  const [reply] = listReplies(data, request.id);
  const excludedCount = reply?.lineRates.filter(({ rate }) => rate === null).length;
  return (
    <ListRow
      title={title}
      subtitle={[
        caption,
        describeDates(request, reply),
        excludedCount > 0 && `Excludes ${formatCount(excludedCount, 'line')}`,
        usage === 'current' && 'Used in the estimate',
      ]
        .filter(Boolean)
        .join('\n')}
      trailing={
        <Stack gap="xs" style={TRAILING}>
          {reply && (
            <Text variant="bodyMedium" isNumeric>
              {formatMoney(reply.price, currency)}
            </Text>
          )}
          <RequestBadge request={request} />
          {usage === 'outdated' && <Badge label="Old price in bid" tone="warning" />}
          {isRequestRefused(data, request) && <Badge label="Not synced" tone="danger" />}
        </Stack>
      }
      onPress={() => navigation.navigate('QuoteRequest', { requestId: request.id })}
    />
  );
}
