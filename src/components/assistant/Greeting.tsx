import type { LucideIcon } from 'lucide-react-native';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Cloudy from 'lucide-react-native/icons/cloudy';
import Haze from 'lucide-react-native/icons/haze';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../constants/theme';
import type { WeatherObservation } from '../../domain/weather/weather';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useProfile } from '../../hooks/useProfile';
import { useWeatherSummary } from '../../hooks/useWeatherSummary';
import { useSession } from '../../store/session/useSession';
import { useToday } from '../../store/session/useToday';
import { getWeekday } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const WEATHER_ICONS: Record<WeatherObservation['condition'], LucideIcon> = {
  clear: SunMoon,
  cloudy: Cloudy,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
  fog: CloudFog,
  haze: Haze,
};

/** A longer first name takes the smallest heading, so that it is not broken mid-word. */
const MAX_LARGE_NAME_LENGTH = 16;

function findWeatherIcon(summary: string | null): LucideIcon | undefined {
  return Object.entries(WEATHER_ICONS).find(([condition]) =>
    summary?.startsWith(condition),
  )?.[1];
}

function getSalutation(hour: number): string {
  if (hour >= 17 || hour < 5) {
    return 'Evening';
  }
  return hour < 12 ? 'Morning' : 'Afternoon';
}

export function Greeting() {
  const session = useSession();
  const { firstName } = useProfile();
  const weekday = getWeekday(useToday());
  const weather = useWeatherSummary();
  const weatherIcon = findWeatherIcon(weather);
  const isShortWindow = useIsShortWindow();
  const headingVariant = isShortWindow ? 'titleSmall' : 'title';
  const salutation = useStore(session.clockTicks, () =>
    getSalutation(session.services.clock.getNow().getHours()),
  );

  return (
    <View style={styles.greeting}>
      <View style={styles.contextLine}>
        {weatherIcon && (
          <Icon icon={weatherIcon} size={14} color="accentText" />
        )}
        <AppText variant="overline" color="accentText" style={styles.overline}>
          {joinMeta([weekday, weather])}
        </AppText>
      </View>
      <AppText
        variant={
          firstName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : headingVariant
        }
        role="heading"
        align="center"
      >
        {firstName ? `${salutation}, ${firstName}` : salutation}.{'\n'}
        What’s the mood?
      </AppText>
      {!isShortWindow && (
        <AppText color="textSecondary" align="center">
          Ask me anything about film.{'\n'}I’m honest, and I never spoil.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: spacing.sm },
  contextLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  overline: { flexShrink: 1 },
});
