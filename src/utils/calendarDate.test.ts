import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  formatShortDate,
  getWeekday,
  isCalendarDate,
  toCalendarDate,
} from './calendarDate';

test('takes the local date of a late evening', () => {
  expect(toCalendarDate(new Date(2026, 6, 20, 23, 30))).toBe('2026-07-20');
});

test.each(['2026-02-30', '2026-13-01', '26-01-01', '2026-01-01T00:00', ''])(
  'rejects %j as a calendar date',
  text => {
    expect(isCalendarDate(text)).toBe(false);
  },
);

test('counts the days that were added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), dayCount => {
      expect(
        countDaysBetween('2026-03-29', addDays('2026-03-29', dayCount)),
      ).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('names the weekday', () => {
  expect(getWeekday('2026-11-26')).toBe('thursday');
});

test.each([
  ['2026-11-30', '30 Nov'],
  ['2019-05-02', '2 May 2019'],
])('formats %s as %s in 2026', (date, expectedText) => {
  expect(formatShortDate(date, '2026-11-26')).toBe(expectedText);
});
