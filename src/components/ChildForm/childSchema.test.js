import {childSchema, getChildFormValues} from './childSchema';

const parseChild = overrides =>
  childSchema.safeParse({
    ...getChildFormValues(null),
    firstName: 'Maya',
    ...overrides,
  });

describe('childSchema', () => {
  it('trims the first name', () => {
    expect(parseChild({firstName: '  Zoë '}).data.firstName).toBe('Zoë');
  });

  it.each([
    [' 2021 ', 2021],
    [' ', null],
  ])('parses the birth year %p as %p', (birthYear, expectedYear) => {
    expect(parseChild({birthYear}).data.birthYear).toBe(expectedYear);
  });

  it.each([
    ['a blank name', {firstName: '  '}, ['firstName']],
    ['a name of 41 characters', {firstName: 'a'.repeat(41)}, ['firstName']],
    ['a two-digit year', {birthYear: '21'}, ['birthYear']],
    [
      'a ratio of 21',
      {schedule: {type: 'FR', value: '21'}},
      ['schedule', 'value'],
    ],
    [
      'an interval of 9 seconds',
      {schedule: {type: 'VI', value: 9}},
      ['schedule', 'value'],
    ],
  ])('refuses %s at its field', (_name, overrides, expectedPath) => {
    expect(parseChild(overrides).error.issues[0].path).toEqual(expectedPath);
  });
});
