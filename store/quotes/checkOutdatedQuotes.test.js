import {
  buildLineRates,
  buildReply,
  buildRequest,
  buildSewerProject,
  buildVendor,
  SEWER_SCOPE,
} from '../../tests/support/buildQuotes';
import { applyCommand } from '../applyCommand';
import { listLineItems } from '../estimate/selectors';
import { applyQuoteToEstimate } from './applyQuoteToEstimate';
import { checkOutdatedQuotes } from './checkOutdatedQuotes';
import { getQuoteData } from './selectors';

const unquotedProject = buildSewerProject();
const usedReply = buildReply({ lineRates: buildLineRates(listLineItems(unquotedProject), [36.5]) });
const quotedProject = applyCommand(unquotedProject, applyQuoteToEstimate, {
  reply: usedReply,
  vendorName: 'Valley Pipe',
  scope: SEWER_SCOPE,
  costType: 'material',
});

function buildQuoteData({ status = 'replied', replies = [usedReply] } = {}) {
  const entries = [
    { collectionName: 'vendors', record: buildVendor() },
    {
      collectionName: 'quoteRequests',
      record: buildRequest({ projectId: quotedProject.info.id, status }),
    },
    ...replies.map((record) => ({ collectionName: 'quoteReplies', record })),
  ];
  return getQuoteData({
    displayedEntries: Object.fromEntries(entries.map((entry) => [entry.record.id, entry])),
  });
}

test('the check does not apply while no quote prices a line', () => {
  expect(checkOutdatedQuotes(unquotedProject, buildQuoteData())).toBeNull();
});

test('the check passes while the estimate uses the latest reply', () => {
  expect(checkOutdatedQuotes(quotedProject, buildQuoteData()).issues).toEqual([]);
});

test('a later reply flags its vendor', () => {
  const replies = [usedReply, buildReply({ id: 'revisedReply', revision: 2 })];

  const { issues } = checkOutdatedQuotes(quotedProject, buildQuoteData({ replies }));

  expect(issues).toMatchObject([{ title: 'Valley Pipe' }]);
});

test('a declined request flags its vendor', () => {
  const { issues } = checkOutdatedQuotes(quotedProject, buildQuoteData({ status: 'declined' }));

  expect(issues).toMatchObject([{ title: 'Valley Pipe' }]);
});
