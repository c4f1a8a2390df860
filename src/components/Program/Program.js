import {useFocusEffect} from '@react-navigation/native';
import LibraryIcon from 'lucide-react-native/icons/library';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useRef} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {ChildTabScreen} from '~/components/ChildHome/ChildTabScreen';
import {SkillPane} from '~/components/SkillDetail/SkillPane';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {useOpenSkill} from '~/hooks/useOpenSkill';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {PROGRAM_ROUTES, ROUTES} from '~/navigation/routes';
import {findProgramEntry} from '~/services/program';
import {createId} from '~/utils/ids';

import {SkillList} from './SkillList';
import {StarterPrograms} from './StarterPrograms';
import {styles} from './styles';

/** With two panes, the param `skillId` is the skill in the side pane. */
export const Program = ({navigation, route}) => {
  const child = useChild();
  const program = useProgram();
  const openSkill = useOpenSkill();
  const {isTablet, hasTwoPanes} = useLayout();
  const newSkillIdRef = useRef(null);

  // A skill saved in Skill Form opens on return, ready for its first card.
  useFocusEffect(
    useCallback(() => {
      const skillId = newSkillIdRef.current;
      newSkillIdRef.current = null;
      if (findProgramEntry(program, skillId)) {
        openSkill(skillId);
      }
    }, [openSkill, program]),
  );

  const openSkillForm = () => {
    const skillId = createId();
    newSkillIdRef.current = skillId;
    navigation.navigate(ROUTES.skillForm, {childId: child.id, skillId});
  };

  const selectedEntry = hasTwoPanes
    ? (findProgramEntry(program, route.params?.skillId) ?? program[0])
    : undefined;

  return (
    <ChildTabScreen
      title={t('childHome.tabs.Program')}
      actions={
        <>
          <Button
            icon={isTablet ? Plus : undefined}
            label={t('program.newSkill')}
            onPress={openSkillForm}
          />
          <Button
            variant="primary"
            icon={LibraryIcon}
            label={t('program.addFromLibrary')}
            style={!isTablet && styles.growing}
            onPress={() => navigation.navigate(PROGRAM_ROUTES.library)}
          />
        </>
      }>
      {program.length === 0 ? (
        <StarterPrograms />
      ) : (
        <View style={styles.panes}>
          <SkillList
            program={program}
            selectedSkillId={selectedEntry?.skill.id}
          />
          {selectedEntry && (
            <SkillPane key={selectedEntry.skill.id} {...selectedEntry} />
          )}
        </View>
      )}
    </ChildTabScreen>
  );
};
