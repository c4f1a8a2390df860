const {
  buildPreview,
  servePreview,
} = require('../../dev/previewServer/productionPreview');
const {API_URL, TEST_PORTS} = require('./addresses');

buildPreview().then(() =>
  servePreview({apiUrl: API_URL, port: TEST_PORTS.preview}),
);
