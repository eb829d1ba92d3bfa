import { screen } from '@testing-library/react-native';

import {
  DIARY_CSV,
  NETFLIX_CSV,
  RATINGS_CSV,
  WATCHED_CSV,
} from '../../test/history/historyFiles';
import { HISTORY_TITLES } from '../../test/history/historyTitles';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';
import { MAX_FILE_BYTE_COUNT } from '../domain/history/limits';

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

  expect(screen.getByText(/only names, years and ids go/)).toBeOnTheScreen();
});

test('says that half stars round up, and writes nothing before the confirmation', async () => {
  const { chooseFile, getLibrary } = await openImport();

  await chooseFile(RATINGS_CSV);

  expect(await screen.findByText(/Half stars round up/)).toBeOnTheScreen();
  expect(getLibrary().watched.size).toBe(0);
});

test('imports a renamed file into the list that the viewer names', async () => {
  const { chooseFile, getLibrary } = await openImport();
  await chooseFile(WATCHED_CSV);

  await pressControl('button', /^Films I want to watch/);
  await pressControl('button', 'Import 3 titles');

  await screen.findByText('3 titles imported');
  expect(getLibrary().watchlist.size).toBe(3);
});

test('reads the dates in the order that the viewer chooses', async () => {
  const { chooseFile } = await openImport();
  await chooseFile('Title,Date\nAlien,3/4/21');

  await pressControl('button', /^4 March 2021/);

  expect(await screen.findByText('Watched 4 Mar 2021')).toBeOnTheScreen();
});

test('leaves out a match that the viewer rejects', async () => {
  const { chooseFile } = await openImport();
  await chooseFile(DIARY_CSV);

  await pressControl('button', /^Alien/);
  await pressControl('button', 'No, leave it out');

  expect(
    screen.getByRole('button', { name: 'Import 1 title' }),
  ).toBeOnTheScreen();
});

test('keeps the rows that were not found or not chosen listed', async () => {
  const { chooseFile } = await openImport();
  await chooseFile(NETFLIX_CSV);
  await pressControl('button', 'Import 2 titles');

  await pressControl('button', /^Not imported/);

  expect(await screen.findByText('Harbour Lights')).toBeOnTheScreen();
  expect(screen.getByText('Dune')).toBeOnTheScreen();
});

test('continues with the same file once the server is reachable', async () => {
  const { chooseFile, services } = await openImport();
  services.catalogueData.isReachable = false;
  await chooseFile(DIARY_CSV);
  await screen.findByText('We can’t reach the catalogue');
  services.catalogueData.isReachable = true;

  await pressControl('button', 'Try again');

  expect(await screen.findByText('2 titles from Letterboxd')).toBeOnTheScreen();
});

test('refuses a file over the stated size', async () => {
  const { chooseFile } = await openImport();

  await chooseFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1));

  expect(await screen.findByText(/files of up to 20 MB/)).toBeOnTheScreen();
});

test('keeps the preview when the save fails', async () => {
  const { chooseFile, driver } = await openImport();
  await chooseFile(DIARY_CSV);
  await screen.findByText('Import 2 titles');
  driver.setReadOnly(true);

  await pressControl('button', 'Import 2 titles');

  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('Import 2 titles')).toBeOnTheScreen();
});
