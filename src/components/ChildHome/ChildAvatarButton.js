import {useNavigation} from '@react-navigation/native';

import {Avatar} from '~/common/Avatar/Avatar';
import {Touchable} from '~/common/Touchable/Touchable';
import {useChild} from '~/hooks/useChild';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';

/** The child's avatar, which opens Child Form. */
export const ChildAvatarButton = ({size}) => {
  'use memo';

  const child = useChild();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('children.edit', {name: child.firstName})}
      onPress={() =>
        navigation.navigate(ROUTES.childForm, {childId: child.id})
      }>
      <Avatar child={child} size={size} />
    </Touchable>
  );
};
