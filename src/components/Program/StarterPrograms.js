import sumBy from 'lodash/sumBy';
import {ScrollView, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Heading, Text} from '~/common/Text/Text';
import {SkillCover} from '~/components/Library/SkillCover';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getStarterPrograms} from '~/services/library';
import {addLibrarySkills} from '~/store/program/programActions';
import {colors, tones} from '~/theme';
import {showToast} from '~/utils/toast';

import {styles} from './styles';

const COVER_TONES = [tones.green, tones.amber, tones.blue];

const StarterTile = ({starterProgram, tone, isDisabled, onStart}) => {
  const {hasTwoPanes} = useLayout();
  const {name, description, skills} = starterProgram;
  // Every skill's first card, then the second ones for programs with few pictures.
  const coverCards = [0, 1].flatMap(index =>
    skills.map(skill => skill.cards[index]),
  );
  const cardCount = sumBy(skills, 'cards.length');
  return (
    <View style={[styles.starterTile, hasTwoPanes && styles.fill]}>
      <SkillCover
        cards={coverCards}
        tone={tone}
        height={hasTwoPanes ? 120 : 96}
      />
      <View style={styles.starterBody}>
        <View>
          <Heading>{name}</Heading>
          <Text variant="caption">
            {t('program.starter.size', {
              count: skills.length,
              cards: t('teaching.cardCount', {count: cardCount}),
            })}
          </Text>
        </View>
        <Text>{description}</Text>
        {hasTwoPanes ? (
          <View style={styles.starterSkills}>
            {skills.map(skill => (
              <View key={skill.id} style={styles.starterSkill}>
                <CardThumbnail card={skill.cards[0]} size={32} />
                <Text variant="caption" style={styles.fill}>
                  {skill.name}
                </Text>
              </View>
            ))}
          </View>
        ) : (
          <Text variant="caption">
            {skills.map(skill => skill.name).join(' · ')}
          </Text>
        )}
        <Button
          label={t('program.starter.start', {name})}
          disabled={isDisabled}
          onPress={onStart}
        />
      </View>
    </View>
  );
};

/** The empty state of Program. */
export const StarterPrograms = () => {
  const child = useChild();
  const {gutter, hasTwoPanes} = useLayout();
  const [addSkills, isAdding] = useCommand(addLibrarySkills);

  const addStarterProgram = async ({name, skillIds}) => {
    const {isSuccess} = await addSkills({
      childId: child.id,
      librarySkillIds: skillIds,
    });
    if (isSuccess) {
      showToast(t('program.starter.added', {name}));
    }
  };

  return (
    <ScrollView
      contentContainerStyle={[styles.starters, {paddingHorizontal: gutter}]}>
      <View style={styles.starterIntroduction}>
        <Heading variant="subtitle">
          {t('program.starter.title', {name: child.firstName})}
        </Heading>
        <Text color={colors.textSecondary}>{t('program.starter.message')}</Text>
      </View>
      <View style={[styles.starterTiles, hasTwoPanes && styles.row]}>
        {getStarterPrograms().map((starterProgram, index) => (
          <StarterTile
            key={starterProgram.id}
            starterProgram={starterProgram}
            tone={COVER_TONES[index % COVER_TONES.length]}
            isDisabled={isAdding}
            onStart={() => addStarterProgram(starterProgram)}
          />
        ))}
      </View>
    </ScrollView>
  );
};
