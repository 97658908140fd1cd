import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useAutosaveText } from '../../../components/useAutosaveText';
import { useToast } from '../../../components/useToast';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { useServices } from '../../../contexts/ServicesContext';
import { useAppState } from '../../../contexts/useAppStore';
import { useSetting } from '../../../contexts/useSettings';
import { toCalendarDate } from '../../../lib/formatDate';
import { getErrorMessage } from '../../../lib/getErrorMessage';
import {
  buildMailtoUrl,
  buildQuoteEmail,
  MAX_EMAIL_BODY_LENGTH,
  toHeaderText,
} from '../../../lib/quotes/buildQuoteEmail';
import { createAccountStore } from '../../../store/account/createAccountStore';
import { createEmailProviderStore } from '../../../store/account/createEmailProviderStore';
import { markRequestSent, updateRequest } from '../../../store/quotes/commands';
import { getVendorName } from '../../../store/quotes/selectors';
import { sendRequestEmail } from '../../../store/quotes/sendRequestEmail';
import { ClosedProjectBanner } from '../components/ClosedProjectBanner';
import { RequestGate } from '../components/QuotesGate';
import { VendorDialog } from '../components/VendorDialog';
import { useQuoteCommands, useQuoteData, useRequestLines } from '../hooks/useQuotes';

const BODY_LINE_COUNT = 16;

/** Returns the Banner props for the first thing that Send still needs, or null. */
function useMissingPrerequisite(vendor, editVendor) {
  const navigation = useNavigation();
  const { auth } = useServices();
  const user = useAppState(createAccountStore, (state) => state.user);
  const provider = useAppState(createEmailProviderStore, (state) => state.provider);
  if (!auth.isConfigured)
    return {
      message: 'This copy of Tallyrod can’t send email itself.',
    };
  if (!vendor) return { message: 'This vendor was deleted.' };
  if (!vendor.contactEmail)
    return {
      message: `${vendor.name} has no email address.`,
      actionLabel: 'Add',
      onAction: editVendor,
    };
  if (!user)
    return {
      message: 'Sending email needs an account.',
      actionLabel: 'Sign in',
      onAction: () => navigation.navigate('Welcome'),
    };
  if (!provider)
    return {
      message: 'Connect your email provider to send.',
      actionLabel: 'Set up',
      onAction: () => navigation.navigate('EmailProvider'),
    };
  return null;
}

