import * as v from 'valibot';

/** The screen that a press opens. The system stores it, so it is validated on read. */
export const notificationTargetSchema = v.variant('screen', [
  v.object({ screen: v.literal('Digest'), date: v.string() }),
  v.object({ screen: v.literal('TitleDetail'), titleId: v.string() }),
  v.object({ screen: v.literal('Library') }),
]);

export type NotificationTarget = v.InferOutput<typeof notificationTargetSchema>;

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  channel: 'digest' | 'alerts';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface ScheduledNotification extends LocalNotification {
  /** Epoch milliseconds. A past value is delivered at once. */
  timestamp: number;
}
