import {z} from 'zod';

import {
  createOptionalIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '~/common/Field/schemas';
import {t} from '~/localization';
import {MAX_QUICK_FILL_LENGTH} from '~/services/quickFill';

export const MAX_DURATION_SEC = 86_400;

const contextSchema = createOptionalTextSchema({
  max: MAX_QUICK_FILL_LENGTH,
}).transform(text => text ?? '');

export const abcSchema = z.object({
  antecedent: contextSchema,
  behavior: createRequiredTextSchema({
    max: MAX_QUICK_FILL_LENGTH,
    requiredMessage: t('abc.behaviorRequired'),
  }),
  consequence: contextSchema,
  durationSec: createOptionalIntegerSchema({min: 0, max: MAX_DURATION_SEC}),
  intensity: z.number(),
});

/** `event` is undefined for a new event. */
export const getAbcFormValues = event => ({
  antecedent: event?.antecedent ?? '',
  behavior: event?.behavior ?? '',
  consequence: event?.consequence ?? '',
  durationSec: String(event?.durationSec ?? ''),
  intensity: event?.intensity ?? 1,
});
