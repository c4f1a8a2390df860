import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useChild} from '~/hooks/useChild';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {colors, getDecorativeTone, tones} from '~/theme';

import {SkillCover} from './SkillCover';
import {styles} from './styles';

const formatContents = ({cards, level}, matchCount) =>
  matchCount < cards.length
    ? t('library.matchCount', {count: matchCount, total: cards.length})
    : [
        t('teaching.cardCount', {count: cards.length}),
        t(`library.levels.${level}`),
      ].join(' · ');

export const LibraryTile = memo(
  ({skill, matchingCards, isAdded, isSelected, onSelect}) => {
    const child = useChild();
    const {isTablet} = useLayout();
    const caption = isAdded
      ? t('library.inProgram', {name: child.firstName})
      : formatContents(skill, matchingCards.length);
    return (
      <Touchable style={styles.tile} onPress={() => onSelect(skill.id)}>
        <SkillCover
          cards={matchingCards}
          tone={getDecorativeTone(skill.name)}
          height={isTablet ? 112 : 84}
        />
        <View style={styles.tileText}>
          <Text variant="strong">{skill.name}</Text>
          <Text
            variant="caption"
            color={isAdded ? tones.green.text : undefined}>
            {caption}
          </Text>
        </View>
        {isAdded && (
          <View style={styles.addedMark}>
            <Check size={16} strokeWidth={3} color={colors.textInverse} />
          </View>
        )}
        {isSelected && <View style={styles.selectionRing} />}
      </Touchable>
    );
  },
);
