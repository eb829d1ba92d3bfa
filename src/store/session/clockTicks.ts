import { MINUTE_MS } from '../../constants/time';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToForeground } from './appEvents';
import type { ViewerSession } from './viewerSession';

/** Ticks at the start of each minute and on foreground. Returns a function that stops it. */
export function startClockTicks(session: ViewerSession): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    const now = session.services.clock.getNow().getTime();
    clearTimeout(timer);
    timer = setTimeout(emitTick, MINUTE_MS - (now % MINUTE_MS));
  }

  function emitTick(): void {
    scheduleTick();
    session.clockTicks.setState(tickCount => tickCount + 1, true);
  }

  scheduleTick();
  return combineCleanups([
    subscribeToForeground(emitTick),
    () => clearTimeout(timer),
  ]);
}
