import type { ListedCity } from '../../types/city';

export interface CityDirectory {
  /** Returns every city, the most populous first. */
  loadCities(): Promise<ListedCity[]>;
}
