import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {PROGRAM_ROUTES} from '~/navigation/routes';

import {useLayout} from './useLayout';

/** Returns `openSkill(skillId)` for screens of the Program tab. It uses the side pane where there is one. */
export const useOpenSkill = () => {
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  return useCallback(
    skillId =>
      hasTwoPanes
        ? navigation.popTo(PROGRAM_ROUTES.skills, {skillId})
        : navigation.navigate(PROGRAM_ROUTES.skillDetail, {skillId}),
    [hasTwoPanes, navigation],
  );
};
