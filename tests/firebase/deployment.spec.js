import { execFileSync } from 'node:child_process';
import { expect, test } from '@playwright/test';

const PRINT_EXPORTS = "console.log(JSON.stringify(Object.keys(require('./index.js'))))";

// The emulators load dev/functions, so no other test loads the entry that is deployed.
test('the production entry loads and exports each callable', () => {
  const output = execFileSync(process.execPath, ['--eval', PRINT_EXPORTS], {
    cwd: 'functions',
    env: { METADATA_SERVER_DETECTION: 'none' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output).sort()).toEqual([
    'deleteAccount',
    'requestSignInCode',
    'searchPlaces',
    'sendQuoteEmail',
    'testEmailProvider',
    'verifySignInCode',
  ]);
});
