import {z} from 'zod';

import {criteriaSchema} from '~/common/CriteriaFields/criteriaSchema';
import {
  createIntegerSchema,
  createOptionalIntegerSchema,
  createRequiredTextSchema,
} from '~/common/Field/schemas';
import {recipientsSchema} from '~/common/RecipientsField/recipientsSchema';
import {t} from '~/localization';
import {
  DEFAULT_CRITERIA,
  DEFAULT_SCHEDULE,
  SCHEDULE_RANGES,
} from '~/services/constants';

const BIRTH_YEAR_RANGE = {min: 1900, max: new Date().getFullYear()};

export const scheduleSchema = z.discriminatedUnion(
  'type',
  Object.entries(SCHEDULE_RANGES).map(([type, range]) =>
    z.object({type: z.literal(type), value: createIntegerSchema(range)}),
  ),
);

export const childSchema = z.object({
  firstName: createRequiredTextSchema({
    max: 40,
    requiredMessage: t('childForm.firstNameRequired'),
  }),
  birthYear: createOptionalIntegerSchema(
    BIRTH_YEAR_RANGE,
    t('childForm.birthYearInvalid', BIRTH_YEAR_RANGE),
  ),
  photoKey: z.string().nullable(),
  criteria: criteriaSchema,
  schedule: scheduleSchema,
  reportRecipients: recipientsSchema,
});

/** Returns the form's values for `child`, or the defaults for a new one. */
export const getChildFormValues = child => ({
  firstName: child?.firstName ?? '',
  birthYear: String(child?.birthYear ?? ''),
  photoKey: child?.photoKey ?? null,
  criteria: child?.criteria ?? DEFAULT_CRITERIA,
  schedule: child?.schedule ?? DEFAULT_SCHEDULE,
  reportRecipients: child?.reportRecipients.join('\n') ?? '',
});
