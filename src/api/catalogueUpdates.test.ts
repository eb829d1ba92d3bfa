import { focusManager, onlineManager } from '@tanstack/react-query';

import { buildAccess, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchlistChange } from '../../test/libraryChanges';
import { getRecommendationRequest } from '../store/profile/viewer';
import type { HomeRows, Title } from '../types/catalogue';
import { MAX_REFRESH_DELAY_MS, startUpdateListener } from './catalogueUpdates';
import { recommendationKeys } from './recommendations';

const alien = buildTitle({ name: 'Alien' });
const heat = buildTitle({ name: 'Heat' });
const jaws = buildTitle({ name: 'Jaws' });
const HOME_KEY = recommendationKeys.getKey('home', buildAccess());

let stopListener: () => void;

function waitForRefresh() {
  return jest.advanceTimersByTimeAsync(MAX_REFRESH_DELAY_MS);
}

function getNames(titles: readonly Title[] = []) {
  return titles.map(title => title.name);
}

async function startListener() {
  const { session, services } = await createTestSession({
    titles: [alien, heat],
    library: [buildWatchlistChange(heat)],
  });
  const { queryClient } = session;
  queryClient.setQueryData(
    HOME_KEY,
    await services.recommendations.getHomeRows(
      getRecommendationRequest(session),
    ),
  );
  jest.useFakeTimers();
  stopListener = startUpdateListener(session);

  return {
    session,
    services,
    getHome: () => queryClient.getQueryData<HomeRows>(HOME_KEY),
    importTitles(titles: Title[]) {
      services.catalogueData.titles = titles;
      services.catalogueUpdates.announceNewVersion();
      return waitForRefresh();
    },
  };
}

afterEach(() => {
  stopListener();
  jest.useRealTimers();
  focusManager.setFocused(undefined);
  onlineManager.setOnline(true);
});

test('refreshes the rows of Home after an import', async () => {
  const { getHome, importTitles } = await startListener();

  await importTitles([jaws, alien]);

  expect(getNames(getHome()?.rows[0]?.items)).toEqual(['Jaws', 'Alien']);
});

test('keeps the featured titles in their order', async () => {
  const { getHome, importTitles } = await startListener();

  await importTitles([jaws, heat, alien]);

  expect(getNames(getHome()?.featured)).toEqual(['Alien', 'Heat', 'Jaws']);
});

test('refreshes the offers of the watchlist', async () => {
  const { session, importTitles } = await startListener();
  await session.titleRepository.saveTitles([heat], 'GB');

  await importTitles([{ ...heat, availability: [] }]);

  expect(session.titleRepository.findTitle(heat.id)?.availability).toEqual([]);
});

test('keeps the rows and shows no error when the refresh fails', async () => {
  const { session, services, getHome, importTitles } = await startListener();
  services.catalogueData.isReachable = false;

  await importTitles([jaws]);

  expect(getNames(getHome()?.featured)).toEqual(['Alien', 'Heat']);
  expect(session.queryClient.getQueryState(HOME_KEY)?.status).toBe('success');
});

test('does not refresh when it reconnects to the same version', async () => {
  const { services, getHome } = await startListener();
  services.catalogueData.titles = [jaws];

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await waitForRefresh();

  expect(getNames(getHome()?.featured)).toEqual(['Alien', 'Heat']);
});

test('catches up on an import that it missed in the background', async () => {
  const { getHome, importTitles } = await startListener();
  focusManager.setFocused(false);
  await importTitles([jaws]);

  focusManager.setFocused(true);
  await waitForRefresh();

  expect(getNames(getHome()?.featured)).toEqual(['Jaws']);
});

test.each([
  ['in the background', () => focusManager.setFocused(false)],
  ['offline', () => onlineManager.setOnline(false)],
])('is disconnected while %s', async (_state, enterState) => {
  const { services } = await startListener();
  expect(services.catalogueUpdates.isConnected()).toBe(true);

  enterState();

  expect(services.catalogueUpdates.isConnected()).toBe(false);
});
