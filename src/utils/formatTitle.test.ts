import { buildTitle } from '../../test/builders';
import { describeTitle, formatLength, getInitial } from './formatTitle';

test.each([
  [{ runtimeMin: 45, seasons: null }, '45m'],
  [{ runtimeMin: 120, seasons: null }, '2h'],
  [{ runtimeMin: 155, seasons: null }, '2h 35m'],
  [{ runtimeMin: 50, seasons: 1 }, '1 season'],
  [{ runtimeMin: 50, seasons: 5 }, '5 seasons'],
  [{ runtimeMin: null, seasons: null }, null],
])('formats the length of %j as %s', (title, expected) => {
  expect(formatLength(title)).toBe(expected);
});

test.each([
  [' émile', 'É'],
  ['🎬 Club', '🎬'],
  ['  ', ''],
])('takes the initial of "%s" as "%s"', (text, expected) => {
  expect(getInitial(text)).toBe(expected);
});

test('describes a title with its rating, length and platform', () => {
  expect(describeTitle(buildTitle(), 'Netflix')).toBe(
    'Alien, 1979, Film, rated 8.5, 1h 57m, on Netflix',
  );
});

test('leaves absent values out of a description', () => {
  const title = buildTitle({ rating: null, runtimeMin: null });

  expect(describeTitle(title)).toBe('Alien, 1979, Film');
});
