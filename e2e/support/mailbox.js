const {randomUUID} = require('node:crypto');
const {expect} = require('@playwright/test');

const {MAILBOX_URL} = require('./addresses');

const createUniqueEmail = (prefix = 'instructor') =>
  `${prefix}-${randomUUID().slice(0, 8)}@example.com`;

/** Resolves to the messages sent to `email`, newest first. */
const listMessages = async email => {
  const query = new URLSearchParams({to: email});
  return (await fetch(`${MAILBOX_URL}/messages?${query}`)).json();
};

/** Resolves to the newest message once `email` has at least `messageCount`. */
const waitForMessage = async (email, messageCount = 1) => {
  await expect
    .poll(async () => (await listMessages(email)).length, {
      message: `Number of messages to ${email}`,
      timeout: 30000,
    })
    .toBeGreaterThanOrEqual(messageCount);
  const [newestMessage] = await listMessages(email);
  return newestMessage;
};

const readSignInCode = async (email, messageCount = 1) => {
  const {text} = await waitForMessage(email, messageCount);
  return text.match(/\b\d{6}\b/)[0];
};

module.exports = {
  createUniqueEmail,
  listMessages,
  readSignInCode,
  waitForMessage,
};
