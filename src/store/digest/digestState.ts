import { Mutex } from 'async-mutex';

export interface DigestState {
  contentMutex: Mutex;
  scheduleMutex: Mutex;
  /** Held in memory, so that each launch sets the alarms again: Android drops them on a force stop. */
  appliedScheduleKey: string;
}

export function createDigestState(): DigestState {
  return {
    contentMutex: new Mutex(),
    scheduleMutex: new Mutex(),
    appliedScheduleKey: '',
  };
}
