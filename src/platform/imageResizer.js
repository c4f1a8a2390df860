import {stat} from '@dr.pogodin/react-native-fs';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {NativeModules, Platform} from 'react-native';

import {removeIfExists, toAbsolutePath, toFileUri} from './fileSystem';
import {fitWithinEdge, JPEG_QUALITY} from './jpegFormat';

// UIKit's JPEG encoder writes transparent pixels as white.
const saveJpegOnIos = async image => {
  const {uri} = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return toAbsolutePath(uri);
};

// Android's writes them as black, so JpegEncoderModule.kt draws on white first.
const saveJpegOnAndroid = async image => {
  const {uri} = await image.saveAsync({format: SaveFormat.PNG});
  const pngPath = toAbsolutePath(uri);
  try {
    return await NativeModules.JpegEncoder.encodeOnWhite(pngPath, JPEG_QUALITY);
  } finally {
    await removeIfExists(pngPath);
  }
};

const saveJpeg = Platform.select({
  ios: saveJpegOnIos,
  android: saveJpegOnAndroid,
});

export const imageResizer = {
  // The library applies the EXIF orientation on load and saves only pixels.
  resizeToJpeg: async (uri, maxEdge) => {
    const context = ImageManipulator.manipulate(uri);
    const sharedObjects = [context];
    try {
      const original = await context.renderAsync();
      sharedObjects.push(original);
      const size = fitWithinEdge(original, maxEdge);
      const resized = await context.resize(size).renderAsync();
      sharedObjects.push(resized);

      const jpegPath = await saveJpeg(resized);
      const {size: fileSize} = await stat(jpegPath);
      return {uri: toFileUri(jpegPath), ...size, fileSize};
    } finally {
      sharedObjects.forEach(sharedObject => sharedObject.release());
    }
  },
};
