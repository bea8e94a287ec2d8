const { defineConfig } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./dev/server/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 4719);
// A development build keeps React's warnings, each of which fails a test.
const viteOptions =
  '--config dev/vite.config.mjs --mode development --logLevel warn';

module.exports = defineConfig({
  testDir: 'test/e2e',
  outputDir: `build/test-results-${port}`,
  fullyParallel: true,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15000,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: `vite build ${viteOptions} && vite preview ${viteOptions} --port ${port} --strictPort`,
    cwd: __dirname,
    env: { NODE_ENV: 'development' },
    port,
    timeout: 180000,
  },
});
