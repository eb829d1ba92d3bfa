import { createStore, type StoreApi } from 'zustand';

import type { Database } from '../../database/database';
import {
  selectTitles,
  upsertTitles,
  type CachedTitle,
} from '../../database/titles';
import { isNotFoundError } from '../../services/http/client';
import type { Services } from '../../services/services';
import type { Title } from '../../types/catalogue';

export type CachedTitles = ReadonlyMap<string, CachedTitle>;

/** The one source of titles by id: memory, then SQLite, then the server. */
export interface TitleRepository {
  /** The titles loaded or saved since launch, by id. */
  state: StoreApi<CachedTitles>;
  /** Reads `state`, so call `loadTitles` first. */
  findTitle(titleId: string): Title | undefined;
  /** Adds `title` to `state` as stale, unless `state` has it for `region`. It writes nothing. */
  addTitle(title: Title, region: string): void;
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
  ): Promise<Title[]>;
  /** Makes every title fetched so far older than any `maxAgeMs`. */
  expireTitles(): void;
  /** Fetches and saves one title's details. Rejects with a 404 `ApiError` only if the title is not stored either. */
  fetchTitle(titleId: string, region: string): Promise<Title>;
}

export function createTitleRepository(
  database: Database,
  { catalogue, clock }: Services,
): TitleRepository {
  const state = createStore<CachedTitles>(() => new Map());

  let expiredAt = 0;

  function findTitle(titleId: string): Title | undefined {
    return state.getState().get(titleId)?.title;
  }

  function publishTitles(cachedTitles: readonly CachedTitle[]): void {
    if (
      cachedTitles.some(
        cached => cached !== state.getState().get(cached.title.id),
      )
    ) {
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
    // A title taken from `state` keeps its region and age. A list's copy lacks the
    // fields that only the details route sends, so those are kept.
    const cachedTitles = titles.map(title => {
      const cached = state.getState().get(title.id);
      return cached?.title === title
        ? cached
        : { title: { ...cached?.title, ...title }, region, fetchedAt };
    });
    if (cachedTitles.length > 0) {
      publishTitles(cachedTitles);
      await upsertTitles(database, cachedTitles);
    }
  }

  async function loadTitles(titleIds: readonly string[]): Promise<void> {
    const absentIds = titleIds.filter(id => !state.getState().has(id));
    if (absentIds.length > 0) {
      const stored = await selectTitles(database, absentIds);
      publishTitles(
        stored.filter(({ title }) => !state.getState().has(title.id)),
      );
    }
  }

  async function refreshTitles(
    titleIds: readonly string[],
    region: string,
    maxAgeMs?: number,
  ): Promise<Title[]> {
    await loadTitles(titleIds);
    const now = clock.getNow().getTime();
    const staleIds = titleIds.filter(id => {
      const cached = state.getState().get(id);
      if (!cached || maxAgeMs === undefined) {
        return !cached;
      }
      return (
        cached.region !== region ||
        cached.fetchedAt <= expiredAt ||
        now - cached.fetchedAt >= maxAgeMs
      );
    });
    if (staleIds.length > 0) {
      const titles = await catalogue.getTitlesByIds(staleIds, region);
      const fetchedIds = new Set(titles.map(title => title.id));
      const withdrawnTitles = staleIds
        .filter(id => !fetchedIds.has(id))
        .flatMap(id => findWithdrawnTitle(id) ?? []);
      await saveTitles([...titles, ...withdrawnTitles], region);
    }
    return titleIds.flatMap(id => findTitle(id) ?? []);
  }

  /** A title that has left the catalogue keeps its name, without offers. */
  function findWithdrawnTitle(titleId: string): Title | undefined {
    const title = findTitle(titleId);
    return title && { ...title, availability: [] };
  }

  async function fetchTitle(titleId: string, region: string): Promise<Title> {
    await loadTitles([titleId]);
    const title = await catalogue.getTitle(titleId, region).catch(error => {
      const withdrawnTitle =
        isNotFoundError(error) && findWithdrawnTitle(titleId);
      return withdrawnTitle || Promise.reject(error);
    });
    await saveTitles([title], region);
    return title;
  }

  function addTitle(title: Title, region: string): void {
    const cached = state.getState().get(title.id);
    if (cached?.title !== title && cached?.region !== region) {
      publishTitles([{ title, region, fetchedAt: 0 }]);
    }
  }

  return {
    state,
    findTitle,
    addTitle,
    saveTitles,
    loadTitles,
    refreshTitles,
    fetchTitle,
    expireTitles() {
      expiredAt = clock.getNow().getTime();
    },
  };
}
