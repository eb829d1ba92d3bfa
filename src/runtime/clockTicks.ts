import { createStore } from 'zustand';

import { MINUTE_MS } from '../constants/time';
import { combineCleanups } from '../utils/combineCleanups';
import { memoizeByReference } from '../utils/memoizeByReference';
import { subscribeToForeground } from './appEvents';
import type { AppRuntime } from './appRuntime';

/** A counter whose subscribers re-read whatever depends on the time. */
export const getClockTicks = memoizeByReference((_runtime: AppRuntime) =>
  createStore(() => 0),
);

/** Ticks at the start of each minute and on foreground. Returns a function that stops it. */
export function startClockTicks(runtime: AppRuntime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const now = runtime.services.clock.getNow().getTime();
    clearTimeout(timer);
    timer = setTimeout(emitTick, MINUTE_MS - (now % MINUTE_MS));
  }

  function emitTick(): void {
    scheduleTick();
    getClockTicks(runtime).setState(tickCount => tickCount + 1, true);
  }

  scheduleTick();
  return combineCleanups([
    subscribeToForeground(emitTick),
    () => clearTimeout(timer),
  ]);
}
