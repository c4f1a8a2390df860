import ImageIcon from 'lucide-react-native/icons/image';
import {StyleSheet, View} from 'react-native';

import {useImageSource} from '~/hooks/useImageSource';
import {usePlatform} from '~/hooks/usePlatform';
import {t} from '~/localization';
import {colors, radii, tones} from '~/theme';

const Placeholder = ({label, style}) => (
  <View
    accessible={Boolean(label)}
    role={label ? 'img' : undefined}
    aria-label={label && t('pictures.missing', {label})}
    style={[styles.placeholder, style]}>
    <View style={styles.icon}>
      <ImageIcon size="100%" strokeWidth={1.5} color={colors.controlOff} />
    </View>
  </View>
);

/** Shows the picture that `imageKey` names, or a placeholder while its file is missing. Without `label` it is decorative. */
export const Picture = ({imageKey, label, contentFit = 'contain', style}) => {
  const {Image} = usePlatform();
  const source = useImageSource(imageKey);
  return source ? (
    <Image
      source={source}
      contentFit={contentFit}
      accessibilityLabel={label}
      style={style}
    />
  ) : (
    <Placeholder label={label} style={style} />
  );
};

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: tones.neutral.tint,
  },
  icon: {width: '45%', height: '45%', maxWidth: 96, maxHeight: 96},
});
