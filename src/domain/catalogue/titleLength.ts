import type { Title } from '../../types/catalogue';

export function isEpisodic(title: Title): boolean {
  return title.kind === 'series' || title.seasons !== null;
}

/** Returns the minutes that all of `title` takes. A series' `runtimeMin` is one episode, so it does not count. */
export function getTotalRuntime(title: Title): number | null {
  return title.totalRuntimeMin ?? (isEpisodic(title) ? null : title.runtimeMin);
}
