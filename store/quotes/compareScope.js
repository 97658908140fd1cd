import { collectUsedReplyIds, compareQuotes } from '../../lib/quotes/compareQuotes';
import { isRequestOpen, sortByUrgency } from '../../lib/quotes/requestStatus';
import { findScopeByCode } from '../scopes/selectors';
import { getVendorName, listReplies, listScopeLines, listScopeRequests } from './selectors';

/**
 * Compares each vendor's latest reply for a scope. A vendor who declined has withdrawn any earlier
 * one. options is that of compareQuotes. outdatedVendorNames lists the vendors whose superseded or
 * withdrawn reply still prices a line.
 */
export function compareScope(data, project, scopeCode, options) {
  const requests = listScopeRequests(data, project.info.id, scopeCode);
  const lines = listScopeLines(project, scopeCode);
  const usedReplyIds = collectUsedReplyIds(lines);
  const currentReplies = requests
    .filter(({ status }) => status !== 'declined')
    .flatMap(({ id }) => listReplies(data, id).slice(0, 1));
  const isOutdated = (reply) => usedReplyIds.has(reply.id) && !currentReplies.includes(reply);
  const { quotes, own } = compareQuotes(currentReplies, lines, options);
  return {
    lines,
    own,
    scopeName: findScopeByCode(project, scopeCode)?.name ?? requests[0]?.scopeName ?? scopeCode,
    quotes: quotes.map((quote) => ({
      ...quote,
      vendorName: getVendorName(data, data.quoteRequests.get(quote.reply.requestId)),
      isInEstimate: usedReplyIds.has(quote.reply.id),
    })),
    outdatedVendorNames: requests
      .filter(({ id }) => listReplies(data, id).some(isOutdated))
      .map((request) => getVendorName(data, request)),
    waitingRequests: sortByUrgency(
      requests.filter(
        (request) => isRequestOpen(request) && listReplies(data, request.id).length === 0,
      ),
    ),
  };
}
