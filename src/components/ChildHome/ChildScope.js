import {useFocusEffect, useNavigation} from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {Screen} from '~/common/Screen/Screen';
import {ChildContext} from '~/hooks/useChild';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {historyRequested} from '~/store/history/historySlice';
import {selectRecord} from '~/store/records/recordsSelectors';
import {tones} from '~/theme';

const DeletedChild = () => {
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon={UserX}
        tone={tones.neutral}
        title={t('children.removedTitle')}
        message={t('children.removedMessage')}>
        <Button
          variant="primary"
          label={t('children.backToChildren')}
          onPress={() => navigation.reset({routes: [{name: ROUTES.children}]})}
        />
      </EmptyState>
    </Screen>
  );
};

/** Provides a child to `useChild` and loads their history. It replaces the screen if the child is deleted. */
export const ChildScope = ({childId, children}) => {
  const dispatch = useDispatch();
  const child = useSelector(state => selectRecord(state, 'child', childId));

  // Redux holds one child's history, and a screen above this one can have loaded another's.
  useFocusEffect(
    useCallback(() => {
      dispatch(historyRequested(childId));
    }, [dispatch, childId]),
  );

  return child ? (
    <ChildContext value={child}>{children}</ChildContext>
  ) : (
    <DeletedChild />
  );
};
