import Papa from 'papaparse';

import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
import { buildZip, LETTERBOXD_FILES } from '../../../test/history/historyFiles';
import { importFile } from '../../../test/history/importFile';
import {
  buildDismissedChange,
  buildProgressChange,
  buildWatchedChange,
  buildWatchlistChange,
} from '../../../test/libraryChanges';
import {
  appendMessage,
  insertConversation,
  selectConversation,
} from '../../database/conversations';
import { selectDigests, upsertDigests } from '../../database/digests';
import { parseBackup } from '../../domain/history/backup';
import { digestSetting } from '../digest/digestSettings';
import { citySetting } from '../profile/profileSettings';
import { getProfile, updateProfile } from '../profile/viewer';
import { eraseAllData } from '../session/sessionManager';
import type { ViewerSession } from '../session/viewerSession';
import { exportBackup, exportCsv } from './exportLibrary';
import { undoLastImport } from './importWrites';
import { restoreBackup } from './restoreBackup';

async function createViewer() {
  const testSession = await createTestSession({
    profile: { firstName: 'Zoë', bundleRoute: true },
    library: [
      buildWatchedChange(
        { id: 'alien' },
        {
          watchedOn: '2020-07-20',
          stars: 4.5,
          note: '=🎬\n"',
          platformId: 'netflix',
        },
      ),
      buildWatchedChange({ id: 'alien' }, { id: 'rewatch' }),
      buildWatchlistChange({ id: 'alien' }, 6, true),
      buildProgressChange({ id: 'dark' }),
      buildDismissedChange({ id: 'cats' }),
    ],
  });
  await importFile(testSession.session, buildZip(LETTERBOXD_FILES));
  const { database, settings, services } = testSession.session;
  const [city] = await services.cities.loadCities();
  await settings.setValue(citySetting, city!);
  await settings.setValue(digestSetting, {
    hour: 20,
    minute: 30,
    frequency: 'daily',
  });
  await insertConversation(database, {
    id: 'chat',
    originalRequest: 'a comedy',
    skippedTitleIds: ['cats'],
    messages: [
      {
        id: 'reply',
        role: 'assistant',
        status: 'done',
        createdAt: 8,
        text: 'Try this.',
        cards: [{ titleId: 'jaws', reason: 'A shark.' }],
        subjectTitleIds: [],
        followUpPrompts: ['More'],
      },
    ],
  });
  await upsertDigests(
    database,
    [{ date: '2026-11-01', picks: [], anniversary: null, story: null }],
    'key',
  );
  await exportBackup(testSession.session);
  const { text } = testSession.services.documents.sharedDocuments[0]!;
  return { ...testSession, text };
}

async function readViewerData(session: ViewerSession) {
  const { firstName, region, platformIds, bundleRoute, createdAt } =
    getProfile(session);
  return {
    profile: { firstName, region, platformIds, bundleRoute, createdAt },
    library: JSON.stringify(session.library.state.getState(), (key, value) => {
      if (value instanceof Map) {
        return [...value];
      }
      return key === 'deviceId' ? undefined : value;
    }),
    digestSettings: session.settings.getValue(digestSetting),
    conversation: await selectConversation(session.database, 'chat'),
    digests: await selectDigests(session.database),
  };
}

async function exportCsvRow(name: string, note: string) {
  const { session, services } = await createTestSession({
    library: [buildWatchedChange({ id: 'film', name }, { note })],
  });
  await exportCsv(session);
  const { text } = services.documents.sharedDocuments[0]!;
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0]!;
}

describe('a backup', () => {
  test('gives back the same data after an erase, even offline', async () => {
    const { session, services, text } = await createViewer();
    const expected = await readViewerData(session);
    await eraseAllData(session);
    services.catalogueData.isReachable = false;
    const nextSession = await loadViewerSession(services);

    await restoreBackup(nextSession, parseBackup(text), {
      includesPreferences: true,
    });

    expect(await readViewerData(nextSession)).toEqual(expected);
  });

  test('holds neither the city nor the device id', async () => {
    const { session, text } = await createViewer();

    expect(text).not.toMatch(/Manchester|53\.48/);
    expect(text).not.toContain(session.deviceId);
  });

  test('keeps an edit that was made since', async () => {
    const { session, text } = await createViewer();
    await session.library.applyChanges([
      buildWatchedChange({ id: 'alien' }, { note: 'Newer' }),
    ]);

    await restoreBackup(session, parseBackup(text), {
      includesPreferences: false,
    });

    expect(session.library.state.getState().watched.get('alien')?.note).toBe(
      'Newer',
    );
  });

  test('can be undone, with its chats and settings', async () => {
    const { text } = await createViewer();
    const { session } = await createTestSession();
    const expected = await readViewerData(session);
    await restoreBackup(session, parseBackup(text), {
      includesPreferences: true,
    });

    await undoLastImport(session);

    expect(await readViewerData(session)).toEqual(expected);
  });

  test('keeps a chat and settings that changed before the undo', async () => {
    const { text } = await createViewer();
    const { session } = await createTestSession();
    await restoreBackup(session, parseBackup(text), {
      includesPreferences: true,
    });
    const { messages } = (await selectConversation(session.database, 'chat'))!;
    await appendMessage(session.database, 'chat', {
      ...messages[0]!,
      id: 'later',
    });
    await updateProfile(session, () => ({ firstName: 'Zed' }));

    await undoLastImport(session);

    expect(await readViewerData(session)).toMatchObject({
      profile: { firstName: 'Zed' },
      conversation: { id: 'chat' },
    });
  });
});

describe('the CSV', () => {
  test('keeps ordinary text as it is', async () => {
    const note = 'Quiet, "strange";\n- and long';

    expect(await exportCsvRow('Amélie', note)).toMatchObject({
      List: 'Watched',
      Name: 'Amélie',
      Note: note,
    });
  });

  test.each(['=1+1', '+1', '-2', '@SUM(A1)', ' =A1\nmore', '9-1-1', '007'])(
    'marks %j as text',
    async text => {
      expect(await exportCsvRow(text, text)).toMatchObject({
        Name: `'${text}`,
        Note: `'${text}`,
      });
    },
  );

  test('marks a formula that follows a semicolon as text', async () => {
    expect((await exportCsvRow('Alien', 'Good;=A1')).Note).toBe("Good;'=A1");
  });
});
