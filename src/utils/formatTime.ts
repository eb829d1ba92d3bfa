import { formatShortDate, toCalendarDate } from './calendarDate';

/** Returns "08:05". */
export function formatTimeOfDay({
  hour,
  minute,
}: {
  hour: number;
  minute: number;
}): string {
  return [hour, minute].map(part => String(part).padStart(2, '0')).join(':');
}

/** Returns "at 18:20" for a `timestamp` on `today`, else "on 25 Nov". */
export function formatSavedTime(timestamp: number, today: string): string {
  const time = new Date(timestamp);
  const date = toCalendarDate(time);
  if (date !== today) {
    return `on ${formatShortDate(date, today)}`;
  }
  return `at ${formatTimeOfDay({ hour: time.getHours(), minute: time.getMinutes() })}`;
}
