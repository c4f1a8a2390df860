import {renderHook} from '@testing-library/react-native';

import {useEditedFields} from './useEditedFields';

const RECORD = {
  firstName: 'Maya',
  birthYear: 2021,
  criteria: {acquiredPct: 80, masteredPct: 90},
};

const renderWithUpdate = (initialRecord, currentRecord) => {
  const {result, rerender} = renderHook(
    record => useEditedFields(record, 'criteria'),
    {initialProps: initialRecord},
  );
  rerender(currentRecord);
  return result.current;
};

it('returns every field of a new record', () => {
  const getEditedFields = renderWithUpdate(null, null);
  expect(getEditedFields({firstName: 'Maya', birthYear: null})).toEqual({
    firstName: 'Maya',
    birthYear: null,
  });
});

it('omits a field that only another device changed', () => {
  const getEditedFields = renderWithUpdate(RECORD, {
    ...RECORD,
    birthYear: 2020,
  });
  expect(getEditedFields({...RECORD, firstName: 'Mia'})).toEqual({
    firstName: 'Mia',
  });
});

it('merges an edited criterion with one that another device changed', () => {
  const getEditedFields = renderWithUpdate(RECORD, {
    ...RECORD,
    criteria: {acquiredPct: 80, masteredPct: 100},
  });
  expect(
    getEditedFields({criteria: {acquiredPct: 70, masteredPct: 90}}),
  ).toEqual({criteria: {acquiredPct: 70, masteredPct: 100}});
});
