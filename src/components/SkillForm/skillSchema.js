import {z} from 'zod';

import {criteriaSchema} from '~/common/CriteriaFields/criteriaSchema';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
} from '~/common/Field/schemas';
import {t} from '~/localization';
import {
  CHOICE_COUNTS,
  DEFAULT_CHOICE_COUNT,
  PRESENTATIONS,
} from '~/services/constants';

export const skillSchema = z.object({
  name: createRequiredTextSchema({
    max: 80,
    requiredMessage: t('skillForm.nameRequired'),
  }),
  domain: createRequiredTextSchema({
    max: 60,
    requiredMessage: t('skillForm.domainRequired'),
  }),
  description: createOptionalTextSchema({max: 1000, isMultiline: true}),
  presentation: z.enum(PRESENTATIONS),
  choiceCount: z.literal(CHOICE_COUNTS),
  // Hidden criteria are not validated, so they cannot block saving.
  criteriaOverride: z.preprocess(
    ({isEnabled, ...criteria}) => (isEnabled ? criteria : null),
    criteriaSchema.nullable(),
  ),
});

/** Returns the form's values for `skill`, or the defaults for a new skill of `child`. */
export const getSkillFormValues = (child, skill) => ({
  name: skill?.name ?? '',
  domain: skill?.domain ?? '',
  description: skill?.description ?? '',
  presentation: skill?.presentation ?? 'picture',
  choiceCount: skill?.choiceCount ?? DEFAULT_CHOICE_COUNT,
  criteriaOverride: {
    isEnabled: Boolean(skill?.criteriaOverride),
    ...(skill?.criteriaOverride ?? child.criteria),
  },
});
