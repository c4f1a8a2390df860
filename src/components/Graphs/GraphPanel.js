import Milestone from 'lucide-react-native/icons/milestone';
import {useState} from 'react';
import {View} from 'react-native';

import {Chart} from '~/common/Chart/Chart';
import {ChartLegend} from '~/common/Chart/ChartLegend';
import {Chip} from '~/common/Chip/Chip';
import {DateRangePicker} from '~/common/DateRangePicker/DateRangePicker';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getTargetSkill} from '~/services/graphs/graph';

import {GraphTable} from './GraphTable';
import {PhaseLinesDialog} from './PhaseLinesDialog';
import {styles} from './styles';
import {TargetSelects} from './TargetSelects';
import {useGraph} from './useGraph';
import {ViewSwitch} from './ViewSwitch';

const CHART_HEIGHTS = {tablet: 320, phone: 240};

const GraphBody = ({graph, isTableShown}) => {
  const height = useLayout().isTablet
    ? CHART_HEIGHTS.tablet
    : CHART_HEIGHTS.phone;
  if (graph.points.length === 0) {
    return (
      <View style={[styles.noPoints, {minHeight: height}]}>
        <Text variant="strong">{t('graphs.noPoints')}</Text>
        <Text variant="caption">{t('graphs.noPointsHint')}</Text>
      </View>
    );
  }
  return isTableShown ? (
    <GraphTable graph={graph} />
  ) : (
    <Chart graph={graph} height={height} />
  );
};

/** The graph of `config` with its controls. `onChange` receives the changed fields. */
export const GraphPanel = ({config, source, onChange}) => {
  const {isTablet} = useLayout();
  const graph = useGraph(config, source);
  const [isTableShown, setIsTableShown] = useState(false);
  const [isEditingLines, setIsEditingLines] = useState(false);

  const changeView = view => {
    setIsTableShown(view === 'table');
    if (view !== 'table') {
      onChange({chartType: view});
    }
  };

  return (
    <Tile style={!isTablet && styles.phonePanel}>
      <View style={styles.controls}>
        <View style={styles.selects}>
          <TargetSelects config={config} source={source} onChange={onChange} />
        </View>
        <DateRangePicker
          range={config.range}
          onChange={range => onChange({range})}
        />
      </View>
      <GraphBody graph={graph} isTableShown={isTableShown} />
      <View style={styles.footer}>
        <View style={styles.caption}>
          {!isTableShown && graph.points.length > 0 && (
            <ChartLegend graph={graph} />
          )}
          <Text variant="caption">
            {t(`graphs.metricHints.${config.metric}`)}
          </Text>
        </View>
        <Chip
          icon={Milestone}
          label={t('graphs.lines.title')}
          onPress={() => setIsEditingLines(true)}
        />
        <ViewSwitch
          value={isTableShown ? 'table' : config.chartType}
          onChange={changeView}
        />
      </View>
      {isEditingLines && (
        <PhaseLinesDialog
          source={source}
          skill={getTargetSkill(config, source)}
          onClose={() => setIsEditingLines(false)}
        />
      )}
    </Tile>
  );
};
