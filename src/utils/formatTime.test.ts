import { formatSavedTime } from './formatTime';

const TIMESTAMP = new Date(2026, 10, 26, 8, 5).getTime();

test('gives the time of a save from today', () => {
  expect(formatSavedTime(TIMESTAMP, '2026-11-26')).toBe('at 08:05');
});

test('gives the date of a save from an earlier day', () => {
  expect(formatSavedTime(TIMESTAMP, '2026-11-27')).toBe('on 26 Nov');
});
