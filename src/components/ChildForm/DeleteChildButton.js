import {DeleteButton} from '~/common/Button/DeleteButton';
import {t} from '~/localization';
import {deleteChild} from '~/store/children/childrenActions';

export const DeleteChildButton = ({child: {id, firstName: name}}) => (
  <DeleteButton
    command={deleteChild}
    recordId={id}
    label={t('childForm.delete')}
    title={t('childForm.deleteTitle', {name})}
    message={t('childForm.deleteMessage', {name})}
    successMessage={t('childForm.deleted', {name})}
  />
);
