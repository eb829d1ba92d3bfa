import * as v from 'valibot';

import {
  timestampSchema,
  titleIdSchema,
  viewingSchema,
  type LibraryChange,
  type LibraryRecord,
  type RecordVersion,
} from '../../types/records';
import { applyChange } from './records';
import { BLANK_VIEWING } from './viewings';

/** The values of version 1 of the sync file and the backup, by list. */
export const formatOneValueSchemas = {
  watched: v.pick(viewingSchema, ['addedAt', 'watchedOn', 'stars', 'note']),
  watchlist: v.object({ addedAt: timestampSchema, alertOn: v.boolean() }),
  dismissed: v.object({ addedAt: timestampSchema }),
};

export type FormatOneList = keyof typeof formatOneValueSchemas;

export const formatOneTitleSchema = v.object({
  titleId: titleIdSchema,
  name: v.optional(v.string()),
  year: v.optional(v.number()),
});

/** Gives the record that `CREATE_RECORD_TABLE` gives for the same row, so that devices agree. */
export function convertFormatOneRecord<List extends FormatOneList>(
  list: List,
  { titleId, name, year }: v.InferOutput<typeof formatOneTitleSchema>,
  fields: v.InferOutput<(typeof formatOneValueSchemas)[List]> | null,
  version: RecordVersion,
): LibraryRecord {
  const title = {
    id: titleId,
    name: name ?? '',
    year: year ?? null,
    kind: null,
    imdbId: null,
  };
  const change = {
    type: list === 'watched' ? 'viewing' : list,
    id: titleId,
    value: fields && {
      title,
      addedAt: 0,
      ...(list === 'watched' && BLANK_VIEWING),
      ...(fields as object),
    },
  } as LibraryChange;
  return applyChange(undefined, change, version);
}
