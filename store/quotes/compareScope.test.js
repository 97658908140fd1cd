import { buildSewerProject, SEWER_SCOPE } from '../../tests/support/buildQuotes';
import { createQuoteServices } from '../../tests/support/createQuoteServices';
import { applyCommand } from '../applyCommand';
import { applyQuoteToEstimate } from './applyQuoteToEstimate';
import { addReply, createDraftRequests, saveVendor, updateRequest } from './commands';
import { compareScope } from './compareScope';
import { listReplies } from './selectors';

const OPTIONS = { costType: 'material', shouldPlugGaps: false };

let quotes;
let requestId;
let project;

const addLumpSum = (price) =>
  quotes.runCommand(addReply, { requestId, receivedAt: '2027-01-06', price });
const getComparison = () => compareScope(quotes.getData(), project, SEWER_SCOPE.code, OPTIONS);

beforeEach(async () => {
  const unquotedProject = buildSewerProject();
  quotes = await createQuoteServices();
  [requestId] = quotes.runCommand(createDraftRequests, {
    projectInfo: unquotedProject.info,
    scope: SEWER_SCOPE,
    vendorIds: quotes.runCommand(saveVendor, { name: 'Valley Pipe' }).ids,
  }).ids;
  addLumpSum(70_000);
  project = applyCommand(unquotedProject, applyQuoteToEstimate, {
    reply: listReplies(quotes.getData(), requestId)[0],
    vendorName: 'Valley Pipe',
    scope: SEWER_SCOPE,
    costType: 'material',
  });
});

test('the reply that prices the lines is marked as in the estimate', () => {
  expect(getComparison()).toMatchObject({
    quotes: [{ isInEstimate: true }],
    outdatedVendorNames: [],
  });
});

test('a revised quote makes the estimate outdated', () => {
  addLumpSum(72_000);

  expect(getComparison()).toMatchObject({
    quotes: [{ totalCents: 7_200_000, isInEstimate: false }],
    outdatedVendorNames: ['Valley Pipe'],
  });
});

test('a withdrawn quote makes the estimate outdated', () => {
  quotes.runCommand(updateRequest, { requestId, changes: { status: 'declined' } });

  expect(getComparison()).toMatchObject({ quotes: [], outdatedVendorNames: ['Valley Pipe'] });
});
