import {StyleSheet} from 'react-native';

import {colors, radii, sizes, spacing} from '~/theme';

const THUMBNAIL_SIZE = 84;

export const styles = StyleSheet.create({
  preview: {
    width: '100%',
    maxWidth: 440,
    aspectRatio: 4 / 3,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
  emptyPreview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
  },
  thumbnails: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  // The padding keeps the remove button inside its parent, where Android delivers touches.
  thumbnail: {paddingTop: spacing.sm, paddingRight: spacing.sm},
  thumbnailPicture: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  colorField: {gap: spacing.sm},
  swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  swatch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedSwatch: {borderColor: colors.accent},
  swatchFill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOff,
  },
  hexInput: {width: 180},
  noticeAction: {alignSelf: 'flex-start', marginTop: spacing.sm},
});
