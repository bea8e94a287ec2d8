const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  outputDir: '../../build/screenshot-results',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport },
  })),
});
