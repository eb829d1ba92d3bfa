import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildOffer, buildTitle, TEST_TODAY } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import {
  buildDismissedChange,
  buildWatchedChange,
  buildWatchlistChange,
} from '../../test/libraryChanges';
import { getCardNames } from '../../test/posterCards';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';

const alien = buildTitle({ name: 'Alien' });
const heat = buildTitle({ name: 'Heat' });
const jaws = buildTitle({ name: 'Jaws' });

function waitForCards(expectedNames) {
  return waitFor(() => expect(getCardNames()).toEqual(expectedNames));
}

function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('home-rows').props;
  return act(() => refreshControl.props.onRefresh());
}

function scrollRowsTo(y) {
  return fireEventAsync.scroll(screen.getByTestId('home-rows'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 800 },
    },
  });
}

test('loads all rows with one request', async () => {
  const { services } = await createTestSession({ titles: [alien, heat] });
  const getHomeRows = jest.spyOn(services.recommendations, 'getHomeRows');
  const getTitle = jest.spyOn(services.catalogue, 'getTitle');

  await launchApp(services);

  await waitForCards(['Alien', 'Heat']);
  expect(getHomeRows).toHaveBeenCalledTimes(1);
  expect(getTitle).not.toHaveBeenCalled();
});

test.each([
  ['on another platform', { platformId: 'prime-video' }],
  ['only for rent', { offerType: 'rent' }],
  ['gone since yesterday', { leavingOn: '2026-11-25' }],
])('hides a title that is %s', async (_case, offerFields) => {
  const hiddenTitle = { ...heat, availability: [buildOffer(offerFields)] };

  await renderApp({ titles: [hiddenTitle, alien] });

  await waitForCards(['Alien']);
  expect(screen.getByLabelText(/^Featured: Alien/)).toBeOnTheScreen();
});

test('hides a title as soon as it is watched', async () => {
  const { session } = await renderApp({ titles: [alien, heat] });
  await waitForCards(['Alien', 'Heat']);

  await act(() => session.library.applyChanges([buildWatchedChange(alien)]));

  expect(getCardNames()).toEqual(['Heat']);
});

test('shows a skeleton until the first response', async () => {
  const { services } = await createTestSession();
  services.recommendations.getHomeRows = () => new Promise(() => {});

  await launchApp(services);

  expect(await screen.findByLabelText('Loading Home')).toBeOnTheScreen();
});

test('leads a viewer without platforms to Platforms', async () => {
  await renderApp({ titles: [alien], profile: { platformIds: [] } });

  await userEvent.press(await screen.findByText('Choose platforms'));

  expect(await screen.findByLabelText('Netflix')).toBeOnTheScreen();
});

test('says so when there is nothing to suggest', async () => {
  await renderApp({ titles: [alien], library: [buildWatchedChange(alien)] });

  expect(await screen.findByText('Nothing new to suggest')).toBeOnTheScreen();
});

test('loads the rows on retry after an error', async () => {
  const { services } = await createTestSession({ titles: [alien] });
  services.catalogueData.isReachable = false;
  await launchApp(services);
  const retryButton = await screen.findByText('Try again');
  services.catalogueData.isReachable = true;

  await userEvent.press(retryButton);

  expect(await screen.findAllByLabelText(/^Alien.*on Netflix/)).toHaveLength(1);
});

test('keeps the rows under the offline banner when a refresh fails', async () => {
  const { services } = await renderApp({ titles: [alien] });
  await waitForCards(['Alien']);
  services.catalogueData.isReachable = false;

  await pullToRefresh();

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(getCardNames()).toEqual(['Alien']);
});

test('shows the cached rows while a request is in flight', async () => {
  const { services } = await renderApp({ titles: [alien] });
  await waitForCards(['Alien']);
  await screen.unmountAsync();
  services.recommendations.getHomeRows = () => new Promise(() => {});

  await launchApp(services);

  await waitForCards(['Alien']);
});

test('holds a new response until the viewer scrolls back to the top', async () => {
  const { services, session } = await renderApp({ titles: [alien] });
  await waitForCards(['Alien']);
  await scrollRowsTo(600);
  services.catalogueData.titles = [jaws, alien];

  await pullToRefresh();
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
  expect(getCardNames()).toEqual(['Alien']);

  await scrollRowsTo(0);
  await waitForCards(['Jaws', 'Alien']);
});

