import { sendRequest, type ApiClient } from '../http/client';
import type { AssistantService } from './assistantService';

export function createHttpAssistantService(
  client: ApiClient,
): AssistantService {
  return {
    getReply: body =>
      sendRequest(signal =>
        client.POST('/api/v1/assistant/replies', { body, signal }),
      ),
  };
}
