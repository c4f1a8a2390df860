import {createEventTime} from './dates';

describe('createEventTime', () => {
  it.each([
    ['00:30 at UTC+14', '2027-01-09T10:30:00.000Z', 840],
    ['23:30 at UTC+14', '2027-01-10T09:30:00.000Z', 840],
    ['00:30 at UTC-11', '2027-01-10T11:30:00.000Z', -660],
    ['23:30 at UTC-11', '2027-01-11T10:30:00.000Z', -660],
  ])('keeps %s on its local day', (_name, at, utcOffsetMin) => {
    expect(createEventTime(new Date(at), utcOffsetMin)).toEqual({
      at,
      localDate: '2027-01-10',
      utcOffsetMin,
    });
  });
});
