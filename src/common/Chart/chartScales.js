import {scaleLinear} from 'd3-scale';
import max from 'lodash/max';

import {getDayIndex} from '~/services/dateRange';

const PERCENT_TICKS = [0, 25, 50, 75, 100];
const COUNT_TICK_COUNT = 4;

const createValueScale = ({isPercent, points}) => {
  if (isPercent) {
    return {scale: scaleLinear([0, 100], [0, 1]), ticks: PERCENT_TICKS};
  }
  const highestValue = max([
    COUNT_TICK_COUNT,
    ...points.map(point => point.values[0].value),
  ]);
  const scale = scaleLinear([0, highestValue], [0, 1]).nice(COUNT_TICK_COUNT);
  return {scale, ticks: scale.ticks(COUNT_TICK_COUNT)};
};

/** Maps the days and values of `graph` into `plot` ({left, right, top, bottom}). Each day takes `dayWidth`. */
export const createChartScales = (graph, plot) => {
  const {startDate, endDate} = graph.dateRange;
  const dayCount = getDayIndex(startDate, endDate) + 1;
  const dayWidth = (plot.right - plot.left) / dayCount;
  const {scale, ticks} = createValueScale(graph);
  return {
    plot,
    dayCount,
    dayWidth,
    valueTicks: ticks,
    getX: localDate =>
      plot.left + (getDayIndex(startDate, localDate) + 0.5) * dayWidth,
    getY: scale.range([plot.bottom, plot.top]),
  };
};
