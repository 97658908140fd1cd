import { AppError } from '../../lib/AppError';
import { toCalendarDate } from '../../lib/formatDate';
import { toHeaderText } from '../../lib/quotes/buildQuoteEmail';
import { parseEmailBody, parseEmailSubject } from '../../lib/quotes/formParsers';
import { createEmailProviderStore } from '../account/createEmailProviderStore';
import { getStore } from '../getStore';
import { markRequestSent, updateRequest } from './commands';
import { createQuoteStore } from './createQuoteStore';
import { getQuoteData } from './selectors';

/** Sends the reviewed subject and body. The request leaves draft only after the provider accepts the message. */
export async function sendRequestEmail(services, { requestId, ...texts }) {
  const subject = toHeaderText(parseEmailSubject(texts.subject));
  const body = parseEmailBody(texts.body);
  const quoteStore = getStore(services, createQuoteStore);
  const { runCommand } = quoteStore.actions;
  // The server recognizes a retry by its text, so the text is stored before the call.
  runCommand(updateRequest, { requestId, changes: { emailSubject: subject, emailBody: body } });

  const { vendors, quoteRequests } = getQuoteData(quoteStore.getState());
  const to = vendors.get(quoteRequests.get(requestId).vendorId)?.contactEmail;
  if (!to)
    throw new AppError(
      'vendorEmailMissing',
      `the vendor of request ${requestId} has no contactEmail`,
    );
  const { provider } = getStore(services, createEmailProviderStore).getState();
  if (!provider) throw new AppError('emailProviderMissing', 'no SMTP provider is stored');

  await services.cloudFunctions.call('sendQuoteEmail', { provider, requestId, to, subject, body });
  runCommand(markRequestSent, { requestId, sentAt: toCalendarDate(new Date()) });
}
