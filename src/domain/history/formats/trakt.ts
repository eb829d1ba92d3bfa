import * as v from 'valibot';

import type { FileRow, RowTarget } from '../../../types/history';
import { capitalizeText } from '../../../utils/text';
import { HistoryFileError } from '../historyFileError';
import { MAX_ROW_COUNT } from '../limits';

/** Older exports have directories where newer ones have prefixes. `watched-movies` repeats the history. */
export const TRAKT_PATH_PATTERN =
  /(^|\/)((watched[-/]history|ratings-\w+|comments-\w+|lists[-/](watchlist|favorites))(-\d+)?|lists[-/]list-[^/]+)\.json$/;

const LIST_NAME_PATTERN = /list-(?:\d+-)?([^/]+)\.json$/;
/** Trakt stores an unknown viewing date as the epoch. */
const UNKNOWN_DATE_PREFIX = '1970-01-01';

const text = v.nullish(v.string());
const count = v.nullish(v.pipe(v.number(), v.safeInteger(), v.minValue(0)));
const mediaEntries = {
  title: text,
  year: count,
  ids: v.nullish(v.object({ imdb: text })),
};

const itemsSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(
    v.object({
      watched_at: text,
      last_watched_at: text,
      rated_at: text,
      listed_at: text,
      rating: v.nullish(v.number()),
      notes: text,
      comment: v.nullish(v.object({ comment: text })),
      movie: v.nullish(v.object(mediaEntries)),
      show: v.nullish(v.object(mediaEntries)),
      season: v.nullish(v.object({ number: count })),
      episode: v.nullish(
        v.object({ ...mediaEntries, season: count, number: count }),
      ),
    }),
  ),
);

type TraktItem = v.InferOutput<typeof itemsSchema>[number];

function getListTarget(path: string): RowTarget {
  const slug = path.includes('favorites')
    ? 'trakt-favourites'
    : LIST_NAME_PATTERN.exec(path)?.[1];
  return slug
    ? { name: capitalizeText(slug.replace(/-/g, ' ')), note: null }
    : 'watchlist';
}

function readItem(item: TraktItem, path: string): FileRow {
  const { movie, show, season, episode } = item;
  const media = movie ?? show;
  const title = {
    name: media?.title ?? '',
    year: String(media?.year ?? ''),
    imdbId: media?.ids?.imdb ?? '',
    kind: movie ? 'film' : 'series',
  } as const;
  if (item.listed_at) {
    return { ...title, target: getListTarget(path), note: item.notes ?? '' };
  }
  const watchedAt = item.watched_at ?? item.last_watched_at;
  if (watchedAt) {
    return {
      ...title,
      target: 'watched',
      episode: show
        ? { season: episode?.season ?? null, number: episode?.number ?? null }
        : undefined,
      watchedAt: watchedAt.startsWith(UNKNOWN_DATE_PREFIX) ? '' : watchedAt,
      isUtc: true,
    };
  }
  const part = episode
    ? `Season ${episode.season}: ${episode.title ?? `Episode ${episode.number}`}`
    : season && `Season ${season.number}`;
  return {
    ...title,
    ...(part && {
      name: `${title.name}: ${part}`,
      imdbId: episode?.ids?.imdb ?? '',
      kind: 'episode',
    }),
    target: 'watched',
    skipReason: (item.rating ?? item.comment) ? undefined : 'not-a-viewing',
    rating: String(item.rating ?? ''),
    ratedAt: item.rated_at ?? '',
    isUtc: true,
    note: item.comment?.comment ?? '',
  };
}

export function readTraktRows(path: string, json: string): FileRow[] {
  const result = v.safeParse(itemsSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new HistoryFileError('damaged-json');
  }
  const items = result.output;
  if (items.length > MAX_ROW_COUNT) {
    throw new HistoryFileError('too-many-rows');
  }
  return items.map(item => readItem(item, path));
}
