import { Asset } from 'expo-asset';

import cityTableModule from '../../assets/cities.tsv';
import type { ListedCity } from '../../types/city';

/** The table is an asset, so that it adds nothing to the bytecode or to start-up. */
export function getCityTableAsset(): Asset {
  return Asset.fromModule(cityTableModule);
}

/** Parses the output of `scripts/generateCities.ts`. */
export function parseCityTable(text: string): ListedCity[] {
  return text
    .trimEnd()
    .split('\n')
    .map(line => {
      const [
        name = '',
        area = '',
        countryCode = '',
        latitude,
        longitude,
        ...aliases
      ] = line.split('\t');
      return {
        name,
        area,
        countryCode,
        latitude: Number(latitude),
        longitude: Number(longitude),
        aliases,
      };
    });
}
