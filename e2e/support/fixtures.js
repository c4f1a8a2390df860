const {expect, test: baseTest} = require('@playwright/test');

const {watchConsole} = require('./consoleProblems');
const {createUniqueEmail} = require('./mailbox');
const {interceptSockets} = require('./network');

const test = baseTest.extend({
  /** A pattern for console messages that the test provokes on purpose. */
  expectedConsoleMessage: [null, {option: true}],

  /** Prepares a browser context, and fails the test on a console problem. */
  prepareDevice: async ({expectedConsoleMessage}, provide) => {
    const problems = [];
    await provide(async context => {
      watchConsole(context, text => problems.push(text));
      await interceptSockets(context);
    });
    expect(
      problems.filter(text => !expectedConsoleMessage?.test(text)),
      'Console errors and warnings',
    ).toEqual([]);
  },

  context: async ({context, prepareDevice}, provide) => {
    await prepareDevice(context);
    await provide(context);
  },

  /** The address of an account that no other test uses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a pattern.
  email: ({}, provide) => provide(createUniqueEmail()),

  /** A page with its own storage, keychain and network. */
  secondDevice: async ({browser, prepareDevice}, provide) => {
    const context = await browser.newContext();
    await prepareDevice(context);
    await provide(await context.newPage());
    await context.close();
  },
});

module.exports = {expect, test};
