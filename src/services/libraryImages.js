import once from 'lodash/once';

import {createLibraryImageKey} from './imageKeys';
import {createSearch} from './search';

const getSearch = once(() =>
  createSearch(
    require('~/assets/library/images.json').map(({name, label}) => ({
      imageKey: createLibraryImageKey(name),
      label,
    })),
    {label: 1},
  ),
);

/** Returns the {imageKey, label} of the bundled pictures that match `query`, best first. A blank query matches all. */
export const searchLibraryImages = query => getSearch()(query);
