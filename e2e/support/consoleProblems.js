const {API_URL} = require('./addresses');

// Chromium logs each API request that is refused or aborted by `goOffline`.
const EXPECTED_REQUEST_FAILURE =
  /^Failed to load resource: .*(status of 4\d\d|ERR_INTERNET_DISCONNECTED)/;

// React Navigation passes this prop, which only the web renderer deprecates.
const RENDERER_DEPRECATION = /^props\.pointerEvents is deprecated/;

// `goOffline` or a navigation can close a proxied socket while it connects or relays a frame.
const CLOSED_PROXY_SOCKET =
  /WebSocket is (already in CLOSING or CLOSED state|closed before the connection is established)/;

const isProblem = message => {
  const isExpectedRequestFailure =
    message.location().url.startsWith(API_URL) &&
    EXPECTED_REQUEST_FAILURE.test(message.text());
  return (
    ['error', 'warning'].includes(message.type()) &&
    !isExpectedRequestFailure &&
    ![RENDERER_DEPRECATION, CLOSED_PROXY_SOCKET].some(pattern =>
      pattern.test(message.text()),
    )
  );
};

/** Calls `onProblem(text)` for each console error, warning or exception. */
const watchConsole = (context, onProblem) => {
  context.on('weberror', webError => onProblem(webError.error().stack));
  context.on('console', message => {
    if (isProblem(message)) {
      onProblem(`${message.text()} (${message.location().url})`);
    }
  });
};

module.exports = {watchConsole};
