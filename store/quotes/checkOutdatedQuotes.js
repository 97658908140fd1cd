import { collectUsedReplyIds } from '../../lib/quotes/compareQuotes';
import { listLineItems } from '../estimate/selectors';
import { getEstimateUsage, getVendorName, listProjectRequests } from './selectors';

/** A check (see listChecks) that also needs quoteData. It is null when no quote prices a line. */
export function checkOutdatedQuotes(project, quoteData) {
  const requests = listProjectRequests(quoteData, project.info.id);
  if (requests.length === 0) return null;
  const usedReplyIds = collectUsedReplyIds(listLineItems(project));
  if (usedReplyIds.size === 0) return null;
  const issues = requests
    .filter((request) => getEstimateUsage(quoteData, request, usedReplyIds) === 'outdated')
    .map((request) => ({
      key: request.id,
      title: getVendorName(quoteData, request),
      subtitle: 'The estimate uses a price that this vendor revised or withdrew',
      route: { name: 'CompareQuotes', params: { scopeCode: request.scopeCode } },
    }));
  return {
    id: 'outdatedQuotes',
    title: 'Outdated quotes',
    passedTitle: 'Quoted prices are current',
    issues,
  };
}
