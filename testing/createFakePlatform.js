import memoize from 'lodash/memoize';
import {Image, View} from 'react-native';

import {createFakeFiles} from './createFakeFiles';
import {createMemoryStorage} from './createMemoryStorage';

const createFakeKeychain = () => {
  let storedSecret = null;
  return {
    readSecret: jest.fn(async () => storedSecret),
    writeSecret: jest.fn(async secret => {
      storedSecret = secret;
    }),
    clearSecret: jest.fn(async () => {
      storedSecret = null;
    }),
  };
};

/** Like NetInfo, reports the current state to each new listener. */
const createFakeConnectivity = () => {
  const listeners = new Set();
  let isOnline = true;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: value => {
      isOnline = value;
      listeners.forEach(listener => listener(isOnline));
    },
  };
};

/** Pick a date with `fireEvent(getByTestId('date-picker'), 'change', date)`. */
const FakeDatePicker = props => <View testID="date-picker" {...props} />;

/**
 * Returns an in-memory platform object. Each property of `overrides` replaces
 * that whole member. `connectivity.setOnline(isOnline)` exists only here.
 */
export const createFakePlatform = (overrides = {}) => ({
  apiUrl: 'https://api.cardlark.test',
  openStorage: memoize(() => createMemoryStorage()),
  keychain: createFakeKeychain(),
  connectivity: createFakeConnectivity(),
  files: createFakeFiles(),
  imagePicker: {
    pickImage: jest.fn(async () => ({
      uri: 'file:///temporary/picked.jpg',
      width: 4000,
      height: 3000,
      fileSize: 3000000,
    })),
  },
  imageResizer: {
    resizeToJpeg: jest.fn(async () => ({
      uri: 'file:///temporary/resized.jpg',
      width: 1600,
      height: 1200,
      fileSize: 400000,
    })),
  },
  permissions: {
    request: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
  },
  Image,
  preloadImages: jest.fn(async () => {}),
  DatePicker: FakeDatePicker,
  isDatePickerInline: true,
  keepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  haptics: {confirm: jest.fn()},
  printing: {
    printToPdf: jest.fn(async ({name}) => `file:///temporary/${name}`),
  },
  sharing: {shareFile: jest.fn(async () => {})},
  ...overrides,
});
