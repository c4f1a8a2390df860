import {createSlice} from '@reduxjs/toolkit';
import omitBy from 'lodash/omitBy';

import {createCommand} from '~/store/commands';

/**
 * Payload: {ownerId, source}, where `source` is `camera` or `photos` and `ownerId` is the id of the card or child
 * being edited. Resolves to a draft's image key, or null when cancelled. Rejects with an ImageImportError.
 */
export const importDeviceImage = createCommand('media/importDeviceImage');

/** Payload: {ownerId, url}. Resolves to a draft's image key. Rejects with an ImageImportError. */
export const importWebImage = createCommand('media/importWebImage');

/** Payload: {id, skillId, ...fields}, as for `storeCard`. Also saves and removes the card's image records. */
export const saveCardWithImages = createCommand('media/saveCard');

export const mediaSlice = createSlice({
  name: 'media',
  initialState: {
    /** The {uri} of each image file on this device, by image id. */
    sources: {},
    /** The {ownerId, image} of each image that an open form has imported, by image id. */
    drafts: {},
    /** The error code of each upload that retries are unlikely to complete, by image id. */
    uploadErrorCodes: {},
  },
  reducers: {
    filesIndexed: (state, {payload}) => {
      Object.assign(state.sources, payload);
    },
    fileStored: (state, {payload: {id, uri, draft}}) => {
      state.sources[id] = {uri};
      if (draft) {
        state.drafts[id] = draft;
      }
    },
    fileRemoved: (state, {payload: id}) => {
      delete state.sources[id];
    },
    draftsReleased: (state, {payload: ownerId}) => {
      state.drafts = omitBy(state.drafts, {ownerId});
    },
    uploadFailed: (state, {payload: {id, code}}) => {
      state.uploadErrorCodes[id] = code;
    },
    uploadSucceeded: (state, {payload: id}) => {
      delete state.uploadErrorCodes[id];
    },
  },
  selectors: {
    selectImageSources: state => state.sources,
    selectImageDrafts: state => state.drafts,
    selectUploadErrorCodes: state => state.uploadErrorCodes,
  },
});

export const {
  filesIndexed,
  fileStored,
  fileRemoved,
  draftsReleased,
  uploadFailed,
  uploadSucceeded,
} = mediaSlice.actions;

export const {selectImageSources, selectImageDrafts, selectUploadErrorCodes} =
  mediaSlice.selectors;
