import type { OperatorDetails } from '../config/releaseSettings';
import type { AssistantService } from './assistant/assistantService';
import type { BackgroundRefresh } from './backgroundRefresh/backgroundRefresh';
import type { Billing } from './billing/billing';
import type { CatalogueSource } from './catalogue/catalogueSource';
import type { CatalogueUpdates } from './catalogueUpdates/catalogueUpdates';
import type { CityDirectory } from './cities/cityDirectory';
import type { Clock } from './clock/clock';
import type { DatabaseDriver } from './database/databaseDriver';
import type { DocumentService } from './documents/documentService';
import type { Haptics } from './haptics/haptics';
import type { ImageCache } from './imageCache/imageCache';
import type { Logger } from './logger/logger';
import type { NativeViews } from './nativeViews/nativeViews';
import type { Notifier } from './notifier/notifier';
import type { RecommendationSource } from './recommendations/recommendationSource';
import type { SecureStorage } from './secureStorage/secureStorage';
import type { SettingsStorage } from './settingsStorage/settingsStorage';
import type { SyncStoreFactory } from './sync/syncStore';
import type { WeatherSource } from './weather/weatherSource';

/** Every dependency outside the app's own code. The entry point builds it. */
export interface Services {
  /** The base of relative image URLs. */
  serverUrl: string;
  /** The ISO 3166-1 code of the device's region. */
  deviceRegion: string;
  operator: OperatorDetails;
  assistant: AssistantService;
  backgroundRefresh: BackgroundRefresh;
  billing: Billing;
  catalogue: CatalogueSource;
  catalogueUpdates: CatalogueUpdates;
  cities: CityDirectory;
  clock: Clock;
  documents: DocumentService;
  haptics: Haptics;
  imageCache: ImageCache;
  logger: Logger;
  nativeViews: NativeViews;
  notifier: Notifier;
  openDatabaseDriver: () => Promise<DatabaseDriver>;
  recommendations: RecommendationSource;
  secureStorage: SecureStorage;
  settingsStorage: SettingsStorage;
  syncStores: SyncStoreFactory;
  weather: WeatherSource;
}
