import { screen, waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../test/builders';
import {
  buildProgressChange,
  buildWatchedChange,
} from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const dark = buildTitle({
  name: 'Dark',
  kind: 'series',
  seasons: 2,
  episodeCounts: [3, 2],
});
const uncounted = { ...dark, episodeCounts: [] };

async function renderSeries(title, library = []) {
  const { session } = await renderApp({
    titles: [title],
    library,
    path: 'titles/dark',
  });
  await screen.findByRole('heading', { name: 'Dark' });
  return () => session.library.state.getState();
}

function findUpNext(label) {
  return screen.findByText(`Up next: ${label}`);
}

test('tracking starts at the first episode', async () => {
  await renderSeries(dark);

  await pressControl('button', /Track episodes/);

  expect(await findUpNext('S1 E1')).toBeOnTheScreen();
});

test('tracking a watched series starts at its end', async () => {
  await renderSeries(uncounted, [buildWatchedChange(dark)]);

  await pressControl('button', /Track episodes/);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('an episode button ticks the earlier episodes too', async () => {
  await renderSeries(dark, [buildProgressChange(dark)]);

  await pressControl('tab', 'Season 2');
  await pressControl('checkbox', 'Episode 1');

  expect(await screen.findByText('4 of 5 episodes')).toBeOnTheScreen();
});

test('unticking an episode makes it the next one', async () => {
  await renderSeries(dark, [
    buildProgressChange(dark, { season: 2, number: 1 }),
  ]);

  await pressControl('tab', 'Season 1, watched');
  await pressControl('checkbox', 'Episode 2');

  expect(await findUpNext('S1 E2')).toBeOnTheScreen();
});

test('without episode counts, the viewer ends the season', async () => {
  await renderSeries(uncounted, [
    buildProgressChange(dark, { season: 1, number: 7 }),
  ]);

  await pressControl('button', 'Season finished?');

  expect(await findUpNext('S2 E1')).toBeOnTheScreen();
});

test('a season that was ended too early can be extended', async () => {
  await renderSeries(uncounted, [
    buildProgressChange(dark, { season: 1, number: 3 }, null, {
      seasonLengths: { 1: 3 },
    }),
  ]);

  await pressControl('tab', 'Season 1, watched');
  await pressControl('button', 'More episodes');
  await pressControl('checkbox', 'Episode 4');

  expect(await findUpNext('S1 E5')).toBeOnTheScreen();
});

test('a season of a thousand episodes shows only those near the next one', async () => {
  await renderSeries(uncounted, [
    buildProgressChange(dark, { season: 1, number: 1000 }),
  ]);

  expect(
    screen.getByRole('checkbox', { name: 'Episode 1001' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(100);
});

test('the last episode opens an earlier rating and logs no rewatch', async () => {
  const getLibrary = await renderSeries(dark, [
    buildProgressChange(dark, { season: 2, number: 1 }),
    buildWatchedChange(dark, { stars: 3 }),
  ]);

  await pressControl('button', 'Tick Dark, season 2, episode 2');
  await pressControl('radio', '5 stars');
  await pressControl('button', /^Save/);

  await waitFor(() =>
    expect(getLibrary().watched.get('dark')).toMatchObject({
      stars: 5,
      viewingCount: 1,
    }),
  );
});

test('Undo restores the progress that "Stop tracking" removed', async () => {
  await renderSeries(dark, [buildProgressChange(dark)]);

  await pressControl('button', 'Stop tracking');
  await screen.findByText('Track episodes');
  await pressControl('button', 'Undo');

  expect(await findUpNext('S1 E2')).toBeOnTheScreen();
});
