import {StyleSheet, View} from 'react-native';

import {STATUSES} from '~/services/constants';
import {radii, statusTones, tones} from '~/theme';

/** A bar of `segments` ({size, color}) in proportion. It is decorative: state the numbers beside it. */
const SegmentedBar = ({segments}) => {
  const visibleSegments = segments.filter(segment => segment.size > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, visibleSegments.length === 0 && styles.empty]}>
      {visibleSegments.map(({size, color}) => (
        <View key={color} style={{flexGrow: size, backgroundColor: color}} />
      ))}
    </View>
  );
};

export const ProgressBar = ({value, max, tone = tones.green}) => (
  <SegmentedBar
    segments={[
      {size: value, color: tone.fill},
      {size: max - value, color: tones.neutral.fill},
    ]}
  />
);

/** `statusCounts` is a result of `countCardsByStatus`. */
export const StatusProgressBar = ({statusCounts}) => (
  <SegmentedBar
    segments={[...STATUSES].reverse().map(status => ({
      size: statusCounts[status],
      color: statusTones[status].fill,
    }))}
  />
);

const styles = StyleSheet.create({
  bar: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  empty: {backgroundColor: tones.neutral.fill},
});
