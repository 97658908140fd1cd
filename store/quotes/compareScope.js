import { collectUsedReplyIds, compareQuotes } from '../../lib/quotes/compareQuotes';
import { isRequestOpen, sortByUrgency } from '../../lib/quotes/requestStatus';
import { findScopeByCode } from '../scopes/selectors';
import {
  findCurrentReply,
  getEstimateUsage,
  getVendorName,
  listReplies,
  listScopeLines,
  listScopeRequests,
} from './selectors';

/**
 * Compares each vendor's current reply for a scope. options is that of compareQuotes.
 * outdatedVendorNames lists the vendors whose superseded or withdrawn reply still prices a line.
 */
export function compareScope(data, project, scopeCode, options) {
  const requests = listScopeRequests(data, project.info.id, scopeCode);
  const lines = listScopeLines(project, scopeCode);
  const usedReplyIds = collectUsedReplyIds(lines);
  const currentReplies = requests.map((request) => findCurrentReply(data, request)).filter(Boolean);
  const comparison = compareQuotes(currentReplies, lines, options);
  return {
    ...comparison,
    scopeName: findScopeByCode(project, scopeCode)?.name ?? requests[0]?.scopeName ?? scopeCode,
    quotes: comparison.quotes.map((quote) => ({
      ...quote,
      vendorName: getVendorName(data, data.quoteRequests.get(quote.reply.requestId)),
      isInEstimate: usedReplyIds.has(quote.reply.id),
    })),
    outdatedVendorNames: requests
      .filter((request) => getEstimateUsage(data, request, usedReplyIds) === 'outdated')
      .map((request) => getVendorName(data, request)),
    waitingRequests: sortByUrgency(
      requests.filter(
        (request) => isRequestOpen(request) && listReplies(data, request.id).length === 0,
      ),
    ),
  };
}
