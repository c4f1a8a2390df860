import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';

import {useChild} from '~/hooks/useChild';
import {useToday} from '~/hooks/useToday';
import {listMaintenanceStates} from '~/services/maintenance';
import {
  createDueSelection,
  listSetupSkills,
  restoreSelection,
} from '~/services/sessionSetup';
import {selectAggregates} from '~/store/history/historySelectors';
import {getSetupKey} from '~/store/session/sessionKeys';
import {selectValue} from '~/store/values/valuesSlice';

const useMaintenanceStates = (child, program) => {
  const today = useToday();
  const aggregates = useSelector(state => selectAggregates(state, child.id));
  return useMemo(
    () =>
      aggregates
        ? listMaintenanceStates({child, program, aggregates, today})
        : [],
    [aggregates, child, program, today],
  );
};

/** The choices for a session of `sessionType`. They start as the last setup's, or for maintenance as the due cards. */
export const useSetup = (program, sessionType) => {
  const child = useChild();
  const lastSetup = useSelector(state =>
    selectValue(state, getSetupKey(child.id)),
  );
  const maintenanceStates = useMaintenanceStates(child, program);
  const [teachingSelection, setTeachingSelection] = useState(null);
  const [checkSelection, setCheckSelection] = useState(null);
  const [options, setOptions] = useState({
    cardOrder: lastSetup?.cardOrder ?? 'random',
    isErrorCorrectionEnabled: lastSetup?.isErrorCorrectionEnabled ?? false,
  });

  const isMaintenance = sessionType === 'maintenance';
  const dueSelection = createDueSelection(maintenanceStates);
  const selection = isMaintenance
    ? (checkSelection ?? dueSelection)
    : (teachingSelection ?? restoreSelection(program, lastSetup ?? {}));
  const setSelection = isMaintenance ? setCheckSelection : setTeachingSelection;

  return {
    selection,
    options,
    skills: listSetupSkills(program, sessionType, selection),
    maintenanceByCardId: isMaintenance
      ? keyBy(maintenanceStates, 'card.id')
      : {},
    dueCount: maintenanceStates.filter(({type}) => type === 'due').length,
    isNothingDue:
      isMaintenance && maintenanceStates.length > 0 && isEmpty(dueSelection),
    toggleSkill: skillId =>
      setSelection(
        skillId in selection
          ? omit(selection, skillId)
          : {...selection, [skillId]: null},
      ),
    selectCards: (skillId, cardIds) =>
      setSelection({...selection, [skillId]: cardIds}),
    changeOptions: fields => setOptions({...options, ...fields}),
  };
};
