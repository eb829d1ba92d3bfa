import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';

import { createMemoryCloud } from '../../dev/fakes/fakeCloud';
import { buildOffer, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import {
  buildWatchedChange,
  buildWatchlistChange,
} from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';
import { createConnectedDevice, syncInOrder } from '../../test/sync/testDevice';

const alien = buildTitle({ name: 'Alien' });
const heat = buildTitle({ name: 'Heat', availability: [] });
const jaws = buildTitle({
  name: 'Jaws',
  availability: [buildOffer({ leavingOn: '2026-11-30' })],
});
const TITLES = [alien, heat, jaws];
const WATCHLIST = TITLES.map((title, index) =>
  buildWatchlistChange(title, index),
);

function renderLibrary(library) {
  return renderApp({ titles: TITLES, library, path: 'library' });
}

function findRow(name) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, `) });
}

async function performRowAction(name, actionName) {
  fireEvent(await findRow(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

function expectRowNames(expectedNames) {
  return waitFor(() =>
    expect(
      screen
        .getAllByTestId('title-row')
        .map(row => within(row).getAllByText(/\w/)[0].props.children)
        .sort(),
    ).toEqual(expectedNames),
  );
}

describe('watchlist', () => {
  test('invites an empty watchlist to Browse', async () => {
    await renderLibrary([]);
    await pressControl('button', 'Browse titles');
    expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
  });

  test('shows each title’s availability', async () => {
    await renderLibrary(WATCHLIST);
    expect(await findRow('Jaws')).toHaveTextContent(/Leaves 30 Nov/);
    expect(await findRow('Heat')).toHaveTextContent(/Not on your platforms/);
  });

  test('opens a title on a tap', async () => {
    await renderLibrary(WATCHLIST);
    await userEvent.press(await findRow('Alien'));
    expect(
      await screen.findByRole('button', { name: 'Watch on Netflix' }),
    ).toBeVisible();
  });

  test('restores a removed title on Undo', async () => {
    await renderLibrary(WATCHLIST);
    await performRowAction('Heat', 'remove');
    await screen.findByText('Removed from your watchlist');
    await expectRowNames(['Alien', 'Jaws']);
    await pressControl('button', 'Undo');
    await expectRowNames(['Alien', 'Heat', 'Jaws']);
  });

  test('keeps the row and shows an error when a removal fails', async () => {
    const { driver } = await renderLibrary(WATCHLIST);
    await findRow('Heat');
    driver.setReadOnly(true);
    await performRowAction('Heat', 'remove');
    await screen.findByText('Couldn’t save that. Try again.');
    await expectRowNames(['Alien', 'Heat', 'Jaws']);
  });

  test('moves a rated title to Watched, with Undo', async () => {
    await renderLibrary(WATCHLIST);
    await performRowAction('Alien', 'markWatched');
    await pressControl('radio', '4 stars');
    await pressControl('button', 'Save to journal');
    await screen.findByText('Moved to Watched');
    await expectRowNames(['Heat', 'Jaws']);

    await pressControl('button', 'Undo');
    await expectRowNames(['Alien', 'Heat', 'Jaws']);
  });

  test('filters to the viewer’s platforms', async () => {
    await renderLibrary(WATCHLIST);
    await pressControl('checkbox', 'On my platforms');
    await expectRowNames(['Alien', 'Jaws']);
  });

  test('clears a search that matches nothing', async () => {
    await renderLibrary(WATCHLIST);
    await pressControl('button', 'Search your watchlist');
    await userEvent.type(screen.getByLabelText('Search your watchlist'), 'zz');
    await pressControl('button', 'Show everything');
    await expectRowNames(['Alien', 'Heat', 'Jaws']);
  });

  test('remembers the sort after a restart', async () => {
    const { services } = await renderLibrary(WATCHLIST);
    await pressControl('button', 'Sort by: Recent');
    await pressControl('button', 'A to Z');
    await screen.findByRole('button', { name: 'Sort by: A to Z' });
    await screen.unmountAsync();
    await launchApp({ ...services }, 'library');
    expect(
      await screen.findByRole('button', { name: 'Sort by: A to Z' }),
    ).toBeVisible();
  });

  test('shows stored titles offline after a restart', async () => {
    const { services } = await renderLibrary(WATCHLIST);
    await findRow('Alien');
    await screen.unmountAsync();
    services.catalogueData.isReachable = false;
    await launchApp({ ...services }, 'library');
    await expectRowNames(['Alien', 'Heat', 'Jaws']);
  });

  test('removes a title that has left the catalogue', async () => {
    await renderLibrary([buildWatchlistChange({ id: 'withdrawn' })]);
    await screen.findByText(/No longer in the catalogue/);
    await pressControl('button', /^Remove ./);
    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
  });

  test('fills in an uncached title when a retry succeeds', async () => {
    const { services } = await createTestSession({
      titles: TITLES,
      library: [buildWatchlistChange(alien)],
    });
    services.catalogueData.isReachable = false;
    await launchApp(services, 'library');
    await screen.findByText(/back online/);
    services.catalogueData.isReachable = true;
    await pressControl('button', 'Retry');
    await expectRowNames(['Alien']);
  });
});

describe('journal', () => {
  test('shows no date for a title seen long ago', async () => {
    await renderLibrary([buildWatchedChange(alien, { stars: 5 })]);
    await pressControl('tab', /^Watched/);
    expect(await findRow('Alien')).toHaveAccessibleName('Alien, 1979, 5 stars');
  });

  test('shows the poster wall, with a rewatch count, and remembers it', async () => {
    const { services } = await renderLibrary([
      buildWatchedChange(alien, { stars: 4.5, watchedOn: '2026-11-21' }),
      buildWatchedChange(alien, { id: 'first' }),
    ]);
    await pressControl('tab', /^Watched/);
    await pressControl('radio', 'Poster wall');
    await screen.findByTestId('journal-poster');

    await screen.unmountAsync();
    await launchApp({ ...services }, 'library');
    await pressControl('tab', /^Watched/);

    expect(await screen.findByTestId('journal-poster')).toHaveAccessibleName(
      'Alien, 1979, 4.5 stars, watched 21 Nov, 2 viewings',
    );
  });

  test('attaches an imported title that the viewer finds later', async () => {
    await renderLibrary([
      buildWatchedChange(
        { id: null, name: 'Jawz' },
        { stars: 3, source: 'letterboxd' },
      ),
    ]);
    await pressControl('tab', /^Watched/);

    await pressControl('button', 'Edit Jawz');
    await pressControl('button', 'Find it');
    fireEvent.changeText(
      await screen.findByLabelText('Search for the title'),
      'jaws',
    );
    await pressControl('button', /^Jaws · /);

    expect(await findRow('Jaws')).toHaveAccessibleName('Jaws, 1979, 3 stars');
  });

  test('closes an open rating sheet, which writes nothing, when another device erases', async () => {
    const cloud = createMemoryCloud();
    const device = await createConnectedDevice(cloud, {
      titles: TITLES,
      library: [buildWatchedChange(alien)],
    });
    const other = await createConnectedDevice(cloud);
    await launchApp(device.services, 'library');
    await pressControl('tab', /^Watched/);
    await pressControl('button', 'Edit Alien');
    await pressControl('radio', '4 stars');

    await other.eraseAllData();
    await syncInOrder(device);

    await screen.findByText('Get started');
    expect(screen.queryByText('Save changes')).toBeNull();
    expect(device.getTitleIds()).toEqual([]);
  });

  test('updates the row and the totals after an offline edit', async () => {
    const { services } = await renderLibrary([
      buildWatchedChange(alien, { stars: 2, watchedOn: '2026-11-21' }),
      buildWatchedChange(heat, { stars: 5 }),
    ]);
    await pressControl('tab', /^Watched/);
    await findRow('Alien');
    services.catalogueData.isReachable = false;
    await pressControl('button', 'Edit Alien');
    await pressControl('radio', '4 stars');
    await pressControl('button', 'Save changes');
    await screen.findByRole('button', {
      name: 'Alien, 1979, 4 stars, watched 21 Nov',
    });
    await pressControl('button', 'Your year, 1 title · 2 hours');
    expect(await screen.findByTestId('year-figures')).toHaveTextContent(
      /4\.0average/,
    );
  });
});

describe('a journal of 5,000 entries', () => {
  const MAX_ROW_COUNT = 30;
  const titles = Array.from({ length: 5000 }, (_, index) =>
    buildTitle({ name: `Film ${index}`, posterUrl: `/poster/${index}` }),
  );

  /** A row's poster is not memoised, so its image renders whenever the row does. */
  async function renderLargeJournal() {
    const { session, services } = await createTestSession({
      library: titles.map((title, index) =>
        buildWatchedChange(title, { stars: 3, addedAt: 5000 - index }),
      ),
    });
    await session.titleRepository.saveTitles(titles, 'GB');
    const renderedRowIndices = [];
    services.nativeViews = {
      ...services.nativeViews,
      Image(props) {
        const [, index] = JSON.stringify(props.source).match(/poster\/(\d+)/);
        renderedRowIndices.push(Number(index));
        return null;
      },
    };
    await launchApp(services, 'library');
    await pressControl('tab', 'Watched');
    await findRow('Film 0');
    return renderedRowIndices;
  }

  test('renders a bounded number of rows on opening', async () => {
    const renderedRowIndices = await renderLargeJournal();
    expect(new Set(renderedRowIndices).size).toBeLessThan(MAX_ROW_COUNT);
  });

  test('re-renders only the rated row', async () => {
    const renderedRowIndices = await renderLargeJournal();
    await pressControl('button', 'Edit Film 2');
    await pressControl('radio', '5 stars');
    renderedRowIndices.length = 0;
    await pressControl('button', 'Save changes');
    await screen.findByRole('button', { name: 'Film 2, 1979, 5 stars' });
    expect(new Set(renderedRowIndices)).toEqual(new Set([2]));
  });
});
