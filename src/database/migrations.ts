import { CREATE_LIBRARY_TABLES } from './schema/001-library';
import { CREATE_CONVERSATION_TABLES } from './schema/002-conversations';
import { CREATE_DIGEST_TABLES } from './schema/003-digests';
import { CREATE_IMPORT_LOG_TABLE } from './schema/004-importLog';
import { CREATE_RECORD_TABLE } from './schema/005-records';
import { ADD_ALERT_SEASON_COUNT } from './schema/006-seasonAlerts';

/**
 * `PRAGMA user_version` holds the number of scripts applied.
 * Append new scripts; never edit or reorder a released one.
 */
export const MIGRATIONS: readonly string[] = [
  CREATE_LIBRARY_TABLES,
  CREATE_CONVERSATION_TABLES,
  CREATE_DIGEST_TABLES,
  CREATE_IMPORT_LOG_TABLE,
  CREATE_RECORD_TABLE,
  ADD_ALERT_SEASON_COUNT,
];
