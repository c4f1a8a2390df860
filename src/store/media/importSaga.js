import {call, getContext} from 'redux-saga/effects';

import {UnexpectedBodyError} from '~/http/httpClient';
import {postImageUrl} from '~/http/mediaApi';
import {takeCommand} from '~/store/commands';
import {createId} from '~/utils/ids';

import {copyFile, downloadFile} from './imageFiles';
import {importDeviceImage, importWebImage} from './mediaSlice';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_EDGE_PX = 1600;

/** `code` is one of the API's error codes, or one that this module sets. */
export class ImageImportError extends Error {
  name = 'ImageImportError';

  constructor(code, cause) {
    super(`The image import failed with code ${code}.`, {cause});
    this.code = code;
  }
}

/** Runs `effect`, and turns its failure into an ImageImportError with the code `getCode(error)`. */
function* runStep(effect, getCode) {
  try {
    return yield effect;
  } catch (error) {
    throw new ImageImportError(getCode(error), error);
  }
}

const PICKER_ERROR_CODES = {
  permission: 'permission_denied',
  camera_unavailable: 'source_unavailable',
};

function* pickImage(source) {
  const {permissions, imagePicker} = yield getContext('platform');
  const permission = yield call(permissions.request, source);
  if (permission === 'denied') {
    throw new ImageImportError('permission_denied');
  }
  if (permission === 'unavailable') {
    throw new ImageImportError('source_unavailable');
  }
  return yield call(
    runStep,
    call(imagePicker.pickImage, source),
    error => PICKER_ERROR_CODES[error.code] ?? 'picker_failed',
  );
}

function* importFromDevice({ownerId, source}) {
  const {imageResizer} = yield getContext('platform');
  const original = yield call(pickImage, source);
  if (original === null) {
    return null;
  }
  if (original.fileSize > MAX_FILE_BYTES) {
    throw new ImageImportError('image_too_large');
  }
  const {uri, width, height} = yield call(
    runStep,
    call(imageResizer.resizeToJpeg, original.uri, MAX_EDGE_PX),
    () => 'corrupt_image',
  );
  const id = createId();
  const image = {id, storageKey: null, source, sourceUrl: null, width, height};
  yield call(
    runStep,
    call(copyFile, {id, uri, draft: {ownerId, image}}),
    () => 'storage_failed',
  );
  return id;
}

function* importFromWeb({ownerId, url}) {
  const {storageKey, width, height} = yield call(
    runStep,
    call(postImageUrl, yield getContext('http'), url),
    error =>
      error instanceof UnexpectedBodyError ? 'network_unavailable' : error.code,
  );
  const id = createId();
  const image = {id, storageKey, source: 'web', sourceUrl: url, width, height};
  yield call(
    runStep,
    call(downloadFile, {id, storageKey, draft: {ownerId, image}}),
    () => 'download_failed',
  );
  return id;
}

export function* importSaga() {
  yield takeCommand(importDeviceImage, importFromDevice);
  yield takeCommand(importWebImage, importFromWeb);
}
