import {StyleSheet} from 'react-native';

import {colors, radii, spacing, tones} from '~/theme';

export const DOT_SIZE = 18;
export const TOOLTIP_WIDTH = 180;

export const styles = StyleSheet.create({
  // Absolute, so that the drawing never keeps its container from narrowing.
  drawing: {position: 'absolute', pointerEvents: 'none'},
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  tooltip: {
    position: 'absolute',
    width: TOOLTIP_WIDTH,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.textPrimary,
  },
  tooltipText: {textAlign: 'center'},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  legendItem: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  legendLabel: {marginLeft: 2, flexShrink: 1},
  goalDash: {width: 7, height: 2, backgroundColor: tones.green.fill},
  markerSymbol: {width: 2, height: 14},
  dottedSymbol: {gap: 2},
  markerSegment: {flex: 1, backgroundColor: colors.textSecondary},
  swatch: {width: 12, height: 12, borderRadius: 3},
});
