import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {Picture} from '~/common/Picture/Picture';
import {PicturePicker} from '~/common/PicturePicker/PicturePicker';
import {Text} from '~/common/Text/Text';
import {t} from '~/localization';
import {radii, spacing} from '~/theme';

export const PhotoField = ({control, pictureImport}) => {
  const {field} = useController({control, name: 'photoKey'});
  const photoKey = field.value;

  return (
    <View style={styles.field}>
      <Text variant="label">
        {t('common.optionalLabel', {label: t('childForm.photo')})}
      </Text>
      {photoKey && (
        <View style={styles.photo}>
          <Picture
            imageKey={photoKey}
            label={t('childForm.photo')}
            contentFit="cover"
            style={styles.picture}
          />
          <Button
            variant="link"
            label={t('pictures.removePhoto')}
            onPress={() => field.onChange(null)}
          />
        </View>
      )}
      <PicturePicker
        pictureImport={pictureImport}
        usedKeys={photoKey ? [photoKey] : []}
        maxCount={1}
        onSelect={([imageKey]) => field.onChange(imageKey)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  picture: {width: 88, height: 88, borderRadius: radii.pill},
  photo: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
