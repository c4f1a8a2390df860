import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {IconCircle} from '~/common/IconCircle/IconCircle';
import {CardThumbnail} from '~/common/Picture/CardThumbnail';
import {Heading, Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {useChild} from '~/hooks/useChild';
import {useOpenSkill} from '~/hooks/useOpenSkill';
import {useToday} from '~/hooks/useToday';
import {t} from '~/localization';
import {TABS} from '~/navigation/routes';
import {listFindings} from '~/services/attention';
import {colors, tones} from '~/theme';

import {formatFinding} from './formatFinding';
import {styles} from './styles';

const COLLAPSED_COUNT = 2;
const PICTURE_SIZE = 40;
const ICONS = {checks_due: CalendarCheck, position_bias: ArrowLeftRight};

const FindingRow = ({finding, onPress}) => {
  const {title, evidence} = formatFinding(finding);
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.attentionItem} onPress={onPress}>
      {finding.card ? (
        <CardThumbnail card={finding.card} size={PICTURE_SIZE} />
      ) : (
        <IconCircle
          icon={ICONS[finding.type]}
          tone={tones.amber}
          size={PICTURE_SIZE}
        />
      )}
      <View style={styles.fill}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{evidence}</Text>
      </View>
      {onPress && <ChevronRight size={20} color={colors.textSecondary} />}
    </Container>
  );
};

export const NeedsAttention = ({program, aggregates}) => {
  const navigation = useNavigation();
  const child = useChild();
  const today = useToday();
  const openSkill = useOpenSkill();
  const [isExpanded, setIsExpanded] = useState(false);
  const findings = useMemo(
    () => listFindings({child, program, aggregates, today}),
    [child, program, aggregates, today],
  );

  const getPressHandler = ({type, skill, card}) => {
    if (type === 'checks_due') {
      return () =>
        navigation.navigate(TABS.session, {sessionType: 'maintenance'});
    }
    return skill && (() => openSkill(skill.id, card.id));
  };

  if (findings.length === 0) {
    return null;
  }
  return (
    <View style={styles.attention}>
      <View style={styles.attentionHeader}>
        <TriangleAlert size={18} color={tones.amber.text} />
        <Heading variant="strong" color={tones.amber.text} style={styles.fill}>
          {t('program.attention.title')}
        </Heading>
        {findings.length > COLLAPSED_COUNT && (
          <Touchable
            aria-expanded={isExpanded}
            style={styles.attentionToggle}
            onPress={() => setIsExpanded(!isExpanded)}>
            <Text variant="label" color={tones.amber.text}>
              {isExpanded
                ? t('program.attention.showFewer')
                : t('program.attention.showAll', {count: findings.length})}
            </Text>
          </Touchable>
        )}
      </View>
      {(isExpanded ? findings : findings.slice(0, COLLAPSED_COUNT)).map(
        finding => (
          <FindingRow
            key={finding.card?.id ?? finding.type}
            finding={finding}
            onPress={getPressHandler(finding)}
          />
        ),
      )}
    </View>
  );
};
