import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useWatch} from 'react-hook-form';

import {Button} from '~/common/Button/Button';
import {Notice} from '~/common/Notice/Notice';
import {t} from '~/localization';
import {tones} from '~/theme';

import {
  getContrastRatio,
  getReadableTextColor,
  MIN_CONTRAST_RATIO,
  parseHexColor,
} from './cardColors';
import {styles} from './styles';

export const ContrastHint = ({form}) => {
  const [bgColor, textColor] = useWatch({
    control: form.control,
    name: ['bgColor', 'textColor'],
  }).map(parseHexColor);
  if (!bgColor || !textColor) {
    return null;
  }
  const ratio = getContrastRatio(textColor, bgColor);
  if (ratio >= MIN_CONTRAST_RATIO) {
    return (
      <Notice
        icon={Eye}
        tone={tones.green}
        message={t('cardForm.goodContrast', {ratio})}
      />
    );
  }
  return (
    <Notice
      isAlert
      icon={EyeOff}
      title={t('cardForm.lowContrastTitle')}
      message={t('cardForm.lowContrast', {ratio, minimum: MIN_CONTRAST_RATIO})}>
      <Button
        label={t('cardForm.fixContrast')}
        style={styles.noticeAction}
        onPress={() =>
          form.setValue('textColor', getReadableTextColor(bgColor), {
            shouldDirty: true,
          })
        }
      />
    </Notice>
  );
};
