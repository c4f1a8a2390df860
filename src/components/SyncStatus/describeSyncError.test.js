import {formatChangeName, formatRefusal} from './describeSyncError';

it.each([
  [
    {entity: 'card', op: 'upsert', payload: {targetResponse: 'Cow'}},
    'Card “Cow”',
  ],
  [
    {entity: 'child', op: 'upsert', payload: {firstName: 'Maya'}},
    'Profile “Maya”',
  ],
  [{entity: 'trial', op: 'upsert', payload: {result: 'correct'}}, 'Trial'],
  [{entity: 'trial', op: 'delete', payload: {}}, 'Deletion: Trial'],
])('names %j as %s', (change, expectedName) => {
  expect(formatChangeName(change)).toBe(expectedName);
});

it.each([
  [
    {'reportRecipients.0': []},
    'The address of a report recipient isn’t one that Cardlark can save.',
  ],
  [
    {updatedAt: []},
    'Its date or time looks wrong. Check this device’s date and time.',
  ],
  [
    {sortOrder: []},
    'Some of its details can’t be saved. Updating Cardlark may fix this.',
  ],
  [
    undefined,
    'Some of its details can’t be saved. Updating Cardlark may fix this.',
  ],
])('explains a refusal of %j', (fields, expectedText) => {
  expect(formatRefusal({code: 'validation_failed', fields})).toBe(expectedText);
});
