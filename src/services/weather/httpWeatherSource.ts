import { summarizeWeather } from '../../domain/weather/weather';
import type { Clock } from '../clock/clock';
import { sendRequest, type ApiClient } from '../http/client';
import type { WeatherSource } from './weatherSource';

/** Downloads the worldwide table, the same for every viewer, and picks the station locally. */
export function createHttpWeatherSource(
  client: ApiClient,
  clock: Clock,
): WeatherSource {
  return {
    async getSummary(latitude, longitude) {
      const { items } = await sendRequest(signal =>
        client.GET('/api/v1/weather/observations', { signal }),
      );
      return summarizeWeather(items, { latitude, longitude }, clock.getNow());
    },
  };
}
