import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import {useForm, useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {IconButton} from '~/common/Button/IconButton';
import {formatGraphTarget} from '~/common/Chart/formatGraph';
import {ChipGroup} from '~/common/Chip/ChipGroup';
import {DateButton} from '~/common/DateRangePicker/DateButton';
import {createRequiredTextSchema} from '~/common/Field/schemas';
import {SwitchField} from '~/common/Field/SwitchField';
import {TextField} from '~/common/Field/TextField';
import {Dialog} from '~/common/Overlay/Dialog';
import {useDiscardGuard} from '~/common/Overlay/useDiscardGuard';
import {Text} from '~/common/Text/Text';
import {useCommand} from '~/hooks/useCommand';
import {useToday} from '~/hooks/useToday';
import {t} from '~/localization';
import {formatLocalDate} from '~/localization/formatDate';
import {
  addGraphAnnotation,
  deleteGraphAnnotation,
} from '~/store/graphs/graphsActions';

import {styles} from './styles';

const TYPE_OPTIONS = ['phase', 'event'].map(value => ({
  value,
  label: t(`graphs.lines.types.${value}`),
}));

const resolver = zodResolver(
  z.looseObject({
    label: createRequiredTextSchema({
      max: 60,
      requiredMessage: t('graphs.lines.labelRequired'),
    }),
  }),
);

const AnnotationRow = ({annotation, source}) => {
  const [deleteAnnotation] = useCommand(deleteGraphAnnotation);
  const {label, date, type, skillId} = annotation;
  const details = [
    formatLocalDate(date),
    t(`graphs.lines.types.${type}`),
    formatGraphTarget({targetType: 'skill', targetId: skillId}, source),
  ];
  return (
    <View style={styles.annotation}>
      <View style={styles.annotationText}>
        <Text variant="label">{label}</Text>
        <Text variant="caption">{details.join(' · ')}</Text>
      </View>
      <IconButton
        icon={Trash}
        label={t('graphs.lines.delete', {label})}
        onPress={() => deleteAnnotation(annotation)}
      />
    </View>
  );
};

/** Adds a line to the child's graphs, or only to those of `skill`, and lists the existing ones. */
export const PhaseLinesDialog = ({source, skill, onClose}) => {
  const today = useToday();
  const {control, handleSubmit, setValue} = useForm({
    resolver,
    defaultValues: {label: '', date: today, type: 'phase', isSkillOnly: false},
  });
  const values = useWatch({control});
  const [addAnnotation, isAdding] = useCommand(addGraphAnnotation);
  const {requestClose, discardDialog} = useDiscardGuard(
    values.label.trim() !== '',
    onClose,
  );

  const submitLine = handleSubmit(async ({isSkillOnly, ...fields}) => {
    const {isSuccess} = await addAnnotation({
      childId: source.child.id,
      skillId: isSkillOnly ? skill.id : null,
      ...fields,
    });
    if (isSuccess) {
      onClose();
    }
  });

  return (
    <Dialog
      title={t('graphs.lines.title')}
      maxWidth={520}
      onClose={requestClose}
      footer={
        <Button
          variant="primary"
          label={t('graphs.lines.add')}
          isLoading={isAdding}
          style={styles.action}
          onPress={submitLine}
        />
      }>
      <Text variant="caption">{t('graphs.lines.intro')}</Text>
      <TextField
        control={control}
        name="label"
        label={t('graphs.lines.label')}
        placeholder={t('graphs.lines.labelPlaceholder')}
      />
      <DateButton
        label={t('graphs.date')}
        value={values.date}
        maxDate={today}
        style={styles.dateButton}
        onChange={date => setValue('date', date)}
      />
      <View style={styles.lineType}>
        <ChipGroup
          label={t('graphs.lines.type')}
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={type => setValue('type', type)}
        />
        <Text variant="caption">
          {t(`graphs.lines.typeHints.${values.type}`)}
        </Text>
      </View>
      {skill && (
        <SwitchField
          control={control}
          name="isSkillOnly"
          label={t('graphs.lines.onlySkill', {name: skill.name})}
        />
      )}
      {source.annotations.map(annotation => (
        <AnnotationRow
          key={annotation.id}
          annotation={annotation}
          source={source}
        />
      ))}
      {discardDialog}
    </Dialog>
  );
};
