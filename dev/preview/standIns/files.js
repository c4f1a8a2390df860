import {createStore, delMany, get, keys, set} from 'idb-keyval';

import {createDownloadError} from '~/platform/createDownloadError';
import {filterPathsWithin, listFileNames} from '~testing/paths';
import {FILE_DATABASE_NAME} from '../settingKeys';
import {readBlob} from './blobs';

const blobStore = createStore(FILE_DATABASE_NAME, 'blobs');
const urisByPath = new Map();

const writeBlob = async (path, blob) => {
  await set(path, blob, blobStore);
  urisByPath.delete(path);
};

/** A documents directory in IndexedDB, so that files survive a reload. */
export const files = {
  getUri: async path => {
    const blob = await get(path, blobStore);
    if (!blob) {
      return null;
    }
    if (!urisByPath.has(path)) {
      urisByPath.set(path, URL.createObjectURL(blob));
    }
    return urisByPath.get(path);
  },

  importFile: async (sourceUri, path) =>
    writeBlob(path, await readBlob(sourceUri)),

  download: async ({url, headers, path}) => {
    const response = await fetch(url, {headers});
    if (!response.ok) {
      throw createDownloadError(url, response.status);
    }
    await writeBlob(path, await response.blob());
  },

  createUploadPart: async path => {
    const blob = await get(path, blobStore);
    if (!blob) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return new File([blob], 'image.jpg', {type: 'image/jpeg'});
  },

  remove: async path =>
    delMany(filterPathsWithin(await keys(blobStore), path), blobStore),

  listFiles: async directory => listFileNames(await keys(blobStore), directory),

  createTemporaryFile: async () => {
    const parts = [];
    return {
      appendText: async text => {
        parts.push(new Blob([text]));
      },
      getUri: () =>
        URL.createObjectURL(
          new Blob(parts, {type: 'application/octet-stream'}),
        ),
    };
  },
};
