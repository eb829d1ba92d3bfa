import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../database/database';
import {
  selectTitles,
  upsertTitles,
  type CachedTitle,
} from '../database/titles';
import type { Services } from '../services/services';
import type { Title } from '../types/catalogue';

export type CachedTitles = ReadonlyMap<string, CachedTitle>;

/** The titles that lists, conversations and digests refer to, kept for offline use. */
export interface TitleCache {
  /** The titles loaded or saved since launch, by id. */
  state: StoreApi<CachedTitles>;
  /** Reads `state`, so call `loadTitles` first. */
  findTitle(titleId: string): Title | undefined;
  saveTitles(titles: readonly Title[], region: string): Promise<void>;
  /** Loads the stored titles among `titleIds` into `state`, without a request. */
  loadTitles(titleIds: readonly string[]): Promise<void>;
  /**
   * Loads `titleIds`, then fetches those that are absent. With `maxAgeMs`, also
   * fetches those whose availability is that old or is for another region.
   */
  refreshTitles(
    titleIds: readonly string[],
    region: string,
    maxAgeMs?: number,
  ): Promise<void>;
  /** Also discards the responses of `refreshTitles` that are in flight. */
  clearState(): void;
}

export function createTitleCache(
  database: Database,
  { catalogue, clock }: Services,
): TitleCache {
  const state = createStore<CachedTitles>(() => new Map());
  let generation = 0;

  function findTitle(titleId: string): Title | undefined {
    return state.getState().get(titleId)?.title;
  }

  function publishTitles(cachedTitles: readonly CachedTitle[]): void {
    if (cachedTitles.length > 0) {
      const nextState = new Map(state.getState());
      cachedTitles.forEach(cached => nextState.set(cached.title.id, cached));
      state.setState(nextState, true);
    }
  }

  async function saveTitles(
    titles: readonly Title[],
    region: string,
  ): Promise<void> {
    const fetchedAt = clock.getNow().getTime();
    const cachedTitles = titles
      // A title taken from this cache keeps its original region and age.
      .filter(title => title !== findTitle(title.id))
      .map(title => ({ title, region, fetchedAt }));
    if (cachedTitles.length > 0) {
      await upsertTitles(database, cachedTitles);
      publishTitles(cachedTitles);
    }
  }

  async function loadTitles(titleIds: readonly string[]): Promise<void> {
    const absentIds = titleIds.filter(id => !state.getState().has(id));
    if (absentIds.length > 0) {
      publishTitles(await selectTitles(database, absentIds));
    }
  }

  async function refreshTitles(
    titleIds: readonly string[],
    region: string,
    maxAgeMs?: number,
  ): Promise<void> {
    const startGeneration = generation;
    await loadTitles(titleIds);
    const now = clock.getNow().getTime();
    const staleIds = titleIds.filter(id => {
      const cached = state.getState().get(id);
      if (!cached || maxAgeMs === undefined) {
        return !cached;
      }
      return cached.region !== region || now - cached.fetchedAt >= maxAgeMs;
    });
    if (staleIds.length === 0) {
      return;
    }
    const titles = await catalogue.getTitlesByIds(staleIds, region);
    if (generation !== startGeneration) {
      return;
    }
    const fetchedIds = new Set(titles.map(title => title.id));
    // A title that has left the catalogue keeps its name in lists, without offers.
    const withdrawnTitles = staleIds
      .filter(id => !fetchedIds.has(id))
      .flatMap(id => findTitle(id) ?? [])
      .map(title => ({ ...title, availability: [] }));
    await saveTitles([...titles, ...withdrawnTitles], region);
  }

  return {
    state,
    findTitle,
    saveTitles,
    loadTitles,
    refreshTitles,
    clearState() {
      generation++;
      state.setState(new Map(), true);
    },
  };
}
