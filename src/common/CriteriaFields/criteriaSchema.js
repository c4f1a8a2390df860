import mapValues from 'lodash/mapValues';
import {z} from 'zod';

import {createIntegerSchema} from '~/common/Field/schemas';
import {CRITERIA_RANGES} from '~/services/constants';

export const criteriaSchema = z.object({
  ...mapValues(CRITERIA_RANGES, range => createIntegerSchema(range)),
  requireIndependent: z.boolean(),
  requireDifferentDays: z.boolean(),
});
