import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildListChanges } from '../../test/libraryChanges';
import { pressControl, tapControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';

const alien = buildTitle();
const heat = buildTitle({ name: 'Heat', availability: [] });

async function openLists({ isReachable = true, cachedTitles = [] } = {}) {
  const testSession = await createTestSession({
    titles: [alien, heat],
    library: buildListChanges('Spooky', [alien, heat]),
  });
  await testSession.session.titleRepository.saveTitles(cachedTitles, 'GB');
  testSession.services.catalogueData.isReachable = isReachable;
  await launchApp(testSession.services, 'library?segment=lists');
  return testSession;
}

async function typeListName(name) {
  await pressControl('button', 'New list');
  await fireEventAsync.changeText(
    await screen.findByLabelText('List name'),
    name,
  );
}

function getListNames({ library }) {
  return library.state.getState().lists.map(({ name }) => name);
}

test.each([
  ['  ', 'Give your list a name.'],
  [' spooky ', 'You already have a list with that name.'],
  ['a'.repeat(201), 'Keep it to 200 characters.'],
])('refuses an unusable name (%#)', async (name, message) => {
  const { session } = await openLists();
  await typeListName(name);
  await pressControl('button', 'Create list');

  await screen.findByText(message);
  expect(getListNames(session)).toEqual(['Spooky']);
});

test('creates one list on a double tap', async () => {
  const { session } = await openLists();
  await typeListName('Date night');
  await Promise.all([tapControl('Create list'), tapControl('Create list')]);

  await screen.findByText('List created');
  expect(getListNames(session)).toEqual(['Spooky', 'Date night']);
});

test('keeps the name and shows an error when the save fails', async () => {
  const { driver } = await openLists();
  await typeListName('Date night');
  driver.setReadOnly(true);
  await pressControl('button', 'Create list');

  await screen.findByText('That didn’t save. Please try again.');
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Date night');
});

test('asks before discarding a typed name', async () => {
  await openLists();
  await typeListName('Date night');
  await pressControl('button', 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  [[], 'Not checked yet'],
  [[alien], '1+ on your platforms'],
  [[alien, heat], '1 on your platforms'],
])(
  'offline, claims no more than the stored titles show (%#)',
  async (cachedTitles, label) => {
    await openLists({ isReachable: false, cachedTitles });

    expect(await screen.findByText(label)).toBeOnTheScreen();
  },
);

test('says so when the open list is deleted elsewhere', async () => {
  const { session } = await openLists();
  await pressControl('button', /^Spooky/);
  await screen.findByRole('button', { name: 'List options' });
  await session.library.applyChanges([
    { type: 'list', id: 'Spooky', value: null },
  ]);

  expect(await screen.findByText('This list has gone')).toBeOnTheScreen();
});

test('shows an error when the share sheet fails', async () => {
  const { services } = await openLists();
  services.documents.shareText = () => Promise.reject(new Error('No activity'));
  await pressControl('button', /^Spooky/);
  await pressControl('button', 'Share list');

  expect(
    await screen.findByText('Couldn’t share that. Try again.'),
  ).toBeOnTheScreen();
});
