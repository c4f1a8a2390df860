import {useSelector} from 'react-redux';

import {selectImageSource} from '~/store/media/mediaSelectors';

/** Returns the source that the platform's Image displays for `imageKey`, or null while its file is missing. */
export const useImageSource = imageKey =>
  useSelector(state => selectImageSource(state, imageKey));
