import Papa from 'papaparse';

import { buildTitle, buildWatchedEntry } from '../../../test/builders';
import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  appendMessage,
  insertConversation,
  selectConversation,
} from '../../database/conversations';
import { selectDigests, upsertDigests } from '../../database/digests';
import { parseBackup } from '../../domain/history/backup';
import { digestSetting } from '../../store/notificationSettings';
import { citySetting } from '../../store/viewerSettings';
import type { AppRuntime } from '../appRuntime';
import { eraseLocalData } from '../eraseLocalData';
import { getProfile, updateProfile } from '../viewer';
import { exportBackup, exportCsv } from './exportLibrary';
import { undoLastImport } from './importWrites';
import { restoreBackup } from './restoreBackup';

async function createViewer() {
  const testRuntime = await createTestRuntime({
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
  const { database, settings, services } = testRuntime.runtime;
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
  await exportBackup(testRuntime.runtime);
  const { text } = testRuntime.services.documents.sharedDocuments[0]!;
  return { ...testRuntime, text };
}

async function readViewerData(runtime: AppRuntime) {
  const { firstName, region, platformIds, bundleRoute, createdAt } =
    getProfile(runtime);
  return {
    profile: { firstName, region, platformIds, bundleRoute, createdAt },
    library: runtime.library.state.getState(),
    digestSettings: runtime.settings.getValue(digestSetting),
    conversation: await selectConversation(runtime.database, 'chat'),
    digests: await selectDigests(runtime.database),
  };
}

async function exportCsvRow(name: string, note: string) {
  const { runtime, services } = await createTestRuntime({
    titles: [buildTitle({ id: 'film', name })],
    library: [
      { list: 'watched', titleId: 'film', value: buildWatchedEntry({ note }) },
    ],
  });
  await exportCsv(runtime);
  const { text } = services.documents.sharedDocuments[0]!;
  return Papa.parse<Record<string, string>>(text, { header: true }).data[0]!;
}

describe('a backup', () => {
  test('gives back the same data after an erase, even offline', async () => {
    const { runtime, services, text } = await createViewer();
    const expected = await readViewerData(runtime);
    await eraseLocalData(runtime);
    services.catalogueData.isReachable = false;

    await restoreBackup(runtime, parseBackup(text), {
      includesPreferences: true,
    });

    expect(await readViewerData(runtime)).toEqual(expected);
  });

  test('holds neither the city nor the device id', async () => {
    const { runtime, text } = await createViewer();

    expect(text).not.toMatch(/Manchester|53\.48/);
    expect(text).not.toContain(runtime.deviceId);
  });

  test('keeps an entry that is already on the phone', async () => {
    const { text } = await createViewer();
    const value = buildWatchedEntry({ stars: 1 });
    const { runtime } = await createTestRuntime({
      library: [{ list: 'watched', titleId: 'alien', value }],
    });

    await restoreBackup(runtime, parseBackup(text), {
      includesPreferences: false,
    });

    expect(runtime.library.state.getState().watched.get('alien')).toEqual(
      value,
    );
  });

  test('can be undone, with its chats and settings', async () => {
    const { text } = await createViewer();
    const { runtime } = await createTestRuntime();
    const expected = await readViewerData(runtime);
    await restoreBackup(runtime, parseBackup(text), {
      includesPreferences: true,
    });

    await undoLastImport(runtime);

    expect(await readViewerData(runtime)).toEqual(expected);
  });

  test('keeps a chat and settings that changed before the undo', async () => {
    const { text } = await createViewer();
    const { runtime } = await createTestRuntime();
    await restoreBackup(runtime, parseBackup(text), {
      includesPreferences: true,
    });
    const { messages } = (await selectConversation(runtime.database, 'chat'))!;
    await appendMessage(runtime.database, 'chat', {
      ...messages[0]!,
      id: 'later',
    });
    await updateProfile(runtime, () => ({ firstName: 'Zed' }));

    await undoLastImport(runtime);

    expect(await readViewerData(runtime)).toMatchObject({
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
