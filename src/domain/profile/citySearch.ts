import type { City, ListedCity } from '../../types/city';
import { normalizeText } from '../../utils/text';

const MAX_RESULT_COUNT = 6;

/** Country names that are neither the ISO code nor part of a city's `area`. */
const COUNTRY_ALIASES: Record<string, string> = {
  GB: 'uk united kingdom great britain',
  US: 'usa america',
};

interface IndexedCity {
  city: City;
  /** The normalised name. */
  name: string;
  aliases: string[];
}

export function indexCities(cities: readonly ListedCity[]): IndexedCity[] {
  return cities.map(({ aliases = [], ...city }) => ({
    city,
    name: normalizeText(city.name),
    aliases,
  }));
}

function isInArea({ area, countryCode }: City, words: string[]): boolean {
  const areaWords = normalizeText(
    `${area} ${countryCode} ${COUNTRY_ALIASES[countryCode] ?? ''}`,
  ).split(' ');
  return words.every(word =>
    areaWords.some(areaWord => areaWord.startsWith(word)),
  );
}

/** Matches `text` with the start of a name or a whole alias, or else with the start of an alias. */
function findByName(index: readonly IndexedCity[], text: string): City[] {
  const matches = index.filter(
    ({ name, aliases }) => name.startsWith(text) || aliases.includes(text),
  );
  return (
    matches.length > 0
      ? matches
      : index.filter(({ aliases }) =>
          aliases.some(alias => alias.startsWith(text)),
        )
  ).map(({ city }) => city);
}

/** Reads the longest matching start of `words` as the name, and the rest as the area. */
function findCities(index: readonly IndexedCity[], words: string[]): City[] {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const areaWords = words.slice(wordCount);
    const cities = findByName(
      index,
      words.slice(0, wordCount).join(' '),
    ).filter(city => areaWords.length === 0 || isInArea(city, areaWords));
    if (cities.length > 0) {
      return cities;
    }
  }
  return [];
}

/** Returns the cities that match `text`: those in `region` first, then in index order. */
export function searchCities(
  index: readonly IndexedCity[],
  text: string,
  region: string,
): City[] {
  const cities = findCities(
    index,
    normalizeText(text).split(' ').filter(Boolean),
  );
  return [
    ...cities.filter(city => city.countryCode === region),
    ...cities.filter(city => city.countryCode !== region),
  ].slice(0, MAX_RESULT_COUNT);
}
