import type { TitleLookup } from '../../types/history';

const SEPARATOR_PATTERN = /\s?[:：]\s/;
const SEASON_PATTERN =
  /^(\d+(\.|ª|e)? )?(season|series|saison|temporada|staffel|stagione|seizoen|säsong|sesong|sæson|sezon|kausi|сезон|シーズン|시즌)\s?\d*$/i;
const LIMITED_SERIES_PATTERN =
  /^(limited series|mini-?s[eé]ries?|miniserial|s[eé]rie limit(ée|ada)|リミテッドシリーズ)$/i;
/** "Part 1" and "Stranger Things 4" can name a season, but also a film's sequel. */
const NUMBERED_PATTERN = /(^|\s)\d{1,2}\.?(\s|$)/;

function buildLookup(
  segments: string[],
  options: Partial<Omit<TitleLookup, 'query'>> = {},
): TitleLookup {
  return {
    query: { name: segments.join(': ') },
    isSeriesOnly: false,
    isGuess: false,
    ...options,
  };
}

function getPrefix(name: string): string {
  return name.split(SEPARATOR_PATTERN).slice(0, -1).join(': ');
}

function findSeasonIndex(
  segments: string[],
  isSeason: (segment: string) => boolean,
): number {
  return segments.findIndex(
    (segment, index) =>
      index > 0 && index < segments.length - 1 && isSeason(segment),
  );
}

function listLookups(name: string, hasSiblings: boolean): TitleLookup[] {
  const segments = name.split(SEPARATOR_PATTERN);
  const seasonIndex = findSeasonIndex(
    segments,
    segment =>
      SEASON_PATTERN.test(segment) || LIMITED_SERIES_PATTERN.test(segment),
  );
  if (seasonIndex > 0) {
    return [
      buildLookup(segments.slice(0, seasonIndex), { isSeriesOnly: true }),
    ];
  }

  const lookups = [buildLookup(segments)];
  const numberedIndex = findSeasonIndex(segments, segment =>
    NUMBERED_PATTERN.test(segment),
  );
  const seriesLength = numberedIndex > 0 ? numberedIndex : segments.length - 1;
  if (seriesLength > 0) {
    // A lone "Black Mirror: Bandersnatch" may be a film that the catalogue lacks.
    const isGuess = numberedIndex < 0 && !hasSiblings;
    lookups.push(
      buildLookup(segments.slice(0, seriesLength), {
        isSeriesOnly: true,
        isGuess,
      }),
    );
  }
  if (seriesLength > 1) {
    lookups.push(
      buildLookup(segments.slice(0, 1), { isSeriesOnly: true, isGuess: true }),
    );
  }
  return lookups;
}

/** Returns a function that lists the readings of any of a Netflix file's `names`. */
export function createNetflixLookupLister(
  names: readonly string[],
): (name: string) => TitleLookup[] {
  const nameCountByPrefix = new Map<string, number>();
  for (const prefix of [...new Set(names)].map(getPrefix)) {
    nameCountByPrefix.set(prefix, (nameCountByPrefix.get(prefix) ?? 0) + 1);
  }
  return name =>
    listLookups(name, (nameCountByPrefix.get(getPrefix(name)) ?? 0) > 1);
}
