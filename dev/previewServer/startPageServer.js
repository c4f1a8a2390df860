const {once} = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const express = require('express');
const template = require('lodash/template');

const FONT_DIRECTORY = path.join(__dirname, '../../src/assets/fonts');

const renderPage = template(
  fs.readFileSync(path.join(__dirname, 'page.html'), 'utf8'),
  // An explicit delimiter stops lodash from evaluating the page's own `${}`.
  {interpolate: /<%=(.+?)%>/g},
);

const listFontNames = () =>
  fs
    .readdirSync(FONT_DIRECTORY)
    .filter(name => name.endsWith('.ttf'))
    .map(name => path.basename(name, '.ttf'));

/**
 * Serves the preview's page and fonts on loopback. `bundleMiddleware` serves
 * the script at `bundlePath` and its assets. Port 0 selects a free port.
 */
const startPageServer = async ({
  port,
  apiUrl,
  bundlePath,
  bundleMiddleware,
}) => {
  const page = renderPage({apiUrl, bundlePath, fontNames: listFontNames()});
  const server = express()
    .get('/', (request, response) => response.send(page))
    .use('/fonts', express.static(FONT_DIRECTORY))
    .use(bundleMiddleware)
    .listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://localhost:${server.address().port}`,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
};

module.exports = {startPageServer};
