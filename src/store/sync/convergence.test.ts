import fc from 'fast-check';

import {
  MAX_CLOCK_SKEW_MS,
  runScenario,
  scenarioArbitrary,
} from '../../../test/sync/syncSimulation';
import { HOUR_MS } from '../../constants/time';

const RUN_COUNT = 100;

function assertForAllScenarios(seed, assertOutcome) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario =>
      assertOutcome(await runScenario(scenario)),
    ),
    { seed, numRuns: RUN_COUNT },
  );
}

describe('three devices with random edits, deletions, erases, outages and clock skew', () => {
  test('converge', () =>
    assertForAllScenarios(1, ({ finalStates: [first, ...others] }) => {
      expect(others).toEqual([first, first]);
    }));

  test('keep nothing that was written before an erase', () =>
    assertForAllScenarios(2, ({ finalStates: [state], writes, lastErase }) => {
      const erasedWrites = writes.filter(
        write => write.wasJoined && write.stepIndex < lastErase.stepIndex,
      );
      for (const { record } of erasedWrites) {
        expect(state.records.get(record.titleId)).not.toEqual(record);
      }
    }));

  test('lose a write from well after an erase only to a newer write', () =>
    assertForAllScenarios(3, ({ finalStates: [state], writes, lastErase }) => {
      const marginEnd = lastErase.elapsedMs + 2 * HOUR_MS + MAX_CLOCK_SKEW_MS;
      const laterWrites = writes.filter(write => write.elapsedMs > marginEnd);
      for (const { record } of laterWrites) {
        expect(
          state.records.get(record.titleId)?.updatedAt,
        ).toBeGreaterThanOrEqual(record.updatedAt);
      }
    }));

  test('never bring back a value that a device saw and replaced', () =>
    assertForAllScenarios(4, ({ finalStates: [state], writes }) => {
      const replacedRecords = writes.flatMap(
        write => write.replacedRecord ?? [],
      );
      for (const record of replacedRecords) {
        expect(state.records.get(record.titleId)).not.toEqual(record);
      }
    }));
});
