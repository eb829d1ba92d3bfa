import { readFileSync } from 'node:fs';

import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  DIARY_CSV,
  NETFLIX_CSV,
  RATINGS_CSV,
  UNMATCHED_REVIEW_CSV,
  WATCHED_CSV,
} from '../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../test/history/historyTitles';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';
import { selectDigests } from '../database/digests';
import { parseBackup } from '../domain/history/backup';
import { MAX_FILE_BYTE_COUNT } from '../domain/history/limits';
import { digestSetting } from '../store/digest/digestSettings';
import { restoreBackup } from '../store/history/restoreBackup';
import { refreshNotifications } from '../store/notifications/refreshNotifications';

async function openImport() {
  const app = await renderApp({ titles: HISTORY_TITLES, path: 'settings' });
  await pressControl('button', /^Import your history/);

  async function chooseFile(content: string | Uint8Array) {
    app.services.documents.setPickedFile('export.csv', content);
    await pressControl('button', 'Choose a file');
  }

  const getLibrary = () => app.session.library.state.getState();
  return { ...app, chooseFile, getLibrary };
}

test('says what goes to the server before a file is chosen', async () => {
  await openImport();

  expect(
    screen.getByText(/only names, years, kinds and ids go/),
  ).toBeOnTheScreen();
});

test('shows each row’s own text and its effect, and writes nothing before the confirmation', async () => {
  const { chooseFile, getLibrary } = await openImport();

  await chooseFile(RATINGS_CSV);

  expect((await screen.findAllByTestId('import-row'))[0]).toHaveTextContent(
    /“Alien \(1979\)”Saves to your journal/,
  );
  expect(getLibrary().watched.size).toBe(0);
});

test('imports a renamed file into the list that the viewer names', async () => {
  const { chooseFile, getLibrary } = await openImport();
  await chooseFile(WATCHED_CSV);

  await pressControl('button', /^Films I want to watch/);
  await pressControl('button', 'Import all 4');

  await screen.findByText('4 titles imported');
  expect(getLibrary().watchlist.size).toBe(3);
});

test('reads the dates in the order that the viewer chooses', async () => {
  const { chooseFile } = await openImport();
  await chooseFile('Title,Date\nAlien,3/4/21');

  await pressControl('button', /^4 March 2021/);

  expect(await screen.findByText('4 Mar 2021')).toBeOnTheScreen();
});

test('keeps a row whose match the viewer rejects', async () => {
  const { chooseFile, getLibrary } = await openImport();
  await chooseFile(DIARY_CSV);

  await pressControl('button', /“Alien/);
  await pressControl('button', 'Keep it without a match');
  await pressControl('button', 'Import all 3');

  await screen.findByText('2 titles imported');
  expect([...getLibrary().unmatched.watched.values()]).toMatchObject([
    { title: { name: 'Alien' }, stars: 5 },
  ]);
});

test('attaches a row to the candidate that the viewer presses', async () => {
  const { chooseFile, getLibrary } = await openImport();
  await chooseFile(NETFLIX_CSV);

  await pressControl('button', /^Dune · 1984/);
  await pressControl('button', 'Import 6');

  await screen.findByText('4 titles imported');
  expect(getLibrary().watched.get('dune-1984')?.watchedOn).toBe('2025-05-03');
});

test('attaches an unmatched row to a title found by search', async () => {
  const { chooseFile, getLibrary } = await openImport();
  await chooseFile(UNMATCHED_REVIEW_CSV);

  await pressControl('button', 'Find Gallivant');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Search for the title'),
    'jaws',
  );
  await pressControl('button', /^Jaws/);
  await pressControl('button', 'Import all 1');

  await screen.findByText('1 title imported');
  expect(getLibrary().watched.get('jaws')?.note).toBe('Salt air.');
});

test('keeps the digests and digest time of a backup restored during onboarding', async () => {
  const { session } = await renderApp({ profile: null });
  const backup = parseBackup(
    readFileSync('test/fixtures/release-1.0/backup.json', 'utf8'),
  );
  await screen.findByText('Get started');

  await restoreBackup(session, backup, { includesPreferences: true });
  await screen.findByRole('tab', { name: /Library/ });
  await refreshNotifications(session);

  expect(await selectDigests(session.database)).toMatchObject([
    { date: '2026-11-25' },
  ]);
  expect(session.settings.getValue(digestSetting).frequency).toBe('daily');
});

test('continues with the same file once the server is reachable', async () => {
  const { chooseFile, services } = await openImport();
  services.catalogueData.isReachable = false;
  await chooseFile(DIARY_CSV);
  await screen.findByText('We can’t reach the catalogue');
  services.catalogueData.isReachable = true;

  await pressControl('button', 'Try again');

  expect(await screen.findByText('3 rows, none lost')).toBeOnTheScreen();
});

test('refuses a file over the stated size', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1));

  expect(await screen.findByText(/files of up to 50 MB/)).toBeOnTheScreen();
});

test('keeps the review when the save fails', async () => {
  const { chooseFile, driver } = await openImport();
  await chooseFile(DIARY_CSV);
  await screen.findByText('Import all 3');
  driver.setReadOnly(true);

  await pressControl('button', 'Import all 3');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Import all 3')).toBeOnTheScreen();
});
