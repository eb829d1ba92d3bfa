import type { Services } from '../src/services/services';
import {
  createSessionManager,
  type SessionManager,
} from '../src/store/session/sessionManager';
import type { ViewerSession } from '../src/store/session/viewerSession';
import { createBundledCatalogueData } from './fakes/bundledCatalogueData';
import type { createFakeServices } from './fakes/createFakeServices';
import { createFakeAssistantService } from './fakes/fakeAssistantService';
import { createFakeCatalogueSource } from './fakes/fakeCatalogueSource';
import { createFakeRecommendationSource } from './fakes/fakeRecommendationSource';
import { createFakeWeatherSource } from './fakes/fakeWeatherSource';
import { seedViewer, type ViewerSeed } from './seedViewer';
import { createServiceSwitch, type ServiceSwitch } from './serviceSwitch';
import {
  installSimulatedNetwork,
  type SimulatedNetwork,
} from './simulatedNetwork';

type FakeServices = ReturnType<typeof createFakeServices>;

/** Both dev entries fake the services that need a store or cloud account. */
export type DevServices = Services &
  Pick<FakeServices, 'billing' | 'syncStores'>;

/** What the dev panel and the end-to-end tests can change in a running app. */
export interface DevControls<EntryServices extends DevServices = DevServices> {
  services: EntryServices;
  switches: {
    [
      Name in 'assistant' | 'catalogue' | 'recommendations' | 'weather'
    ]: ServiceSwitch<Services[Name], FakeServices[Name]>;
  };
  network: SimulatedNetwork;
  sessionManager: SessionManager;
  loadSession(): Promise<ViewerSession>;

  runSync(): Promise<void>;
  seedViewer(seed: ViewerSeed): Promise<void>;
}

export function createDevControls<EntryServices extends DevServices>(
  serverUrl: string,
  createServices: (serverUrl: string) => EntryServices,
): DevControls<EntryServices> {
  const network = installSimulatedNetwork(serverUrl);
  const entryServices = createServices(serverUrl);
  const catalogueData = createBundledCatalogueData();
  const switches = {
    catalogue: createServiceSwitch(
      entryServices.catalogue,
      createFakeCatalogueSource(catalogueData),
      'server',
    ),
    recommendations: createServiceSwitch(
      entryServices.recommendations,
      createFakeRecommendationSource(catalogueData),
      'server',
    ),
    assistant: createServiceSwitch(
      entryServices.assistant,
      createFakeAssistantService(entryServices.catalogue),
      'server',
    ),
    weather: createServiceSwitch(
      entryServices.weather,
      createFakeWeatherSource(),
      'fake',
    ),
  };
  const services = {
    ...entryServices,
    assistant: switches.assistant.service,
    catalogue: switches.catalogue.service,
    recommendations: switches.recommendations.service,
    weather: switches.weather.service,
  };
  const sessionManager = createSessionManager(services);
  const { loadSession } = sessionManager;
  return {
    services,
    switches,
    network,
    sessionManager,
    loadSession,
    runSync: async () => (await loadSession()).syncEngine.runSync(),
    seedViewer: async seed => seedViewer(await loadSession(), seed),
  };
}
