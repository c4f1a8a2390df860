import {cardSchema, getCardFormValues} from './cardSchema';

const parseValues = values =>
  cardSchema.safeParse({
    ...getCardFormValues(null),
    sdText: 'What is it?',
    ...values,
  });

it.each(['#FFE8A3', '#ffe8a3', ' # ffe8a3 ', 'FFE8A3'])(
  'stores the color "%s" as #FFE8A3',
  bgColor => {
    expect(parseValues({bgColor}).data.bgColor).toBe('#FFE8A3');
  },
);

it.each(['', 'red', '#FFF', '#FFE8A3FF', '#GGGGGG'])(
  'refuses the color "%s" and names the form',
  textColor => {
    expect(parseValues({textColor}).error.issues).toMatchObject([
      {
        path: ['textColor'],
        message: 'Enter a color as #RRGGBB, such as #FFE8A3.',
      },
    ]);
  },
);

it('requires an instruction', () => {
  expect(parseValues({sdText: '  '}).error.issues).toMatchObject([
    {message: 'Enter what you will say.'},
  ]);
});

it('stores blank optional text as null', () => {
  expect(parseValues({targetResponse: ' '}).data).toMatchObject({
    targetResponse: null,
    displayText: null,
  });
});
