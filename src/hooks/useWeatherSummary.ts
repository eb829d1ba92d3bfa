import { useQuery } from '@tanstack/react-query';

import { getWeatherQuery } from '../runtime/ask/weather';
import { citySetting } from '../store/viewerSettings';
import { useEntitlement } from './useEntitlement';
import { useServices } from './useServices';
import { useSetting } from './useSetting';

/** Keeps a subscriber's summary current. Null without a city, and after any failure. */
export function useWeatherSummary(): string | null {
  const { weather } = useServices();
  const city = useSetting(citySetting);
  const { isPremium } = useEntitlement();
  const query = useQuery({
    ...getWeatherQuery(weather, city),
    enabled: isPremium && city !== null,
  });
  return query.isSuccess ? query.data : null;
}
