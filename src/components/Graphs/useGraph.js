import {useMemo} from 'react';

import {useToday} from '~/hooks/useToday';
import {resolveRange} from '~/services/dateRange';
import {computeGraph} from '~/services/graphs/graph';

export const useGraph = (config, source) => {
  const today = useToday();
  return useMemo(
    () => computeGraph(config, resolveRange(config.range, today), source),
    [config, source, today],
  );
};
