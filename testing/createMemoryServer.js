import {EventEmitter} from 'node:events';

import {AxiosError} from 'axios';

import {MemoryAccount} from './MemoryAccount';
import {TEST_CREDENTIALS} from './startApp';

const UNAUTHORIZED = {code: 'unauthorized', message: 'The token is not valid.'};

const parseBody = data => (typeof data === 'string' ? JSON.parse(data) : data);

const settleResponse = (config, {status = 200, data, headers = {}}) => {
  // A JSON copy, so that the app and the server share no object.
  const response = {status, data: JSON.stringify(data), headers, config};
  if (status >= 400) {
    throw new AxiosError(`Status ${status}`, null, config, null, response);
  }
  return response;
};

/**
 * An in-memory stand-in for the API: sync, sign-out, account deletion and change notifications.
 * `account` is the MemoryAccount of TEST_CREDENTIALS, and `requests` lists each handled {route, body, params}.
 */
export const createMemoryServer = ({pageSize} = {}) => {
  const accountsByToken = new Map();
  const handlersByRoute = new Map();
  const requests = [];

  const addAccount = ({token}) => {
    accountsByToken.set(token, new MemoryAccount({pageSize}));
    return accountsByToken.get(token);
  };

  /** Sets the handler of a route such as 'POST /media'. It takes {account, token, body, params} and returns {status?, data?, headers?}. */
  const addRoute = (route, handler) => handlersByRoute.set(route, handler);

  addRoute('POST /sync', ({account, body}) => ({
    data: account.push(body.changes),
  }));
  addRoute('GET /sync', ({account, params}) => ({
    data: account.pull(params.since),
  }));
  addRoute('POST /auth/logout', () => ({status: 204}));
  addRoute('DELETE /account', ({account}) => {
    account.isDeleted = true;
    return {status: 204};
  });

  const handleRequest = ({token, ...request}) => {
    requests.push(request);
    const account = accountsByToken.get(token);
    if (!account || account.isDeleted) {
      const error = {...UNAUTHORIZED, isAccountDeleted: account?.isDeleted};
      return {status: 401, data: {error}};
    }
    const handler = handlersByRoute.get(request.route);
    return handler ? handler({...request, account, token}) : {status: 404};
  };

  /**
   * Returns one device's `network`. Clear `isOnline` to fail its requests, or set
   * `intercept = (request, handle) => response` to answer, delay or lose them.
   */
  const createNetwork = ({hasSocket = true} = {}) => {
    const network = {
      isOnline: true,
      intercept: (_request, handle) => handle(),
      httpAdapter: async config => {
        if (!network.isOnline) {
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
        const request = {
          route: `${config.method.toUpperCase()} ${config.url}`,
          token: config.headers.Authorization?.replace('Bearer ', ''),
          body: parseBody(config.data),
          params: config.params,
        };
        return settleResponse(
          config,
          await network.intercept(request, () => handleRequest(request)),
        );
      },
      openSocket: (_url, {auth}) => {
        const account = accountsByToken.get(auth.token);
        const socket = new EventEmitter();
        const notify = () => network.isOnline && socket.emit('changed');
        socket.disconnect = () => account.listeners.delete(notify);
        if (hasSocket) {
          account.listeners.add(notify);
        }
        Promise.resolve().then(() =>
          socket.emit(hasSocket ? 'connect' : 'connect_error'),
        );
        return socket;
      },
    };
    return network;
  };

  return {
    account: addAccount(TEST_CREDENTIALS),
    addAccount,
    addRoute,
    createNetwork,
    requests,
  };
};
