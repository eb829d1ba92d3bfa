import fc from 'fast-check';

import { buildDismissedChange } from '../../../test/libraryChanges';
import { getRecordKey } from '../library/records';
import { mergeProfiles, mergeRecords } from './merge';

function buildRecord(fields?) {
  return {
    ...buildDismissedChange({ id: 'alien' }),
    updatedAt: 1,
    deviceId: 'a',
    ...fields,
  };
}

function indexByKey(records) {
  return new Map(records.map(record => [getRecordKey(record), record]));
}

const replicaArbitrary = fc.array(
  fc
    .record({
      id: fc.constantFrom('alien', 'dune'),
      updatedAt: fc.nat(3),
      deviceId: fc.constantFrom('a', 'b', 'c'),
    })
    .map(buildRecord),
);

describe('mergeRecords', () => {
  test('keeps the later write, even if it is a tombstone', () => {
    const tombstone = buildRecord({ value: null, updatedAt: 2 });

    expect(mergeRecords([[tombstone], [buildRecord()]])).toEqual([tombstone]);
  });

  test('keeps an edit over any import', () => {
    const imported = buildRecord({ updatedAt: 9, isImported: true });

    expect(mergeRecords([[imported], [buildRecord()]])).toEqual([
      buildRecord(),
    ]);
  });

  test('breaks a tie in favour of the greater device id', () => {
    const expected = buildRecord({ deviceId: 'b' });

    expect(mergeRecords([[buildRecord()], [expected]])).toEqual([expected]);
  });

  test('keeps one title’s records in different lists apart', () => {
    const records = [buildRecord(), buildRecord({ type: 'watchlist' })];

    expect(mergeRecords([records])).toEqual(records);
  });

  test('gives one result for any order, grouping and repetition', () => {
    fc.assert(
      fc.property(
        replicaArbitrary,
        replicaArbitrary,
        replicaArbitrary,
        (first, second, third) => {
          const regrouped = [third, mergeRecords([second, first]), second];

          expect(indexByKey(mergeRecords(regrouped))).toEqual(
            indexByKey(mergeRecords([first, second, third])),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('mergeProfiles', () => {
  test('keeps the latest profile and skips devices without one', () => {
    const latest = { createdAt: 1, updatedAt: 2, deviceId: 'a' };

    expect(
      mergeProfiles([
        null,
        latest,
        { createdAt: 1, updatedAt: 1, deviceId: 'b' },
        null,
      ]),
    ).toBe(latest);
  });
});
