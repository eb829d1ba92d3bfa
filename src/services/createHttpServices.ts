import { createHttpAssistantService } from './assistant/httpAssistantService';
import { createHttpCatalogueSource } from './catalogue/httpCatalogueSource';
import { createSocketCatalogueUpdates } from './catalogueUpdates/socketCatalogueUpdates';
import type { Clock } from './clock/clock';
import { createApiClient } from './http/client';
import { createHttpRecommendationSource } from './recommendations/httpRecommendationSource';
import type { Services } from './services';
import { createHttpWeatherSource } from './weather/httpWeatherSource';

type HttpServices = Pick<
  Services,
  | 'serverUrl'
  | 'assistant'
  | 'catalogue'
  | 'catalogueUpdates'
  | 'recommendations'
  | 'weather'
>;

/** Returns the services that the server at `serverUrl` provides. */
export function createHttpServices(
  serverUrl: string,
  clock: Clock,
): HttpServices {
  const client = createApiClient(serverUrl);
  return {
    serverUrl,
    assistant: createHttpAssistantService(client),
    catalogue: createHttpCatalogueSource(client),
    catalogueUpdates: createSocketCatalogueUpdates(serverUrl),
    recommendations: createHttpRecommendationSource(client),
    weather: createHttpWeatherSource(client, clock),
  };
}
