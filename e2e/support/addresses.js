const {DEVELOPMENT_PORTS} = require('../../dev/ports');

// Distinct from the ports of `npm run dev`, so that both can run at once.
const TEST_PORTS = {api: 5150, mailbox: 8125, preview: 8180, smtp: 1125};

const {E2E_API_URL, E2E_MAILBOX_URL, E2E_PREVIEW_URL} = process.env;
const USES_RUNNING_SERVERS = Boolean(E2E_PREVIEW_URL);
const ports = USES_RUNNING_SERVERS ? DEVELOPMENT_PORTS : TEST_PORTS;

module.exports = {
  API_URL: E2E_API_URL ?? `http://localhost:${ports.api}`,
  MAILBOX_URL: E2E_MAILBOX_URL ?? `http://localhost:${ports.mailbox}`,
  PREVIEW_URL: E2E_PREVIEW_URL ?? `http://localhost:${ports.preview}`,
  TEST_PORTS,
  USES_RUNNING_SERVERS,
};
