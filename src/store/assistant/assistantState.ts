import { createStore, type StoreApi } from 'zustand';

export interface AssistantState {
  /** The id of the message that awaits a reply, by conversation id. */
  sendingMessageIds: StoreApi<Record<string, string | undefined>>;
  /** Unsent text by conversation id, kept while the viewer is on another screen. */
  drafts: Map<string, string>;
}

export function createAssistantState(): AssistantState {
  return { sendingMessageIds: createStore(() => ({})), drafts: new Map() };
}
