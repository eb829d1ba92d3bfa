import fc from 'fast-check';

import {
  ERASE_WINDOW_MS,
  runScenario,
  scenarioArbitrary,
} from '../../../test/sync/syncSimulation';
import { getRecordKey } from '../../domain/library/records';
import { compareVersions } from '../../domain/library/recordVersion';

const RUN_COUNT = 100;

function assertForAllScenarios(
  seed,
  assertOutcome,
  arbitrary = scenarioArbitrary,
) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async scenario =>
      assertOutcome(await runScenario(scenario)),
    ),
    { seed, numRuns: RUN_COUNT },
  );
}

function listUnerasedWrites({ writes, erases }) {
  const windowEnd = (erases.at(-1)?.elapsedMs ?? -Infinity) + ERASE_WINDOW_MS;
  return writes.filter(({ elapsedMs }) => elapsedMs > windowEnd);
}

/**
 * A restore brings erased data back on purpose, and a device that connects after an
 * erase keeps what it finds. So these have one erase, no restore, and a whole
 * first listing for the device that erased.
 */
const singleEraseArbitrary = scenarioArbitrary.map(({ steps, ...scenario }) => {
  const erase = steps.find(({ action }) => action === 'erase');
  return {
    ...scenario,
    steps: steps
      .filter(
        step => step === erase || !['erase', 'restore'].includes(step.action),
      )
      .map(step =>
        step.deviceIndex === erase?.deviceIndex
          ? { ...step, omittedIndexes: [] }
          : step,
      ),
  };
});

describe('three devices with edits, rewatches, imports, restores, erases, outages, partial listings and clock skew', () => {
  test('converge', () =>
    assertForAllScenarios(1, ({ finalStates: [first, ...others] }) => {
      expect(others).toEqual([first, first]);
    }));

  test('keep nothing that was written before an erase', () =>
    assertForAllScenarios(
      2,
      ({ finalStates: [state], writes, erases: [erase] }) => {
        const erasedWrites = writes.filter(
          write => write.wasJoined && write.stepIndex < erase?.stepIndex,
        );
        for (const { record } of erasedWrites) {
          expect(state.records.get(getRecordKey(record))).not.toEqual(record);
        }
      },
      singleEraseArbitrary,
    ));

  test('lose a typed note or rating only to a later edit of it, a deletion or an erase', () =>
    assertForAllScenarios(3, outcome => {
      const [state] = outcome.finalStates;
      for (const { record, fieldNames } of listUnerasedWrites(outcome)) {
        const laterWrites = outcome.writes.filter(
          other =>
            other.record.id === record.id &&
            compareVersions(other.record, record) > 0,
        );
        const keptNames = fieldNames.filter(name =>
          laterWrites.every(
            other => other.record.value && !other.fieldNames.includes(name),
          ),
        );
        for (const name of keptNames) {
          expect(state.records.get(getRecordKey(record))?.value?.[name]).toBe(
            record.value[name],
          );
        }
      }
    }));

  test('never bring back a record that a device saw and replaced', () =>
    assertForAllScenarios(4, outcome => {
      const [state] = outcome.finalStates;
      for (const { record } of listUnerasedWrites(outcome)) {
        expect(
          compareVersions(state.records.get(getRecordKey(record)), record),
        ).toBeGreaterThanOrEqual(0);
      }
    }));
});
