import {DEFAULT_CRITERIA} from '~/services/constants';
import {createChild, createSkill} from '~testing/factories';

import {getSkillFormValues, skillSchema} from './skillSchema';

const parseOverride = override =>
  skillSchema.safeParse({
    ...getSkillFormValues(createChild(), createSkill()),
    criteriaOverride: {...DEFAULT_CRITERIA, ...override},
  });

test('stores an enabled override as criteria', () => {
  expect(
    parseOverride({isEnabled: true, masteredPct: '100'}).data.criteriaOverride,
  ).toEqual({...DEFAULT_CRITERIA, masteredPct: 100});
});

test('reports an invalid override beside its field', () => {
  expect(
    parseOverride({isEnabled: true, masteredPct: '7'}).error.issues,
  ).toMatchObject([{path: ['criteriaOverride', 'masteredPct']}]);
});

test('ignores the hidden fields of a disabled override', () => {
  expect(
    parseOverride({isEnabled: false, masteredPct: '7'}).data.criteriaOverride,
  ).toBeNull();
});
