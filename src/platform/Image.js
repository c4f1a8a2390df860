import {Image as ExpoImage} from 'expo-image';
import {useMemo} from 'react';

// A decoded picture takes up to 10 MB.
const MAX_PRELOADED_IMAGES = 12;

// Decoded images by source key, oldest first. Image.prefetch is no substitute:
// on Android it accepts only http URLs.
const preloadedImages = new Map();

const getSourceKey = source => source.uri ?? source;

const preloadImage = async source => {
  const key = getSourceKey(source);
  const image = preloadedImages.get(key) ?? (await ExpoImage.loadAsync(source));
  preloadedImages.delete(key);
  preloadedImages.set(key, image);
  if (preloadedImages.size > MAX_PRELOADED_IMAGES) {
    preloadedImages.delete(preloadedImages.keys().next().value);
  }
};

export const preloadImages = async sources => {
  await Promise.allSettled(sources.map(preloadImage));
  // loadAsync copies each file to a disk cache, where a deleted photo would stay.
  await ExpoImage.clearDiskCache();
};

export const Image = ({source, accessibilityLabel, ...props}) => {
  const key = getSourceKey(source);
  // expo-image takes the key as a source: a bundled asset's id, or a URI.
  const stableSource = useMemo(() => preloadedImages.get(key) ?? key, [key]);

  return (
    <ExpoImage
      source={stableSource}
      // Clears the previous picture while the next one decodes.
      recyclingKey={String(key)}
      cachePolicy="memory"
      accessible={Boolean(accessibilityLabel)}
      accessibilityRole="image"
      accessibilityLabel={accessibilityLabel}
      {...props}
    />
  );
};
