import { FlashList } from '@shopify/flash-list';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';

import { buildTitle } from '../test/builders';
import { createTestSession } from '../test/createTestSession';
import { buildWatchlistChange } from '../test/libraryChanges';
import { openLikesStep } from '../test/onboarding';
import { pressControl } from '../test/pressControl';
import { launchApp, renderApp } from '../test/renderApp';
import { profileSetting } from './store/profile/profileSettings';
import { updateProfile } from './store/profile/viewer';
import { eraseAllData } from './store/session/sessionManager';

const titles = ['Alien', 'Heat', 'Jaws'].map(name =>
  buildTitle({ name, posterUrl: `/posters/${name}` }),
);
const [alien] = titles;

/** The returned list gains a title's name each time its poster renders. */
async function renderAppWithPosterLog(options = {}) {
  const { session, services } = await createTestSession({ titles, ...options });
  const posterNames = [];
  services.nativeViews = {
    ...services.nativeViews,
    Image({ source }) {
      const [, name] = JSON.stringify(source).match(/posters\/(\w+)/) ?? [];
      posterNames.push(name);
      return null;
    },
  };
  await launchApp(services);
  return { session, posterNames };
}

async function openLikesGrid() {
  await openLikesStep();
  await screen.findByRole('checkbox', { name: 'Jaws, 1979' });
}

function getListProps() {
  return screen.UNSAFE_getByType(FlashList).props;
}

function pressTwice(element) {
  return act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

describe('renders', () => {
  test('adding to the watchlist renders only that title’s new card on Home', async () => {
    const { posterNames } = await renderAppWithPosterLog();
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    posterNames.length = 0;

    await pressControl('button', 'Watchlist');
    await screen.findByRole('button', { name: 'In watchlist' });
    await screen.findByTestId('watchlist-card');

    expect(new Set(posterNames)).toEqual(new Set(['Alien']));
  });

  test('saving a typed name re-renders no poster on Home', async () => {
    const { session, posterNames } = await renderAppWithPosterLog();
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    posterNames.length = 0;

    await act(() => updateProfile(session, () => ({ firstName: 'May' })));

    expect(posterNames).toEqual([]);
  });

  test('a like in onboarding re-renders only its poster', async () => {
    const { posterNames } = await renderAppWithPosterLog({ profile: null });
    await openLikesGrid();
    posterNames.length = 0;

    await pressControl('checkbox', 'Heat, 1979');

    expect(new Set(posterNames)).toEqual(new Set(['Heat']));
  });

  test('a keystroke does not re-render onboarding’s grid', async () => {
    await renderApp({ titles, profile: null });
    await openLikesGrid();
    const gridProps = getListProps();

    fireEvent.changeText(screen.getByRole('searchbox'), 'a');

    expect(getListProps()).toBe(gridProps);
  });

  test('a keystroke does not re-render the Library’s list', async () => {
    const library = titles.map(title => buildWatchlistChange(title));
    await renderApp({ titles, library, path: 'library' });
    await screen.findByText('Jaws');
    await pressControl('button', 'Search your watchlist');
    const listProps = getListProps();

    fireEvent.changeText(screen.getByRole('searchbox'), 'a');

    expect(getListProps()).toBe(listProps);
  });
});

describe('a double tap', () => {
  test('on a poster opens one Title detail', async () => {
    await renderApp({ titles });

    await pressTwice(await screen.findByLabelText(/^Jaws.*on Netflix/));

    expect(
      screen.getAllByTestId('title-detail', { includeHiddenElements: true }),
    ).toHaveLength(1);
  });

  test.each([
    ['Watchlist', []],
    ['In watchlist', [buildWatchlistChange(alien)]],
  ])('on "%s" is reverted by one Undo', async (name, library) => {
    const { session } = await renderApp({ titles, library });
    await pressTwice(await screen.findByRole('button', { name }));

    await pressControl('button', 'Undo');

    expect(session.library.state.getState().watchlist.size).toBe(
      library.length,
    );
  });
});

describe('an erase', () => {
  test('removes the Undo that would restore a record', async () => {
    const { session } = await renderApp({
      titles,
      library: [buildWatchlistChange(alien)],
    });
    await pressControl('button', 'In watchlist');
    await screen.findByRole('button', { name: 'Undo' });

    await act(() => eraseAllData(session));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('never writes Home’s rows to the database again', async () => {
    const { session, driver } = await renderApp({ titles });
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    const runStatement = jest.spyOn(driver, 'runStatement');

    await act(() => eraseAllData(session));

    await screen.findByRole('button', { name: 'Get started' });
    expect(await driver.selectRows('SELECT * FROM query_cache')).toEqual([]);
    expect(JSON.stringify(runStatement.mock.calls)).not.toContain('Jaws');
  });

  test('on another device leaves no rows for the next profile', async () => {
    const { session, services } = await renderApp({ titles });
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    services.recommendations.getHomeRows = () => new Promise(() => {});

    await act(() => session.settings.setValue(profileSetting, null));
    await act(() => session.eraseStorage('synced'));
    await openLikesGrid();
    await fireEventAsync.press(screen.getByRole('button', { name: 'Skip' }));

    expect(await screen.findByLabelText('Loading Home')).toBeOnTheScreen();
  });
});

test('Tonight picks from Home’s titles when first opened offline', async () => {
  const { services } = await renderApp({ titles: [alien] });
  await screen.findByLabelText(/^Alien.*on Netflix/);
  services.catalogueData.isReachable = false;

  await pressControl('button', 'Tonight');

  expect(await screen.findByTestId('tonight-name')).toHaveTextContent('Alien');
});

test('a title that has left the catalogue loses its Watch button', async () => {
  const { services } = await renderApp({ titles });
  const poster = await screen.findByLabelText(/^Jaws.*on Netflix/);
  services.catalogueData.titles = [];

  await fireEventAsync.press(poster);

  expect(await screen.findByText('Not on your platforms')).toBeOnTheScreen();
});