function EmailDraft({ request }) {
  const navigation = useNavigation();
  const services = useServices();
  const data = useQuoteData();
  const lines = useRequestLines(request);
  const company = useSetting('company');
  const fromEmail = useAppState(createEmailProviderStore, (state) => state.provider?.fromEmail);
  const { runCommand, tryCommand } = useQuoteCommands();
  const { showToast } = useToast();
  const [isEditingVendor, setIsEditingVendor] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState(null);

  const requestId = request.id;
  const vendor = data.vendors.get(request.vendorId);
  const vendorName = getVendorName(data, request);
  const generated = buildQuoteEmail({ request, vendorName, lines: lines ?? [], company });
  const saveChanges = (changes) => runCommand(updateRequest, { requestId, changes });
  const subjectField = useAutosaveText(request.emailSubject ?? generated.subject, (text) =>
    saveChanges({ emailSubject: toHeaderText(text) }),
  );
  const bodyField = useAutosaveText(request.emailBody ?? generated.body, (emailBody) =>
    saveChanges({ emailBody }),
  );
  const missingPrerequisite = useMissingPrerequisite(vendor, () => setIsEditingVendor(true));

  async function sendEmail() {
    setIsSending(true);
    setSendError(null);
    try {
      await sendRequestEmail(services, {
        requestId,
        subject: subjectField.value,
        body: bodyField.value,
      });
      showToast(`Sent to ${vendorName}.`);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      const message = `${getErrorMessage(error)} The request is still a draft.`;
      setSendError(message);
      setIsSending(false);
      if (!navigation.isFocused()) showToast(message);
    }
  }

  async function openMailApp() {
    try {
      await Linking.openURL(
        buildMailtoUrl({
          to: vendor?.contactEmail,
          subject: subjectField.value,
          body: bodyField.value,
        }),
      );
    } catch {
      showToast('No mail app opened. Copy the message instead.');
    }
  }

  function markSent() {
    navigation.goBack();
    tryCommand(
      markRequestSent,
      { requestId, sentAt: toCalendarDate(new Date()) },
      'Marked as sent.',
    );
  }

  function rebuildDraft() {
    subjectField.onBlur();
    bodyField.onBlur();
    tryCommand(
      updateRequest,
      { requestId, changes: { emailSubject: null, emailBody: null } },
      'Draft rebuilt from the estimate.',
    );
  }

  const footer = (
    <>
      {sendError && <Banner isInset tone="danger" message={sendError} />}

      <Row align="stretch">
        <Fill>
          <Button
            variant="secondary"
            label="Mark as sent"
            isDisabled={isSending}
            onPress={markSent}
          />
        </Fill>
        <Fill>
          <Button
            icon="paper-plane-outline"
            label="Send"
            isLoading={isSending}
            isDisabled={missingPrerequisite !== null}
            onPress={sendEmail}
          />
        </Fill>
      </Row>
    </>
  );

  return (
    <Screen title="Review email" subtitle="Nothing is sent until you tap Send" footer={footer}>
      {!lines && <ClosedProjectBanner request={request} />}
      <ScrollBody>
        {missingPrerequisite && <Banner isInset tone="warning" {...missingPrerequisite} />}
        <RowCard>
          <ListRow
            title={`To ${vendorName}`}
            subtitle={vendor?.contactEmail}
            hasChevron={Boolean(vendor)}
            onPress={vendor && (() => setIsEditingVendor(true))}
          />
          {fromEmail && (
            <ListRow
              title="From your provider"
              subtitle={fromEmail}
              hasChevron
              onPress={() => navigation.navigate('EmailProvider')}
            />
          )}
          {missingPrerequisite && (
            <ListRow
              title="Open in your mail app"
              subtitle="Send it from there, then tap Mark as sent"
              color="accent"
              hasChevron
              onPress={openMailApp}
            />
          )}
        </RowCard>
        <TextField
          label="Subject"
          maxLength={MAX_NAME_LENGTH}
          editable={!isSending}
          {...subjectField}
        />
        <TextField
          label="Message"
          multiline
          rows={BODY_LINE_COUNT}
          maxLength={MAX_EMAIL_BODY_LENGTH}
          editable={!isSending}
          hint="The generated draft lists quantities only, never your prices."
          {...bodyField}
        />
        {lines && request.emailBody !== null && (
          <Button
            variant="link"
            label="Rebuild from the estimate"
            isDisabled={isSending}
            onPress={rebuildDraft}
          />
        )}
      </ScrollBody>
      {isEditingVendor && (
        <VendorDialog vendor={vendor} onClose={() => setIsEditingVendor(false)} />
      )}
    </Screen>
  );
}

function RequestEmail({ request }) {
  const vendorName = getVendorName(useQuoteData(), request);
  if (request.status === 'draft') return <EmailDraft request={request} />;
  return (
    <Screen title="Email" subtitle={`To ${vendorName}`}>
      <ScrollBody>
        <Card>
          {Boolean(request.emailSubject) && (
            <Text variant="bodyMedium" selectable>
              {request.emailSubject}
            </Text>
          )}
          <Text color="secondary" selectable>
            {request.emailBody}
          </Text>
        </Card>
      </ScrollBody>
    </Screen>
  );
}

/** Params: { requestId }. A request that is no longer a draft shows its email read-only. */
export function QuoteEmailScreen({ route }) {
  return <RequestGate requestId={route.params.requestId} Content={RequestEmail} />;
}
