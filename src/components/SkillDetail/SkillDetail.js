import ArchiveX from 'lucide-react-native/icons/archive-x';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {TabScreen} from '~/common/Screen/TabScreen';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {PROGRAM_ROUTES} from '~/navigation/routes';
import {findProgramEntry} from '~/services/program';
import {tones} from '~/theme';

import {formatCriteriaSummary} from './formatCriteriaSummary';
import {EditSkillButton} from './SkillActions';
import {SkillCards} from './SkillCards';
import {styles} from './styles';

/** The skill with the param `skillId`, on screens with one pane. */
export const SkillDetail = ({navigation, route}) => {
  const child = useChild();
  const {gutter} = useLayout();
  const entry = findProgramEntry(useProgram(), route.params.skillId);

  if (!entry) {
    return (
      <TabScreen>
        <EmptyState
          icon={ArchiveX}
          tone={tones.neutral}
          title={t('skillDetail.removedTitle')}
          message={t('skillDetail.removedMessage')}>
          <Button
            variant="primary"
            label={t('skillDetail.backToProgram')}
            onPress={() => navigation.popTo(PROGRAM_ROUTES.skills)}
          />
        </EmptyState>
      </TabScreen>
    );
  }
  return (
    <TabScreen>
      <ScreenHeader
        title={entry.skill.name}
        subtitle={formatCriteriaSummary(child, entry.skill)}
        onBack={() => navigation.goBack()}>
        <EditSkillButton skill={entry.skill} />
      </ScreenHeader>
      <View style={[styles.screenTile, {marginHorizontal: gutter}]}>
        <SkillCards key={entry.skill.id} {...entry} isAddPrimary />
      </View>
    </TabScreen>
  );
};
