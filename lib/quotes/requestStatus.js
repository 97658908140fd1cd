import { groupByKey } from '../groupByKey';

export const REQUEST_STATUSES = ['draft', 'sent', 'replied', 'declined', 'closed'];

const NO_FOLLOW_UP = '9999-12-31';

export function isRequestOpen({ status }) {
  return status !== 'declined' && status !== 'closed';
}

/** today is a yyyy-MM-dd string. A follow-up is overdue from the day after its date. */
export function isRequestOverdue(request, today) {
  return isRequestOpen(request) && request.followUpAt !== null && request.followUpAt < today;
}

/** The earliest follow-up sorts first, which puts overdue requests before all others. */
function getUrgencyKey(request) {
  const followUpAt = (isRequestOpen(request) && request.followUpAt) || NO_FOLLOW_UP;
  return `${followUpAt} ${REQUEST_STATUSES.indexOf(request.status)} ${request.id}`;
}

export function sortByUrgency(requests) {
  return requests
    .map((request) => ({ request, key: getUrgencyKey(request) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ request }) => request);
}

/** Returns [{ key, requests }], with the most urgent group and request first. */
export function groupRequests(requests, getKey) {
  return [...groupByKey(sortByUrgency(requests), getKey)].map(([key, group]) => ({
    key,
    requests: group,
  }));
}
