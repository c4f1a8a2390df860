import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

export const permissions = {
  request: async source => {
    // Both system photo pickers return the chosen photo without a permission.
    if (source === 'photos') {
      return 'granted';
    }
    const result = await request(CAMERA_PERMISSION);
    return result === RESULTS.BLOCKED ? 'denied' : result;
  },

  openSettings: () => openSettings('application'),
};
