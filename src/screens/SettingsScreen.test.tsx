import { screen, userEvent } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import { buildWatchedChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';
import { getProfile } from '../store/profile/viewer';

const rating = buildWatchedChange({ id: 'alien' });

function renderSettings(options = {}) {
  return renderApp({ path: 'settings', titles: [buildTitle()], ...options });
}

test('saves a new name', async () => {
  const { session } = await renderSettings();

  await pressControl('button', /Maya/);
  await userEvent.paste(
    await screen.findByLabelText('What should we call you?'),
    'Sam',
  );

  expect(getProfile(session).firstName).toBe('Sam');
});

test('adds a platform', async () => {
  const { session } = await renderSettings();

  await pressControl('button', 'Platforms, Netflix');
  await pressControl('checkbox', 'Prime Video');

  expect(getProfile(session).platformIds).toEqual(['netflix', 'prime-video']);
});

test('turns the bundle on', async () => {
  const { session } = await renderSettings();

  await pressControl('switch', 'Use my Sky bundle');

  expect(getProfile(session).bundleRoute).toBe(true);
});

test('offers no bundle in a region without one', async () => {
  await renderSettings({ profile: { region: 'US' } });

  await screen.findByRole('button', { name: 'Platforms, Netflix' });

  expect(screen.queryByRole('switch', { name: /bundle/ })).toBeNull();
});

test('drops the platforms and bundle that the new region lacks', async () => {
  const { session } = await renderSettings({
    profile: { platformIds: ['netflix', 'bbc-iplayer'], bundleRoute: true },
  });

  await pressControl('button', /United Kingdom/);
  await pressControl('button', 'United States');

  expect(getProfile(session)).toMatchObject({
    region: 'US',
    platformIds: ['netflix'],
    bundleRoute: false,
  });
});

test('says that the catalogue is a sample', async () => {
  await renderSettings();

  expect(await screen.findByText('Sample catalogue')).toBeVisible();
});

test('returns to onboarding after an erase', async () => {
  await renderSettings({ library: [rating] });

  await pressControl('button', 'Erase my data');
  await pressControl('button', 'Erase');

  expect(
    await screen.findByRole('button', { name: 'Get started' }),
  ).toBeVisible();
});

test('keeps the data when the erase is declined', async () => {
  const { session } = await renderSettings({ library: [rating] });

  await pressControl('button', 'Erase my data');
  await pressControl('button', 'Keep it');

  expect(session.library.state.getState().watched.size).toBe(1);
});

test('reports an erase that fails', async () => {
  const { driver } = await renderSettings({ library: [rating] });
  driver.setReadOnly(true);

  await pressControl('button', 'Erase my data');
  await pressControl('button', 'Erase');

  expect(
    await screen.findByText('Couldn’t erase everything. Try again.'),
  ).toBeOnTheScreen();
});

test('restores a region’s platforms on returning to it', async () => {
  const profile = { region: 'US', platformIds: ['netflix', 'hulu'] };
  const { session } = await renderSettings({ profile });
  await screen.findByRole('button', { name: 'Platforms, Netflix, Hulu' });
  await pressControl('button', /^Region/);
  await pressControl('button', 'United Kingdom');

  await pressControl('button', /^Region/);
  await pressControl('button', 'United States');

  expect(getProfile(session)).toMatchObject(profile);
});

test('deselects a platform that the region does not list', async () => {
  const { session } = await renderSettings({
    profile: { platformIds: ['netflix', 'hulu'] },
  });
  await pressControl('button', 'Platforms, Netflix');

  await pressControl('checkbox', 'Netflix');

  expect(getProfile(session).platformIds).toEqual([]);
});

test('asks before leaving a typed city', async () => {
  await renderSettings();
  await pressControl('button', /^City for weather/);
  await userEvent.paste(await screen.findByLabelText('Type your city'), 'man');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Leave without choosing?')).toBeVisible();
});
