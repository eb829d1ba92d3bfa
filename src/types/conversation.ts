import type { components } from '../services/http/schema';

/** For the fields that a stored or restored message may lack. */
type WithOptional<Value, Key extends keyof Value> = Omit<Value, Key> &
  Partial<Pick<Value, Key>>;

export type AssistantReply = components['schemas']['AssistantReply'];
export type AssistantRequest = components['schemas']['AssistantRequest'];
export type ConversationState =
  components['schemas']['ConversationState-Input'];
export type Criterion = components['schemas']['Criterion-Input'];
export type ListRequest = WithOptional<
  components['schemas']['ListRequest'],
  'contentTopics' | 'origins'
>;
export type Opinion = components['schemas']['Opinion'];
export type ReplyCard = WithOptional<
  AssistantReply['cards'][number],
  'highlights'
>;

export const MAX_MESSAGE_LENGTH = 5000;

/** What a message displays. The lists are empty in a viewer's message, and release 1.0 stored no optional field. */
export interface MessageContent {
  text: string;
  cards: ReplyCard[];
  /** The titles asked about, which get a link when they have no card. */
  subjectTitleIds: string[];
  followUpPrompts: string[];
  intent?: AssistantReply['intent'];
  /** Sent back with the next message. */
  state?: ConversationState;
  /** The criteria of `state` that the reply applied. */
  chips?: Criterion[];
  opinion?: Opinion | null;
  /** Set when the phone answered from the viewer's own lists. */
  listRequest?: ListRequest | null;
  /** In a viewer's message, the criterion whose chip was tapped. */
  removedCriterion?: Criterion;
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
  /** The first message that was not small talk, or else the first. It names the conversation. */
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
