import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {Button} from '~/common/Button/Button';
import {CommandDialog} from '~/common/Overlay/CommandDialog';
import {AbcSheet} from '~/components/AbcSheet/AbcSheet';
import {useCommand} from '~/hooks/useCommand';
import {t} from '~/localization';
import {StaleEventError} from '~/store/reports/correctionOperations';
import {
  deleteEvent,
  editAbcEvent,
  editTrial,
} from '~/store/reports/reportsActions';
import {formatRecordedTime} from '~/utils/recordedTime';
import {showErrorToast} from '~/utils/toast';

import {describeEvent} from './eventText';
import {TrialDialog} from './TrialDialog';

const showCorrectionError = error =>
  showErrorToast(
    t(
      error instanceof StaleEventError
        ? 'reports.correction.stale'
        : 'common.saveFailed',
    ),
  );

const DeleteDialog = ({event, onDeleted, onCancel}) => (
  <CommandDialog
    isDestructive
    title={t(`reports.correction.deleteTitles.${event.entity}`)}
    message={t('reports.correction.deleteMessage', {
      title: describeEvent(event).title,
      time: formatRecordedTime(event),
    })}
    confirmLabel={t('common.delete')}
    command={deleteEvent}
    payload={event}
    onSuccess={onDeleted}
    onError={showCorrectionError}
    onCancel={onCancel}
  />
);

/** Edits or deletes a trial or an ABC event. A reinforcer can only be deleted. */
export const EventEditor = ({event, onClose}) => {
  const [saveTrial] = useCommand(editTrial, showCorrectionError);
  const [saveAbcEvent] = useCommand(editAbcEvent, showCorrectionError);
  const [isDeleting, setIsDeleting] = useState(false);

  if (event.entity === 'reinforcementEvent') {
    return (
      <DeleteDialog event={event} onDeleted={onClose} onCancel={onClose} />
    );
  }
  const editorProps = {
    onClose,
    footerAction: (
      <Button
        variant="dangerOutline"
        icon={Trash}
        label={t('common.delete')}
        onPress={() => setIsDeleting(true)}
      />
    ),
    children: isDeleting && (
      <DeleteDialog
        event={event}
        onDeleted={onClose}
        onCancel={() => setIsDeleting(false)}
      />
    ),
  };
  return event.entity === 'trial' ? (
    <TrialDialog
      trial={event}
      onSave={values => saveTrial({trial: event, ...values})}
      {...editorProps}
    />
  ) : (
    <AbcSheet
      initialValues={event}
      onSave={values => saveAbcEvent({event, ...values})}
      {...editorProps}
    />
  );
};
