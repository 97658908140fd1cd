import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScrollBody } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useProject } from '../../../contexts/useProject';
import { compareQuotes, isReplyInEstimate } from '../../../lib/quotes/compareQuotes';
import { isRequestOpen, sortByUrgency } from '../../../lib/quotes/requestStatus';
import { formatCount } from '../../../lib/units/formatNumber';
import {
  getVendorName,
  listReplies,
  listScopeLines,
  listScopeRequests,
} from '../../../store/quotes/selectors';
import { findScopeByCode } from '../../../store/scopes/selectors';
import { ComparisonTable } from '../components/ComparisonTable';
import { OwnCostSection } from '../components/OwnCostSection';
import { QuotesGate } from '../components/QuotesGate';
import { RequestRow } from '../components/RequestRow';
import { UseQuoteSheet } from '../components/UseQuoteSheet';
import { useQuoteData } from '../hooks/useQuotes';

/** Compares each vendor's latest reply. A vendor who declined has withdrawn any earlier one. */
function compareScope(data, project, scopeCode, options) {
  const requests = listScopeRequests(data, project.info.id, scopeCode);
  const lines = listScopeLines(project, scopeCode);
  const replies = requests
    .filter(({ status }) => status !== 'declined')
    .flatMap(({ id }) => listReplies(data, id).slice(0, 1));
  const { quotes, own } = compareQuotes(replies, lines, options);
  return {
    lines,
    own,
    scopeName: findScopeByCode(project, scopeCode)?.name ?? requests[0]?.scopeName ?? scopeCode,
    quotes: quotes.map((quote) => ({
      ...quote,
      vendorName: getVendorName(data, data.quoteRequests.get(quote.reply.requestId)),
    })),
    waitingRequests: sortByUrgency(
      requests.filter(
        (request) => isRequestOpen(request) && listReplies(data, request.id).length === 0,
      ),
    ),
  };
}

/** Params: { scopeCode }. */
export function CompareQuotesScreen({
  navigation,
  route: {
    params: { scopeCode },
  },
}) {
  const data = useQuoteData();
  const project = useProject((openProject) => openProject);
  const [costType, setCostType] = useState('material');
  const [shouldPlugGaps, setShouldPlugGaps] = useState(false);
  const [selectedReplyId, setSelectedReplyId] = useState(null);
  const [isUsingQuote, setIsUsingQuote] = useState(false);
  const { lines, own, scopeName, quotes, waitingRequests } = useMemo(
    () => compareScope(data, project, scopeCode, { costType, shouldPlugGaps }),
    [data, project, scopeCode, costType, shouldPlugGaps],
  );
  const selectedQuote = quotes.find(({ reply }) => reply.id === selectedReplyId) ?? quotes[0];
  const usedNames = quotes
    .filter(({ reply }) => isReplyInEstimate(reply, lines))
    .map(({ vendorName }) => vendorName);
  const hasGaps = quotes.some(({ isComplete, isLeveled }) => !isComplete || isLeveled);
  const requestQuotes = () => navigation.navigate('NewQuoteRequest', { scopeCode });

  function openUseSheet() {
    // Changing the cost type in the sheet can reorder the quotes.
    setSelectedReplyId(selectedQuote.reply.id);
    setIsUsingQuote(true);
  }

  return (
    <Screen
      title="Compare quotes"
      subtitle={`${scopeName} · ${formatCount(quotes.length, 'reply', 'replies')}`}
      actions={<IconButton icon="add" label="Ask another vendor" onPress={requestQuotes} />}
    >
      <QuotesGate>
        {selectedQuote ? (
          <ScrollBody>
            <Stack>
              <ComparisonTable
                lines={lines}
                quotes={quotes}
                own={own}
                selectedQuote={selectedQuote}
                onSelect={({ reply }) => setSelectedReplyId(reply.id)}
              />
              <Button
                label={`Use ${selectedQuote.vendorName} in estimate`}
                onPress={openUseSheet}
              />
              <Text variant="caption" color="muted">
                {usedNames.length > 0 && `The estimate uses ${usedNames.join(' and ')}. `}
                Tap a column to choose it, and swipe for more. Check scope and exclusions before you
                rely on a total.
              </Text>
            </Stack>
            {waitingRequests.length > 0 && (
              <Section title="Still waiting">
                <RowCard>
                  {waitingRequests.map((request) => (
                    <RequestRow
                      key={request.id}
                      request={request}
                      title={getVendorName(data, request)}
                    />
                  ))}
                </RowCard>
              </Section>
            )}
            {lines.length > 0 && (
              <OwnCostSection
                own={own}
                selectedQuote={selectedQuote}
                hasGaps={hasGaps}
                costType={costType}
                onChangeCostType={setCostType}
                shouldPlugGaps={shouldPlugGaps}
                onChangePlugGaps={setShouldPlugGaps}
              />
            )}
          </ScrollBody>
        ) : (
          <EmptyState
            icon="git-compare-outline"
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
