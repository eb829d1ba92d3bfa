/**
 * A calendar date is a `YYYY-MM-DD` string in the viewer's local calendar.
 * It never passes through UTC, and string order equals date order.
 */
import { DAY_MS } from '../constants/time';
import { capitalizeText } from './text';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** In the order of `Date.prototype.getDay`. */
const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

export function toCalendarDate(date: Date): string {
  const year = String(date.getFullYear()).padStart(4, '0');
  const month = String(date.getMonth() + 1).padStart(2, '0');
  const day = String(date.getDate()).padStart(2, '0');
  return `${year}-${month}-${day}`;
}

/** Returns local noon, which exists on every daylight-saving transition day. */
export function parseCalendarDate(calendarDate: string): Date {
  const [year = NaN, month = NaN, day = NaN] = calendarDate
    .split('-')
    .map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isCalendarDate(text: string): boolean {
  return (
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    toCalendarDate(parseCalendarDate(text)) === text
  );
}

export function addDays(calendarDate: string, dayCount: number): string {
  const date = parseCalendarDate(calendarDate);
  date.setDate(date.getDate() + dayCount);
  return toCalendarDate(date);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  const durationMs =
    parseCalendarDate(endDate).getTime() -
    parseCalendarDate(startDate).getTime();
  return Math.round(durationMs / DAY_MS);
}

export function getWeekday(calendarDate: string): Weekday {
  return WEEKDAYS[parseCalendarDate(calendarDate).getDay()]!;
}

export function getMonthName(calendarDate: string): string {
  return MONTH_NAMES[parseCalendarDate(calendarDate).getMonth()]!;
}

export function getMonthStart(calendarDate: string): string {
  return `${calendarDate.slice(0, 7)}-01`;
}

function getYear(calendarDate: string): number {
  return parseCalendarDate(calendarDate).getFullYear();
}

function getDayOfMonth(calendarDate: string): number {
  return parseCalendarDate(calendarDate).getDate();
}

/** Appends the year of `calendarDate` to `text`, unless it is the year of `today`. */
function appendYear(text: string, calendarDate: string, today: string): string {
  const year = getYear(calendarDate);
  return year === getYear(today) ? text : `${text} ${year}`;
}

/** Returns "30 Nov", or "30 Nov 2019" outside the year of `today`. */
export function formatShortDate(calendarDate: string, today: string): string {
  const month = getMonthName(calendarDate).slice(0, 3);
  return appendYear(
    `${getDayOfMonth(calendarDate)} ${month}`,
    calendarDate,
    today,
  );
}

/** Returns "30 November 2019". */
export function formatLongDate(calendarDate: string): string {
  return `${getDayOfMonth(calendarDate)} ${getMonthName(calendarDate)} ${getYear(calendarDate)}`;
}

/** Returns "Monday 30 November", with the year outside the year of `today`. */
export function formatWeekdayDate(calendarDate: string, today: string): string {
  const weekday = capitalizeText(getWeekday(calendarDate));
  const text = `${weekday} ${getDayOfMonth(calendarDate)} ${getMonthName(calendarDate)}`;
  return appendYear(text, calendarDate, today);
}

/** Returns "November", or "November 2019" outside the year of `today`. */
export function formatMonth(calendarDate: string, today: string): string {
  return appendYear(getMonthName(calendarDate), calendarDate, today);
}

/** Returns `undefined` for a date that is more than one day from `today`. */
export function findRelativeDayName(
  calendarDate: string,
  today: string,
): string | undefined {
  return ['yesterday', 'today', 'tomorrow'][
    countDaysBetween(today, calendarDate) + 1
  ];
}
