import {TextField} from '~/common/Field/TextField';
import {t} from '~/localization';

import {MAX_RECIPIENT_COUNT} from './recipientsSchema';

/** A list of email addresses as text. Validate it with `recipientsSchema`. */
export const RecipientsField = props => (
  <TextField
    multiline
    label={t('common.recipients.label')}
    hint={t('common.recipients.hint', {max: MAX_RECIPIENT_COUNT})}
    placeholder={t('common.recipients.placeholder')}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
