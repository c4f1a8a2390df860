import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';

import {CriteriaFields} from '~/common/CriteriaFields/CriteriaFields';
import {TextField} from '~/common/Field/TextField';
import {FormScreen} from '~/common/FormScreen/FormScreen';
import {usePictureImport} from '~/common/PicturePicker/usePictureImport';
import {RecipientsField} from '~/common/RecipientsField/RecipientsField';
import {Tile} from '~/common/Tile/Tile';
import {useCommand} from '~/hooks/useCommand';
import {useEditedFields} from '~/hooks/useEditedFields';
import {t} from '~/localization';
import {ROUTES} from '~/navigation/routes';
import {saveChild} from '~/store/children/childrenActions';
import {selectRecord} from '~/store/records/recordsSelectors';
import {createId} from '~/utils/ids';

import {childSchema, getChildFormValues} from './childSchema';
import {DeleteChildButton} from './DeleteChildButton';
import {PhotoField} from './PhotoField';
import {ScheduleFields} from './ScheduleFields';

const resolver = zodResolver(childSchema);

/** `child` is null for a new child. */
const ChildEditor = ({child}) => {
  const [id] = useState(() => child?.id ?? createId());
  const [defaultValues] = useState(() => getChildFormValues(child));
  const form = useForm({resolver, defaultValues});
  const pictureImport = usePictureImport(id);
  const [storeChild] = useCommand(saveChild);
  const getEditedFields = useEditedFields(child, 'criteria');
  const {control} = form;

  return (
    <FormScreen
      title={
        child
          ? t('childForm.editTitle', {name: child.firstName})
          : t('childForm.addTitle')
      }
      form={form}
      isBusy={pictureImport.isImporting}
      onSave={values => storeChild({id, ...getEditedFields(values)})}>
      <Tile
        title={t('childForm.profile')}
        hint={child ? undefined : t('childForm.newChildHint')}>
        <TextField
          control={control}
          name="firstName"
          label={t('childForm.firstName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          isOptional
          control={control}
          name="birthYear"
          label={t('childForm.birthYear')}
          inputMode="numeric"
        />
        <PhotoField control={control} pictureImport={pictureImport} />
      </Tile>
      <Tile title={t('childForm.criteria')} hint={t('childForm.criteriaHint')}>
        <CriteriaFields control={control} name="criteria" />
      </Tile>
      <Tile title={t('childForm.schedule')} hint={t('childForm.scheduleHint')}>
        <ScheduleFields form={form} />
      </Tile>
      <Tile title={t('childForm.reports')} hint={t('childForm.reportsHint')}>
        <RecipientsField isOptional control={control} name="reportRecipients" />
      </Tile>
      {child && <DeleteChildButton child={child} />}
    </FormScreen>
  );
};

/** Adds a child, or with the param `childId` edits one. */
export const ChildForm = ({navigation, route}) => {
  const childId = route.params?.childId;
  const child = useSelector(state => selectRecord(state, 'child', childId));
  const isDeleted = childId !== undefined && child === null;

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo(ROUTES.children);
    }
  }, [isDeleted, navigation]);

  return isDeleted ? null : <ChildEditor child={child} />;
};
