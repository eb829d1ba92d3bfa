import { createFakeAssistantService } from './fakeAssistantService';
import { createFakeBackgroundRefresh } from './fakeBackgroundRefresh';
import { createFakeBilling } from './fakeBilling';
import { createEmptyCatalogueData } from './fakeCatalogueData';
import { createFakeCatalogueSource } from './fakeCatalogueSource';
import { createFakeCatalogueUpdates } from './fakeCatalogueUpdates';
import { createFakeClock } from './fakeClock';
import { createFakeDocumentService } from './fakeDocumentService';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeImageCache } from './fakeImageCache';
import { createFakeLogger } from './fakeLogger';
import { createFakeNotifier } from './fakeNotifier';
import { FAKE_OPERATOR } from './fakeOperator';
import { createFakeRecommendationSource } from './fakeRecommendationSource';
import { createFakeSecureStorage } from './fakeSecureStorage';
import { createFakeSyncStoreFactory } from './fakeSyncStoreFactory';
import { createFakeWeatherSource } from './fakeWeatherSource';

/** Returns every fake, with its controls. The entry adds storage and native views. */
export function createFakeServices() {
  const clock = createFakeClock();
  const catalogueData = createEmptyCatalogueData();
  const catalogue = createFakeCatalogueSource(catalogueData);
  return {
    catalogueData,
    clock,
    operator: FAKE_OPERATOR,
    assistant: createFakeAssistantService(catalogue),
    backgroundRefresh: createFakeBackgroundRefresh(),
    billing: createFakeBilling(clock),
    catalogue,
    catalogueUpdates: createFakeCatalogueUpdates(),
    documents: createFakeDocumentService(),
    haptics: createFakeHaptics(),
    imageCache: createFakeImageCache(),
    logger: createFakeLogger(),
    notifier: createFakeNotifier(clock),
    recommendations: createFakeRecommendationSource(catalogueData),
    secureStorage: createFakeSecureStorage(),
    syncStores: createFakeSyncStoreFactory(),
    weather: createFakeWeatherSource(),
  };
}
