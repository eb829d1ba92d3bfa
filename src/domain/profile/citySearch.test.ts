import { indexCities, searchCities } from './citySearch';

const index = indexCities(
  [
    ['São Paulo', 'Brazil', 'BR'],
    ['Łódź', 'Poland', 'PL'],
    ['Perth', 'WA, Australia', 'AU'],
    ['St. Louis', 'MO, United States', 'US'],
    ['Perth', 'Scotland', 'GB'],
  ].map(([name, area, countryCode]) => ({
    name,
    area,
    countryCode,
    latitude: 0,
    longitude: 0,
  })),
);

test.each([
  ['sao p', 'Brazil'],
  ['LODZ', 'Poland'],
  ['st louis', 'MO, United States'],
  ['Perth, Scot', 'Scotland'],
])('finds the city for %j', (text, expectedArea) => {
  expect(searchCities(index, text, 'FR')).toMatchObject([
    { area: expectedArea },
  ]);
});

test('lists cities in the viewer’s region first', () => {
  expect(searchCities(index, 'perth', 'GB')).toMatchObject([
    { countryCode: 'GB' },
    { countryCode: 'AU' },
  ]);
});

test('finds nothing for blank text', () => {
  expect(searchCities(index, ' , ', 'GB')).toEqual([]);
});
