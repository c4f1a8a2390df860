import clamp from 'lodash/clamp';
import {View} from 'react-native';

import {Text} from '~/common/Text/Text';
import {formatPointDate, formatPointValue} from '~/common/Chart/formatGraph';
import {colors} from '~/theme';

import {DOT_SIZE, styles, TOOLTIP_WIDTH} from './styles';

const TOOLTIP_OFFSET = 16;

/** Highlights `point` and shows its counts, above it or below it, whichever has more room. */
export const PointDetails = ({point, metric, scales, width, height}) => {
  const x = scales.getX(point.localDate);
  const y = scales.getY(point.values[0].value);
  const verticalPosition =
    y < height / 2
      ? {top: y + TOOLTIP_OFFSET}
      : {bottom: height - y + TOOLTIP_OFFSET};
  return (
    <>
      <View
        style={[styles.dot, {left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2}]}
      />
      <View
        style={[
          styles.tooltip,
          verticalPosition,
          {left: clamp(x - TOOLTIP_WIDTH / 2, 0, width - TOOLTIP_WIDTH)},
        ]}>
        <Text
          variant="label"
          color={colors.textInverse}
          style={styles.tooltipText}>
          {formatPointValue(point, metric)}
        </Text>
        <Text
          variant="caption"
          color={colors.navigationText}
          style={styles.tooltipText}>
          {formatPointDate(point)}
        </Text>
      </View>
    </>
  );
};
