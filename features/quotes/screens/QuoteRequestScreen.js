import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { RowCard } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QuoteSyncBanner } from '../../../components/QuoteSyncBanner';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SelectField } from '../../../components/SelectField';
import { Fill, Row, Stack } from '../../../components/Stack';
import { toCalendarDate } from '../../../lib/formatDate';
import { describeVendor } from '../../../lib/quotes/vendors';
import { formatCount } from '../../../lib/units/formatNumber';
import { deleteRequest, markRequestSent, updateRequest } from '../../../store/quotes/commands';
import { getVendorName, listReplies } from '../../../store/quotes/selectors';
import { ClosedProjectBanner } from '../components/ClosedProjectBanner';
import { RequestGate } from '../components/QuotesGate';
import { ReplyCard } from '../components/ReplyCard';
import { RequestBadge, STATUS_BADGES } from '../components/RequestRow';
import { VendorDialog } from '../components/VendorDialog';
import { useQuoteCommands, useQuoteData, useRequestLines } from '../hooks/useQuotes';

const STATUS_OPTIONS = Object.entries(STATUS_BADGES).map(([value, { label }]) => ({
  value,
  label,
}));

function TrackingFields({ request }) {
  const { tryCommand } = useQuoteCommands();
  const requestId = request.id;
  const saveChanges = (changes) => tryCommand(updateRequest, { requestId, changes });
  const markSent = (sentAt) => tryCommand(markRequestSent, { requestId, sentAt });
  return (
    <Stack>
      <SelectField
        label="Status"
        options={STATUS_OPTIONS}
        value={request.status}
        onChange={(status) =>
          status === 'sent' && !request.sentAt
            ? markSent(toCalendarDate(new Date()))
            : saveChanges({ status })
        }
      />
      <Row align="flex-start">
        <Fill>
          <DateField
            label="Sent"
            placeholder="Not sent"
            isClearable
            value={request.sentAt}
            onChange={(sentAt) =>
              sentAt && request.status === 'draft' ? markSent(sentAt) : saveChanges({ sentAt })
            }
          />
        </Fill>
        <Fill>
          <DateField
            label="Follow up"
            isClearable
            value={request.followUpAt}
            minDate={request.sentAt}
            onChange={(followUpAt) => saveChanges({ followUpAt })}
          />
        </Fill>
      </Row>
    </Stack>
  );
}

function RequestDetail({ request }) {
  const navigation = useNavigation();
  const data = useQuoteData();
  const { tryCommand } = useQuoteCommands();
  const lines = useRequestLines(request);
  const [isEditingVendor, setIsEditingVendor] = useState(false);
  const requestId = request.id;
  const vendor = data.vendors.get(request.vendorId);
  const replies = listReplies(data, requestId);
  const isDraft = request.status === 'draft';

  function removeRequest() {
    navigation.goBack();
    tryCommand(deleteRequest, { requestId }, 'Request deleted.');
  }

  function getMainAction() {
    if (isDraft)
      return {
        label: 'Review email',
        onPress: () => navigation.navigate('QuoteEmail', { requestId }),
      };
    if (!lines || replies.length === 0) return null;
    return {
      label: 'Compare',
      onPress: () =>
        navigation.navigate('CompareQuotes', { scopeCode: request.scopeCode }, { pop: true }),
    };
  }

  const mainAction = getMainAction();
  const footer = (
    <ButtonRow>
      <Button
        variant={mainAction ? 'secondary' : 'primary'}
        label={replies.length > 0 ? 'Add a revised quote' : 'Record a reply'}
        onPress={() => navigation.navigate('QuoteReply', { requestId })}
      />
      {mainAction && <Button {...mainAction} />}
    </ButtonRow>
  );

  return (
    <Screen
      title={getVendorName(data, request)}
      subtitle={request.projectName}
      actions={<IconButton icon="trash-outline" label="Delete request" onPress={removeRequest} />}
      footer={footer}
    >
      <QuoteSyncBanner />
      {!lines && <ClosedProjectBanner request={request} />}
      <ScrollBody>
        <RowCard>
          <ListRow
            icon="layers-outline"
            title={request.scopeName}
            subtitle={lines && formatCount(lines.length, 'estimate line')}
            trailing={<RequestBadge request={request} />}
          />
          {vendor && (
            <ListRow
              icon="business-outline"
              title={vendor.name}
              subtitle={describeVendor(vendor)}
              hasChevron
              onPress={() => setIsEditingVendor(true)}
            />
          )}
          {!isDraft && request.emailBody !== null && (
            <ListRow
              icon="mail-outline"
              title="View email"
              hasChevron
              onPress={() => navigation.navigate('QuoteEmail', { requestId })}
            />
          )}
        </RowCard>
        <TrackingFields request={request} />
        <Section
          title="Replies"

          note={
            replies.length === 0
              ? 'No reply yet. Tallyrod doesn’t read your mailbox, so record each reply when it arrives.'
              : undefined
          }
        >
          {replies.map((reply, index) => (
            <ReplyCard key={reply.id} reply={reply} isSuperseded={index > 0} />
          ))}
        </Section>
      </ScrollBody>
      {isEditingVendor && (
        <VendorDialog vendor={vendor} onClose={() => setIsEditingVendor(false)} />
      )}
    </Screen>
  );
}

/** Params: { requestId }. */
export function QuoteRequestScreen({ route }) {
  return <RequestGate requestId={route.params.requestId} Content={RequestDetail} />;
}