test('re-renders no list when the carousel moves', async () => {
  await renderApp({ titles: [alien, heat, jaws] });
  await screen.findByLabelText(/^Alien.*on Netflix/);
  const rowsProps = screen.getByTestId('home-rows').props;
  const railProps = screen.getByTestId('poster-rail').props;

  await userEvent.press(screen.getByLabelText(/Next featured title/));
  await screen.findByLabelText(/Showing 2 of 3/);

  expect(screen.getByTestId('home-rows').props.ListHeaderComponent).toBe(
    rowsProps.ListHeaderComponent,
  );
  expect(screen.getByTestId('poster-rail').props).toBe(railProps);
});

test('opens all titles of a row', async () => {
  await renderApp({ titles: [alien, heat] });

  await userEvent.press(await screen.findByLabelText(/^See all/));

  const grid = await screen.findByTestId('poster-grid');
  expect(within(grid).getAllByTestId('poster-card')).toHaveLength(2);
});

test('skips a page of a row in which no title passes verification', async () => {
  const rentals = Array.from({ length: 20 }, (_, index) =>
    buildTitle({
      name: `Rental ${index}`,
      availability: [buildOffer({ offerType: 'rent' })],
    }),
  );
  const { services } = await renderApp({ titles: [alien] });
  const seeAllButton = await screen.findByLabelText(/^See all/);
  services.catalogueData.titles = [...rentals, heat];

  await userEvent.press(seeAllButton);

  expect(await screen.findByLabelText(/^Heat/)).toBeOnTheScreen();
});

test('hides the row about a title that is no longer liked', async () => {
  const { session, services } = await createTestSession({
    titles: [heat],
    library: [buildWatchedChange(alien, { stars: 5 })],
  });
  const row = {
    id: 'liked',
    heading: 'Because you liked Alien',
    seedTitle: alien,
    items: [heat],
  };
  services.recommendations.getHomeRows = async () => ({
    featured: [heat],
    rows: [row],
  });
  await launchApp(services);
  await screen.findByText(row.heading);

  await act(() =>
    session.library.applyChanges([buildWatchedChange(alien, { stars: 1 })]),
  );

  expect(screen.queryByText(row.heading)).toBeNull();
});

test('shows a title again as soon as it is restored', async () => {
  const { session } = await renderApp({
    titles: [alien, heat],
    library: [buildDismissedChange(alien)],
  });
  await waitForCards(['Heat']);

  await act(() =>
    session.library.applyChanges([
      { ...buildDismissedChange(alien), value: null },
    ]),
  );

  await waitForCards(['Alien', 'Heat']);
});

test('skips no title of page 2 after a dismissal under See all', async () => {
  const titles = Array.from({ length: 24 }, (_, index) =>
    buildTitle({ name: `Film ${index}` }),
  );
  const { session, services } = await renderApp({ titles });
  const { getHomeRowPage } = services.recommendations;
  const secondPages = [];
  services.recommendations.getHomeRowPage = async (request, rowId, page) => {
    const response = await getHomeRowPage(request, rowId, page);
    if (page === 1) {
      await session.library.applyChanges([buildDismissedChange(titles[0])]);
    } else {
      secondPages.push(response);
    }
    return response;
  };
  await pressControl('button', 'See all: Top rated');

  await fireEventAsync(await screen.findByTestId('poster-grid'), 'endReached');

  await waitFor(() => expect(secondPages[0]?.items[0].name).toBe('Film 20'));
});

test('does not advise another platform in a region without offers', async () => {
  await renderApp({ titles: [alien], profile: { region: 'US' } });

  expect(await screen.findByText('Nothing listed here yet')).toBeVisible();
});

test('does not call a title new when it arrives on a second platform', async () => {
  const availability = [
    buildOffer({ addedOn: TEST_TODAY }),
    buildOffer({ platformId: 'prime-video' }),
  ];

  await renderApp({
    titles: [{ ...alien, availability }],
    profile: { platformIds: ['netflix', 'prime-video'] },
  });

  expect(await screen.findByText('On Netflix')).toBeVisible();
});

test('announces a failed refresh to screen readers', async () => {
  const { services } = await renderApp({ titles: [alien] });
  await waitForCards(['Alien']);
  services.catalogueData.isReachable = false;

  await pullToRefresh();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^You’re offline/),
    ),
  );
});

test('shows the watchlist when suggestions have never loaded', async () => {
  const { services } = await createTestSession({
    titles: [alien],
    library: [buildWatchlistChange(alien)],
  });
  services.recommendations.getHomeRows = () =>
    Promise.reject(new Error('Connection refused'));

  await launchApp(services);

  expect(await screen.findByTestId('watchlist-card')).toBeOnTheScreen();
  expect(screen.getByText('Suggestions didn’t load')).toBeOnTheScreen();
});
