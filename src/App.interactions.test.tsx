import { FlashList } from '@shopify/flash-list';
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { buildTitle } from '../test/builders';
import { createTestRuntime } from '../test/createTestRuntime';
import { buildWatchlistChange } from '../test/libraryChanges';
import { openLikesStep } from '../test/onboarding';
import { pressControl } from '../test/pressControl';
import { launchApp, renderApp } from '../test/renderApp';
import { eraseLocalData } from './runtime/eraseLocalData';
import { updateProfile } from './runtime/viewer';
import { profileSetting } from './store/viewerSettings';

const titles = ['Alien', 'Heat', 'Jaws'].map(name =>
  buildTitle({ name, posterUrl: `/posters/${name}` }),
);
const [alien] = titles;

/** The returned list gains a title's name each time its poster renders. */
async function renderAppWithPosterLog(options = {}) {
  const { runtime, services } = await createTestRuntime({ titles, ...options });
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
  return { runtime, posterNames };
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
  test('adding to the watchlist re-renders no poster on Home', async () => {
    const { posterNames } = await renderAppWithPosterLog();
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    posterNames.length = 0;

    await pressControl('button', 'Watchlist');
    await screen.findByRole('button', { name: 'In watchlist' });

    expect(posterNames).toEqual([]);
  });

  test('saving a typed name re-renders no poster on Home', async () => {
    const { runtime, posterNames } = await renderAppWithPosterLog();
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    posterNames.length = 0;

    await act(() => updateProfile(runtime, () => ({ firstName: 'May' })));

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
    const { runtime } = await renderApp({ titles, library });
    await pressTwice(await screen.findByRole('button', { name }));

    await pressControl('button', 'Undo');

    expect(runtime.library.state.getState().watchlist.size).toBe(
      library.length,
    );
  });
});

describe('an erase', () => {
  test('removes the Undo that would restore a record', async () => {
    const { runtime } = await renderApp({
      titles,
      library: [buildWatchlistChange(alien)],
    });
    await pressControl('button', 'In watchlist');
    await screen.findByRole('button', { name: 'Undo' });

    await act(() => eraseLocalData(runtime));

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('never writes Home’s rows to the database again', async () => {
    const { runtime, driver } = await renderApp({ titles });
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    const runStatement = jest.spyOn(driver, 'runStatement');

    await act(() => eraseLocalData(runtime));

    await waitFor(() =>
      expect(JSON.stringify(runStatement.mock.calls)).toContain('query_cache'),
    );
    expect(JSON.stringify(runStatement.mock.calls)).not.toContain('Jaws');
  });

  test('on another device leaves no rows for the next profile', async () => {
    const { runtime, services } = await renderApp({ titles });
    await screen.findByLabelText(/^Jaws.*on Netflix/);
    services.recommendations.getHomeRows = () => new Promise(() => {});

    await act(() => runtime.settings.setValue(profileSetting, null));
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
