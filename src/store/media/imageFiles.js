import noop from 'lodash/noop';
import {call, cancelled, getContext, put} from 'redux-saga/effects';

import {createDownloadRequest} from '~/http/mediaApi';
import {getImageDirectory} from '~/store/persistence/deviceStorage';

import {fileRemoved, filesIndexed, fileStored} from './mediaSlice';

const FILE_EXTENSION = '.jpg';

function* getAccountDirectory() {
  const {account} = yield getContext('credentials');
  return getImageDirectory(account.id);
}

export function* getImagePath(id) {
  return `${yield call(getAccountDirectory)}/${id}${FILE_EXTENSION}`;
}

/** Loads the URI of every stored file. URIs are never persisted, because iOS moves the documents directory. */
export function* indexFiles() {
  const {files} = yield getContext('platform');
  const directory = yield call(getAccountDirectory);
  const names = yield call(files.listFiles, directory);
  const entries = yield Promise.all(
    names
      .filter(name => name.endsWith(FILE_EXTENSION))
      .map(async name => [
        name.slice(0, -FILE_EXTENSION.length),
        {uri: await files.getUri(`${directory}/${name}`)},
      ]),
  );
  yield put(filesIndexed(Object.fromEntries(entries)));
}

function* storeFile({id, draft}, writeFile) {
  const {files} = yield getContext('platform');
  const path = yield call(getImagePath, id);
  const write = writeFile(path);
  try {
    yield write;
  } finally {
    // The account has closed and may have been erased, but a write cannot be aborted.
    if (yield cancelled()) {
      write.then(() => files.remove(path)).catch(noop);
    }
  }
  yield put(fileStored({id, draft, uri: yield call(files.getUri, path)}));
}

/** Stores a copy of the file at `uri` as the image `id`. A `draft` protects the file until its form closes. */
export function* copyFile({id, uri, draft}) {
  const {files} = yield getContext('platform');
  yield call(storeFile, {id, draft}, path => files.importFile(uri, path));
}

/** Stores the server's file of `storageKey` as the image `id`. A `draft` protects the file until its form closes. */
export function* downloadFile({id, storageKey, draft}) {
  const {apiUrl, files} = yield getContext('platform');
  const {token} = yield getContext('credentials');
  const request = createDownloadRequest({apiUrl, token}, storageKey);
  yield call(storeFile, {id, draft}, path =>
    files.download({...request, path}),
  );
}

export function* removeFile(id) {
  const {files} = yield getContext('platform');
  yield call(files.remove, yield call(getImagePath, id));
  yield put(fileRemoved(id));
}
