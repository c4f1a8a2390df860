import {useEffect} from 'react';

import {useImageSource} from '~/hooks/useImageSource';
import {usePlatform} from '~/hooks/usePlatform';

/** Decodes a picture before it is shown. It renders nothing. */
export const PicturePreloader = ({imageKey}) => {
  const {preloadImages} = usePlatform();
  const source = useImageSource(imageKey);

  useEffect(() => {
    if (source) {
      preloadImages([source]);
    }
  }, [preloadImages, source]);

  return null;
};
