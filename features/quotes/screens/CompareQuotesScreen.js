import { useMemo, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Fill, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useFocusedProject } from '../../../contexts/useFocusedProject';
import { useIsShortLayout } from '../../../contexts/useTheme';
import { getInitialCostType } from '../../../lib/quotes/compareQuotes';
import { formatCount } from '../../../lib/units/formatNumber';
import { compareScope } from '../../../store/quotes/compareScope';
import { getVendorName, listScopeLines } from '../../../store/quotes/selectors';
import { ComparisonTable } from '../components/ComparisonTable';
import { OwnCostSection } from '../components/OwnCostSection';
import { QuoteNotes } from '../components/QuoteNotes';
import { QuotesGate } from '../components/QuotesGate';
import { RequestRow } from '../components/RequestRow';
import { UseQuoteSheet } from '../components/UseQuoteSheet';
import { useQuoteData } from '../hooks/useQuotes';

const HEADER_BUTTON = { maxWidth: '45%' };

function WaitingRequests({ requests }) {
  const data = useQuoteData();
  return (
    <Section title="Still waiting">
      <RowCard>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} title={getVendorName(data, request)} />
        ))}
      </RowCard>
    </Section>
  );
}

/** Params: { scopeCode }. */
export function CompareQuotesScreen({ navigation, route }) {
  const { scopeCode } = route.params;
  const data = useQuoteData();
  const project = useFocusedProject();
  const isShortLayout = useIsShortLayout();
  const [costType, setCostType] = useState(() =>
    getInitialCostType(listScopeLines(project, scopeCode)),
  );
  const [shouldPlugGaps, setShouldPlugGaps] = useState(false);
  const [selectedRequestId, setSelectedRequestId] = useState(null);
  const [isUsingQuote, setIsUsingQuote] = useState(false);
  const comparison = useMemo(
    () => compareScope(data, project, scopeCode, { costType, shouldPlugGaps }),
    [data, project, scopeCode, costType, shouldPlugGaps],
  );
  const { lines, own, scopeName, quotes, outdatedVendorNames, waitingRequests } = comparison;
  const selectedQuote =
    quotes.find(({ reply }) => reply.requestId === selectedRequestId) ?? quotes[0];
  const selectQuote = ({ reply }) => setSelectedRequestId(reply.requestId);
  const requestQuotes = () => navigation.navigate('NewQuoteRequest', { scopeCode });

  function openUseSheet() {
    // Changing the cost type in the sheet can reorder the quotes.
    selectQuote(selectedQuote);
    setIsUsingQuote(true);
  }

  const mainButton = selectedQuote && (
    <Button
      label={`Use ${selectedQuote.vendorName} in estimate`}
      style={isShortLayout && HEADER_BUTTON}
      onPress={openUseSheet}
    />
  );

  return (
    <Screen
      title="Compare quotes"
      subtitle={`${scopeName} · ${formatCount(quotes.length, 'reply', 'replies')}`}
      actions={
        <>
          {isShortLayout && mainButton}
          <IconButton icon="add" label="Ask another vendor" onPress={requestQuotes} />
        </>
      }
      footer={!isShortLayout && mainButton}
    >
      <QuotesGate>
        {outdatedVendorNames.length > 0 && (
          <Banner
            tone="warning"
            message={`The estimate still uses prices that ${outdatedVendorNames.join(' and ')} revised or withdrew.`}
          />
        )}
        {selectedQuote ? (
          <ComparisonTable
            comparison={comparison}
            selectedQuote={selectedQuote}
            onSelect={selectQuote}
          >
            <Row gap="md">
              <Fill>
                <Text variant="caption" color="muted">
                  Tap a column to choose it. Totals use your quantities. Check scope and exclusions.
                </Text>
              </Fill>
              <Button
                variant="link"
                label="Open quote"
                aria-label={`Open the quote from ${selectedQuote.vendorName}`}
                onPress={() =>
                  navigation.navigate('QuoteRequest', { requestId: selectedQuote.reply.requestId })
                }
              />
            </Row>
            <QuoteNotes quotes={quotes} />
            {waitingRequests.length > 0 && <WaitingRequests requests={waitingRequests} />}
            {lines.length > 0 && (
              <OwnCostSection
                own={own}
                selectedQuote={selectedQuote}
                hasGaps={quotes.some(({ isComplete, isLeveled }) => !isComplete || isLeveled)}
                costType={costType}
                onChangeCostType={setCostType}
                shouldPlugGaps={shouldPlugGaps}
                onChangePlugGaps={setShouldPlugGaps}
              />
            )}
          </ComparisonTable>
        ) : (
          <EmptyState
            icon="pricetags-outline"
            title="No replies to compare"
            message="Record a vendor’s reply on its request, and it appears here beside the others."
            actionLabel="Request quotes"
            onAction={requestQuotes}
          />
        )}
      </QuotesGate>
      {isUsingQuote && selectedQuote && (
        <UseQuoteSheet
          quote={selectedQuote}
          scope={{ code: scopeCode, name: scopeName }}
          costType={costType}
          onChangeCostType={setCostType}
          onClose={() => setIsUsingQuote(false)}
        />
      )}
    </Screen>
  );
}
