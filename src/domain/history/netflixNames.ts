import type { HistoryRow, RowEpisode, TitleLookup } from '../../types/history';

type NameReading = Pick<HistoryRow, 'lookups' | 'episode'>;

const SEPARATOR_PATTERN = /\s?:\s|\s?：\s?/;
const SEASON_PATTERN =
  /^((\d+(\.|ª|e)? )?(season|series|saison|temporada|staffel|stagione|seizoen|säsong|sesong|sæson|sezon|kausi|сезон|シーズン|시즌)\s?\d*|第\s?\d+\s?季)$/i;
const LIMITED_SERIES_PATTERN =
  /^(limited series|mini-?s[eé]ries?|miniserial|s[eé]rie limit(ée|ada)|リミテッドシリーズ)$/i;
/** "Part II" and "Stranger Things 4" can name a season, but also a film's sequel. */
const NUMBERED_PATTERN =
  /(?:^|\s)(\d{1,2})\.?(?:\s|$)|^(?:part|parte|partie|teil|volume|book) ([ivx]{1,4})$/i;
/** An episode of a first season, which Netflix may list without the season. */
const CHAPTER_PATTERN =
  /^(chapter|chapitre|cap[ií]tulo|kapitel|capitolo) \S+$/i;
const EPISODE_PATTERN =
  /(?:^|\()(?:[eé]pisod(?:e|io)|episódio|folge|aflevering) (\d{1,4})(?:\)$|$)/i;
const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x'.split(' ');
/** Fewer names with one prefix may be films, such as a comedian's specials. */
const MIN_EPISODE_NAME_COUNT = 3;

function buildLookup(
  segments: string[],
  kind: 'film' | 'series',
  isGuess = false,
): TitleLookup {
  return {
    query: { name: segments.join(': '), kind },
    isGuess,
    platformId: 'netflix',
  };
}

function getPrefix(name: string): string {
  return name.split(SEPARATOR_PATTERN).slice(0, -1).join(': ');
}

function readSeasonNumber(segment = ''): number | null {
  const digits = /\d+/.exec(segment)?.[0];
  const numeral = NUMBERED_PATTERN.exec(segment)?.[2]?.toLowerCase() ?? '';
  return digits ? Number(digits) : ROMAN_NUMERALS.indexOf(numeral) + 1 || null;
}

function readName(name: string, prefixNameCount: number): NameReading {
  const segments = name.split(SEPARATOR_PATTERN);
  const wholeName = buildLookup(segments, 'film');
  if (segments.length === 1) {
    return { lookups: [wholeName], episode: null };
  }
  const findSeasonIndex = (...patterns: RegExp[]): number =>
    segments.findIndex(
      (segment, index) =>
        index > 0 &&
        index < segments.length - 1 &&
        patterns.some(pattern => pattern.test(segment)),
    );
  const digits = EPISODE_PATTERN.exec(segments.at(-1)!)?.[1];
  const readEpisode = (seasonSegment = ''): RowEpisode => ({
    season: readSeasonNumber(seasonSegment),
    number: digits ? Number(digits) : null,
    isLimitedSeries: LIMITED_SERIES_PATTERN.test(seasonSegment),
  });

  const seasonIndex = findSeasonIndex(SEASON_PATTERN, LIMITED_SERIES_PATTERN);
  if (seasonIndex > 0) {
    return {
      lookups: [buildLookup(segments.slice(0, seasonIndex), 'series')],
      episode: readEpisode(segments[seasonIndex]),
    };
  }
  const numberedIndex = findSeasonIndex(NUMBERED_PATTERN, CHAPTER_PATTERN);
  const marker = segments[numberedIndex] ?? '';
  const seriesLength = numberedIndex > 0 ? numberedIndex : segments.length - 1;
  // A lone "Black Mirror: Bandersnatch" may be a film that the catalogue lacks.
  const isGuess =
    numberedIndex < 0 && !digits && prefixNameCount < MIN_EPISODE_NAME_COUNT;
  return {
    lookups: [
      wholeName,
      buildLookup(segments.slice(0, seriesLength), 'series', isGuess),
      ...(seriesLength > 1
        ? [buildLookup(segments.slice(0, 1), 'series', true)]
        : []),
    ],
    episode: readEpisode(CHAPTER_PATTERN.test(marker) ? '' : marker),
  };
}

/** Returns a function that lists the readings of any of a Netflix file's `names`. */
export function createNetflixNameReader(
  names: readonly string[],
): (name: string) => NameReading {
  const nameCountByPrefix = new Map<string, number>();
  for (const prefix of [...new Set(names)].map(getPrefix)) {
    nameCountByPrefix.set(prefix, (nameCountByPrefix.get(prefix) ?? 0) + 1);
  }
  return name => readName(name, nameCountByPrefix.get(getPrefix(name))!);
}
