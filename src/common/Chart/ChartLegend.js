import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {tones} from '~/theme';

import {formatGoal} from './formatGraph';
import {listSeries} from './seriesShapes';
import {styles} from './styles';

/** Names the goal line, or the color of each prompt level. */
export const ChartLegend = ({graph}) => (
  <View style={styles.legend}>
    {graph.goal && (
      <View style={styles.legendItem}>
        <View style={styles.goalDash} />
        <View style={styles.goalDash} />
        <Text
          variant="small"
          color={tones.green.text}
          style={styles.legendLabel}>
          {formatGoal(graph)}
        </Text>
      </View>
    )}
    {graph.metric === 'prompt_levels' &&
      listSeries(graph).map(({prompt, color}) => (
        <View key={prompt} style={styles.legendItem}>
          <View style={[styles.swatch, {backgroundColor: color}]} />
          <Text variant="small" style={styles.legendLabel}>
            {t(`teaching.prompts.${prompt}`)}
          </Text>
        </View>
      ))}
  </View>
);
