import { buildTitle, TEST_TODAY } from '../../../test/builders';
import {
  buildTestLibrary,
  buildWatchedChange,
} from '../../../test/libraryChanges';
import { computeJournalTotals } from './journalTotals';

function computeTotals(entries, today = TEST_TODAY) {
  return computeJournalTotals(
    [
      ...buildTestLibrary(
        entries.map(({ title: _, ...fields }, index) =>
          buildWatchedChange({ id: String(index) }, fields),
        ),
      ).watched.values(),
    ],
    titleId => entries[titleId].title && buildTitle(entries[titleId].title),
    today,
  );
}

test('averages only the rated entries', () => {
  const totals = computeTotals([{ stars: 5 }, { stars: 4 }, { stars: null }]);
  expect(totals).toMatchObject({ titleCount: 3, averageStars: 4.5 });
});

test('has no average when nothing is rated', () => {
  expect(computeTotals([{}]).averageStars).toBeNull();
});

test('counts a series by its total runtime, never by one episode', () => {
  const totals = computeTotals([
    { title: { runtimeMin: 120 } },
    { title: { kind: 'series', runtimeMin: 60, totalRuntimeMin: 600 } },
    { title: { kind: 'series', runtimeMin: 60 } },
  ]);
  expect(totals.hourCount).toBe(12);
});

test('counts the last twelve months and omits older or undated entries', () => {
  const dates = ['2026-11-01', '2026-11-26', '2025-12-01', '2025-11-30', null];
  const { months } = computeTotals(dates.map(watchedOn => ({ watchedOn })));
  expect(months.map(month => month.titleCount)).toEqual([
    1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2,
  ]);
});

test('lists twelve distinct months on the 31st', () => {
  const { months } = computeTotals([], '2026-03-31');
  expect(months.slice(-2).map(month => month.startDate)).toEqual([
    '2026-02-01',
    '2026-03-01',
  ]);
});
