import Papa from 'papaparse';
import { renderReportCsvInSteps } from '../../lib/reports/renderReportCsv';
import { renderReportHtmlInSteps } from '../../lib/reports/renderReportHtml';
import { toSynchronous } from '../../lib/steps';
import { buildReportProject, SAMPLE_COMPANY } from '../../tests/support/buildReportProject';
import { buildProjectReportInSteps } from './selectors';

const buildProjectReport = toSynchronous(buildProjectReportInSteps);
const renderReportCsv = toSynchronous(renderReportCsvInSteps);
const renderReportHtml = toSynchronous(renderReportHtmlInSteps);

const SETTINGS = { company: SAMPLE_COMPANY, currency: 'USD', units: 'imperial' };
const buildReport = (kind, project = buildReportProject()) =>
  buildProjectReport(project, kind, SETTINGS);
const listCsvRows = (report) => Papa.parse(renderReportCsv(report)).data;
const findCsvRow = (report, text) =>
  listCsvRows(report)
    .find((row) => row.includes(text))
    .filter(Boolean);
const getBodyText = (report) =>
  renderReportHtml(report)
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ');

describe('the customer’s bid', () => {
  test('shows unit prices with the markup spread in', () => {
    expect(findCsvRow(buildReport('bid'), '8" PVC sewer main')).toEqual([
      '="0010"',
      '="2503.600"',
      '8" PVC sewer main',
      '90',
      'LF',
      '93.5',
      '8415.00',
    ]);
  });

  test('totals an alternate apart from the base bid', () => {
    const report = buildReport('bid');
    expect([
      findCsvRow(report, 'Base bid total')[1],
      findCsvRow(report, 'Alternate total, not in the base bid')[1],
    ]).toEqual(['22605.00', '3410.00']);
  });

  test.each([
    ['HTML', getBodyText],
    ['CSV', renderReportCsv],
  ])('has no cost, rate or markup in %s', (_, render) => {
    expect(render(buildReport('bid'))).not.toMatch(
      /labor|material|equipment|subcontract|profit|cost|36\.5|700|20\.5|6,?450|20,?550/i,
    );
  });

  test.each(['Mill Creek Civil', 'License GC-20417', 'Traffic control', 'Rock excavation'])(
    'shows "%s"',
    (text) => {
      expect(getBodyText(buildReport('bid'))).toContain(text);
    },
  );

  test('acknowledges only the addenda that are not deleted', () => {
    const addenda = {
      first: { name: 'Addendum 1' },
      second: { name: 'Addendum 2', deletedAt: '2027-01-05T00:00:00.000Z' },
    };
    expect(buildReport('bid', { ...buildReportProject(), addenda }).blocks.at(-1)).toEqual({
      title: 'Addenda acknowledged',
      lines: ['Addendum 1'],
    });
  });
});

test('the cost report shows each markup step', () => {
  const [{ rows }] = buildReport('cost').blocks;
  expect(rows.slice(-3).map(({ cells }) => cells.amount)).toEqual([
    '20550.00',
    '2055.00',
    '22605.00',
  ]);
});

test('the quantity report flags an owner difference', () => {
  expect(findCsvRow(buildReport('quantity'), '8" PVC sewer main').slice(-4)).toEqual([
    '100',
    '90',
    '10',
    'Over 5% (+11.1%)',
  ]);
});

test('the quantity report names the sheet of each measurement', () => {
  expect(findCsvRow(buildReport('quantity'), 'Main, MH-1 to MH-2')).toContain('100.0 ft on C-301');
});

test.each(['bid', 'cost', 'quantity'])(
  'markup in a description stays text in the %s HTML',
  (kind) => {
    const project = buildReportProject([
      { description: '<img src=x>', code: '<b>', unit: '<i>', ownerQty: 1, materialRate: 1 },
    ]);
    expect(renderReportHtml(buildReport(kind, project))).not.toMatch(/<(img|b>|i>)/);
  },
);

test('a formula in a description stays text in the CSV', () => {
  const project = buildReportProject([{ description: '=SUM(A1:A9)', ownerQty: 1 }]);
  expect(listCsvRows(buildReport('bid', project)).flat()).toContain("'=SUM(A1:A9)");
});

test('every page of a long table starts with its header', () => {
  const lines = Array.from({ length: 120 }, (_, index) => ({
    description: `Item ${index}`,
    ownerQty: 1,
  }));
  const pages = renderReportHtml(buildReport('quantity', buildReportProject(lines)))
    .split('<section class="page">')
    .slice(1);
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.filter((page) => !page.includes('<thead>'))).toEqual([]);
});
