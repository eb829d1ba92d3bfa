import fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  findRelativeDayName,
  formatMonth,
  formatShortDate,
  formatWeekdayDate,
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
    fc.property(fc.integer({ min: -5_000, max: 5_000 }), dayCount => {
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

test.each([
  [formatWeekdayDate, '2026-11-30', 'Monday 30 November'],
  [formatWeekdayDate, '2019-11-30', 'Saturday 30 November 2019'],
  [formatMonth, '2026-03-01', 'March'],
  [formatMonth, '2019-03-01', 'March 2019'],
])('%p writes %s as "%s"', (formatDate, date, expected) => {
  expect(formatDate(date, '2026-11-26')).toBe(expected);
});

test.each([
  ['2026-12-30', undefined],
  ['2026-12-31', 'yesterday'],
  ['2027-01-01', 'today'],
  ['2027-01-02', 'tomorrow'],
  ['2027-01-03', undefined],
])('on 1 January, the relative name of %s is %s', (date, expected) => {
  expect(findRelativeDayName(date, '2027-01-01')).toBe(expected);
});
