import { indexCities, searchCities } from '../../domain/profile/citySearch';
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
    aliases: expect.arrayContaining(['mancunium']),
  });
});

test.each([
  ['München', 'Munich', 'DE'],
  ['Roma', 'Rome', 'IT'],
  ['Bangalore', 'Bengaluru', 'IN'],
  ['London, UK', 'London', 'GB'],
  ['new york, ny', 'New York City', 'US'],
  ['Wien', 'Vienna', 'AT'],
  ['bombay india', 'Mumbai', 'IN'],
  ['Paris, TX', 'Paris', 'US'],
])('lists the right city first for "%s"', async (text, name, countryCode) => {
  const index = indexCities(await bundledCityDirectory.loadCities());

  expect(searchCities(index, text, 'CA')[0]).toMatchObject({
    name,
    countryCode,
  });
});
