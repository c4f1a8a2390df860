import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {ProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {selectRecord} from '~/store/records/recordsSelectors';
import {colors, sizes} from '~/theme';

import {styles} from './styles';

const CardResult = ({card: {label, counts}}) => (
  <View accessible style={styles.cardResult}>
    <Text variant="label" style={styles.fill}>
      {label}
    </Text>
    <Text variant="caption">
      {`${t('reports.skills.score', counts)} · ${t('reports.skills.independent', counts)}`}
    </Text>
  </View>
);

const SkillResult = ({skill: {label, counts, cards}}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const firstCard = useSelector(state =>
    selectRecord(state, 'card', cards[0].id),
  );
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.row}
        onPress={() => setIsExpanded(!isExpanded)}>
        <CardThumbnail card={firstCard} size={sizes.touchTarget} />
        <View style={styles.skillBody}>
          <View style={styles.row}>
            <Text style={[styles.fill, styles.rowTitle]}>{label}</Text>
            <Text variant="caption">{t('reports.skills.score', counts)}</Text>
          </View>
          <ProgressBar value={counts.correctCount} max={counts.trialCount} />
        </View>
        <Chevron size={18} color={colors.textSecondary} />
      </Touchable>
      {isExpanded && (
        <View style={styles.cardResults}>
          {cards.map(card => (
            <CardResult key={card.id} card={card} />
          ))}
        </View>
      )}
    </View>
  );
};

/** Each skill's results. Pressing one shows its cards. */
export const SkillResults = ({skills}) => (
  <Tile title={t('reports.skills.title')} hint={t('reports.skills.hint')}>
    {skills.map(skill => (
      <SkillResult key={skill.id} skill={skill} />
    ))}
  </Tile>
);
