import { addDays } from 'date-fns';
import { toCalendarDate } from '../../lib/formatDate';
import { addLineItems } from '../../store/estimate/commands';
import { listLineItems } from '../../store/estimate/selectors';
import { ensureScope } from '../../store/scopes/commands';
import {
  fillField,
  getVisibleText,
  launchApp,
  openRoute,
  seedProject,
  tapButton,
  tapTab,
  test,
} from '../e2e/support/app';
import { seedQuotes } from '../e2e/support/quotes';
import { buildProject } from '../support/buildProject';
import {
  buildLineRates,
  buildReply,
  buildRequest,
  buildSewerProject,
  buildVendor,
  SEWER_SCOPE,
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

const LONG_LINES = Array.from({ length: 14 }, (_, index) => ({
  itemNumber: `${index + 21}`,
  description: `Furnish and install 8-inch PVC SDR 35 sewer main, ${index + 6} to ${index + 7} ft deep`,
  unit: 'LF',
  takeoffQty: 2500,
  materialRate: 40 + index,
}));
const LONG_QUOTES = [
  'Valley Pipe and Waterworks Supply Company',
  'Ridge Supply',
  'Delta Civil Underground',
  'Northside Precast',
  'Summit Aggregates',
].map((name, vendorIndex) => ({
  name,
  sourceRef: 'Revised quote 2027-0148, page 2',
  note: 'Freight is $2,500 extra. Excludes tax and unloading. The price holds for 30 days.',
  price: 1_452_500 + vendorIndex * 35_000 + (vendorIndex === 0 ? 2500 : 0),
  rates: LONG_LINES.map((line, index) => 35 + index + vendorIndex),
}));

async function launchWithQuotes(page, project = buildSewerProject(), quotes = SAMPLE_QUOTES) {
  await launchApp(page);
  await seedProject(page, project);
  await seedQuotes(page, {
    vendors: quotes.map(({ name }, index) => buildVendor({ id: `vendor${index}`, name })),
    quoteRequests: quotes.map(({ request }, index) =>
      buildRequest({
        id: `request${index}`,
        vendorId: `vendor${index}`,
        projectId: project.info.id,
        status: 'replied',
        sentAt: getDate(-6),
        ...request,
      }),
    ),
    quoteReplies: quotes
      .filter(({ rates }) => rates)
      .map(({ rates, price, sourceRef, note = '' }, index) =>
        buildReply({
          id: `reply${index}`,
          requestId: `request${index}`,
          receivedAt: getDate(index - 4),
          price,
          sourceRef,
          note,
          lineRates: buildLineRates(listLineItems(project), rates),
        }),
      ),
  });
  await tapTab(page, 'Quotes');
  await getVisibleText(page, 'By scope').waitFor();
}

test('empty quotes and vendors', async ({ page }) => {
  await launchApp(page);
  await tapTab(page, 'Quotes');
  await captureScreen(page, 'quotes-empty');
  await tapButton(page, 'Vendors');
  await captureScreen(page, 'quotes-vendors-empty');
  await seedProject(
    page,
    buildProject((draft) => {
      ensureScope(draft, SEWER_SCOPE);
      addLineItems(draft, { lines: LONG_LINES });
    }),
  );
  await openRoute(page, 'CompareQuotes', { scopeCode: SEWER_SCOPE.code });
  await captureScreen(page, 'quotes-compare-empty');
  await tapButton(page, 'Request quotes');
  await captureScreen(page, 'quotes-new-request-empty');
  await tapButton(page, 'Add lines');
  await page.getByRole('checkbox').first().tap();
  await captureScreen(page, 'quotes-add-lines');
});

test('quote list and comparison', async ({ page }) => {
  await launchWithQuotes(page);
  await captureScreen(page, 'quotes', { isMainScreen: true });
  await tapButton(page, 'Compare Sanitary sewer');
  await captureScreen(page, 'quotes-compare', { isMainScreen: true });
  await tapButton(page, 'Use Valley Pipe in estimate');
  await captureScreen(page, 'quotes-use');
});

test('a revised quote', async ({ page }) => {
  await launchWithQuotes(page);
  await tapButton(page, 'Compare Sanitary sewer');
  await tapButton(page, 'Use Valley Pipe in estimate');
  await tapButton(page, 'Use these rates');
  await tapButton(page, 'Open the quote from Valley Pipe');
  await captureScreen(page, 'quotes-request-replied', { isMainScreen: true });
  await tapButton(page, 'Add a revised quote');
  await fillField(page, 'Rate for 8" PVC main', '37.25');
  await tapButton(page, 'Save reply');
  await tapButton(page, 'Compare');
  await captureScreen(page, 'quotes-compare-outdated');
  await tapButton(page, 'Back');
  await captureScreen(page, 'quotes-outdated');
});

test('a long comparison', async ({ page }) => {
  const project = buildProject((draft) => {
    const scopeCode = ensureScope(draft, SEWER_SCOPE);
    const lines = [
      ...LONG_LINES,
      { description: 'Trench excavation', unit: 'CY', takeoffQty: 900 },
    ];
    addLineItems(draft, { lines: lines.map((line) => ({ ...line, scopeCode })) });
  });
  await launchWithQuotes(page, project, LONG_QUOTES);
  await tapButton(page, 'Compare Sanitary sewer');
  await captureScreen(page, 'quotes-compare-long', { isMainScreen: true });
  await tapButton(page, `Use ${LONG_QUOTES[0].name} in estimate`);
  await captureScreen(page, 'quotes-use-long');
  await tapButton(page, 'Use these rates');
  await page.getByText('Notes and terms').scrollIntoViewIfNeeded();
  await captureScreen(page, 'quotes-compare-notes');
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
  await tapButton(page, 'Actions for Delta Civil');
  await captureScreen(page, 'quotes-vendor-menu');
  await page.getByText('Edit', { exact: true }).tap();
  await captureScreen(page, 'quotes-edit-vendor');
});
