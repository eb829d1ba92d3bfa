import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildOffer, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { buildWatchlistChange } from '../../test/libraryChanges';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';

const alien = buildTitle({
  availability: [buildOffer({ platformId: 'prime-video' })],
});

async function openPlatformValue({ isReachable, isNetflixFree = false }) {
  const { services } = await createTestSession({
    titles: [alien],
    library: [buildWatchlistChange(alien)],
  });
  services.catalogueData.platforms.items[0].isFree = isNetflixFree;
  services.catalogueData.isReachable = isReachable;
  await launchApp(services, 'library?segment=lists');
  await pressControl('button', /Which platforms earn their price/);
}

test('names the platform that holds nothing and the one that unlocks the most', async () => {
  await openPlatformValue({ isReachable: true });

  expect(await screen.findByText('Nothing on Netflix')).toBeOnTheScreen();
  expect(
    screen.getByText('Prime Video would unlock the most'),
  ).toBeOnTheScreen();
});

test('gives no advice while the watchlist’s titles are unknown', async () => {
  await openPlatformValue({ isReachable: false });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.queryByText(/^Nothing on/)).toBeNull();
});

test('does not advise pausing a free platform', async () => {
  await openPlatformValue({ isReachable: true, isNetflixFree: true });

  await screen.findByText('Prime Video would unlock the most');
  expect(screen.queryByText(/^Paying for/)).toBeNull();
});

async function enterNetflixPrice(text) {
  await openPlatformValue({ isReachable: true });
  await pressControl('button', 'Netflix: Add its price');
  await fireEventAsync.changeText(
    await screen.findByLabelText('Price a month'),
    text,
  );
  await pressControl('button', 'Save price');
}

test('says what pausing a priced platform would save', async () => {
  await enterNetflixPrice('12.99');

  expect(
    await screen.findByText('Pausing would save you £12.99 a month.'),
  ).toBeOnTheScreen();
});

test('refuses a price that is not a number', async () => {
  await enterNetflixPrice('a tenner');

  expect(
    await screen.findByText('Enter a price such as 10.99.'),
  ).toBeOnTheScreen();
});
