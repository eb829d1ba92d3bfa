/**
 * Moves each title's one entry to a record with a title reference. A viewing
 * takes the title's id, so that devices that migrate separately agree. The
 * import log's unmatched names, which had no other home, become a list.
 */
export const CREATE_RECORD_TABLE = `
  CREATE TABLE records (
    key TEXT PRIMARY KEY, -- type/id
    document TEXT NOT NULL -- JSON
  );

  WITH converted AS (
    SELECT
      iif(list = 'watched', 'viewing', list) AS type,
      title_id, value, updated_at, device_id, document,
      json_object(
        'id', title_id,
        'name', coalesce(document ->> 'name', ''),
        'year', document ->> 'year',
        'kind', document ->> 'kind',
        'imdbId', document ->> 'imdbId'
      ) AS title
    FROM library_records LEFT JOIN titles ON titles.id = title_id
  )
  INSERT INTO records (key, document)
  SELECT type || '/' || title_id, json_patch(
    json_object(
      'type', type,
      'id', title_id,
      'value', json(CASE
        WHEN value IS NULL THEN 'null'
        WHEN type = 'viewing' THEN json_object(
          'title', json(title), 'addedAt', value -> 'addedAt',
          'watchedOn', value -> 'watchedOn', 'stars', value -> 'stars',
          'ratedOn', NULL, 'note', value -> 'note', 'platformId', NULL, 'source', NULL)
        WHEN type = 'watchlist' THEN json_object(
          'title', json(title), 'addedAt', value -> 'addedAt', 'alertOn', value -> 'alertOn')
        ELSE json_object('title', json(title), 'addedAt', value -> 'addedAt')
      END),
      'updatedAt', updated_at,
      'deviceId', device_id
    ),
    iif(value IS NOT NULL AND document IS NULL,
      '{"fieldVersions":{"title":{"updatedAt":0,"deviceId":"","isImported":true}}}', '{}')
  )
  FROM converted;

  INSERT INTO records (key, document)
  SELECT 'listItem/not-imported/' || query.key, json_object(
    'type', 'listItem',
    'id', 'not-imported/' || query.key,
    'value', json_object(
      'title', json_object(
        'id', NULL, 'name', query.value ->> 'name', 'year', query.value ->> 'year',
        'kind', NULL, 'imdbId', query.value ->> 'imdbId'),
      'addedAt', 0, 'listId', 'not-imported', 'position', query.id, 'note', NULL),
    'updatedAt', 0, 'deviceId', '', 'isImported', json('true')
  )
  FROM import_log, json_each(document, '$.baseline.unmatchedQueries') AS query;

  INSERT INTO records (key, document)
  SELECT 'list/not-imported',
    '{"type":"list","id":"not-imported","value":{"name":"Not imported","addedAt":0,"position":0,"note":null},"updatedAt":0,"deviceId":"","isImported":true}'
  WHERE EXISTS (SELECT 1 FROM records WHERE key LIKE 'listItem/%');

  DROP TABLE library_records;
  DELETE FROM import_log;
`;
