import type { Clock } from '../../src/services/clock/clock';

interface FakeClock extends Clock {
  setNow(date: Date): void;
}

/** Follows the system time until `setNow` fixes it. */
export function createFakeClock(): FakeClock {
  let fixedTime: number | undefined;
  return {
    getNow: () => new Date(fixedTime ?? Date.now()),
    setNow(date) {
      fixedTime = date.getTime();
    },
  };
}
