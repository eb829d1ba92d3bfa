import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOffer, buildTitle } from '../test/builders';
import { createTestSession } from '../test/createTestSession';
import { buildWatchlistChange } from '../test/libraryChanges';
import { getCardNames } from '../test/posterCards';
import { pressControl } from '../test/pressControl';
import { launchApp, renderApp } from '../test/renderApp';
import { MAX_REFRESH_DELAY_MS } from './api/catalogueUpdates';
import { SECOND_MS } from './constants/time';
import { updateProfile } from './store/profile/viewer';

const titles = ['Alien', 'Heat'].map(name => buildTitle({ name }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function launchOffline({ path, ...options } = {}) {
  const { services } = await createTestSession({ titles, ...options });
  services.catalogueData.isReachable = false;
  await launchApp(services, path);
  return services;
}

async function restartHomeOffline() {
  const { services } = await renderApp({ titles });
  await screen.findAllByTestId('poster-card');
  await advanceTime(0);
  await screen.unmountAsync();
  services.catalogueData.isReachable = false;
  await launchApp({ ...services });
  await screen.findByText('You’re offline');
  return services;
}

function restoreServer(services) {
  services.catalogueData.isReachable = true;
  return advanceTime(10 * SECOND_MS);
}

describe('when the server returns', () => {
  test('the saved Home loses its banner', async () => {
    const services = await restartHomeOffline();

    await restoreServer(services);

    expect(screen.queryByText('You’re offline')).toBeNull();
  });

  test.each([
    ['a first Home', undefined],
    ['Browse', 'browse'],
  ])('%s shows its titles', async (_name, path) => {
    const services = await launchOffline({ path });
    await screen.findByText('We lost the picture');

    await restoreServer(services);

    await waitFor(() => expect(getCardNames()).toEqual(['Alien', 'Heat']));
  });

  test('onboarding shows its platforms', async () => {
    const services = await launchOffline({ profile: null });
    await pressControl('button', 'Get started');
    await screen.findByText('Couldn’t load the platforms');

    await restoreServer(services);

    expect(screen.getByRole('checkbox', { name: 'Netflix' })).toBeVisible();
  });

  test('movie night deals its cards', async () => {
    const services = await launchOffline({ path: 'movie-night' });
    await userEvent.paste(await screen.findByLabelText('Second player'), 'Sam');
    await pressControl('button', 'Deal the cards');
    await screen.findByText('We lost the picture');

    await restoreServer(services);

    expect(await screen.findByText('Maya’s turn')).toBeVisible();
  });
});

test('keeps the error on screen while the server is down', async () => {
  const services = await launchOffline();
  await screen.findByText('We lost the picture');
  const getHomeRows = jest.spyOn(services.recommendations, 'getHomeRows');

  await advanceTime(30 * SECOND_MS);

  expect(getHomeRows).not.toHaveBeenCalled();
});

test('shows a row’s saved titles under See all while offline', async () => {
  await restartHomeOffline();

  await pressControl('button', 'See all: Top rated');

  expect(await screen.findByTestId('poster-grid')).toBeVisible();
});

describe('after a change of region while offline', () => {
  const title = buildTitle({
    availability: [buildOffer(), buildOffer({ region: 'US' })],
  });

  async function changeRegionOffline(path) {
    const { session, services } = await createTestSession({
      titles: [title],
      library: [buildWatchlistChange(title)],
    });
    await session.titleRepository.refreshTitles([title.id], 'GB');
    await updateProfile(session, () => ({ region: 'US' }));
    services.catalogueData.isReachable = false;
    await launchApp(services, path);
    return services;
  }

  test.each(['library', 'titles/alien'])(
    '%s says that availability is unknown',
    async path => {
      await changeRegionOffline(path);

      expect(
        await screen.findByText('Not checked for your region yet'),
      ).toBeVisible();
      expect(screen.queryByText('Not on your platforms')).toBeNull();
    },
  );

  test('the details offer Watch once the server returns', async () => {
    const services = await changeRegionOffline('titles/alien');
    await screen.findByText('Similar titles didn’t load');

    await restoreServer(services);

    expect(screen.getByRole('button', { name: /^Watch on/ })).toBeVisible();
  });
});

describe('after a catalogue update', () => {
  function announceUpdate(services) {
    services.catalogueUpdates.announceNewVersion();
    return advanceTime(MAX_REFRESH_DELAY_MS);
  }

  test('Browse drops an ended offer', async () => {
    const { services } = await renderApp({ titles, path: 'browse' });
    await screen.findAllByTestId('poster-card');
    services.catalogueData.titles = [
      titles[0],
      { ...titles[1], availability: [] },
    ];

    await announceUpdate(services);

    await waitFor(() => expect(getCardNames()).toEqual(['Alien']));
  });

  test('Settings stops calling the catalogue a sample', async () => {
    const { services } = await renderApp({ titles, path: 'settings' });
    await screen.findByText('Sample catalogue');
    services.catalogue.isSampleCatalogue = async () => false;

    await announceUpdate(services);

    await waitFor(() =>
      expect(screen.queryByText('Sample catalogue')).toBeNull(),
    );
  });
});
