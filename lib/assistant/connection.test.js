import { parseAddress } from './connection';

test.each([
  [' HTTP://Localhost:8765/ ', 'http://localhost:8765'],
  ['http://127.0.0.1:11434/v1', 'http://127.0.0.1:11434/v1'],
  ['https://proxy.example/Tallyrod/', 'https://proxy.example/Tallyrod'],
])('parseAddress normalizes %j', (text, expectedAddress) => {
  expect(parseAddress(text)).toBe(expectedAddress);
});

test.each([
  ['http://proxy.example', 'insecureAddress'],
  ['http://localhost.proxy.example', 'insecureAddress'],
  ['http://localhost@proxy.example', 'invalidAddress'],
  ['http://localhost:70000', 'invalidAddress'],
  ['localhost:8765', 'invalidAddress'],
  ['', 'invalidAddress'],
])('parseAddress rejects %j with %s', (text, code) => {
  expect(() => parseAddress(text)).toThrow(expect.objectContaining({ code }));
});
