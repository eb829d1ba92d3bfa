import type { components } from '../services/http/schema';

export type AssistantReply = components['schemas']['AssistantReply'];
export type AssistantRequest = components['schemas']['AssistantRequest'];
export type ReplyCard = AssistantReply['cards'][number];

export const MAX_MESSAGE_LENGTH = 5000;

/** What a message displays. The lists are empty in a viewer's message. */
export interface MessageContent {
  text: string;
  cards: ReplyCard[];
  /** The titles asked about, which get a link when they have no card. */
  subjectTitleIds: string[];
  followUpPrompts: string[];
}

export interface Message extends MessageContent {
  id: string;
  role: 'user' | 'assistant';
  /**
   * A viewer's message is stored as `failed` until its reply is stored, and is
   * `sending` only in memory. Closing the app mid-send therefore leaves it failed.
   */
  status: 'sending' | 'done' | 'failed';
  /** Epoch milliseconds. */
  createdAt: number;
}

export interface Conversation {
  id: string;
  originalRequest: string;
  skippedTitleIds: string[];
  /** Oldest first. */
  messages: Message[];
}

export interface ConversationSummary {
  id: string;
  originalRequest: string;
  /** The time of the latest message, in epoch milliseconds. */
  updatedAt: number;
  /** The titles on cards or links that the viewer did not skip, in order. */
  titleIds: string[];
}
