import {recipientsSchema} from './recipientsSchema';

const getErrorMessage = text =>
  recipientsSchema.safeParse(text).error.issues[0].message;

describe('recipientsSchema', () => {
  it.each([
    ['lines', 'ann@example.com\r\nbo@example.com\n'],
    ['commas, case and spaces', ' Ann@Example.com ,BO@example.com'],
    ['a repeated address', 'ann@example.com bo@example.com ANN@example.com'],
    ['names', '"Lee, Ann" <ann@example.com>; Bo Diaz <bo@example.com>'],
  ])('parses a list with %s', (_name, text) => {
    expect(recipientsSchema.parse(text)).toEqual([
      'ann@example.com',
      'bo@example.com',
    ]);
  });

  it('parses blank text as no recipients', () => {
    expect(recipientsSchema.parse(' \n')).toEqual([]);
  });

  it('names an invalid address', () => {
    expect(getErrorMessage('ann@example.com, bo@example')).toBe(
      '“bo@example” isn’t an email address.',
    );
  });

  it('refuses a sixth address', () => {
    expect(
      getErrorMessage('a@x.org b@x.org c@x.org d@x.org e@x.org f@x.org'),
    ).toBe('Reports can go to 5 people at most. Remove 1.');
  });
});
