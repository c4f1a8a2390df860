const {defineConfig} = require('@playwright/test');

const baseConfig = require('./playwright.config');

const VIEWPORTS = {
  'tablet-landscape': {width: 1180, height: 820},
  'tablet-portrait': {width: 820, height: 1180},
  phone: {width: 390, height: 844},
  'phone-small': {width: 360, height: 740},
};

module.exports = defineConfig({
  ...baseConfig,
  testMatch: '*.screenshots.js',
  timeout: 300000,
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: {viewport},
  })),
});
