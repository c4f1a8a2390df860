import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';

import {enforceStorageLimits} from '~testing/enforceStorageLimits';
import {connectivity} from './standIns/connectivity';
import {DatePicker} from './standIns/DatePicker';
import {files} from './standIns/files';
import {Image, preloadImages} from './standIns/Image';
import {imagePicker} from './standIns/imagePicker';
import {imageResizer} from './standIns/imageResizer';
import {keychain} from './standIns/keychain';
import {permissions} from './standIns/permissions';
import {printing} from './standIns/printing';
import {sharing} from './standIns/sharing';

/** Returns the platform object, with browser stand-ins for native modules. */
export const createPreviewPlatform = apiUrl => ({
  apiUrl,
  // In a browser, AsyncStorage uses IndexedDB, with one transaction per call.
  openStorage: name => enforceStorageLimits(createAsyncStorage(name)),
  keychain,
  connectivity,
  files,
  imagePicker,
  imageResizer,
  permissions,
  Image,
  preloadImages,
  DatePicker,
  isDatePickerInline: true,
  keepAwake: {activate: noop, deactivate: noop},
  haptics: {confirm: noop},
  printing,
  sharing,
});
