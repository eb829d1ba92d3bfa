import type {
  AssistantReply,
  AssistantRequest,
} from '../../types/conversation';

export interface AssistantService {
  /** Answers the last of `request.messages`. Rejects on a timeout or refusal. */
  getReply(request: AssistantRequest): Promise<AssistantReply>;
}
