import union from 'lodash/union';
import without from 'lodash/without';
import X from 'lucide-react-native/icons/x';
import {useController, useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Picture} from '~/common/Picture/Picture';
import {PicturePicker} from '~/common/PicturePicker/PicturePicker';
import {Text} from '~/common/Text/Text';
import {Touchable} from '~/common/Touchable/Touchable';
import {t} from '~/localization';
import {colors} from '~/theme';

import {MAX_PICTURE_COUNT} from './cardSchema';
import {styles} from './styles';

const Thumbnail = ({imageKey, number, onRemove}) => (
  <View style={styles.thumbnail}>
    <Picture
      imageKey={imageKey}
      label={t('pictures.numbered', {number})}
      style={styles.thumbnailPicture}
    />
    <Touchable
      aria-label={t('pictures.remove', {number})}
      style={styles.removeButton}
      onPress={onRemove}>
      <View style={styles.removeIcon}>
        <X size={14} strokeWidth={3} color={colors.textInverse} />
      </View>
    </Touchable>
  </View>
);

export const CardPictures = ({form, pictureImport}) => {
  const {control} = form;
  const {field} = useController({control, name: 'imageKeys'});
  const targetResponse = useWatch({control, name: 'targetResponse'});
  const imageKeys = field.value;
  const remainingCount = MAX_PICTURE_COUNT - imageKeys.length;

  return (
    <>
      {imageKeys.length > 0 && (
        <View style={styles.thumbnails}>
          {imageKeys.map((imageKey, index) => (
            <Thumbnail
              key={imageKey}
              imageKey={imageKey}
              number={index + 1}
              onRemove={() => field.onChange(without(imageKeys, imageKey))}
            />
          ))}
        </View>
      )}
      <PicturePicker
        pictureImport={pictureImport}
        usedKeys={imageKeys}
        maxCount={remainingCount}
        suggestedQuery={targetResponse}
        // A picture can be removed while another is importing, so the current value is read.
        onSelect={newKeys =>
          field.onChange(union(form.getValues('imageKeys'), newKeys))
        }
      />
      {remainingCount === 0 && (
        <Text variant="caption">
          {t('pictures.limitReached', {max: MAX_PICTURE_COUNT})}
        </Text>
      )}
    </>
  );
};
