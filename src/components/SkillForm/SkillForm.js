import {zodResolver} from '@hookform/resolvers/zod';
import uniqBy from 'lodash/uniqBy';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useSelector} from 'react-redux';

import {CriteriaFields} from '~/common/CriteriaFields/CriteriaFields';
import {ChipField} from '~/common/Field/ChipField';
import {SwitchField} from '~/common/Field/SwitchField';
import {TextField} from '~/common/Field/TextField';
import {FormScreen} from '~/common/FormScreen/FormScreen';
import {Tile} from '~/common/Tile/Tile';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useEditedFields} from '~/hooks/useEditedFields';
import {useProgram} from '~/hooks/useProgram';
import {t} from '~/localization';
import {CHOICE_COUNTS, PRESENTATIONS} from '~/services/constants';
import {getLibraryDomains} from '~/services/library';
import {saveSkill} from '~/store/program/programActions';
import {selectRecord} from '~/store/records/recordsSelectors';
import {foldText} from '~/utils/text';

import {DeleteSkillButton} from './DeleteSkillButton';
import {getSkillFormValues, skillSchema} from './skillSchema';

const resolver = zodResolver(skillSchema);

const PRESENTATION_OPTIONS = PRESENTATIONS.map(value => ({
  value,
  label: t(`skillForm.presentations.${value}`),
}));
const CHOICE_COUNT_OPTIONS = CHOICE_COUNTS.map(value => ({
  value,
  label: t('teaching.cardCount', {count: value}),
}));

const DomainFields = ({control}) => {
  const programDomains = useProgram().map(({skill}) => skill.domain);
  const domains = uniqBy([...getLibraryDomains(), ...programDomains], foldText);
  return (
    <>
      <TextField
        control={control}
        name="domain"
        label={t('skillForm.domain')}
        hint={t('skillForm.domainHint')}
      />
      <ChipField
        control={control}
        name="domain"
        label={t('skillForm.domainSuggestions')}
        options={domains.map(value => ({value, label: value}))}
      />
    </>
  );
};

const PresentationFields = ({control}) => {
  const presentation = useWatch({control, name: 'presentation'});
  return (
    <Tile title={t('skillForm.presentation')}>
      <ChipField
        control={control}
        name="presentation"
        label={t('skillForm.presentation')}
        hint={t(`skillForm.presentationHints.${presentation}`)}
        options={PRESENTATION_OPTIONS}
      />
      {(presentation === 'choice' || presentation === 'match') && (
        <ChipField
          control={control}
          name="choiceCount"
          label={t('skillForm.choiceCount')}
          hint={t('skillForm.choiceCountHint')}
          options={CHOICE_COUNT_OPTIONS}
        />
      )}
    </Tile>
  );
};

const OverrideFields = ({control, childName}) => {
  const isEnabled = useWatch({control, name: 'criteriaOverride.isEnabled'});
  return (
    <Tile title={t('skillForm.criteria')}>
      <SwitchField
        control={control}
        name="criteriaOverride.isEnabled"
        label={t('skillForm.override')}
        hint={t('skillForm.overrideHint', {name: childName})}
      />
      {isEnabled && (
        <CriteriaFields control={control} name="criteriaOverride" />
      )}
    </Tile>
  );
};

/** Edits the skill with the param `skillId`, or adds one with that id. */
export const SkillForm = ({route}) => {
  const {skillId} = route.params;
  const child = useChild();
  const skill = useSelector(state => selectRecord(state, 'skill', skillId));
  const [isNew] = useState(skill === null);
  const form = useForm({
    resolver,
    defaultValues: getSkillFormValues(child, skill),
  });
  const [storeSkill] = useCommand(saveSkill);
  const getEditedFields = useEditedFields(skill, 'criteriaOverride');
  const {control} = form;

  return (
    <FormScreen
      title={t(isNew ? 'skillForm.addTitle' : 'skillForm.editTitle')}
      form={form}
      isClosing={Boolean(skill?.archivedAt)}
      onSave={values =>
        storeSkill({id: skillId, childId: child.id, ...getEditedFields(values)})
      }>
      <Tile>
        <TextField
          control={control}
          name="name"
          label={t('skillForm.name')}
          hint={t('skillForm.nameHint')}
        />
        <DomainFields control={control} />
        <TextField
          isOptional
          multiline
          control={control}
          name="description"
          label={t('skillForm.description')}
          hint={t('skillForm.descriptionHint')}
        />
      </Tile>
      <PresentationFields control={control} />
      <OverrideFields control={control} childName={child.firstName} />
      {!isNew && <DeleteSkillButton skill={skill} />}
    </FormScreen>
  );
};
