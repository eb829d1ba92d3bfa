import { bundledCityDirectory } from './bundledCityDirectory';

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      downloadAsync: async () => ({
        localUri: require.resolve('../../assets/cities.tsv'),
      }),
    }),
  },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(uri => ({
    text: () => require('node:fs/promises').readFile(uri, 'utf8'),
  })),
}));

test('reads a city from the bundled table', async () => {
  const cities = await bundledCityDirectory.loadCities();

  expect(cities.find(({ name }) => name === 'Manchester')).toEqual({
    name: 'Manchester',
    area: 'England',
    countryCode: 'GB',
    latitude: 53.48,
    longitude: -2.24,
  });
});
