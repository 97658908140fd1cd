import { useCallback, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row } from '../../../components/Stack';
import { TextField } from '../../../components/TextField';
import { useSaveAndClose } from '../../../components/useSaveAndClose';
import { useTextForm } from '../../../components/useTextForm';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../../constants/limits';
import { useSetting } from '../../../contexts/useSettings';
import { toCalendarDate } from '../../../lib/formatDate';
import { matchLineRates } from '../../../lib/quotes/compareQuotes';
import { parseReplyForm } from '../../../lib/quotes/parseReplyForm';
import { formatMoney, MAX_RATE_DECIMALS } from '../../../lib/units/formatMoney';
import { formatNumber } from '../../../lib/units/formatNumber';
import { addReply } from '../../../store/quotes/commands';
import { MAX_LINE_RATE_COUNT } from '../../../store/quotes/schema';
import { getVendorName, listReplies } from '../../../store/quotes/selectors';
import { ClosedProjectBanner } from '../components/ClosedProjectBanner';
import { LineRateFields } from '../components/LineRateFields';
import { RequestGate } from '../components/QuotesGate';
import { useQuoteCommands, useQuoteData, useRequestLines } from '../hooks/useQuotes';

function formatRateText(rate) {
  return typeof rate === 'number'
    ? formatNumber(rate, { minDecimals: 2, maxDecimals: MAX_RATE_DECIMALS })
    : '';
}

/** A revised quote starts from the rates and the note of the reply before it. */
function getInitialValues(previousReply, lines) {
  const entries = previousReply ? matchLineRates(previousReply, lines) : [];
  const rateTexts = Object.fromEntries(
    lines.map(({ id }, index) => [id, formatRateText(entries[index]?.rate)]),
  );
  return {
    texts: {
      ...rateTexts,
      receivedAt: toCalendarDate(new Date()),
      sourceRef: '',
      price: '',
      unitRate: '',
      note: previousReply?.note ?? '',
    },
    excludedIds: lines.filter((line, index) => entries[index]?.rate === null).map(({ id }) => id),
  };
}

function ReplyForm({ request }) {
  const data = useQuoteData();
  const currency = useSetting('currency');
  const { runCommand } = useQuoteCommands();
  const scopeLines = useRequestLines(request);
  const lines = scopeLines?.slice(0, MAX_LINE_RATE_COUNT) ?? [];
  const [previousReply] = useState(listReplies(data, request.id)[0]);
  const [initialValues] = useState(() => getInitialValues(previousReply, lines));
  const [excludedIds, setExcludedIds] = useState(initialValues.excludedIds);
  const form = useTextForm(initialValues.texts);
  const [isSaved, close] = useSaveAndClose();
  const { amounts, extendedPrice, errors } = parseReplyForm(form.texts, excludedIds, lines);
  const [hasInvalidSubmit, setHasInvalidSubmit] = useState(false);

  const toggleExcluded = useCallback(
    (lineId) =>
      setExcludedIds((ids) =>
        ids.includes(lineId) ? ids.filter((id) => id !== lineId) : [...ids, lineId],
      ),
    [],
  );

  function saveReply() {
    if (!amounts) {
      form.showErrors(errors);
      setHasInvalidSubmit(true);
      return;
    }
    const { receivedAt, sourceRef, note } = form.texts;
    form.submit({}, () => {
      runCommand(addReply, {
        requestId: request.id,
        receivedAt,
        sourceRef: sourceRef.trim(),
        note: note.trim(),
        ...amounts,
      });
      close();
    });
  }

  const errorMessage =
    form.formError ??
    (hasInvalidSubmit && !amounts && 'Check the price and rates. Nothing is saved yet.');
  const footer = (
    <>
      {errorMessage && <Banner isInset tone="danger" message={errorMessage} />}
      <Button
        aria-label="Save reply"
        label={amounts ? `Save reply · ${formatMoney(amounts.price, currency)}` : 'Save reply'}
        isDisabled={isSaved}
        onPress={saveReply}
      />
    </>
  );

  return (
    <Screen
      title={previousReply ? 'Revised quote' : 'Record a reply'}
      subtitle={`${getVendorName(data, request)} · ${request.scopeName}`}
      footer={footer}
    >
      {!scopeLines && <ClosedProjectBanner request={request} />}
      <ScrollBody>
        <Row align="flex-start">
          <Fill>
            <DateField
              label="Received"
              value={form.texts.receivedAt}
              minDate={request.sentAt}
              onChange={(date) => form.setText('receivedAt', date)}
            />
          </Fill>
          <Fill>
            <TextField
              label="Source"
              placeholder="Quote no., phone"
              maxLength={MAX_NAME_LENGTH}
              {...form.getFieldProps('sourceRef')}
            />
          </Fill>
        </Row>
        <TextField
          label="Total price"
          inputMode="decimal"
          placeholder={extendedPrice === null ? undefined : formatMoney(extendedPrice, currency)}
          hint={
            lines.length > 0
              ? 'For a lump sum, enter only this. Leave it blank to add up the rates below.'
              : undefined
          }
          {...form.getFieldProps('price')}
        />
        {lines.length > 0 ? (
          <Section
            title="Unit rates"
            note={
              scopeLines.length > lines.length
                ? `A reply holds rates for the first ${MAX_LINE_RATE_COUNT} lines of a scope.`
                : undefined
            }
          >
            <LineRateFields
              lines={lines}
              form={form}
              excludedIds={excludedIds}
              onToggleExcluded={toggleExcluded}
            />
          </Section>
        ) : (
          <TextField
            label="Unit rate"
            inputMode="decimal"
            placeholder="Optional"
            {...form.getFieldProps('unitRate')}
          />
        )}
        <TextField
          label="Note"
          multiline
          placeholder="Freight, tax, lead time, how long the price holds"
          maxLength={MAX_TEXT_LENGTH}
          {...form.getFieldProps('note')}
        />
      </ScrollBody>
      <DiscardGuard
        hasChanges={!isSaved && (form.hasChanges || excludedIds !== initialValues.excludedIds)}
        title="Discard this reply?"
        message="What you typed hasn’t been saved."
      />
    </Screen>
  );
}

/** Params: { requestId }. */
export function QuoteReplyScreen({ route }) {
  return <RequestGate requestId={route.params.requestId} Content={ReplyForm} />;
}
