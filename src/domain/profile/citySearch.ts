import type { City } from '../../types/city';
import { normalizeText } from '../../utils/text';

const MAX_RESULT_COUNT = 6;

interface IndexedCity {
  city: City;
  /** The normalised name, followed by the normalised area. */
  searchText: string;
}

export function indexCities(cities: readonly City[]): IndexedCity[] {
  return cities.map(city => ({
    city,
    searchText: normalizeText(`${city.name} ${city.area}`),
  }));
}

/** Returns the cities that start with `text`: those in `region` first, then in index order. */
export function searchCities(
  index: readonly IndexedCity[],
  text: string,
  region: string,
): City[] {
  const prefix = normalizeText(text);
  if (prefix === '') {
    return [];
  }
  const cities = index
    .filter(({ searchText }) => searchText.startsWith(prefix))
    .map(({ city }) => city);
  return [
    ...cities.filter(city => city.countryCode === region),
    ...cities.filter(city => city.countryCode !== region),
  ].slice(0, MAX_RESULT_COUNT);
}
