import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import {
  addDays,
  isCalendarDate,
  toCalendarDate,
} from '../../utils/calendarDate';

export type DateOrder = 'day-first' | 'month-first' | 'year-first';

/** A date that the file's remaining orders read differently. */
export interface DateAmbiguity {
  text: string;
  readings: { order: DateOrder; date: string }[];
}

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const FIRST_TWO_DIGIT_YEAR = 1970;
const TIME_PATTERN = /[T\s,]+\d{1,2}:\d{2}.*$/;
const CLOCK_PATTERN = /(\d{1,2}):(\d{2})(?::[\d.]+)?\s*([ap]m)?/i;
/** A spreadsheet cell that lost its date format holds a count of days. */
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = '1899-12-30';
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

function buildDate(year = '', month = '', day = ''): string | null {
  const century = Number(year) >= FIRST_TWO_DIGIT_YEAR % 100 ? '19' : '20';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

function parseDate(text: string, order: DateOrder): string | null {
  if (SERIAL_PATTERN.test(text)) {
    return addDays(SERIAL_EPOCH, parseInt(text, 10));
  }
  const dateText = text
    .replace(TIME_PATTERN, '')
    .replace(COMPACT_PATTERN, '$1-$2-$3')
    .toLowerCase();
  const numbers = dateText.match(/\d+/g) ?? [];
  const [first = '', second, third] = numbers;
  const startsWithYear = first.length === 4;
  if (numbers.length === 2) {
    const month = String(
      MONTH_PREFIXES.findIndex(prefix => dateText.includes(prefix)) + 1,
    );
    return startsWithYear
      ? buildDate(first, month, second)
      : buildDate(second, month, first);
  }
  if (numbers.length !== 3) {
    return null;
  }
  if (startsWithYear || order === 'year-first') {
    return buildDate(first, second, third);
  }
  return order === 'day-first'
    ? buildDate(third, second, first)
    : buildDate(third, first, second);
}

/** Returns `null` unless `text` is a date up to `latestDate`. */
export function parseViewingDate(
  text: string,
  order: DateOrder,
  latestDate: string,
): string | null {
  const date = parseDate(text, order);
  return date !== null && date <= latestDate ? date : null;
}

/** Returns the milliseconds since midnight, or `null` if `text` has no time. */
function parseTimeOfDay(text: string): number | null {
  const dayFraction = SERIAL_PATTERN.exec(text)?.[1];
  if (dayFraction) {
    return Number(dayFraction.replace(',', '.')) * DAY_MS;
  }
  const [, hours, minutes, period] = CLOCK_PATTERN.exec(text) ?? [];
  const hour = period
    ? (Number(hours) % 12) + (period.toLowerCase() === 'pm' ? 12 : 0)
    : Number(hours);
  return hours ? hour * HOUR_MS + Number(minutes) * MINUTE_MS : null;
}

/** Returns the phone's calendar date at the UTC time in `text`, whose date is `utcDate`. */
export function toLocalDate(utcDate: string, text: string): string {
  const timeOfDay = parseTimeOfDay(text);
  return timeOfDay === null
    ? utcDate
    : toCalendarDate(new Date(Date.parse(utcDate) + timeOfDay));
}

/** Returns the order that reads the most of `texts`, or a date on which the best two disagree. */
export function inferDateOrder(
  texts: readonly string[],
  latestDate: string,
): DateOrder | DateAmbiguity {
  const distinctTexts = [...new Set(texts)];
  const readDates = (order: DateOrder) =>
    distinctTexts.map(text => parseViewingDate(text, order, latestDate));
  const countDates = (dates: (string | null)[]) => dates.filter(Boolean).length;
  const dayFirst = readDates('day-first');
  const monthFirst = readDates('month-first');
  const dayFirstCount = countDates(dayFirst);
  const monthFirstCount = countDates(monthFirst);

  // A two-digit year rarely comes first, so that order must read strictly more.
  if (
    countDates(readDates('year-first')) >
    Math.max(dayFirstCount, monthFirstCount)
  ) {
    return 'year-first';
  }
  if (dayFirstCount !== monthFirstCount) {
    return dayFirstCount > monthFirstCount ? 'day-first' : 'month-first';
  }
  const index = dayFirst.findIndex(
    (date, dateIndex) =>
      date && monthFirst[dateIndex] && date !== monthFirst[dateIndex],
  );
  if (index < 0) {
    return 'day-first';
  }
  return {
    text: distinctTexts[index]!,
    readings: [
      { order: 'day-first', date: dayFirst[index]! },
      { order: 'month-first', date: monthFirst[index]! },
    ],
  };
}
