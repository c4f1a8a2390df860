import {format} from 'date-fns/format';
import range from 'lodash/range';
import truncate from 'lodash/truncate';

import {formatPercent} from '~/localization/formatNumber';
import {shiftLocalDate} from '~/services/dateRange';
import {colors, tones} from '~/theme';
import {parseLocalDate} from '~/utils/dates';

import {formatMarkerLabel} from './formatGraph';

const FONT_SIZE = 12;
/** An upper estimate of one character's width, since SVG text cannot be measured before it is drawn. */
const CHARACTER_WIDTH = 7;
const DATE_LABEL_WIDTH = 76;
const MIN_LABEL_LENGTH = 4;
const LABEL_GAP = 6;
const DAYS_PER_YEAR = 365;

const createText = (text, x, y, attributes) => ({
  type: 'text',
  text,
  x,
  y,
  fontSize: FONT_SIZE,
  fill: colors.textSecondary,
  ...attributes,
});

const createHorizontalLine = ({left, right}, y, attributes) => ({
  type: 'line',
  x1: left,
  x2: right,
  y1: y,
  y2: y,
  ...attributes,
});

const createValueAxis = ({isPercent}, {plot, valueTicks, getY}) =>
  valueTicks.flatMap(value => [
    createHorizontalLine(plot, getY(value), {stroke: colors.divider}),
    createText(
      isPercent ? formatPercent(value) : String(value),
      plot.left - LABEL_GAP,
      getY(value) + 4,
      {textAnchor: 'end'},
    ),
  ]);

const createDateAxis = ({dateRange}, {plot, dayCount, dayWidth, getX}) => {
  const pattern = dayCount > DAYS_PER_YEAR ? 'MMM yyyy' : 'MMM d';
  const step = Math.ceil(DATE_LABEL_WIDTH / dayWidth);
  return range(0, dayCount, step).map(daysBeforeEnd => {
    const localDate = shiftLocalDate(dateRange.endDate, -daysBeforeEnd);
    return createText(
      format(parseLocalDate(localDate), pattern),
      getX(localDate),
      plot.bottom + 22,
      {textAnchor: 'middle'},
    );
  });
};

const createGoalLine = ({goal}, {plot, getY}) =>
  goal
    ? [
        createHorizontalLine(plot, getY(goal.percent), {
          stroke: tones.green.fill,
          strokeWidth: 1.5,
          strokeDasharray: '6 5',
        }),
      ]
    : [];

/** A marker's line stands just before its day. Its label is cut to end before the next marker; the key has it in full. */
const createMarkers = ({markers}, {plot, dayWidth, getX}) => {
  const getMarkerX = marker =>
    marker.isLabelOnly ? plot.left : getX(marker.date) - dayWidth / 2;
  return markers.flatMap((marker, index) => {
    const x = getMarkerX(marker);
    const nextX =
      index + 1 < markers.length
        ? getMarkerX(markers[index + 1])
        : plot.right + DATE_LABEL_WIDTH / 4;
    const length = Math.floor((nextX - x - LABEL_GAP) / CHARACTER_WIDTH);
    const markerLine = {
      type: 'line',
      x1: x,
      x2: x,
      y1: plot.top - 22,
      y2: plot.bottom,
      stroke: colors.textSecondary,
      ...(marker.type === 'event' && {strokeDasharray: '3 4'}),
    };
    const label = createText(
      truncate(formatMarkerLabel(marker), {length, omission: '…'}),
      x + LABEL_GAP,
      plot.top - 12,
      {fill: colors.textPrimary},
    );
    return [
      ...(marker.isLabelOnly ? [] : [markerLine]),
      ...(length >= MIN_LABEL_LENGTH ? [label] : []),
    ];
  });
};

/** Returns the shapes around the data: both axes, the goal line and the phase lines. */
export const createGuideShapes = (graph, scales) =>
  [createValueAxis, createDateAxis, createGoalLine, createMarkers].flatMap(
    createShapes => createShapes(graph, scales),
  );
