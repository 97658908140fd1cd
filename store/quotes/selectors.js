import { groupByKey } from '../../lib/groupByKey';
import { listLineItems } from '../estimate/selectors';
import { memoizeByReference } from '../memoizeByReference';
import { findScopeByCode } from '../scopes/selectors';

const NO_REPLIES = Object.freeze([]);

const compareNewestFirst = (first, second) =>
  second.receivedAt.localeCompare(first.receivedAt) || second.revision - first.revision;

const indexEntries = memoizeByReference((entries) => {
  const data = {
    vendors: new Map(),
    quoteRequests: new Map(),
    quoteReplies: new Map(),
    refusedIds: new Set(),
  };
  for (const { collectionName, record, syncState } of Object.values(entries)) {
    if (!record.isDeleted) data[collectionName].set(record.id, record);
    if (syncState === 'refused') data.refusedIds.add(record.id);
  }
  const replies = [...data.quoteReplies.values()].sort(compareNewestFirst);
  return { ...data, repliesByRequestId: groupByKey(replies, ({ requestId }) => requestId) };
});

/** Takes the quote store's state. Returns each collection's live records as a Map by id, with refusedIds. */
export function getQuoteData({ displayedEntries }) {
  return indexEntries(displayedEntries);
}

/** Takes the quote store's state. Counts the changes that the server has neither stored nor refused. */
export function countWaitingChanges({ entries }) {
  return Object.values(entries).filter(
    ({ syncState }) => syncState === 'edited' || syncState === 'queued',
  ).length;
}

/** Newest first. */
export function listReplies(data, requestId) {
  return data.repliesByRequestId.get(requestId) ?? NO_REPLIES;
}

/** Returns the latest reply, or null. A vendor who declined has withdrawn every reply. */
export function findCurrentReply(data, request) {
  return request.status === 'declined' ? null : (listReplies(data, request.id)[0] ?? null);
}

/**
 * usedReplyIds comes from collectUsedReplyIds. Returns 'outdated' when a superseded or withdrawn
 * reply of request prices a line, 'current' when only its current reply does, and otherwise null.
 */
export function getEstimateUsage(data, request, usedReplyIds) {
  const usedReplies = listReplies(data, request.id).filter(({ id }) => usedReplyIds.has(id));
  if (usedReplies.length === 0) return null;
  const currentReply = findCurrentReply(data, request);
  return usedReplies.every((reply) => reply === currentReply) ? 'current' : 'outdated';
}

export const listVendors = memoizeByReference((data) =>
  [...data.vendors.values()].sort((first, second) => first.name.localeCompare(second.name)),
);

/** Another device may delete a vendor while this one adds a request for it. */
export function getVendorName(data, request) {
  return data.vendors.get(request.vendorId)?.name ?? 'Deleted vendor';
}

export function isRequestInProject(request, projectId) {
  return request.projectId === projectId || request.linkedProjectIds.includes(projectId);
}

export function listProjectRequests(data, projectId) {
  return [...data.quoteRequests.values()].filter((request) =>
    isRequestInProject(request, projectId),
  );
}

export function listScopeRequests(data, projectId, scopeCode) {
  return listProjectRequests(data, projectId).filter((request) => request.scopeCode === scopeCode);
}

/** Returns the requests of an imported project's origin that the copy does not show yet. */
export function listLinkableRequests(data, { id, originProjectId }) {
  return originProjectId
    ? listProjectRequests(data, originProjectId).filter(
        (request) => !isRequestInProject(request, id),
      )
    : [];
}

export function isRequestRefused(data, request) {
  return [request, ...listReplies(data, request.id)].some(({ id }) => data.refusedIds.has(id));
}

export function listScopeLines(project, scopeCode) {
  return listLineItems(project).filter((line) => line.scopeCode === scopeCode);
}

/**
 * Returns request for display, with the names that its project and scope have now.
 * summaries lists this device's projects, and project is the open one or null.
 */
export function withCurrentNames(request, summaries, project) {
  const openProject = project && isRequestInProject(request, project.info.id) ? project : null;
  const projectInfo = openProject?.info ?? summaries.find(({ id }) => id === request.projectId);
  const scope = openProject && findScopeByCode(openProject, request.scopeCode);
  return {
    ...request,
    projectName: projectInfo?.name ?? request.projectName,
    scopeName: scope?.name ?? request.scopeName,
  };
}
