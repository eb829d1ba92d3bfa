import type { WeatherSource } from '../../src/services/weather/weatherSource';

export const FAKE_WEATHER_MODES = ['fixed', 'failure', 'no-response'] as const;

type FakeWeatherMode = (typeof FAKE_WEATHER_MODES)[number];

interface FakeWeatherSource extends WeatherSource {
  getMode(): FakeWeatherMode;
  setMode(mode: FakeWeatherMode): void;
}

export function createFakeWeatherSource(): FakeWeatherSource {
  let mode: FakeWeatherMode = 'fixed';
  return {
    async getSummary() {
      if (mode === 'failure') {
        throw new Error('The fake weather source has mode "failure"');
      }
      return mode === 'fixed' ? 'rain, 12°C' : new Promise<never>(() => {});
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
