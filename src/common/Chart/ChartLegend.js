import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {formatLocalDate} from '~/localization/formatDate';
import {tones} from '~/theme';

import {formatGoal, listMarkerKeyEntries} from './formatGraph';
import {listSeries} from './seriesShapes';
import {styles} from './styles';

const MarkerSymbol = ({type}) => (
  <View style={[styles.markerSymbol, type === 'event' && styles.dottedSymbol]}>
    <View style={styles.markerSegment} />
    <View style={styles.markerSegment} />
    <View style={styles.markerSegment} />
  </View>
);

/** Names the goal line or the color of each prompt level, then the phase and event lines. */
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
    {listMarkerKeyEntries(graph, formatLocalDate).map(({type, text}) => (
      <View key={`${type}/${text}`} style={styles.legendItem}>
        <MarkerSymbol type={type} />
        <Text variant="small" style={styles.legendLabel}>
          {text}
        </Text>
      </View>
    ))}
  </View>
);
