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
import { getCardNames } from '../../test/posterCards';
import { launchApp, renderApp } from '../../test/renderApp';

const titles = [
  buildTitle({ name: 'Alien' }),
  buildTitle({
    name: 'Amélie',
    year: 2001,
    genres: ['comedy'],
    language: 'fr',
    runtimeMin: 122,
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
