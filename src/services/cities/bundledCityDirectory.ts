import { File } from 'expo-file-system';

import type { CityDirectory } from './cityDirectory';
import { getCityTableAsset, parseCityTable } from './cityTable';

export const bundledCityDirectory: CityDirectory = {
  async loadCities() {
    // In a release build this copies the asset out of the app package.
    const asset = await getCityTableAsset().downloadAsync();
    return parseCityTable(await new File(asset.localUri ?? asset.uri).text());
  },
};
