import {line} from 'd3-shape';
import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import {splitPointsAtPhases} from '~/services/graphs/graph';
import {PROMPTS} from '~/services/constants';
import {colors, promptColors} from '~/theme';

const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_DAY = 0.7;
/** Keeps a bar of zero visible, since a day without data has no bar at all. */
const MIN_BAR_HEIGHT = 2;

/** Returns {index, color} for each entry of a point's `values` that is drawn. */
export const listSeries = ({metric, points}) =>
  metric === 'prompt_levels'
    ? PROMPTS.map((prompt, index) => ({
        index,
        prompt,
        color: promptColors[prompt],
      })).filter(({index}) =>
        points.some(point => point.values[index].count > 0),
      )
    : [{index: 0, color: colors.textPrimary}];

// Each series is one path of dots or bars, so that three years of points stay a few native views.
const createDotPath = (x, y, radius) =>
  `M${x - radius},${y}a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0`;

const createLineShapes = (graph, {getX, getY, dayWidth}, {index, color}) => {
  const getPosition = point => [
    getX(point.localDate),
    getY(point.values[index].value),
  ];
  const runs = splitPointsAtPhases(graph).map(run => run.map(getPosition));
  const radius = clamp(dayWidth * 0.4, 1.5, 4.5);
  return [
    {
      type: 'path',
      d: runs.map(run => line()(run)).join(''),
      fill: 'none',
      stroke: color,
      strokeWidth: radius / 2,
      strokeLinejoin: 'round',
    },
    {
      type: 'path',
      d: runs
        .flat()
        .map(([x, y]) => createDotPath(x, y, radius))
        .join(''),
      fill: color,
    },
  ];
};

const createBarShapes = (graph, {getX, getY, dayWidth}, {index, color}) => {
  const width = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_SHARE_OF_DAY);
  const createBarPath = ({localDate, values}) => {
    const baseValue = sumBy(values.slice(0, index), 'value');
    const bottom = getY(baseValue);
    const minHeight = values.length === 1 ? MIN_BAR_HEIGHT : 0;
    const height = Math.max(
      minHeight,
      bottom - getY(baseValue + values[index].value),
    );
    return `M${getX(localDate) - width / 2},${bottom}v${-height}h${width}v${height}z`;
  };
  return [
    {type: 'path', d: graph.points.map(createBarPath).join(''), fill: color},
  ];
};

/** Returns the shapes of the data: lines with their points, or stacked bars. */
export const createSeriesShapes = (graph, scales) => {
  if (graph.points.length === 0) {
    return [];
  }
  const createShapes =
    graph.chartType === 'bar' ? createBarShapes : createLineShapes;
  return listSeries(graph).flatMap(series =>
    createShapes(graph, scales, series),
  );
};
