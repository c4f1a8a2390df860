const {OFFLINE_KEY} = require('../../dev/preview/settingKeys');
const {API_URL} = require('./addresses');

const apiHost = new URL(API_URL).host;
const isApiUrl = url => url.host === apiHost;

// By browser context: `{isOffline, sockets}`.
const networkStates = new WeakMap();

/** Proxies the context's API sockets, so that `goOffline` can close them. */
const interceptSockets = async context => {
  const state = {isOffline: false, sockets: []};
  networkStates.set(context, state);

  await context.routeWebSocket(isApiUrl, async socket => {
    if (state.isOffline) {
      await socket.close();
    } else {
      state.sockets.push(socket, socket.connectToServer());
    }
  });
};

/** Changes what `platform.connectivity` reports, without blocking requests. */
const reportOffline = (page, isOffline) =>
  page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, String(value));
      window.dispatchEvent(new Event(value ? 'offline' : 'online'));
    },
    [OFFLINE_KEY, isOffline],
  );

/**
 * Disconnects an opened page from the API and its socket, across reloads. The
 * preview itself stays reachable, as an installed app does.
 */
const goOffline = async page => {
  const state = networkStates.get(page.context());
  state.isOffline = true;
  await page
    .context()
    .route(isApiUrl, route => route.abort('internetdisconnected'));
  await Promise.all(state.sockets.splice(0).map(socket => socket.close()));
  await reportOffline(page, true);
};

const goOnline = async page => {
  networkStates.get(page.context()).isOffline = false;
  await page.context().unroute(isApiUrl);
  await reportOffline(page, false);
};

module.exports = {goOffline, goOnline, interceptSockets, reportOffline};
