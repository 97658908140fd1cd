import { listLineItems } from '../../store/estimate/selectors';
import { buildRequest, buildSewerProject } from '../../tests/support/buildQuotes';
import { buildMailtoUrl, buildQuoteEmail } from './buildQuoteEmail';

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

test('a line with an item number is listed under it', () => {
  const { body } = buildQuoteEmail({ ...INPUT, lines: [{ ...lines[0], itemNumber: '12A' }] });

  expect(body).toContain('- Item 12A, 8" PVC main: 1,100 LF');
});

test('text in a mailto URL cannot add a header', () => {
  const email = { to: 'a+b@example.com', subject: 'Curb &bcc=x', body: 'One\nTwo?' };

  expect(buildMailtoUrl(email)).toBe(
    'mailto:a%2Bb@example.com?subject=Curb%20%26bcc%3Dx&body=One%0D%0ATwo%3F',
  );
});
