import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { buildOffer, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchedChange } from '../../test/libraryChanges';
import { getCardNames } from '../../test/posterCards';
import { pressControl, tapControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';

const titles = [
  buildTitle({ name: 'Alien', minAge: 17 }),
  buildTitle({
    name: 'Amélie',
    year: 2001,
    genres: ['comedy'],
    language: 'fr',
    runtimeMin: 122,
    moods: ['cosy'],
    minAge: 15,
  }),
  buildTitle({ name: 'Dark', kind: 'series', year: 2017, runtimeMin: 55 }),
  buildTitle({
    name: 'Aladdin',
    availability: [buildOffer({ platformId: 'prime-video' })],
  }),
];

async function renderBrowse(catalogueTitles = titles) {
  const testSession = await renderApp({
    titles: catalogueTitles,
    path: 'browse',
  });
  await screen.findAllByLabelText(/on Netflix/);
  return testSession;
}

async function chooseFilter(filterLabel, choiceLabel) {
  await userEvent.press(screen.getByRole('button', { name: filterLabel }));
  await userEvent.press(
    await screen.findByRole('checkbox', { name: choiceLabel }),
  );
  await userEvent.press(await screen.findByText(/^Show \d|^No matches/));
  await waitFor(() =>
    expect(screen.queryByText('Filters')).not.toBeOnTheScreen(),
  );
}

function typeSearchText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

function buildNumberedTitles(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTitle({ name: `Rocky ${index + 1}` }),
  );
}

describe('browsing', () => {
  test('counts the titles on the viewer’s platforms', async () => {
    await renderBrowse();

    expect(screen.getByText('3 titles on your platforms')).toBeOnTheScreen();
  });

  test.each([
    ['Platform', 'Prime Video', 'Aladdin'],
    ['Mood', 'Cosy', 'Amélie'],
    ['Age', 'Age 15', 'Amélie'],
    ['Type', 'Series', 'Dark'],
    ['Genre', 'Comedy', 'Amélie'],
    ['Decade', '1970s', 'Alien'],
    ['Runtime', 'Under 90 min', 'Dark'],
    ['Language', 'FR', 'Amélie'],
  ])('filters by %s', async (filterLabel, choiceLabel, expectedName) => {
    await renderBrowse();

    await chooseFilter(filterLabel, choiceLabel);

    expect(getCardNames()).toEqual([expectedName]);
  });

  test('removes a filter from its chip', async () => {
    await renderBrowse();
    await chooseFilter('Type', 'Series');

    await userEvent.press(screen.getByLabelText('Remove filter: Series'));

    expect(getCardNames()).toHaveLength(3);
  });

  test('offers to clear filters that match nothing', async () => {
    await renderBrowse();
    await chooseFilter('Type', 'Concert');

    await userEvent.press(screen.getByText('Clear filters'));

    expect(getCardNames()).toHaveLength(3);
  });

  test('widens filters that match nothing to the whole catalogue', async () => {
    await renderBrowse([
      ...titles,
      buildTitle({ name: 'Amazing Grace', kind: 'concert', availability: [] }),
    ]);
    await chooseFilter('Type', 'Concert');

    await pressControl('button', 'Look in the whole catalogue');

    await waitFor(() => expect(getCardNames()).toEqual(['Amazing Grace']));
  });

  test('keeps the filters during a search', async () => {
    await renderBrowse();
    await chooseFilter('Type', 'Series');
    typeSearchText('alien');
    await screen.findByTestId('search-results');

    await userEvent.press(screen.getByLabelText('Clear search'));

    expect(getCardNames()).toEqual(['Dark']);
  });

  test('loads the grid on retry after an error', async () => {
    const { services } = await createTestSession({ titles });
    services.catalogueData.isReachable = false;
    await launchApp(services, 'browse');
    const retryButton = await screen.findByText('Try again');
    services.catalogueData.isReachable = true;

    await userEvent.press(retryButton);

    await waitFor(() => expect(getCardNames()).toHaveLength(3));
  });
});

describe('sorting and hiding', () => {
  test('keeps the sort order after a restart', async () => {
    const { services } = await renderBrowse();
    await pressControl('button', 'Sort by: Popular');
    await pressControl('button', 'Newest');
    await screen.findByLabelText('Sort by: Newest');
    await screen.unmountAsync();

    await launchApp({ ...services }, 'browse');

    await waitFor(() =>
      expect(getCardNames()).toEqual(['Dark', 'Amélie', 'Alien']),
    );
  });

  test('loads past pages in which every title is seen', async () => {
    const numberedTitles = buildNumberedTitles(42);
    await renderApp({
      titles: numberedTitles,
      library: numberedTitles
        .slice(0, 41)
        .map(title => buildWatchedChange(title)),
      path: 'browse',
    });

    await pressControl('checkbox', 'Hide seen');

    await waitFor(() => expect(getCardNames()).toEqual(['Rocky 42']));
    expect(screen.getByText('1 title on your platforms')).toBeOnTheScreen();
  });

  test('offers to show seen titles when none is left', async () => {
    await renderApp({
      titles: [titles[0]],
      library: [buildWatchedChange(titles[0])],
      path: 'browse',
    });
    await pressControl('checkbox', 'Hide seen');

    await pressControl('button', 'Show seen titles');

    await waitFor(() => expect(getCardNames()).toEqual(['Alien']));
  });
});

