import {zodResolver} from '@hookform/resolvers/zod';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import {useDeferredValue, useMemo} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';

import {CardPreviewList} from '~/common/CardPreviewList/CardPreviewList';
import {ChipField} from '~/common/Field/ChipField';
import {SwitchField} from '~/common/Field/SwitchField';
import {TextField} from '~/common/Field/TextField';
import {FormScreen} from '~/common/FormScreen/FormScreen';
import {Notice} from '~/common/Notice/Notice';
import {Text} from '~/common/Text/Text';
import {Tile} from '~/common/Tile/Tile';
import {useCommand} from '~/hooks/useCommand';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {LINE_TYPES} from '~/services/cardList';
import {findProgramEntry, getCardLabel} from '~/services/program';
import {addCards} from '~/store/program/programActions';
import {selectRecord} from '~/store/records/recordsSelectors';
import {showToast} from '~/utils/toast';

import {createCardListSchema, getCardListFormValues} from './cardListSchema';
import {styles} from './styles';

const MAX_PREVIEW_COUNT = 30;

const LINE_TYPE_OPTIONS = LINE_TYPES.map(value => ({
  value,
  label: t(`cardListForm.lineTypes.${value}`),
}));

const Preview = ({control, schema, isFaceExpected}) => {
  const values = useDeferredValue(useWatch({control}));
  const {cards, duplicateCards} = useMemo(
    () => schema.safeParse(values).data ?? {},
    [schema, values],
  );
  if (!cards) {
    return null;
  }
  const hiddenCount = cards.length - MAX_PREVIEW_COUNT;
  return (
    <Tile title={t('cardListForm.preview', {count: cards.length})}>
      {duplicateCards.length > 0 && (
        <Notice
          icon={CopyCheck}
          title={t('cardListForm.duplicates', {count: duplicateCards.length})}
          message={duplicateCards.map(getCardLabel).join(', ')}
        />
      )}
      <CardPreviewList
        cards={cards.slice(0, MAX_PREVIEW_COUNT)}
        isFaceExpected={isFaceExpected}
      />
      {hiddenCount > 0 && (
        <Text variant="caption">
          {t('cardListForm.previewRemainder', {count: hiddenCount})}
        </Text>
      )}
    </Tile>
  );
};

/** Adds a card for each line of a list to the skill with the param `skillId`. */
export const CardListForm = ({route}) => {
  const {skillId} = route.params;
  const skill = useSelector(state => selectRecord(state, 'skill', skillId));
  const entry = findProgramEntry(useProgram(), skillId);
  const existingCards = entry?.cards;
  const schema = useMemo(
    () => createCardListSchema(existingCards ?? []),
    [existingCards],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: getCardListFormValues(skill),
  });
  const [storeCards] = useCommand(addCards);
  const {control} = form;
  const lineType = useWatch({control, name: 'lineType'});

  const saveCards = async ({cards, duplicateCards}) => {
    const outcome = await storeCards({skillId, cards});
    if (outcome.isSuccess) {
      showToast(
        t('cardListForm.outcome', {
          added: t('cardListForm.added', {count: cards.length}),
          count: duplicateCards.length,
        }),
      );
    }
    return outcome;
  };

  return (
    <FormScreen
      title={t('cardListForm.title')}
      subtitle={skill.name}
      form={form}
      isClosing={!entry}
      onSave={saveCards}>
      <Tile title={t('cardListForm.lineType')}>
        <ChipField
          control={control}
          name="lineType"
          label={t('cardListForm.lineType')}
          hint={t(`cardListForm.lineTypeHints.${lineType}`)}
          options={LINE_TYPE_OPTIONS}
        />
        <TextField
          multiline
          control={control}
          name="list"
          label={t('cardListForm.list')}
          hint={t('cardListForm.listHint')}
          placeholder={t(`cardListForm.listPlaceholders.${lineType}`)}
          autoCapitalize="none"
          inputStyle={styles.listInput}
        />
        {lineType !== 'instruction' && (
          <TextField
            control={control}
            name="instruction"
            label={t('cardListForm.instruction')}
            hint={t('cardListForm.instructionHint')}
          />
        )}
        {lineType === 'answer' && (
          <SwitchField
            control={control}
            name="hasPictures"
            label={t('cardListForm.addPictures')}
            hint={t('cardListForm.addPicturesHint')}
          />
        )}
      </Tile>
      <Preview
        control={control}
        schema={schema}
        isFaceExpected={skill.presentation !== 'instruction'}
      />
    </FormScreen>
  );
};
