import { createFakeServices } from '../dev/fakes/createFakeServices';
import type { Services } from '../src/services/services';
import { updateProfile } from '../src/store/profile/viewer';
import {
  createSessionManager,
  type SessionManager,
} from '../src/store/session/sessionManager';
import type { ViewerSession } from '../src/store/session/viewerSession';
import type { Title } from '../src/types/catalogue';
import type { LibraryChange, Profile } from '../src/types/records';
import { buildPlatform, TEST_CITY, TEST_NOW } from './builders';
import { createMemorySettingsStorage } from './memorySettingsStorage';
import { createSqlJsDriver } from './sqlJsDriver';
import { testNativeViews } from './testNativeViews';

export interface TestSessionOptions {
  /** The contents of the fake catalogue. */
  titles?: Title[];
  /** Overrides of Maya's profile (Netflix, GB), or `null` for a fresh install. */
  profile?: Partial<Profile> | null;
  library?: LibraryChange[];
}

const sessionManagers = new WeakMap<Services, SessionManager>();

/** Each `services` object stands for one process, so a copy of it simulates a restart. */
export function getSessionManager(services: Services): SessionManager {
  const manager =
    sessionManagers.get(services) ?? createSessionManager(services);
  sessionManagers.set(services, manager);
  return manager;
}

/** Resolves to the current session of `services`, which an erase replaces. */
export function loadViewerSession(services: Services): Promise<ViewerSession> {
  return getSessionManager(services).loadSession();
}

export async function createTestSession({
  titles = [],
  profile = {},
  library = [],
}: TestSessionOptions = {}) {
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

  const session = await loadViewerSession(services);
  if (profile) {
    await updateProfile(session, () => ({
      firstName: 'Maya',
      region: 'GB',
      platformIds: ['netflix'],
      ...profile,
    }));
  }
  await session.library.applyChanges(library);
  return { session, services, driver };
}
