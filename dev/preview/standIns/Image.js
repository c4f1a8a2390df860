import {Image as CoreImage, StyleSheet} from 'react-native';
import {getAssetByID} from 'react-native-web/dist/modules/AssetRegistry';

// Like expo-image, takes its size from `style` and not from the bundled file.
const styles = StyleSheet.create({unsized: {width: 'auto', height: 'auto'}});

export const Image = ({contentFit = 'cover', style, ...props}) => (
  <CoreImage
    resizeMode={contentFit}
    style={[styles.unsized, style]}
    {...props}
  />
);

const getSourceUri = source => {
  if (source.uri) {
    return source.uri;
  }
  const {httpServerLocation, name, type} = getAssetByID(source);
  return `${httpServerLocation}/${name}.${type}`;
};

export const preloadImages = async sources => {
  await Promise.allSettled(
    sources.map(source => CoreImage.prefetch(getSourceUri(source))),
  );
};
