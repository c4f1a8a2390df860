import {
  appendFile,
  copyFile,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  readDir,
} from '@dr.pogodin/react-native-fs';
import uniqueId from 'lodash/uniqueId';

import {createDownloadError} from './createDownloadError';
import {
  getTemporaryPath,
  moveIntoPath,
  removeIfExists,
  toAbsolutePath,
  toFileUri,
} from './fileSystem';

const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

/** Stores the file at `path` only after `writeTo(partialPath)` has resolved. */
const writeCompleteFile = async (path, writeTo) => {
  const partialPath = getTemporaryPath(uniqueId(`partial-${Date.now()}-`));
  try {
    await writeTo(partialPath);
    await moveIntoPath(partialPath, resolvePath(path));
  } finally {
    await removeIfExists(partialPath);
  }
};

const downloadTo = (toFile, {url, headers}) =>
  new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      // On iOS, an interrupted download calls this and never settles `promise`.
      resumable: () => reject(new Error(`GET ${url} was interrupted`)),
    }).promise.then(resolve, reject);
  });

/** Paths are relative, because iOS moves the documents directory on update. */
export const files = {
  getUri: async path =>
    (await exists(resolvePath(path))) ? toFileUri(resolvePath(path)) : null,

  importFile: (sourceUri, path) =>
    writeCompleteFile(path, partialPath =>
      copyFile(toAbsolutePath(sourceUri), partialPath),
    ),

  download: ({url, headers, path}) =>
    writeCompleteFile(path, async partialPath => {
      const {statusCode} = await downloadTo(partialPath, {url, headers});
      if (statusCode < 200 || statusCode >= 300) {
        throw createDownloadError(url, statusCode);
      }
    }),

  createUploadPart: async path => ({
    uri: toFileUri(resolvePath(path)),
    name: 'image.jpg',
    type: 'image/jpeg',
  }),

  remove: path => removeIfExists(resolvePath(path)),

  listFiles: async directory => {
    if (!(await exists(resolvePath(directory)))) {
      return [];
    }
    const entries = await readDir(resolvePath(directory));
    return entries.filter(entry => entry.isFile()).map(({name}) => name);
  },

  createTemporaryFile: async name => {
    const temporaryPath = getTemporaryPath(name);
    await removeIfExists(temporaryPath);
    return {
      appendText: text => appendFile(temporaryPath, text, 'utf8'),
      getUri: () => toFileUri(temporaryPath),
    };
  },
};
