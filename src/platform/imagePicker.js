import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

const LAUNCHERS = {
  camera: () =>
    launchCamera({
      mediaType: 'photo',
      presentationStyle: 'fullScreen',
      // At the default quality of 1, a camera's photo can exceed 10 MB.
      quality: 0.8,
    }),
  photos: () => launchImageLibrary({mediaType: 'photo'}),
};

export const imagePicker = {
  pickImage: async source => {
    const {assets, didCancel, errorCode, errorMessage} =
      await LAUNCHERS[source]();
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw Object.assign(new Error(errorMessage ?? errorCode), {
        code: errorCode,
      });
    }
    const {uri, width, height, fileSize} = assets[0];
    return {uri, width, height, fileSize};
  },
};
