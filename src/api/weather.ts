import {
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { HOUR_MS, MINUTE_MS } from '../constants/time';
import type { WeatherSource } from '../services/weather/weatherSource';
import { citySetting } from '../store/profile/profileSettings';
import { useServices } from '../store/session/useServices';
import type { ViewerSession } from '../store/session/viewerSession';
import type { City } from '../types/city';

export const WEATHER_KEY = ['weather'];

const MAX_SUMMARY_AGE_MS = HOUR_MS;

/** Never persisted, because its key holds the city's coordinates. */
export function getWeatherQuery(weather: WeatherSource, city: City | null) {
  return queryOptions({
    queryKey: [...WEATHER_KEY, city?.latitude, city?.longitude],
    queryFn: city
      ? () => weather.getSummary(city.latitude, city.longitude)
      : skipToken,
    staleTime: 20 * MINUTE_MS,
  });
}

/** Returns the cached summary without a request, so weather never delays a message. */
export function getCachedWeatherSummary({
  queryClient,
  services,
  settings,
}: ViewerSession): string | null {
  const { queryKey } = getWeatherQuery(
    services.weather,
    settings.getValue(citySetting),
  );
  const state = queryClient.getQueryState(queryKey);
  const isCurrent =
    state?.status === 'success' &&
    Date.now() - state.dataUpdatedAt < MAX_SUMMARY_AGE_MS;
  return isCurrent ? (state.data ?? null) : null;
}

export function useWeather(
  city: City | null,
  isEnabled: boolean,
): UseQueryResult<string | null> {
  return useQuery({
    ...getWeatherQuery(useServices().weather, city),
    enabled: isEnabled,
  });
}
