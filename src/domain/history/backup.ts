import * as v from 'valibot';

import { digestSettingsSchema } from '../../types/digest';
import {
  calendarDateSchema,
  libraryRecordSchema,
  profileRecordSchema,
  profileSchema,
  titleIdSchema,
} from '../../types/records';
import {
  convertFormatOneRecord,
  formatOneTitleSchema,
  formatOneValueSchemas,
  type FormatOneList,
} from '../library/formatOneRecords';
import { JOURNAL_SORTS, WATCHLIST_SORTS } from '../library/libraryItems';
import { OLDEST_VERSION } from '../library/recordVersion';
import { HistoryFileError } from './historyFileError';

const FORMAT_NAME = 'nightreel-backup';
const FORMAT_VERSION = 2;

/** A reply's `state` and `chips` are not restored: the server derives them from the messages. */
const messageSchema = v.object({
  id: v.string(),
  role: v.picklist(['user', 'assistant']),
  status: v.picklist(['done', 'failed']),
  createdAt: v.pipe(v.number(), v.safeInteger()),
  text: v.string(),
  cards: v.array(
    v.object({
      titleId: titleIdSchema,
      reason: v.string(),
      highlights: v.optional(v.array(v.string())),
    }),
  ),
  subjectTitleIds: v.array(titleIdSchema),
  followUpPrompts: v.array(v.string()),
  intent: v.optional(
    v.picklist(['recommend', 'similar', 'opinion', 'identify', 'fact', 'chat']),
  ),
  opinion: v.nullish(
    v.object({
      titleId: titleIdSchema,
      verdict: v.picklist(['must-see', 'worth-it', 'mixed', 'skip']),
      summary: v.string(),
      strength: v.string(),
      reservation: v.string(),
      audience: v.string(),
    }),
  ),
  listRequest: v.nullish(
    v.object({
      action: v.picklist(['pick', 'leaving', 'continue', 'save']),
      titleIds: v.array(titleIdSchema),
    }),
  ),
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

const digestPickSchema = v.object({
  titleId: titleIdSchema,
  reason: v.string(),
});

const digestSchema = v.object({
  date: calendarDateSchema,
  picks: v.array(digestPickSchema),
  isUnlisted: v.optional(v.boolean()),
  shownPick: v.optional(digestPickSchema),
  anniversary: digestSectionSchema,
  story: digestSectionSchema,
  requestKey: v.string(),
  delivery: v.nullable(
    v.object({ timestamp: v.number(), timeOfDay: v.string() }),
  ),
});

export const preferencesSchema = v.object({
  profile: profileRecordSchema,
  digest: digestSettingsSchema,
  watchlistSort: v.picklist(WATCHLIST_SORTS),
  journalSort: v.picklist(JOURNAL_SORTS),
});

const backupSchema = v.object({
  exportedOn: calendarDateSchema,
  preferences: preferencesSchema,
  records: v.array(libraryRecordSchema),
  conversations: v.array(conversationSchema),
  digests: v.array(digestSchema),
});

/** Format 1 has no versions, so its records count as imported and lose to any edit or deletion. */
function createFormatOneListSchema(list: FormatOneList) {
  return v.array(
    v.pipe(
      v.intersect([formatOneTitleSchema, formatOneValueSchemas[list]]),
      v.transform(({ titleId, name, year, ...fields }) =>
        convertFormatOneRecord(list, { titleId, name, year }, fields, {
          ...OLDEST_VERSION,
          updatedAt: fields.addedAt,
        }),
      ),
    ),
  );
}

const formatOneBackupSchema = v.pipe(
  v.object({
    ...v.omit(backupSchema, ['records']).entries,
    preferences: v.object({
      ...preferencesSchema.entries,
      profile: v.pipe(
        profileSchema,
        v.transform(profile => ({
          ...profile,
          updatedAt: profile.createdAt,
          deviceId: '',
        })),
      ),
    }),
    watched: createFormatOneListSchema('watched'),
    watchlist: createFormatOneListSchema('watchlist'),
    dismissed: createFormatOneListSchema('dismissed'),
  }),
  v.transform(({ watched, watchlist, dismissed, ...backup }) => ({
    ...backup,
    records: [...watched, ...watchlist, ...dismissed],
  })),
);

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ format: v.literal(FORMAT_NAME), formatVersion: v.number() }),
);

export type Backup = v.InferOutput<typeof backupSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** Device ids only break ties between versions, so they stay out of a file that may be shared. */
export function serializeBackup(
  content: Record<keyof Backup, unknown>,
): string {
  return JSON.stringify(
    {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      ...v.parse(backupSchema, content),
    },
    (key, value: unknown) => (key === 'deviceId' ? '' : value),
  );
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
  const backup = v.safeParse(
    envelope.output.formatVersion === 1 ? formatOneBackupSchema : backupSchema,
    envelope.output,
    {
      abortEarly: true,
    },
  );
  if (!backup.success) {
    throw new HistoryFileError('damaged-backup');
  }
  return backup.output;
}
