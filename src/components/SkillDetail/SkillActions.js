import {useNavigation} from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {IconButton} from '~/common/Button/IconButton';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {MAX_CARDS_PER_SKILL} from '~/services/constants';
import {showErrorToast} from '~/utils/toast';

import {styles} from './styles';

const getRouteParams = skill => ({childId: skill.childId, skillId: skill.id});

export const EditSkillButton = ({skill}) => {
  const navigation = useNavigation();
  return (
    <IconButton
      variant="secondary"
      icon={Pencil}
      label={t('skillDetail.editSkill')}
      onPress={() =>
        navigation.navigate(ROUTES.skillForm, getRouteParams(skill))
      }
    />
  );
};

export const AddCardButtons = ({skill, cardCount, isPrimary}) => {
  const navigation = useNavigation();
  const openForm = routeName =>
    cardCount < MAX_CARDS_PER_SKILL
      ? navigation.navigate(routeName, getRouteParams(skill))
      : showErrorToast(t('program.cardLimit', {max: MAX_CARDS_PER_SKILL}));
  return (
    <View style={styles.addButtons}>
      <Button
        icon={ListPlus}
        label={t('skillDetail.addList')}
        style={styles.growing}
        onPress={() => openForm(ROUTES.cardListForm)}
      />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        icon={Plus}
        label={t('skillDetail.addCard')}
        style={styles.growing}
        onPress={() => openForm(ROUTES.cardForm)}
      />
    </View>
  );
};
