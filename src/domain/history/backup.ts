import * as v from 'valibot';

import { digestSettingsSchema } from '../../types/digest';
import {
  dismissedTitleSchema,
  profileSchema,
  watchedEntrySchema,
  watchlistItemSchema,
  type Library,
  type LibraryChange,
} from '../../types/records';
import { isCalendarDate } from '../../utils/calendarDate';
import { JOURNAL_SORTS, WATCHLIST_SORTS } from '../libraryItems';
import { HistoryFileError } from './historyFileError';

const FORMAT_NAME = 'nightreel-backup';
const FORMAT_VERSION = 1;

/** The server refuses any request that holds an id of another form. */
const titleIdSchema = v.pipe(
  v.string(),
  v.regex(/^[A-Za-z0-9][\w.:-]{0,119}$/),
);
const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate));

/** `name` and `year` are for people and other apps. A restore reads `titleId`. */
const titleEntries = {
  titleId: titleIdSchema,
  name: v.optional(v.string()),
  year: v.optional(v.number()),
};

const messageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  status: v.picklist(['done', 'failed']),
  createdAt: v.pipe(v.number(), v.safeInteger()),
  text: v.string(),
  cards: v.array(v.object({ titleId: titleIdSchema, reason: v.string() })),
  subjectTitleIds: v.array(titleIdSchema),
  followUpPrompts: v.array(v.string()),
});

const conversationSchema = v.object({
  id: v.string(),
  originalRequest: v.string(),
  skippedTitleIds: v.array(titleIdSchema),
  messages: v.pipe(v.array(messageSchema), v.nonEmpty()),
});

const digestSectionSchema = v.nullable(
  v.object({
    titleId: titleIdSchema,
    label: v.string(),
    headline: v.string(),
    text: v.string(),
  }),
);

const digestSchema = v.object({
  date: calendarDateSchema,
  picks: v.array(v.object({ titleId: titleIdSchema, reason: v.string() })),
  anniversary: digestSectionSchema,
  story: digestSectionSchema,
  requestKey: v.string(),
  delivery: v.nullable(
    v.object({ timestamp: v.number(), timeOfDay: v.string() }),
  ),
});

export const preferencesSchema = v.object({
  profile: profileSchema,
  digest: digestSettingsSchema,
  watchlistSort: v.picklist(WATCHLIST_SORTS),
  journalSort: v.picklist(JOURNAL_SORTS),
});

const backupSchema = v.object({
  exportedOn: calendarDateSchema,
  preferences: preferencesSchema,
  watched: v.array(
    v.object({ ...titleEntries, ...watchedEntrySchema.entries }),
  ),
  watchlist: v.array(
    v.object({ ...titleEntries, ...watchlistItemSchema.entries }),
  ),
  dismissed: v.array(
    v.object({ ...titleEntries, ...dismissedTitleSchema.entries }),
  ),
  conversations: v.array(conversationSchema),
  digests: v.array(digestSchema),
});

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT_NAME), formatVersion: v.number() }),
);

export type Backup = v.InferOutput<typeof backupSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** The schema drops every field that it does not declare, such as the device id. */
export function serializeBackup(
  content: Record<keyof Backup, unknown>,
): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    ...v.parse(backupSchema, content),
  });
}

export function parseBackup(text: string): Backup {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) {
    throw new HistoryFileError(
      text.includes(FORMAT_NAME) ? 'damaged-backup' : 'unknown-format',
    );
  }
  if (envelope.output.formatVersion > FORMAT_VERSION) {
    throw new HistoryFileError('newer-backup');
  }
  const backup = v.safeParse(backupSchema, envelope.output, {
    abortEarly: true,
  });
  if (!backup.success) {
    throw new HistoryFileError('damaged-backup');
  }
  return backup.output;
}

/** Returns the backup's entries that `library` lacks. Present entries are the newer ones, and stay. */
export function listRestoredChanges(
  backup: Backup,
  library: Library,
): LibraryChange[] {
  const changes: LibraryChange[] = [
    ...backup.watched.map(({ titleId, addedAt, watchedOn, stars, note }) => ({
      list: 'watched' as const,
      titleId,
      value: { addedAt, watchedOn, stars, note },
    })),
    ...backup.watchlist
      .filter(({ titleId }) => !library.watched.has(titleId))
      .map(({ titleId, addedAt, alertOn }) => ({
        list: 'watchlist' as const,
        titleId,
        value: { addedAt, alertOn },
      })),
    ...backup.dismissed.map(({ titleId, addedAt }) => ({
      list: 'dismissed' as const,
      titleId,
      value: { addedAt },
    })),
  ];
  return changes.filter(({ list, titleId }) => !library[list].has(titleId));
}
