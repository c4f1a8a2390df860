import {webAddressSchema} from './webAddressSchema';

it.each([
  [' https://pictures.test/cow.jpg\n', 'https://pictures.test/cow.jpg'],
  ['pictures.test/cow.jpg', 'https://pictures.test/cow.jpg'],
  ['pictures.test:8443/a cow.jpg', 'https://pictures.test:8443/a cow.jpg'],
  ['HTTP://pictures.test?id=1', 'HTTP://pictures.test?id=1'],
])('reads %j as %s', (url, expectedUrl) => {
  expect(webAddressSchema.parse({url})).toEqual({url: expectedUrl});
});

it.each([
  [' ', 'Paste the picture’s web address.'],
  ['a brown cow', 'That isn’t a web address.'],
  ['ftp://pictures.test/cow.jpg', 'That isn’t a web address.'],
  ['data:image/png;base64,AAAA', 'That isn’t a web address.'],
])('refuses %j', (url, expectedMessage) => {
  expect(webAddressSchema.safeParse({url}).error.issues[0].message).toContain(
    expectedMessage,
  );
});
