const fs = require('node:fs/promises');
const path = require('node:path');
const express = require('express');
const {runBuild} = require('metro');

const {loadMetroConfig} = require('./loadMetroConfig');
const {startPageServer} = require('./startPageServer');

const DEFAULT_DIRECTORY = path.join(__dirname, '../../build/preview');
const BUNDLE_NAME = 'bundle.js';

const copyAsset = ({files, httpServerLocation}, outputDirectory) =>
  Promise.all(
    files.map(file =>
      fs.cp(
        file,
        path.join(outputDirectory, httpServerLocation, path.basename(file)),
      ),
    ),
  );

/** Writes a production bundle of `entry` and its assets. */
const buildPreview = async ({
  entry = 'dev/preview/index.js',
  outputDirectory = DEFAULT_DIRECTORY,
  minify = true,
} = {}) => {
  const {code, assets} = await runBuild(await loadMetroConfig(), {
    entry,
    platform: 'web',
    dev: false,
    minify,
    assets: true,
  });

  await fs.mkdir(outputDirectory, {recursive: true});
  await fs.writeFile(path.join(outputDirectory, BUNDLE_NAME), code);
  for (const asset of assets) {
    await copyAsset(asset, outputDirectory);
  }
};

/** Serves the output of `buildPreview`. Resolves to `{url, close}`. */
const servePreview = ({apiUrl, port = 0, directory = DEFAULT_DIRECTORY}) =>
  startPageServer({
    port,
    apiUrl,
    bundlePath: `/${BUNDLE_NAME}`,
    bundleMiddleware: express.static(directory),
  });

module.exports = {buildPreview, servePreview};
