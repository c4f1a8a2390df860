import minBy from 'lodash/minBy';
import {useMemo, useState} from 'react';
import {View} from 'react-native';

import {useMeasuredWidth} from '~/hooks/useMeasuredWidth';
import {t} from '~/localization';

import {layOutChart} from './chartLayout';
import {PointDetails} from './PointDetails';
import {Shapes} from './Shapes';
import {styles} from './styles';

const claimTouch = () => true;

/** Draws a result of `computeGraph`. A tap shows the nearest point's counts, and a second tap hides them. */
export const Chart = ({graph, height}) => {
  const [width, onLayout] = useMeasuredWidth();
  const [selectedDate, setSelectedDate] = useState(null);
  const layout = useMemo(
    () => (width > 0 ? layOutChart(graph, {width, height}) : null),
    [graph, width, height],
  );
  const selectedPoint = graph.points.find(
    point => point.localDate === selectedDate,
  );

  const selectNearestPoint = ({nativeEvent: {locationX}}) => {
    const point = minBy(graph.points, ({localDate}) =>
      Math.abs(layout.scales.getX(localDate) - locationX),
    );
    setSelectedDate(point === selectedPoint ? null : point.localDate);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('graphs.chartLabel', {
        metric: t(`graphs.metrics.${graph.metric}`),
        count: graph.points.length,
      })}
      style={{height}}
      onLayout={onLayout}
      onStartShouldSetResponder={claimTouch}
      onResponderRelease={selectNearestPoint}>
      {layout && (
        <View style={styles.drawing}>
          <Shapes shapes={layout.shapes} width={width} height={height} />
          {selectedPoint && (
            <PointDetails
              point={selectedPoint}
              metric={graph.metric}
              scales={layout.scales}
              width={width}
              height={height}
            />
          )}
        </View>
      )}
    </View>
  );
};
