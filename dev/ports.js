const readPort = (variableName, defaultPort) =>
  Number(process.env[variableName] ?? defaultPort);

/** The ports of `npm run dev`. The server reads the same variables. */
const DEVELOPMENT_PORTS = {
  api: readPort('API_PORT', 5050),
  mailbox: readPort('MAILBOX_PORT', 8025),
  preview: readPort('PREVIEW_PORT', 8080),
};

module.exports = {DEVELOPMENT_PORTS};
