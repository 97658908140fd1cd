import { addDays } from 'date-fns';
import { toCalendarDate } from '../../lib/formatDate';
import { listLineItems } from '../../store/estimate/selectors';
import {
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
  waitForApp,
} from '../e2e/support/app';
import { seedQuotes } from '../e2e/support/quotes';
import {
  buildLineRates,
  buildReply,
  buildRequest,
  buildSewerProject,
  buildVendor,
} from '../support/buildQuotes';
import { captureScreen } from './captureScreen';

const getDate = (dayOffset) => toCalendarDate(addDays(new Date(), dayOffset));

const SAMPLE_QUOTES = [
  { name: 'Valley Pipe', sourceRef: 'Q-2291', price: 76_100, rates: [36.5, 3150, 19] },
  { name: 'Ridge Supply', sourceRef: 'Email', price: 77_290, rates: [38.1, 2980, 21.4] },
  { name: 'Delta Civil', sourceRef: 'Phone', price: 45_690, rates: [34.9, null, 18.25] },
  { name: 'Northside Precast', request: { status: 'sent', followUpAt: getDate(-2) } },
  { name: 'Summit Aggregates', request: { status: 'sent', followUpAt: getDate(3) } },
  { name: 'Lakeview Waterworks', request: { status: 'draft', sentAt: null } },
];

async function launchWithQuotes(page) {
  const project = buildSewerProject();
  await launchApp(page);
  await seedProject(page, project);
  await seedQuotes(page, {
    vendors: SAMPLE_QUOTES.map(({ name }, index) => buildVendor({ id: `vendor${index}`, name })),
    quoteRequests: SAMPLE_QUOTES.map(({ request }, index) =>
      buildRequest({
        id: `request${index}`,
        vendorId: `vendor${index}`,
        projectId: project.info.id,
        status: 'replied',
        sentAt: getDate(-6),
        ...request,
      }),
    ),
    quoteReplies: SAMPLE_QUOTES.filter(({ rates }) => rates).map(
      ({ rates, price, sourceRef }, index) =>
        buildReply({
          id: `reply${index}`,
          requestId: `request${index}`,
          receivedAt: getDate(index - 4),
          price,
          sourceRef,
          lineRates: buildLineRates(listLineItems(project), rates),
        }),
    ),
  });
  await tapTab(page, 'Quotes');
  await getVisibleText(page, 'By scope').waitFor();
}

test('welcome', async ({ page }) => {
  await page.goto('/');
  await waitForApp(page);
  await captureScreen(page, 'welcome', { isMainScreen: true });
  await tapButton(page, 'Create account');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'welcome-create-account');
  await tapButton(page, 'Continue without an account');
  await tapTab(page, 'Quotes');
  await captureScreen(page, 'quotes-empty');
  await tapButton(page, 'Account');
  await captureScreen(page, 'account-signed-out');
});

test('quote list and comparison', async ({ page }) => {
  await launchWithQuotes(page);
  await captureScreen(page, 'quotes', { isMainScreen: true });
  await tapButton(page, 'Compare Sanitary sewer');
  await captureScreen(page, 'quotes-compare', { isMainScreen: true });
  await tapButton(page, 'Use Valley Pipe in estimate');
  await captureScreen(page, 'quotes-use');
});

test('quote forms', async ({ page }) => {
  await launchWithQuotes(page);
  const screens = [
    ['quotes-request', 'QuoteRequest', { requestId: 'request2' }],
    ['quotes-reply', 'QuoteReply', { requestId: 'request2' }],
    ['quotes-email', 'QuoteEmail', { requestId: 'request5' }],
    ['quotes-new-request', 'NewQuoteRequest', { scopeCode: 'Sanitary sewer' }],
    ['quotes-vendors', 'Vendors'],
  ];
  for (const [name, route, params] of screens) {
    await openRoute(page, route, params);
    await captureScreen(page, name);
  }
  await tapButton(page, 'New vendor');
  await captureScreen(page, 'quotes-new-vendor');
});
