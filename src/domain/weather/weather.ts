import { HOUR_MS } from '../../constants/time';
import type { components } from '../../services/http/schema';

export type WeatherObservation = components['schemas']['WeatherObservation'];

interface Coordinates {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const MAX_STATION_DISTANCE_KM = 100;
const MAX_OBSERVATION_AGE_MS = 3 * HOUR_MS;
/** A coarse temperature points less to one station, and so to the city. */
const TEMPERATURE_STEP_C = 3;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance, by the haversine formula. */
function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(toRadians(from.latitude)) *
      Math.cos(toRadians(to.latitude)) *
      Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function isRecent({ observedAt }: WeatherObservation, now: Date): boolean {
  const ageMs = now.getTime() - Date.parse(observedAt);
  // The age is negative when the phone's clock is slow.
  return Math.abs(ageMs) < MAX_OBSERVATION_AGE_MS;
}

function findNearestObservation(
  observations: readonly WeatherObservation[],
  location: Coordinates,
  now: Date,
): WeatherObservation | null {
  let nearest = null;
  let nearestDistanceKm = MAX_STATION_DISTANCE_KM;
  for (const observation of observations) {
    const distanceKm = getDistanceKm(location, observation);
    if (distanceKm <= nearestDistanceKm && isRecent(observation, now)) {
      nearest = observation;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearest;
}

/** Returns a summary such as "rain, 12°C", or null without a recent station nearby. */
export function summarizeWeather(
  observations: readonly WeatherObservation[],
  location: Coordinates,
  now: Date,
): string | null {
  const observation = findNearestObservation(observations, location, now);
  if (!observation) {
    return null;
  }
  const stepCount = Math.round(observation.temperatureC / TEMPERATURE_STEP_C);
  return `${observation.condition}, ${stepCount * TEMPERATURE_STEP_C}°C`;
}
