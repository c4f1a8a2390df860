import {useEffect} from 'react';

import {usePlatform} from '~/hooks/usePlatform';

export const useKeepAwake = () => {
  const {keepAwake} = usePlatform();
  useEffect(() => {
    keepAwake.activate();
    return () => {
      keepAwake.deactivate();
    };
  }, [keepAwake]);
};
