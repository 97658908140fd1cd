const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PREVIEW_PORT = 8090;
const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

/** PREVIEW_URL selects a running dev server in place of the exported preview. */
const previewUrl = process.env.PREVIEW_URL;

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: previewUrl ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
      args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: previewUrl
    ? undefined
    : { command: `node dev/scripts/servePreview.js ${PREVIEW_PORT}`, port: PREVIEW_PORT },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'firebase', testDir: 'tests/firebase' },
    { name: 'corpus', testDir: 'tests/corpus' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 480_000 },
    { name: 'benchmark', testDir: 'benchmarks/browser', testMatch: '*.bench.js' },
  ],
});
