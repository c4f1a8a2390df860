import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {PROGRAM_ROUTES} from '~/navigation/routes';

import {useLayout} from './useLayout';

/**
 * Returns `openSkill(skillId, cardId?)` for screens of the Program tab. It uses the side pane where there is one,
 * and opens the menu of `cardId`.
 */
export const useOpenSkill = () => {
  const navigation = useNavigation();
  const {hasTwoPanes} = useLayout();
  return useCallback(
    (skillId, cardId) =>
      hasTwoPanes
        ? navigation.popTo(PROGRAM_ROUTES.skills, {skillId, cardId})
        : navigation.navigate(PROGRAM_ROUTES.skillDetail, {skillId, cardId}),
    [hasTwoPanes, navigation],
  );
};
