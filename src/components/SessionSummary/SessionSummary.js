import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {z} from 'zod';

import {Button} from '~/common/Button/Button';
import {createOptionalTextSchema} from '~/common/Field/schemas';
import {TextField} from '~/common/Field/TextField';
import {FormScrollView, KeyboardFrame} from '~/common/Screen/KeyboardFrame';
import {Screen} from '~/common/Screen/Screen';
import {ScreenHeader} from '~/common/Screen/ScreenHeader';
import {Tile} from '~/common/Tile/Tile';
import {useAndroidBack} from '~/hooks/useAndroidBack';
import {useChild} from '~/hooks/useChild';
import {useCommand} from '~/hooks/useCommand';
import {useLayout} from '~/hooks/useLayout';
import {t} from '~/localization';
import {getElapsedSec} from '~/services/sessionTime';
import {saveSessionNotes} from '~/store/session/sessionActions';

import {CardResults} from './CardResults';
import {Promotions} from './Promotions';
import {styles} from './styles';
import {Totals} from './Totals';
import {useCardSummaries} from './useCardSummaries';

const resolver = zodResolver(
  z.object({
    instructorName: createOptionalTextSchema({max: 80}),
    notes: createOptionalTextSchema({max: 4000, isMultiline: true}),
  }),
);

const formatSubtitle = (child, session) =>
  t('sessionSummary.subtitle', {
    name: child.firstName,
    type: t(`teaching.sessionTypes.${session.type}`),
    duration: t('sessionSummary.duration', {
      count: Math.floor(
        getElapsedSec(session, Date.parse(session.endedAt)) / 60,
      ),
    }),
  });

const NotesTile = ({control, style}) => (
  <Tile title={t('sessionSummary.notesTitle')} style={style}>
    <TextField
      isOptional
      control={control}
      name="instructorName"
      label={t('sessionSummary.instructorName')}
      autoCapitalize="words"
      autoCorrect={false}
    />
    <TextField
      isOptional
      multiline
      control={control}
      name="notes"
      label={t('sessionSummary.notes')}
      placeholder={t('sessionSummary.notesPlaceholder')}
    />
  </Tile>
);

/** The results of the ended session in `records`. Done saves the name and notes, then calls `onLeave`. */
export const SessionSummary = ({records, onLeave}) => {
  const {session} = records;
  const child = useChild();
  const {gutter, hasTwoPanes} = useLayout();
  const cardSummaries = useCardSummaries(records);
  const [runSave] = useCommand(saveSessionNotes);
  const {control, formState, handleSubmit} = useForm({
    resolver,
    defaultValues: {
      instructorName: session.instructorName ?? '',
      notes: session.notes ?? '',
    },
  });
  const {isDirty, isSubmitting} = formState;

  const submitForm = handleSubmit(async values => {
    if (!isDirty || (await runSave({session, ...values})).isSuccess) {
      onLeave();
    }
  });
  useAndroidBack(submitForm);

  return (
    <KeyboardFrame>
      <Screen>
        <ScreenHeader
          title={t('sessionSummary.title')}
          subtitle={formatSubtitle(child, session)}>
          <Button
            variant="primary"
            label={t('common.done')}
            isLoading={isSubmitting}
            style={styles.done}
            onPress={submitForm}
          />
        </ScreenHeader>
        <FormScrollView
          contentContainerStyle={[styles.content, {paddingHorizontal: gutter}]}>
          <Promotions child={child} cardSummaries={cardSummaries ?? []} />
          <Totals records={records} />
          <View style={[styles.panes, hasTwoPanes && styles.twoPanes]}>
            <CardResults
              cardSummaries={cardSummaries}
              style={hasTwoPanes && styles.flexible}
            />
            <NotesTile
              control={control}
              style={hasTwoPanes && styles.sidePane}
            />
          </View>
        </FormScrollView>
      </Screen>
    </KeyboardFrame>
  );
};
