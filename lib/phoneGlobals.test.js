import { loadWithPhoneGlobals } from '../tests/support/loadWithPhoneGlobals';

const ENTRY_SOURCE = `
  export { evaluateFormula } from './lib/formula/evaluateFormula';
  export { concatenateBytes, openZip, writeZip } from './lib/portable/zip';
  export const toBytes = (values) => Uint8Array.from(values);
`;
/** The file that Metro resolves through the package's browser field. */
const METRO_ALIASES = { jszip: 'jszip/dist/jszip.min.js' };

const app = loadWithPhoneGlobals(ENTRY_SOURCE, METRO_ALIASES);

test('a formula evaluates with only the globals of the phone', () => {
  expect(app.evaluateFormula('length * 2 + 1', { length: 20 })).toBe(41);
});

test('a zip round-trips with only the globals of the phone', async () => {
  const parts = [];
  await app.writeZip([{ path: 'é.bin', bytes: app.toBytes([1, 2, 3]) }], (bytes) =>
    parts.push(bytes),
  );

  const zip = await app.openZip(app.concatenateBytes(parts));

  expect([...(await zip.readFile('é.bin'))]).toEqual([1, 2, 3]);
});
