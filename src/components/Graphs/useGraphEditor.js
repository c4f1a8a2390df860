import isMatch from 'lodash/isMatch';
import pick from 'lodash/pick';
import {useState} from 'react';
import {useSelector} from 'react-redux';

import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {getCriteriaMetric} from '~/services/graphs/graph';
import {saveGraphConfig} from '~/store/graphs/graphsActions';
import {selectGraphConfigs} from '~/store/graphs/graphsSelectors';
import {showToast} from '~/utils/toast';

const createDefaultConfig = criteria => ({
  targetType: 'skill',
  targetId: null,
  metric: getCriteriaMetric(criteria),
  range: '30d',
  chartType: 'line',
});

/** Holds a child's graph on screen, and the saved graph that it was opened from. */
export const useGraphEditor = ({id: childId, criteria}) => {
  const savedConfigs = useSelector(state => selectGraphConfigs(state, childId));
  const [storeConfig] = useCommand(saveGraphConfig);
  const [config, setConfig] = useState(() => createDefaultConfig(criteria));
  const [openedId, setOpenedId] = useState(null);
  const openedConfig = savedConfigs.find(({id}) => id === openedId);

  const saveConfig = async baseRecord => {
    if (savedConfigs.some(savedConfig => isMatch(savedConfig, config))) {
      showToast(t('graphs.alreadySaved'));
      return;
    }
    const {isSuccess, result} = await storeConfig({...baseRecord, ...config});
    if (isSuccess) {
      setOpenedId(result.id);
      showToast(t('graphs.saved'));
    }
  };

  return {
    config,
    savedConfigs,
    openedId,
    hasUnsavedChanges:
      openedConfig !== undefined && !isMatch(openedConfig, config),
    changeConfig: fields => setConfig({...config, ...fields}),
    openConfig: savedConfig => {
      setConfig(pick(savedConfig, Object.keys(config)));
      setOpenedId(savedConfig.id);
    },
    saveAsNew: () => saveConfig({childId}),
    saveChanges: () => saveConfig(openedConfig),
  };
};
