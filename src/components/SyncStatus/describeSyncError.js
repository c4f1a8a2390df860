import {t} from '~/localization';
import {getCardLabel} from '~/services/program';

const TIME_FIELD = /^(at|localDate|date|.+At)$/;

const getRecordName = ({entity, payload}) =>
  entity === 'card'
    ? getCardLabel(payload)
    : (payload.firstName ??
      payload.name ??
      payload.label ??
      payload.text ??
      payload.reinforcer ??
      payload.behavior);

/** Returns what `change` is about, such as `Card “Cow”`. */
export const formatChangeName = change => {
  const entity = t(`sync.entities.${change.entity}`);
  if (change.op === 'delete') {
    return t('sync.errors.deletion', {entity});
  }
  const name = getRecordName(change);
  return name ? t('sync.errors.named', {entity, name}) : entity;
};

/** Returns the server's refusal in the user's words. A key of `error.fields` is a path, such as `reportRecipients.0`. */
export const formatRefusal = error => {
  const [fieldName] = (Object.keys(error.fields ?? {})[0] ?? '').split('.');
  if (TIME_FIELD.test(fieldName)) {
    return t('sync.errors.invalidTime');
  }
  const field = t('sync.fields', {returnObjects: true})[fieldName];
  return field
    ? t('sync.errors.invalidField', {field})
    : t('sync.errors.invalid');
};
