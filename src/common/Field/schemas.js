import {z} from 'zod';

import {t} from '~/localization';
import {normalizeMultilineText, normalizeText} from '~/utils/text';

const MAX_EMAIL_LENGTH = 254;

const createTextSchema = ({max, isMultiline = false}) =>
  z
    .string()
    .overwrite(isMultiline ? normalizeMultilineText : normalizeText)
    .max(max, t('common.validation.tooLong', {max}));

export const createRequiredTextSchema = ({requiredMessage, ...options}) =>
  createTextSchema(options).min(1, requiredMessage);

/** Blank text becomes null. */
export const createOptionalTextSchema = options =>
  createTextSchema(options).transform(text => text || null);

/** Accepts a number or its digits. */
export const createIntegerSchema = (
  {min, max},
  message = t('common.validation.wholeNumber', {min, max}),
) =>
  z.coerce
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(number => number >= min && number <= max, message);

/** Blank text becomes null. */
export const createOptionalIntegerSchema = (range, message) =>
  z.preprocess(
    value => String(value ?? '').trim() || null,
    createIntegerSchema(range, message).nullable(),
  );

export const createEmailSchema = message =>
  z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email(message).max(MAX_EMAIL_LENGTH, message));
