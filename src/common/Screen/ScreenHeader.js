import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import {StyleSheet, View} from 'react-native';

import {IconButton} from '~/common/Button/IconButton';
import {Heading, Text} from '~/common/Text/Text';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {spacing} from '~/theme';

/** The header does not scroll, so its height is taken from the content. */
export const MAX_SUBTITLE_SCALE = 1.2;

/** A screen's title row. `children` are its actions. */
export const ScreenHeader = ({title, subtitle, onBack, children}) => {
  const {isTablet, gutter} = useLayout();
  return (
    <View
      style={[styles.header, {paddingHorizontal: gutter, paddingTop: gutter}]}>
      {onBack && (
        <IconButton
          variant="secondary"
          icon={ArrowLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <Heading variant={isTablet ? 'title' : 'subtitle'} numberOfLines={2}>
          {title}
        </Heading>
        {subtitle && (
          <Text
            variant="caption"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_SUBTITLE_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingBottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titles: {flex: 1},
});
