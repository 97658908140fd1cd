import { listLineItems } from '../../store/estimate/selectors';
import { buildRequest, buildSewerProject } from '../../tests/support/buildQuotes';
import { buildQuoteEmail } from './buildQuoteEmail';

const lines = listLineItems(buildSewerProject());
const INPUT = {
  request: buildRequest(),
  vendorName: 'Valley Pipe',
  lines,
  company: { name: '', phone: '' },
};

test('the body lists each quantity', () => {
  expect(buildQuoteEmail(INPUT).body).toContain(
    '- 8" PVC main: 1,100 LF\n- 48" manhole: 9 EA\n- 6" lateral: 400 LF',
  );
});

test('the email does not depend on the prices', () => {
  const repricedLines = lines.map((line) => ({ ...line, materialRate: 1, laborRate: 2, total: 3 }));

  expect(buildQuoteEmail({ ...INPUT, lines: repricedLines })).toEqual(buildQuoteEmail(INPUT));
});

test('a line break in a name does not reach the subject', () => {
  const request = buildRequest({ projectName: 'Oak\r\nBcc: other@example.com' });

  expect(buildQuoteEmail({ ...INPUT, request }).subject).toBe(
    'Quote request: Sanitary sewer, Oak Bcc: other@example.com',
  );
});
