import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { mockAndroidBack } from '../../../test/androidBack';
import { buildTitle, TEST_TODAY } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildWatchedChange } from '../../../test/libraryChanges';
import { pressControl } from '../../../test/pressControl';
import { renderWithSession } from '../../../test/renderApp';
import { RatingSheet } from './RatingSheet';

const alien = buildTitle();
const storedEntry = { watchedOn: null, stars: 5, note: 'The cat lives.' };

async function renderSheet(entry?) {
  const { session, driver } = await createTestSession({
    library: entry ? [buildWatchedChange(alien, entry)] : [],
  });
  const onClose = jest.fn();
  const viewing = session.library.state.getState().watched.get(alien.id)
    ?.viewings[0];
  await renderWithSession(
    <RatingSheet
      subject={{ title: alien, viewing }}
      visible
      onClose={onClose}
    />,
    session,
  );
  return {
    session,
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

test('records the platform that the viewer chooses', async () => {
  const { getEntry } = await renderSheet();

  await pressControl('button', /^Platform/);
  await pressControl('button', 'Netflix');
  await pressControl('button', 'Save to journal');

  await waitFor(() =>
    expect(getEntry()?.viewings[0].platformId).toBe('netflix'),
  );
});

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

  await waitFor(() =>
    expect(getEntry()).toMatchObject({ ...storedEntry, stars: 3 }),
  );
});

test('keeps a note that synced in while only the stars were changed', async () => {
  const { getEntry, session } = await renderSheet(storedEntry);
  await pressControl('radio', '3 stars');
  await act(() =>
    session.library.applyChanges([
      buildWatchedChange(alien, { ...storedEntry, note: 'Synced' }),
    ]),
  );

  await pressControl('button', 'Save changes');

  await waitFor(() =>
    expect(getEntry()).toMatchObject({ stars: 3, note: 'Synced' }),
  );
});

test('gives a half for a second press on a star', async () => {
  const { getEntry } = await renderSheet(storedEntry);

  await pressControl('radio', '5 stars');
  await pressControl('button', 'Save changes');

  await waitFor(() => expect(getEntry()?.stars).toBe(4.5));
});

test('clears the rating on a third press', async () => {
  await renderSheet(storedEntry);

  await pressControl('radio', '5 stars');
  await pressControl('radio', '4.5 stars');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('asks before a tap outside the sheet drops changed stars', async () => {
  const { onClose } = await renderSheet(storedEntry);
  await pressControl('radio', '3 stars');

  await fireEventAsync.press(
    screen.getByTestId('sheet-scrim', { includeHiddenElements: true }),
  );

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('removes an entry', async () => {
  const { getEntry } = await renderSheet(storedEntry);

  await pressControl('button', 'Remove this viewing');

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
  await pressControl('button', 'Keep editing');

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
