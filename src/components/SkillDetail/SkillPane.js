import {View} from 'react-native';

import {Heading, Text} from '~/common/Text/Text';
import {useChild} from '~/hooks/useChild';

import {formatCriteriaSummary} from './formatCriteriaSummary';
import {EditSkillButton} from './SkillActions';
import {SkillCards} from './SkillCards';
import {styles} from './styles';

/** Skill Detail as the side pane of Program. */
export const SkillPane = ({skill, cards}) => (
  <View style={styles.pane}>
    <View style={styles.paneHeader}>
      <View style={styles.fill}>
        <Heading>{skill.name}</Heading>
        <Text variant="caption">
          {formatCriteriaSummary(useChild(), skill)}
        </Text>
      </View>
      <EditSkillButton skill={skill} />
    </View>
    <SkillCards skill={skill} cards={cards} />
  </View>
);
