import imageSources from '~/assets/library/imageSources';
import {getLibraryImageName} from '~/services/imageKeys';

/** Returns the source that the platform's Image displays for `imageKey`, or null. */
export const useImageSource = imageKey =>
  imageSources[getLibraryImageName(imageKey)]?.() ?? null;
