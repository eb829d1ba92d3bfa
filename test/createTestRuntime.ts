import { createFakeServices } from '../dev/fakes/createFakeServices';
import { loadAppRuntime } from '../src/runtime/appRuntime';
import { updateProfile } from '../src/runtime/viewer';
import type { Title } from '../src/types/catalogue';
import type { LibraryChange, Profile } from '../src/types/records';
import { buildPlatform, TEST_CITY, TEST_NOW } from './builders';
import { createMemorySettingsStorage } from './memorySettingsStorage';
import { createSqlJsDriver } from './sqlJsDriver';
import { testNativeViews } from './testNativeViews';

export interface TestRuntimeOptions {
  /** The contents of the fake catalogue. */
  titles?: Title[];
  /** Overrides of Maya's profile (Netflix, GB), or `null` for a fresh install. */
  profile?: Partial<Profile> | null;
  library?: LibraryChange[];
}

/** To simulate a restart, pass a copy of the returned `services` to `loadAppRuntime`. */
export async function createTestRuntime({
  titles = [],
  profile = {},
  library = [],
}: TestRuntimeOptions = {}) {
  const driver = await createSqlJsDriver();
  const services = {
    ...createFakeServices(),
    serverUrl: 'https://nightreel.example',
    deviceRegion: 'GB',
    cities: { loadCities: async () => [TEST_CITY] },
    nativeViews: testNativeViews,
    openDatabaseDriver: async () => driver,
    settingsStorage: createMemorySettingsStorage(),
  };
  services.clock.setNow(TEST_NOW);
  Object.assign(services.catalogueData, {
    titles,
    regions: [
      { code: 'GB', name: 'United Kingdom' },
      { code: 'US', name: 'United States' },
    ],
    platforms: {
      items: [
        buildPlatform({ name: 'Netflix', deepLinkScheme: 'nflx' }),
        buildPlatform({ name: 'Prime Video', deepLinkScheme: 'aiv' }),
        buildPlatform({ name: 'BBC iPlayer', regions: ['GB'] }),
        buildPlatform({ name: 'Hulu', regions: ['US'] }),
      ],
      bundle: {
        id: 'sky',
        name: 'Sky',
        region: 'GB',
        platformIds: ['netflix'],
      },
    },
  });

  const runtime = await loadAppRuntime(services);
  if (profile) {
    await updateProfile(runtime, () => ({
      firstName: 'Maya',
      region: 'GB',
      platformIds: ['netflix'],
      ...profile,
    }));
  }
  await runtime.library.applyChanges(library);
  return { runtime, services, driver };
}
