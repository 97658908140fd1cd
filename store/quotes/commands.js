import { addBusinessDays, parseISO } from 'date-fns';
import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { toCalendarDate } from '../../lib/formatDate';
import { parseName } from '../../lib/parseName';
import { listLinkableRequests, listReplies } from './selectors';

// A quote command takes getQuoteData's result and returns writes, each { collectionName, record }.

const DEFAULT_FOLLOW_UP_BUSINESS_DAYS = 3;

const createWrite = (collectionName, record) => ({ collectionName, record });
const createTombstone = (collectionName, id) =>
  createWrite(collectionName, { id, isDeleted: true });

function getLiveRecord(data, collectionName, id) {
  const record = data[collectionName].get(id);
  if (!record) throw new AppError('recordNotFound', `${collectionName} has no record ${id}`);
  return record;
}

function assertReplyNotBeforeSent(receivedAt, sentAt) {
  if (sentAt !== null && receivedAt < sentAt)
    throw new AppError('replyBeforeSentDate', `receivedAt ${receivedAt} < sentAt ${sentAt}`);
}

/** Without id, it adds a vendor. */
export function saveVendor(data, { id = createId(), name, trade, contactEmail }) {
  return [createWrite('vendors', { id, name: parseName(name), trade, contactEmail })];
}

/** Also deletes the vendor's requests and their replies. */
export function deleteVendor(data, { vendorId }) {
  const requests = [...data.quoteRequests.values()].filter(
    (request) => request.vendorId === vendorId,
  );
  return [
    createTombstone('vendors', vendorId),
    ...requests.flatMap(({ id }) => deleteRequest(data, { requestId: id })),
  ];
}

/**
 * Adds one draft for each vendor. projectInfo is { id, name } and scope is { code, name }.
 * emailSubject and emailBody are optional, and replace the generated email. It sends nothing.
 */
export function createDraftRequests(
  data,
  { projectInfo, scope, vendorIds, followUpAt, emailSubject, emailBody },
) {
  if (!scope) throw new AppError('quoteScopeRequired', 'scope is missing');
  if (vendorIds.length === 0) throw new AppError('quoteVendorRequired', 'vendorIds is empty');
  return vendorIds.map((vendorId) =>
    createWrite('quoteRequests', {
      id: createId(),
      projectId: projectInfo.id,
      projectName: projectInfo.name,
      vendorId: getLiveRecord(data, 'vendors', vendorId).id,
      scopeCode: scope.code,
      scopeName: scope.name,
      followUpAt,
      emailSubject,
      emailBody,
    }),
  );
}

export function updateRequest(data, { requestId, changes }) {
  const request = { ...getLiveRecord(data, 'quoteRequests', requestId), ...changes };
  if ('sentAt' in changes)
    listReplies(data, requestId).forEach(({ receivedAt }) =>
      assertReplyNotBeforeSent(receivedAt, request.sentAt),
    );
  return [createWrite('quoteRequests', request)];
}

/** Keeps a follow-up date that is after sentAt, and otherwise sets the default one. */
export function markRequestSent(data, { requestId, sentAt }) {
  const request = getLiveRecord(data, 'quoteRequests', requestId);
  const followUpAt =
    request.followUpAt !== null && request.followUpAt > sentAt
      ? request.followUpAt
      : toCalendarDate(addBusinessDays(parseISO(sentAt), DEFAULT_FOLLOW_UP_BUSINESS_DAYS));
  return updateRequest(data, { requestId, changes: { status: 'sent', sentAt, followUpAt } });
}

export function deleteRequest(data, { requestId }) {
  return [
    createTombstone('quoteRequests', requestId),
    ...listReplies(data, requestId).map(({ id }) => createTombstone('quoteReplies', id)),
  ];
}

/** No command edits a reply: a revised quote is another reply. A reply settles the follow-up. */
export function addReply(data, { requestId, ...fields }) {
  const request = getLiveRecord(data, 'quoteRequests', requestId);
  assertReplyNotBeforeSent(fields.receivedAt, request.sentAt);
  const revision = Math.max(0, ...listReplies(data, requestId).map((reply) => reply.revision)) + 1;
  return [
    createWrite('quoteReplies', { ...fields, id: createId(), requestId, revision }),
    createWrite('quoteRequests', { ...request, status: 'replied', followUpAt: null }),
  ];
}

/** Deleting the only reply returns its request to the status before it. */
export function deleteReply(data, { replyId }) {
  const request = getLiveRecord(
    data,
    'quoteRequests',
    getLiveRecord(data, 'quoteReplies', replyId).requestId,
  );
  const tombstone = createTombstone('quoteReplies', replyId);
  if (request.status !== 'replied' || listReplies(data, request.id).length > 1) return [tombstone];
  return [
    tombstone,
    createWrite('quoteRequests', { ...request, status: request.sentAt ? 'sent' : 'draft' }),
  ];
}

/** Shows the origin's requests in an imported copy too. The origin keeps them. */
export function linkOriginRequests(data, { projectInfo }) {
  return listLinkableRequests(data, projectInfo).map((request) =>
    createWrite('quoteRequests', {
      ...request,
      linkedProjectIds: [...request.linkedProjectIds, projectInfo.id],
    }),
  );
}
