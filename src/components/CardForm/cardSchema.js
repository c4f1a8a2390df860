import {z} from 'zod';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '~/common/Field/schemas';
import {t} from '~/localization';
import {CARD_TEXT_LIMITS} from '~/services/constants';
import {getCardImageKeys} from '~/services/program';
import {NEW_CARD_FIELDS} from '~/store/program/cardOperations';

import {parseHexColor} from './cardColors';

export const MAX_PICTURE_COUNT = 12;

const colorSchema = z
  .string()
  .transform(parseHexColor)
  .pipe(z.string(t('cardForm.colorInvalid')));

export const cardSchema = z.object({
  sdText: createRequiredTextSchema({
    max: CARD_TEXT_LIMITS.sdText,
    requiredMessage: t('cardForm.sdTextRequired'),
  }),
  targetResponse: createOptionalTextSchema({
    max: CARD_TEXT_LIMITS.targetResponse,
  }),
  displayText: createOptionalTextSchema({max: CARD_TEXT_LIMITS.displayText}),
  imageKeys: z.array(z.string()).max(MAX_PICTURE_COUNT),
  bgColor: colorSchema,
  textColor: colorSchema,
});

/** Returns the form's values for `card`, or the defaults for a new one. */
export const getCardFormValues = card => {
  const fields = card ?? NEW_CARD_FIELDS;
  return {
    sdText: fields.sdText ?? '',
    targetResponse: fields.targetResponse ?? '',
    displayText: fields.displayText ?? '',
    imageKeys: getCardImageKeys(fields),
    bgColor: fields.bgColor,
    textColor: fields.textColor,
  };
};

/** Returns the card fields that hold the form's `imageKeys`. */
export const toImageFields = ([imageKey = null, ...extraImageKeys]) => ({
  imageKey,
  extraImageKeys,
});
