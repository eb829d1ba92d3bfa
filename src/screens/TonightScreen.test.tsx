import { screen, waitFor } from '@testing-library/react-native';

import { buildOffer, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import {
  buildWatchedChange,
  buildWatchlistChange,
} from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp, renderApp } from '../../test/renderApp';

const TITLES = ['Alien', 'Heat', 'Jaws', 'Fargo'].map(name =>
  buildTitle({ name }),
);
const [alien] = TITLES;

function renderTonight(options) {
  return renderApp({ titles: TITLES, path: 'tonight', ...options });
}

function expectPick(name) {
  return waitFor(() =>
    expect(screen.getByTestId('tonight-name')).toHaveTextContent(name),
  );
}

test('shows one pick with its reason and platform', async () => {
  await renderTonight();
  await expectPick('Alien');
  expect(screen.getByText('Released in 1979.')).toBeVisible();
  expect(
    await screen.findByRole('button', { name: 'Watch on Netflix' }),
  ).toBeVisible();
});

test('offers to start over after the last of four candidates', async () => {
  await renderTonight();
  for (const { name } of TITLES) {
    await expectPick(name);
    await pressControl('button', 'Another');
  }
  expect(screen.getByText(/We had 4 picks for you/)).toBeVisible();
  await pressControl('button', 'Start over');
  await expectPick('Alien');
});

test('does not repeat a pick after a restart', async () => {
  const { services } = await renderTonight();
  await expectPick('Alien');
  await screen.unmountAsync();
  await launchApp({ ...services }, 'tonight');
  await expectPick('Heat');
});

test('never picks a title watched long ago on an unknown date', async () => {
  await renderTonight({ library: [buildWatchedChange(alien)] });
  await expectPick('Heat');
});

test('never picks the 501st most recently watched title', async () => {
  const recentChanges = Array.from({ length: 500 }, (_, index) =>
    buildWatchedChange({ id: `recent-${index}` }, { watchedOn: '2026-11-01' }),
  );
  await renderTonight({
    library: [
      ...recentChanges,
      buildWatchedChange(alien, { watchedOn: '2020-01-01' }),
    ],
  });
  await expectPick('Heat');
});

test('leads with a watchlist title that leaves soon', async () => {
  const leavingTitle = buildTitle({
    name: 'Rocky',
    availability: [buildOffer({ leavingOn: '2026-11-27' })],
  });
  await renderTonight({
    titles: [...TITLES, leavingTitle],
    library: [buildWatchlistChange(leavingTitle)],
  });
  await expectPick('Rocky');
});

test('replaces a pick that is not interesting, and returns it on Undo', async () => {
  await renderTonight();
  await pressControl('button', 'Not interested');
  await expectPick('Heat');
  await pressControl('button', 'Undo');
  await expectPick('Alien');
});

test('replaces a pick once it is marked as seen', async () => {
  await renderTonight();
  await pressControl('button', 'Seen it');
  await pressControl('button', 'Save to journal');
  await expectPick('Heat');
});

test('recovers from a failed first request on a retry', async () => {
  const { services } = await createTestSession({ titles: TITLES });
  services.catalogueData.isReachable = false;
  await launchApp(services, 'tonight');
  await screen.findByRole('button', { name: 'Try again' });
  services.catalogueData.isReachable = true;
  await pressControl('button', 'Try again');
  await expectPick('Alien');
});

test('asks for platforms when the viewer has none', async () => {
  await renderTonight({ profile: { platformIds: [] } });
  expect(await screen.findByText('Where do you watch?')).toBeVisible();
});

test('stops citing a title that is no longer liked, after a restart offline', async () => {
  const { session, services } = await createTestSession({
    library: [buildWatchedChange(alien, { stars: 5 })],
  });
  services.recommendations.getTonightCandidates = async () => ({
    items: TITLES.map(title => ({
      title,
      score: 1,
      reason: 'You liked Alien.',
      likedTitleId: alien.id,
    })),
  });
  await launchApp(services, 'tonight');
  await screen.findByText('You liked Alien.');
  await screen.unmountAsync();
  await session.library.applyChanges([buildWatchedChange(alien, { stars: 1 })]);
  services.recommendations.getTonightCandidates = () =>
    Promise.reject(new Error('offline'));

  await launchApp({ ...services }, 'tonight');

  expect(
    await screen.findByText('Viewers rate it 8.5 out of 10.'),
  ).toBeVisible();
});

test('stops citing the watchlist once the pick leaves it', async () => {
  const title = buildTitle({
    availability: [buildOffer({ leavingOn: '2026-11-28' })],
  });
  await renderTonight({
    titles: [title],
    library: [buildWatchlistChange(title)],
  });
  await screen.findByText(/^It’s on your watchlist/);

  await pressControl('button', 'In watchlist');

  expect(await screen.findByText('Released in 1979.')).toBeVisible();
});
