import Papa from 'papaparse';

import { buildTitle, buildWatchedEntry } from '../../../test/builders';
import {
  createTestSession,
  loadViewerSession,
} from '../../../test/createTestSession';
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
      {
        list: 'watched',
        titleId: 'alien',
        value: {
          addedAt: 5,
          watchedOn: '2020-07-20',
          stars: 4,
          note: '=🎬\n"',
        },
      },
      {
        list: 'watchlist',
        titleId: 'alien',
        value: { addedAt: 6, alertOn: true },
      },
      { list: 'dismissed', titleId: 'cats', value: { addedAt: 7 } },
    ],
  });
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
    library: session.library.state.getState(),
    digestSettings: session.settings.getValue(digestSetting),
    conversation: await selectConversation(session.database, 'chat'),
    digests: await selectDigests(session.database),
  };
}

async function exportCsvRow(name: string, note: string) {
  const { session, services } = await createTestSession({
    titles: [buildTitle({ id: 'film', name })],
    library: [
      { list: 'watched', titleId: 'film', value: buildWatchedEntry({ note }) },
    ],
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

  test('keeps an entry that is already on the phone', async () => {
    const { text } = await createViewer();
    const value = buildWatchedEntry({ stars: 1 });
    const { session } = await createTestSession({
      library: [{ list: 'watched', titleId: 'alien', value }],
    });

    await restoreBackup(session, parseBackup(text), {
      includesPreferences: false,
    });

    expect(session.library.state.getState().watched.get('alien')).toEqual(
      value,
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
