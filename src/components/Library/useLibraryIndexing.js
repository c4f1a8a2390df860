import {useEffect} from 'react';

import {indexNextLibraryBatch} from '~/services/library';

/** Builds the search index between frames, so that the first keystroke does not wait for it. */
export const useLibraryIndexing = () => {
  useEffect(() => {
    let frameId;
    const indexBatch = () => {
      if (!indexNextLibraryBatch()) {
        frameId = requestAnimationFrame(indexBatch);
      }
    };
    frameId = requestAnimationFrame(indexBatch);
    return () => cancelAnimationFrame(frameId);
  }, []);
};
