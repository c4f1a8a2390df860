import {
  formatRecordedTime,
  formatUtcOffset,
  getRecordedTime,
} from './recordedTime';

describe('formatRecordedTime', () => {
  it.each([
    ['2027-01-09T10:30:00.000Z', 840, '12:30:00 AM'],
    ['2027-01-10T09:30:00.000Z', 840, '11:30:00 PM'],
    ['2027-01-10T11:30:00.000Z', -660, '12:30:00 AM'],
    ['2027-01-11T10:30:00.000Z', -660, '11:30:00 PM'],
    ['2027-01-10T03:41:04.999Z', 330, '9:11:04 AM'],
  ])('formats %s at offset %i as %s', (at, utcOffsetMin, expected) => {
    expect(formatRecordedTime({at, utcOffsetMin})).toBe(expected);
  });
});

describe('getRecordedTime', () => {
  it('returns a 24-hour time', () => {
    expect(
      getRecordedTime({at: '2027-01-10T20:05:09.000Z', utcOffsetMin: -300}),
    ).toBe('15:05:09');
  });
});

describe('formatUtcOffset', () => {
  it.each([
    [0, 'UTC+00:00'],
    [330, 'UTC+05:30'],
    [-210, 'UTC-03:30'],
  ])('formats %i minutes as %s', (utcOffsetMin, expected) => {
    expect(formatUtcOffset(utcOffsetMin)).toBe(expected);
  });
});
