import { SEWER_SCOPE } from '../../tests/support/buildQuotes';
import { createQuoteServices, waitForState } from '../../tests/support/createQuoteServices';
import { createEmailProviderStore } from '../account/createEmailProviderStore';
import { getStore } from '../getStore';
import {
  addReply,
  createDraftRequests,
  deleteReply,
  deleteVendor,
  linkOriginRequests,
  markRequestSent,
  saveVendor,
  updateRequest,
} from './commands';
import { listProjectRequests, listReplies, withCurrentNames } from './selectors';
import { sendRequestEmail } from './sendRequestEmail';

const DRAFT_INPUT = {
  projectInfo: { id: 'project', name: 'Oak Street Sewer' },
  scope: SEWER_SCOPE,
  vendorIds: ['valley'],
};

let quotes;
let requestId;
const getRequest = (id = requestId) => quotes.getData().quoteRequests.get(id);
const recordReply = (fields) =>
  quotes.runCommand(addReply, { requestId, receivedAt: '2027-01-08', price: 100, ...fields })
    .ids[0];
const markSent = (sentAt) => quotes.runCommand(markRequestSent, { requestId, sentAt });

beforeEach(async () => {
  quotes = await createQuoteServices();
  quotes.runCommand(saveVendor, {
    id: 'valley',
    name: 'Valley Pipe',
    contactEmail: 'quotes@example.com',
  });
  [requestId] = quotes.runCommand(createDraftRequests, DRAFT_INPUT).ids;
});

test('a draft keeps a prepared email', () => {
  const [id] = quotes.runCommand(createDraftRequests, {
    ...DRAFT_INPUT,
    emailBody: 'Please quote.',
  }).ids;

  expect(getRequest(id)).toMatchObject({ status: 'draft', emailBody: 'Please quote.' });
});

test('one unknown vendor creates no draft', () => {
  expect(() =>
    quotes.runCommand(createDraftRequests, { ...DRAFT_INPUT, vendorIds: ['valley', 'unknown'] }),
  ).toThrow('no record unknown');
  expect(quotes.getData().quoteRequests.size).toBe(1);
});

test('a request sent on a Friday is followed up on Wednesday', () => {
  markSent('2027-01-08');

  expect(getRequest()).toMatchObject({ status: 'sent', followUpAt: '2027-01-13' });
});

test('a reply before the sent date is refused', () => {
  markSent('2027-01-09');

  expect(recordReply).toThrow(expect.objectContaining({ code: 'replyBeforeSentDate' }));
});

test('a sent date after a reply is refused', () => {
  recordReply();

  expect(() =>
    quotes.runCommand(updateRequest, { requestId, changes: { sentAt: '2027-01-09' } }),
  ).toThrow(expect.objectContaining({ code: 'replyBeforeSentDate' }));
});

test('a revised quote on the same day sorts first and keeps the earlier reply', () => {
  recordReply({ price: 100 });
  recordReply({ price: 90 });

  expect(listReplies(quotes.getData(), requestId).map(({ price }) => price)).toEqual([90, 100]);
});

test('deleting the only reply returns the request to sent', () => {
  markSent('2027-01-08');

  quotes.runCommand(deleteReply, { replyId: recordReply() });

  expect(getRequest().status).toBe('sent');
});

test('undoing a vendor deletion restores its requests and replies', () => {
  recordReply();
  const countRecords = () =>
    ['vendors', 'quoteRequests', 'quoteReplies'].map((name) => quotes.getData()[name].size);
  const { undo } = quotes.runCommand(deleteVendor, { vendorId: 'valley' });
  expect(countRecords()).toEqual([0, 0, 0]);

  undo();

  expect(countRecords()).toEqual([1, 1, 1]);
});

test('a linked request shows in both the copy and its origin', () => {
  quotes.runCommand(linkOriginRequests, {
    projectInfo: { id: 'copy', originProjectId: 'project' },
  });

  expect(['copy', 'project'].map((id) => listProjectRequests(quotes.getData(), id).length)).toEqual(
    [1, 1],
  );
});

test('a request shows the current name of a renamed project', () => {
  expect(
    withCurrentNames(getRequest(), [{ id: 'project', name: 'Oak Street, Phase 2' }], null)
      .projectName,
  ).toBe('Oak Street, Phase 2');
});

test('a failed send keeps the draft and its text', async () => {
  const providerStore = getStore(quotes.services, createEmailProviderStore);
  quotes.services.network.setOnline(false);
  await quotes.signIn('first@example.com');
  await waitForState(providerStore, (state) => state.isLoaded);
  await providerStore.actions.saveProvider({ host: 'smtp.example.com' });

  await expect(
    sendRequestEmail(quotes.services, { requestId, subject: 'Sewer', body: 'Please quote.' }),
  ).rejects.toMatchObject({ code: 'cloudUnreachable' });

  expect(getRequest()).toMatchObject({ status: 'draft', sentAt: null, emailBody: 'Please quote.' });
});
