import { strToU8 } from 'fflate';

import { parseBackup, type Backup } from '../../src/domain/history/backup';
import {
  interpretRows,
  readHistoryFile,
  type FileAnswers,
} from '../../src/domain/history/historyFile';
import { exportBackup } from '../../src/store/history/exportLibrary';
import { applyImport, planImport } from '../../src/store/history/importWrites';
import { matchRows } from '../../src/store/history/matchRows';
import type { ViewerSession } from '../../src/store/session/viewerSession';
import type { Title } from '../../src/types/catalogue';
import { TEST_TODAY } from '../builders';

interface ImportOptions {
  name?: string;
  answers?: FileAnswers;
  /** A title id, or `null`, for the name of a group. */
  choices?: Record<string, string | null>;
}

/** Takes a file as far as the review. */
export async function reviewFile(
  session: ViewerSession,
  content: string | Uint8Array,
  { name = 'watched.csv', answers = {}, choices = {} }: ImportOptions = {},
) {
  const { catalogue } = session.services;
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  const file = readHistoryFile({ name, bytes });
  const result =
    file.kind === 'rows' && interpretRows(file, answers, TEST_TODAY);
  if (!result || result.kind !== 'history') {
    throw new Error('Expected the file to give a history');
  }
  const { history } = result;
  const groups = await matchRows(catalogue, 'GB', history.rows);
  const chosenTitles = new Map<string, Title | null>();
  for (const [groupName, titleId] of Object.entries(choices)) {
    const { key } = groups.find(({ query }) => query.name === groupName)!;
    chosenTitles.set(
      key,
      titleId === null ? null : await catalogue.getTitle(titleId, 'GB'),
    );
  }
  const review = { history, groups, choices: chosenTitles };
  return { review, plan: planImport(session, review) };
}

/** Resolves to the plan that was applied. */
export async function importFile(...parameters: Parameters<typeof reviewFile>) {
  const { review, plan } = await reviewFile(...parameters);
  await applyImport(parameters[0], review);
  return plan;
}

export async function createBackup(session: ViewerSession): Promise<Backup> {
  const shareDocument = jest.spyOn(session.services.documents, 'shareDocument');
  await exportBackup(session);
  return parseBackup(shareDocument.mock.lastCall![0].text);
}
