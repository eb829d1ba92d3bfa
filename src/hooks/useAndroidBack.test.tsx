import { fireEventAsync, screen } from '@testing-library/react-native';

import { mockAndroidBack } from '../../test/androidBack';
import { buildTitle } from '../../test/builders';
import { buildWatchlistChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const alien = buildTitle({ name: 'Alien' });
let pressBack;

beforeAll(() => {
  pressBack = mockAndroidBack();
});

async function searchBrowse() {
  await renderApp({ titles: [alien], path: 'browse' });
  await fireEventAsync.changeText(await screen.findByRole('searchbox'), 'ali');
  await screen.findByTestId('search-results');
}

test('clears the search in Browse before it leaves the tab', async () => {
  await searchBrowse();

  await pressBack();

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

test('returns from a search result to the search', async () => {
  await searchBrowse();
  await pressControl('button', /^Alien, /);
  await screen.findByTestId('title-detail');

  await pressBack();

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('ali');
});

test('closes the search in the Library before it leaves the tab', async () => {
  await renderApp({
    titles: [alien],
    library: [buildWatchlistChange(alien)],
    path: 'library',
  });
  await pressControl('button', 'Search your watchlist');

  await pressBack();

  expect(screen.queryByRole('searchbox')).not.toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Library/ })).toBeSelected();
});
