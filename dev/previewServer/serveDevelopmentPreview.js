const axios = require('axios');
const {createConnectMiddleware} = require('metro');

const {DEVELOPMENT_PORTS} = require('../ports');
const {loadMetroConfig} = require('./loadMetroConfig');
const {startPageServer} = require('./startPageServer');

const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';

const serveDevelopmentPreview = async () => {
  const {middleware} = await createConnectMiddleware(await loadMetroConfig());
  const {url} = await startPageServer({
    port: DEVELOPMENT_PORTS.preview,
    apiUrl: `http://localhost:${DEVELOPMENT_PORTS.api}`,
    bundlePath: BUNDLE_PATH,
    bundleMiddleware: middleware,
  });
  console.log(`Browser preview: ${url}`);

  // Starts the slow first build before a browser requests it. It can outlast the header timeout of `fetch`.
  const response = await axios.head(url + BUNDLE_PATH, {validateStatus: null});
  if (response.status === 200) {
    console.log(`The preview is ready at ${url}`);
  }
};

serveDevelopmentPreview().catch(error => {
  console.error(error.message);
  process.exit(1);
});
