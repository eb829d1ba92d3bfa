import { readFileSync } from 'node:fs';
import path from 'node:path';

import {
  interpretRows,
  readHistoryFile,
  type FileAnswers,
  type FileQuestion,
  type RowFile,
} from '../src/domain/history/historyFile';
import { buildImportPlan } from '../src/domain/history/importPlan';
import { EMPTY_LIBRARY } from '../src/domain/library/library';
import { createHttpCatalogueSource } from '../src/services/catalogue/httpCatalogueSource';
import { createApiClient } from '../src/services/http/client';
import { matchRows } from '../src/store/history/matchRows';
import type { History } from '../src/types/history';
import { toCalendarDate } from '../src/utils/calendarDate';
import { runScript } from './support/processes';

const USAGE = 'Usage: npm run evaluate:import -- FILE SERVER_URL';
/** Selects the offers that confirm a Netflix row. */
const REGION = 'US';

function getFirstAnswer(question: FileQuestion): FileAnswers {
  switch (question.kind) {
    case 'list-question':
      return { target: 'watched' };
    case 'profile-question':
      return { profile: question.profiles[0] };
    case 'date-question':
      return { dateOrder: question.readings[0]!.order };
  }
}

function readWithFirstAnswers(
  file: RowFile,
  answers: FileAnswers = {},
): History {
  const result = interpretRows(file, answers, toCalendarDate(new Date()));
  return result.kind === 'history'
    ? result.history
    : readWithFirstAnswers(file, { ...answers, ...getFirstAnswer(result) });
}

/** Prints the totals of the review that the app would show for FILE, with an empty library. */
async function evaluateImport(): Promise<void> {
  const [filePath, serverUrl] = process.argv.slice(2);
  if (!filePath || !serverUrl) {
    throw new Error(USAGE);
  }
  const file = readHistoryFile({
    name: path.basename(filePath),
    // npm runs a script from the project's root, and INIT_CWD is the caller's directory.
    bytes: readFileSync(path.resolve(process.env.INIT_CWD ?? '', filePath)),
  });
  if (file.kind === 'backup') {
    throw new Error(`${filePath} is a backup, which has no rows to match.`);
  }
  const history = readWithFirstAnswers(file);
  const catalogue = createHttpCatalogueSource(createApiClient(serverUrl));
  const { rowCounts } = buildImportPlan({
    history,
    groups: await matchRows(catalogue, REGION, history.rows),
    choices: new Map(),
    library: EMPTY_LIBRARY,
    records: new Map(),
    timestamp: Date.now(),
  });
  console.log(
    JSON.stringify({
      rowCount: file.rows.length,
      matchedRowCount: rowCounts.matched,
      undecidedRowCount: rowCounts.undecided,
      unmatchedRowCount: rowCounts.unmatched,
      skippedRowCount: rowCounts.skipped,
    }),
  );
}

runScript(evaluateImport);
