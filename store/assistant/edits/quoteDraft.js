import { AppError } from '../../../lib/AppError';
import { toHeaderText } from '../../../lib/quotes/buildQuoteEmail';
import { getStore } from '../../getStore';
import { createDraftRequests, deleteRequest } from '../../quotes/commands';
import { createQuoteStore } from '../../quotes/createQuoteStore';
import { getQuoteData } from '../../quotes/selectors';
import { findScopeByCode } from '../../scopes/selectors';
import { createRow } from './summaryRows';

export function readQuoteData(services) {
  const state = getStore(services, createQuoteStore).getState();
  if (!state.isLoaded) throw new AppError('quotesNotLoaded', 'the quote cache is not loaded');
  return getQuoteData(state);
}

function getScope(project, scopeCode) {
  const scope = findScopeByCode(project, scopeCode);
  if (!scope) throw new AppError('recordNotFound', `no scope has code "${scopeCode}"`);
  return scope;
}

/** input is the tool's, with vendorName added. Quotes are stored outside the project. */
export const quoteDraft = {
  targetField: 'vendorId',
  readState: (project, { scopeCode }) => ({ scopeName: getScope(project, scopeCode).name }),
  apply: () => [],

  applyExternally(services, project, input) {
    return getStore(services, createQuoteStore).actions.runCommand(createDraftRequests, {
      projectInfo: project.info,
      scope: getScope(project, input.scopeCode),
      vendorIds: [input.vendorId],
      followUpAt: null,
      emailSubject: toHeaderText(input.subject),
      emailBody: input.body,
    }).ids;
  },

  revertExternally(services, [requestId]) {
    const request = readQuoteData(services).quoteRequests.get(requestId);
    if (!request) return;
    if (request.status !== 'draft')
      throw new AppError('quoteAlreadySent', `request ${requestId} has status ${request.status}`);
    getStore(services, createQuoteStore).actions.runCommand(deleteRequest, { requestId });
  },

  describe: ({ after, input }) => ({
    title: `Draft an email to ${input.vendorName}`,
    location: 'Quotes · Nothing is sent until you tap Send there',
    rows: [
      createRow('Scope', getScope(after, input.scopeCode).name),
      createRow('Subject', toHeaderText(input.subject)),
      createRow('Message', input.body),
    ],
  }),
};
