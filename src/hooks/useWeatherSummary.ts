import { useWeather } from '../api/weather';
import { useEntitlement } from '../store/billing/useEntitlement';
import { citySetting } from '../store/profile/profileSettings';
import { useSetting } from '../store/session/useSetting';

/** Keeps a subscriber's summary current. Null without a city, and after any failure. */
export function useWeatherSummary(): string | null {
  const city = useSetting(citySetting);
  const { isPremium } = useEntitlement();
  const query = useWeather(city, isPremium && city !== null);
  return query.isSuccess ? query.data : null;
}
