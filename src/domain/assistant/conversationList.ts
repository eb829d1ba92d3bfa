import { DAYS_PER_WEEK } from '../../constants/time';
import type {
  Conversation,
  ConversationSummary,
} from '../../types/conversation';
import {
  countDaysBetween,
  formatShortDate,
  getWeekday,
  toCalendarDate,
} from '../../utils/calendarDate';
import { capitalizeText } from '../../utils/text';

export type ConversationListItem =
  | { type: 'heading'; key: string }
  | {
      type: 'conversation';
      key: string;
      summary: ConversationSummary;
      dateLabel: string;
    };

function formatActivityDate(date: string, today: string): string {
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 1) {
    return ageDays === 1 ? 'Yesterday' : 'Today';
  }
  return ageDays < DAYS_PER_WEEK
    ? capitalizeText(getWeekday(date))
    : formatShortDate(date, today);
}

/** Puts `summaries`, newest first, under a heading for the last seven days and one for the rest. */
export function buildConversationList(
  summaries: readonly ConversationSummary[],
  today: string,
): ConversationListItem[] {
  const items: ConversationListItem[] = [];
  let currentHeading;
  for (const summary of summaries) {
    const date = toCalendarDate(new Date(summary.updatedAt));
    const heading =
      countDaysBetween(date, today) < DAYS_PER_WEEK ? 'This week' : 'Earlier';
    if (heading !== currentHeading) {
      currentHeading = heading;
      items.push({ type: 'heading', key: heading });
    }
    const dateLabel = formatActivityDate(date, today);
    items.push({ type: 'conversation', key: summary.id, summary, dateLabel });
  }
  return items;
}

export function getReferencedTitleIds(conversation: Conversation): string[] {
  const titleIds = conversation.messages.flatMap(message => [
    ...message.cards.map(card => card.titleId),
    ...message.subjectTitleIds,
  ]);
  return [...new Set(titleIds)];
}
