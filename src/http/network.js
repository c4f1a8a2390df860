import {io} from 'socket.io-client';

/**
 * The transports that reach the server. Tests hand in the in-memory server's instead.
 * Requests use XHR because Expo's global `fetch` rejects `{uri}` form parts.
 */
export const serverNetwork = {httpAdapter: 'xhr', openSocket: io};
