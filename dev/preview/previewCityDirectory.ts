import type { CityDirectory } from '../../src/services/cities/cityDirectory';
import {
  getCityTableAsset,
  parseCityTable,
} from '../../src/services/cities/cityTable';

export const previewCityDirectory: CityDirectory = {
  async loadCities() {
    const response = await fetch(getCityTableAsset().uri);
    return parseCityTable(await response.text());
  },
};
