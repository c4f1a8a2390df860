import maxBy from 'lodash/maxBy';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {ScrollView, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {CardPreviewList} from '~/common/CardPreviewList/CardPreviewList';
import {BottomSheet} from '~/common/Overlay/BottomSheet';
import {TeachingNotes} from '~/common/TeachingNotes/TeachingNotes';
import {Heading, Text} from '~/common/Text/Text';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useOpenSkill} from '~/hooks/useOpenSkill';
import {t} from '~/localization';
import {getCardImageKeys} from '~/services/program';
import {addLibrarySkills} from '~/store/program/programActions';
import {showToast} from '~/utils/toast';

import {styles} from './styles';

const formatFacts = ({domain, level, cards}) => {
  const count = maxBy(cards.map(getCardImageKeys), 'length').length;
  return [
    domain,
    t(`library.levels.${level}`),
    ...(count > 1 ? [t('library.picturesPerCard', {count})] : []),
  ].join(' · ');
};

const PreviewBody = memo(({skill}) => (
  <>
    <Text variant="caption" style={styles.facts}>
      {formatFacts(skill)}
    </Text>
    <TeachingNotes text={skill.description} />
    <CardPreviewList cards={skill.cards} />
  </>
));

/** Adds `skill`, or opens the child's copy of it, whose id is `copyId`. */
const PreviewAction = ({skill, copyId, style, onDone}) => {
  const child = useChild();
  const openSkill = useOpenSkill();
  const [addSkills, isAdding] = useCommand(addLibrarySkills);

  const addSkill = async () => {
    const {isSuccess} = await addSkills({
      childId: child.id,
      librarySkillIds: [skill.id],
    });
    if (isSuccess) {
      onDone?.();
      showToast(t('library.added', {skill: skill.name, name: child.firstName}));
    }
  };

  return copyId ? (
    <Button
      icon={Check}
      label={t('library.open')}
      style={style}
      onPress={() => {
        onDone?.();
        openSkill(copyId);
      }}
    />
  ) : (
    <Button
      variant="primary"
      icon={Plus}
      label={t('library.add', {count: skill.cards.length})}
      isLoading={isAdding}
      style={style}
      onPress={addSkill}
    />
  );
};

export const PreviewPane = ({skill, copyId}) => (
  <View style={styles.pane}>
    <ScrollView contentContainerStyle={styles.paneContent}>
      <Heading>{skill.name}</Heading>
      <PreviewBody skill={skill} />
    </ScrollView>
    <PreviewAction skill={skill} copyId={copyId} style={styles.paneAction} />
  </View>
);

export const PreviewSheet = ({skill, copyId, onClose}) => (
  <BottomSheet
    title={skill.name}
    onClose={onClose}
    footer={
      <PreviewAction
        skill={skill}
        copyId={copyId}
        style={styles.sheetAction}
        onDone={onClose}
      />
    }>
    <View>
      <PreviewBody skill={skill} />
    </View>
  </BottomSheet>
);