describe('collections', () => {
  afterEach(() => jest.restoreAllMocks());

  test('opens a collection in place of the rail', async () => {
    await renderBrowse();

    await pressControl('button', 'Comedy picks, 1 title');

    await waitFor(() => expect(getCardNames()).toEqual(['Amélie']));
    expect(screen.queryByTestId('collection-rail')).not.toBeOnTheScreen();
    expect(
      screen.getByLabelText('Remove filter: Comedy picks'),
    ).toBeOnTheScreen();
  });

  test('ignores the second press of a double tap that closed a sheet', async () => {
    await renderBrowse();
    await pressControl('button', 'Sort by: Popular');
    jest.spyOn(performance, 'now').mockReturnValue(performance.now());

    await tapControl('Newest');
    await tapControl('Comedy picks, 1 title');

    expect(screen.getByTestId('collection-rail')).toBeOnTheScreen();
  });

  test('keeps the grid when the collections fail to load', async () => {
    const { services } = await createTestSession({ titles });
    services.recommendations.getCollections = () =>
      Promise.reject(new Error('Connection refused'));

    await launchApp(services, 'browse');

    await screen.findByText('Collections didn’t load');
    await waitFor(() => expect(getCardNames()).toHaveLength(3));
  });

  test('shows a linked descriptor as a removable chip', async () => {
    await renderApp({ titles, path: 'browse?descriptor=comedy' });
    await waitFor(() => expect(getCardNames()).toEqual(['Amélie']));

    await pressControl('button', 'Remove filter: comedy');

    await waitFor(() => expect(getCardNames()).toHaveLength(3));
  });
});

describe('searching', () => {
  test('finds a title that is not on the viewer’s platforms', async () => {
    await renderBrowse();

    typeSearchText('aladdin');

    expect(await screen.findByText('Not on your platforms')).toBeOnTheScreen();
  });

  test('says so when nothing matches', async () => {
    await renderBrowse();

    typeSearchText('zorblax');

    expect(await screen.findByText(/matches “zorblax”/)).toBeOnTheScreen();
  });

  test('keeps the newer results when an older response arrives late', async () => {
    const { services } = await renderBrowse();
    const { searchTitles } = services.catalogue;
    let resolveSlowRequest;
    services.catalogue.searchTitles = async (text, ...rest) => {
      if (text === 'al') {
        await new Promise(resolve => (resolveSlowRequest = resolve));
      }
      return searchTitles(text, ...rest);
    };
    typeSearchText('al');
    await waitFor(() => expect(resolveSlowRequest).toBeDefined());
    typeSearchText('alien');
    await screen.findByTestId('title-row');

    await act(async () => resolveSlowRequest());

    expect(screen.getByTestId('title-row')).toHaveTextContent(/Alien/);
  });

  test('shows the results on retry after an error', async () => {
    const { services } = await renderBrowse();
    services.catalogueData.isReachable = false;
    typeSearchText('alien');
    const retryButton = await screen.findByText('Retry');
    services.catalogueData.isReachable = true;

    await userEvent.press(retryButton);

    expect(await screen.findByTestId('title-row')).toHaveTextContent(/Alien/);
  });

  test('keeps the first page above the retry row when the second fails', async () => {
    const { services } = await renderBrowse(buildNumberedTitles(25));
    const { searchTitles } = services.catalogue;
    services.catalogue.searchTitles = (text, region, page) =>
      page === 1
        ? searchTitles(text, region, page)
        : Promise.reject(new Error('Connection refused'));
    typeSearchText('rocky');

    await fireEventAsync(
      await screen.findByTestId('search-results'),
      'endReached',
    );

    expect(await screen.findByText(/More results didn’t/)).toBeOnTheScreen();
    expect(screen.getByText('Rocky 1')).toBeOnTheScreen();
  });

  test('re-renders no list on a keystroke', async () => {
    await renderBrowse();
    typeSearchText('ali');
    const listProps = (await screen.findByTestId('search-results')).props;

    typeSearchText('alie');

    expect(screen.getByTestId('search-results').props).toBe(listProps);
  });
});
