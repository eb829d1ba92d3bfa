import type { Title, ViewerAccess } from '../../types/catalogue';
import type { MessageContent, ReplyCard } from '../../types/conversation';
import type { Library } from '../../types/library';
import { formatShortDate } from '../../utils/calendarDate';
import {
  getImminentLeavingDate,
  LEAVING_SOON_DAYS,
} from '../catalogue/availabilityWindow';

/** Replaces the same fields of the server's reply to a `ListRequest`. */
export type ListAnswer = Pick<
  MessageContent,
  'text' | 'cards' | 'followUpPrompts'
>;

/** The server's limit for the cards of one message. */
const MAX_LISTED_CARD_COUNT = 8;

function buildTextAnswer(text: string): ListAnswer {
  return { text, cards: [], followUpPrompts: ['Surprise me'] };
}

function buildCardAnswer(text: string, cards: ReplyCard[]): ListAnswer {
  return {
    text:
      cards.length > MAX_LISTED_CARD_COUNT
        ? `${text} The rest are in your Library.`
        : text,
    cards: cards.slice(0, MAX_LISTED_CARD_COUNT),
    followUpPrompts: [],
  };
}

/** Explains why no title of the watchlist passed verification. */
export function describeEmptyWatchlist(
  watchlist: Library['watchlist'],
): ListAnswer {
  return buildTextAnswer(
    watchlist.size === 0
      ? 'Your watchlist is empty so far. Tap Watchlist on anything you fancy, and ask me again.'
      : 'Everything on your watchlist is off your platforms, already seen or skipped.',
  );
}

export function listLeavingTitles(
  titles: readonly Title[],
  access: ViewerAccess,
): ListAnswer {
  const cards = titles
    .flatMap(title => {
      const leavingOn = getImminentLeavingDate(title, access);
      return leavingOn ? [{ titleId: title.id, leavingOn }] : [];
    })
    .sort((first, second) => first.leavingOn.localeCompare(second.leavingOn))
    .map(({ titleId, leavingOn }) => {
      const date = formatShortDate(leavingOn, access.date);
      return {
        titleId,
        reason: `Your last chance is ${date}.`,
        highlights: [date],
      };
    });
  return cards.length > 0
    ? buildCardAnswer(
        'Here’s what’s leaving from your watchlist, soonest first.',
        cards,
      )
    : buildTextAnswer(
        `As far as I know, nothing on your watchlist leaves in the next ${LEAVING_SOON_DAYS} days.`,
      );
}

/** `progress` holds every series that was started, and `titles` those that are playable. */
export function listStartedSeries(
  titles: readonly Title[],
  progress: Library['progress'],
): ListAnswer {
  const cards = titles
    .flatMap(({ id }) => {
      const entry = progress.get(id);
      return entry ? [{ titleId: id, ...entry }] : [];
    })
    .sort(
      (first, second) =>
        (second.watchedOn ?? '').localeCompare(first.watchedOn ?? '') ||
        second.addedAt - first.addedAt,
    )
    .map(({ titleId, episode: { season, number } }) => {
      const position =
        number > 0
          ? `season ${season}, episode ${number}`
          : `the start of season ${season}`;
      return {
        titleId,
        reason: `You’d got to ${position}.`,
        highlights: [position],
      };
    });
  if (cards.length > 0) {
    return buildCardAnswer('Here’s where you left off, latest first.', cards);
  }
  return buildTextAnswer(
    progress.size === 0
      ? 'You have no series on the go. Mark an episode on a series’ page and I’ll keep your place.'
      : 'The series you’ve started are off your platforms or skipped just now.',
  );
}

export function describeSave(
  addedTitles: readonly Title[],
  savedTitles: readonly Title[],
): ListAnswer {
  const joinNames = (titles: readonly Title[]): string =>
    titles.map(title => title.name).join(' and ');
  const sentences = [
    addedTitles.length > 0 &&
      `I’ve added ${joinNames(addedTitles)} to your watchlist.`,
    savedTitles.length > 0 &&
      `You already had ${joinNames(savedTitles)} on your watchlist.`,
  ];
  return {
    text: sentences.filter(Boolean).join(' '),
    cards: [],
    followUpPrompts: [],
  };
}
