import fc from 'fast-check';

import { summarizeWeather } from './weather';

const NOW = new Date('2026-03-20T18:00:00Z');
const MANCHESTER = { latitude: 53.48, longitude: -2.24 };

function buildObservation(fields = {}) {
  return {
    latitude: 53.35,
    longitude: -2.28,
    observedAt: '2026-03-20T17:50:00Z',
    temperatureC: 12,
    condition: 'rain',
    ...fields,
  };
}

function summarizeOne(fields, location = MANCHESTER) {
  return summarizeWeather([buildObservation(fields)], location, NOW);
}

const liverpool = buildObservation({ longitude: -2.85, condition: 'fog' });

test('uses the nearest station', () => {
  const observations = [liverpool, buildObservation(), liverpool];
  expect(summarizeWeather(observations, MANCHESTER, NOW)).toBe('rain, 12°C');
});

test('passes over a nearer station whose report is three hours old', () => {
  const stale = buildObservation({ observedAt: '2026-03-20T15:00:00Z' });
  expect(summarizeWeather([stale, liverpool], MANCHESTER, NOW)).toBe(
    'fog, 12°C',
  );
});

test.each([
  [99, 54.37, 'rain, 12°C'],
  [101, 54.39, null],
])('decides on a station %i km away', (_distanceKm, latitude, expected) => {
  expect(summarizeOne({ latitude, longitude: -2.24 })).toBe(expected);
});

test('finds a station across the antimeridian', () => {
  const location = { latitude: -16.8, longitude: 179.9 };
  expect(summarizeOne({ latitude: -16.7, longitude: -179.9 }, location)).toBe(
    'rain, 12°C',
  );
});

test('gives no summary for an empty table', () => {
  expect(summarizeWeather([], MANCHESTER, NOW)).toBeNull();
});

test('writes no minus sign before zero', () => {
  expect(summarizeOne({ temperatureC: -1 })).toBe('rain, 0°C');
});

test('rounds any temperature to the nearest multiple of three', () => {
  fc.assert(
    fc.property(fc.integer({ min: -70, max: 55 }), temperatureC => {
      const [, digits] = /^rain, (-?\d+)°C$/.exec(
        summarizeOne({ temperatureC }),
      );
      const rounded = Number(digits);
      return rounded % 3 === 0 && Math.abs(rounded - temperatureC) <= 1;
    }),
    { seed: 1 },
  );
});
