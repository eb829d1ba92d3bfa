import { buildTitle, TEST_TODAY } from '../../../test/builders';
import {
  buildProgressChange,
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { addDays } from '../../utils/calendarDate';
import { listWatchingEntries, selectRecentProgress } from './watchingList';

const [dark, lost] = ['Dark', 'Lost'].map(name =>
  buildTitle({ name, kind: 'series', episodeCounts: [2] }),
);
const LAST_EPISODE = { season: 1, number: 2 };

function listNames(changes, titles = [dark, lost]) {
  const { progress, watched } = buildTestLibrary(changes);
  return listWatchingEntries(
    [...progress.values()],
    titleId => titles.find(({ id }) => id === titleId),
    titleKey => watched.has(titleKey),
  ).map(({ title }) => title.name);
}

test('lists the most recently touched series first', () => {
  const changes = [
    buildProgressChange(dark, undefined, '2026-01-01'),
    buildProgressChange(lost, undefined, '2026-02-01'),
  ];

  expect(listNames(changes)).toEqual(['Lost', 'Dark']);
});

test('keeps a series that was rated partway through', () => {
  expect(
    listNames([buildProgressChange(dark), buildWatchedChange(dark)]),
  ).toEqual(['Dark']);
});

test('lists a finished series last until it is in the journal', () => {
  const changes = [
    buildProgressChange(dark, LAST_EPISODE, TEST_TODAY),
    buildProgressChange(lost),
  ];

  expect(listNames(changes)).toEqual(['Lost', 'Dark']);
  expect(listNames([...changes, buildWatchedChange(dark)])).toEqual(['Lost']);
});

test('keeps a finished series whose alert is on', () => {
  const changes = [
    buildProgressChange(dark, LAST_EPISODE, null, { alertOn: true }),
    buildWatchedChange(dark),
  ];

  expect(listNames(changes)).toEqual(['Dark']);
});

test('without its title, hides a series that is in the journal', () => {
  const changes = [
    buildProgressChange(dark),
    buildProgressChange(lost),
    buildWatchedChange(dark),
  ];

  expect(listNames(changes, [])).toEqual(['Lost']);
});

test.each([
  [addDays(TEST_TODAY, -90), 1],
  [addDays(TEST_TODAY, -91), 0],
  [null, 0],
])('a series touched on %s gives %i recent entries', (watchedOn, expected) => {
  const { progress } = buildTestLibrary([
    buildProgressChange(dark, undefined, watchedOn),
  ]);

  expect(selectRecentProgress(progress, TEST_TODAY).size).toBe(expected);
});
