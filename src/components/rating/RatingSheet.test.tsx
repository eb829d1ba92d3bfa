import {
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { mockAndroidBack } from '../../../test/androidBack';
import {
  buildTitle,
  buildWatchedEntry,
  TEST_TODAY,
} from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { pressControl } from '../../../test/pressControl';
import { renderWithSession } from '../../../test/renderApp';
import { RatingSheet } from './RatingSheet';

const alien = buildTitle();
const storedEntry = buildWatchedEntry({ stars: 5, note: 'The cat lives.' });

async function renderSheet(entry?) {
  const { session, driver } = await createTestSession({
    library: entry ? [buildWatchedChange(alien, entry)] : [],
  });
  const onClose = jest.fn();
  await renderWithSession(
    <RatingSheet title={alien} visible onClose={onClose} />,
    session,
  );
  return {
    driver,
    onClose,
    getEntry: () => session.library.state.getState().watched.get(alien.id),
  };
}

function typeNote(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Note'), text);
}

let pressAndroidBack;

beforeEach(() => {
  pressAndroidBack = mockAndroidBack();
});
afterEach(() => jest.restoreAllMocks());

test('saves the stars, the trimmed note and today’s date', async () => {
  const { getEntry, onClose } = await renderSheet();

  await pressControl('radio', '4 stars');
  await typeNote(' Terrifying. ');
  await pressControl('button', 'Save to journal');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(getEntry()).toMatchObject({
    stars: 4,
    note: 'Terrifying.',
    watchedOn: TEST_TODAY,
  });
});

test('saves an entry without stars or a date', async () => {
  const { getEntry } = await renderSheet();

  await pressControl('button', /Watched on/);
  await pressControl('button', 'Date unknown');
  await pressControl('button', 'Save to journal');

  await waitFor(() =>
    expect(getEntry()).toMatchObject({ stars: null, watchedOn: null }),
  );
});

test('saves the local calendar date of a picked time', async () => {
  const { getEntry } = await renderSheet();

  await pressControl('button', /Watched on/);
  await pressControl('button', 'Pick a date');
  fireEvent(
    screen.getByTestId('native-date-time-picker'),
    'change',
    new Date(2026, 6, 20, 23, 30),
  );
  await pressControl('button', 'Save to journal');

  await waitFor(() => expect(getEntry()?.watchedOn).toBe('2026-07-20'));
});

test('keeps the note and the unknown date of an entry whose stars change', async () => {
  const { getEntry } = await renderSheet(storedEntry);

  await pressControl('radio', '3 stars');
  await pressControl('button', 'Save changes');

  await waitFor(() => expect(getEntry()).toEqual({ ...storedEntry, stars: 3 }));
});

test('clears the rating when the chosen star is pressed again', async () => {
  await renderSheet(storedEntry);

  await pressControl('radio', '5 stars');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('removes an entry', async () => {
  const { getEntry } = await renderSheet(storedEntry);

  await pressControl('button', 'Remove from journal');

  await waitFor(() => expect(getEntry()).toBeUndefined());
});

test('closes on Android back while the note is unchanged', async () => {
  const { onClose } = await renderSheet(storedEntry);

  await pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

test('keeps a typed note when the viewer declines to discard it', async () => {
  const { onClose } = await renderSheet();

  await typeNote('Half a thought');
  await pressAndroidBack();
  await pressControl('button', 'Keep writing');

  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
});

test('closes without saving when the viewer discards a typed note', async () => {
  const { getEntry, onClose } = await renderSheet();

  await typeNote('Half a thought');
  await pressControl('button', 'Close');
  await pressControl('button', 'Discard');

  expect(onClose).toHaveBeenCalled();
  expect(getEntry()).toBeUndefined();
});

test('stays open with the note when saving fails', async () => {
  const { driver, onClose } = await renderSheet();
  await driver.setReadOnly(true);

  await typeNote('Terrifying.');
  await pressControl('button', 'Save to journal');

  expect(await screen.findByRole('alert')).toHaveTextContent(/didn’t save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Terrifying.');
  expect(onClose).not.toHaveBeenCalled();
});
