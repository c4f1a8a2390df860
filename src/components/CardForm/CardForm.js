import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';

import {TextField} from '~/common/Field/TextField';
import {FormScreen} from '~/common/FormScreen/FormScreen';
import {usePictureImport} from '~/common/PicturePicker/usePictureImport';
import {Tile} from '~/common/Tile/Tile';
import {useCommand} from '~/hooks/useCommand';
import {useEditedFields} from '~/hooks/useEditedFields';
import {useLayout} from '~/hooks/useLayout';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {MAX_CARDS_PER_SKILL} from '~/services/constants';
import {findProgramEntry, getCardImageKeys} from '~/services/program';
import {saveCardWithImages} from '~/store/media/mediaSlice';
import {CardLimitError} from '~/store/program/cardOperations';
import {selectRecord} from '~/store/records/recordsSelectors';
import {createId} from '~/utils/ids';
import {showErrorToast} from '~/utils/toast';

import {BACKGROUND_PRESETS, TEXT_PRESETS} from './cardColors';
import {CardPictures} from './CardPictures';
import {CardPreview} from './CardPreview';
import {cardSchema, getCardFormValues, toImageFields} from './cardSchema';
import {ColorField} from './ColorField';
import {ContrastHint} from './ContrastHint';

const resolver = zodResolver(cardSchema);

const showSaveError = error =>
  showErrorToast(
    error instanceof CardLimitError
      ? t('program.cardLimit', {max: MAX_CARDS_PER_SKILL})
      : t('common.saveFailed'),
  );

const WordFields = ({control}) => (
  <Tile title={t('cardForm.words')}>
    <TextField
      control={control}
      name="sdText"
      label={t('cardForm.sdText')}
      hint={t('cardForm.sdTextHint')}
      placeholder={t('cardForm.sdTextPlaceholder')}
    />
    <TextField
      isOptional
      control={control}
      name="targetResponse"
      label={t('cardForm.targetResponse')}
      hint={t('cardForm.targetResponseHint')}
    />
    <TextField
      isOptional
      control={control}
      name="displayText"
      label={t('cardForm.displayText')}
      hint={t('cardForm.displayTextHint')}
      autoCapitalize="none"
      autoCorrect={false}
    />
  </Tile>
);

const ColorFields = ({form}) => (
  <Tile title={t('cardForm.colors')}>
    <ColorField
      control={form.control}
      name="bgColor"
      label={t('cardForm.bgColor')}
      customLabel={t('cardForm.customBgColor')}
      presets={BACKGROUND_PRESETS}
    />
    <ColorField
      control={form.control}
      name="textColor"
      label={t('cardForm.textColor')}
      customLabel={t('cardForm.customTextColor')}
      presets={TEXT_PRESETS}
    />
    <ContrastHint form={form} />
  </Tile>
);

/** Adds a card to the skill of the param `skillId`, or with `cardId` edits one. */
export const CardForm = ({route}) => {
  const {skillId, cardId} = route.params;
  const {hasTwoPanes} = useLayout();
  const {skill, cards} = findProgramEntry(useProgram(), skillId) ?? {};
  const card = useSelector(state => selectRecord(state, 'card', cardId));
  const [id] = useState(() => cardId ?? createId());
  const [defaultValues] = useState(() => getCardFormValues(card));
  const form = useForm({resolver, defaultValues});
  const pictureImport = usePictureImport(id);
  const [saveCard] = useCommand(saveCardWithImages, showSaveError);
  const getEditedFields = useEditedFields(
    card && {...card, imageKeys: getCardImageKeys(card)},
  );

  const saveValues = values => {
    const {imageKeys, ...fields} = getEditedFields(values);
    return saveCard({
      id,
      skillId,
      ...fields,
      ...(imageKeys && toImageFields(imageKeys)),
    });
  };

  const preview = skill && (
    <CardPreview form={form} cardId={id} skill={skill} skillCards={cards} />
  );

  return (
    <FormScreen
      title={cardId ? t('cardForm.editTitle') : t('cardForm.addTitle')}
      subtitle={skill?.name}
      form={form}
      aside={hasTwoPanes && preview}
      isBusy={pictureImport.isImporting}
      isClosing={!skill || Boolean(card?.archivedAt)}
      onSave={saveValues}>
      <WordFields control={form.control} />
      <Tile
        title={t('cardForm.pictures')}
        hint={
          skill?.presentation === 'instruction'
            ? t('cardForm.instructionOnlyHint')
            : t('cardForm.picturesHint')
        }>
        <CardPictures form={form} pictureImport={pictureImport} />
      </Tile>
      {!hasTwoPanes && preview}
      <ColorFields form={form} />
    </FormScreen>
  );
};
