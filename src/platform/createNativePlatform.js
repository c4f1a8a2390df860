import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import Config from 'react-native-config';
import HapticFeedback from 'react-native-haptic-feedback';

import {createConnectivity} from './createConnectivity';
import {DatePicker, isDatePickerInline} from './DatePicker';
import {files} from './files';
import {Image, preloadImages} from './Image';
import {imagePicker} from './imagePicker';
import {imageResizer} from './imageResizer';
import {keychain} from './keychain';
import {parseApiUrl} from './parseApiUrl';
import {permissions} from './permissions';
import {printing} from './printing';
import {sharing} from './sharing';

/** Returns the platform object that docs/devices.md describes. */
export const createNativePlatform = () => {
  const apiUrl = parseApiUrl(Config.API_URL, {allowsHttp: __DEV__});

  return {
    apiUrl,
    openStorage: createAsyncStorage,
    keychain,
    connectivity: createConnectivity(apiUrl),
    files,
    imagePicker,
    imageResizer,
    permissions,
    Image,
    preloadImages,
    DatePicker,
    isDatePickerInline,
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    haptics: {confirm: () => HapticFeedback.trigger('impactLight')},
    printing,
    sharing,
  };
};
