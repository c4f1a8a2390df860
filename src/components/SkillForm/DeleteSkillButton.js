import {DeleteButton} from '~/common/Button/DeleteButton';
import {t} from '~/localization';
import {archiveSkill} from '~/store/program/programActions';

export const DeleteSkillButton = ({skill}) => (
  <DeleteButton
    command={archiveSkill}
    recordId={skill.id}
    label={t('skillForm.delete')}
    title={t('skillForm.deleteTitle', {name: skill.name})}
    message={t('skillForm.deleteMessage')}
    successMessage={t('skillForm.deleted')}
  />
);
