import {useWatch} from 'react-hook-form';
import {View} from 'react-native';

import {Stimulus} from '~/common/Stimulus/Stimulus';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {t} from '~/localization';
import {hasFace} from '~/services/program';
import {createPreviewStimulus} from '~/services/stimulus';
import {normalizeText} from '~/utils/text';

import {parseHexColor} from './cardColors';
import {toImageFields} from './cardSchema';
import {styles} from './styles';

/** Draws the form's values as a session would. A color that is still being typed shows as the saved one. */
export const CardPreview = ({form, cardId, skill, skillCards}) => {
  const values = useWatch({control: form.control});
  const {defaultValues} = form.formState;
  const sdText = normalizeText(values.sdText);
  const card = {
    id: cardId,
    sdText: sdText || t('cardForm.previewPlaceholder'),
    targetResponse: normalizeText(values.targetResponse) || null,
    displayText: normalizeText(values.displayText) || null,
    ...toImageFields(values.imageKeys),
    bgColor: parseHexColor(values.bgColor) ?? defaultValues.bgColor,
    textColor: parseHexColor(values.textColor) ?? defaultValues.textColor,
  };
  return (
    <Tile title={t('cardForm.preview')} hint={t('cardForm.previewHint')}>
      <View role="group" aria-label={t('cardForm.preview')}>
        {sdText || hasFace(card) ? (
          <Stimulus
            stimulus={createPreviewStimulus({card, skill, skillCards})}
            style={styles.preview}
          />
        ) : (
          <View
            style={[
              styles.preview,
              styles.emptyPreview,
              {backgroundColor: card.bgColor},
            ]}>
            <Text color={card.textColor}>
              {t('cardForm.previewPlaceholder')}
            </Text>
          </View>
        )}
      </View>
    </Tile>
  );
};
