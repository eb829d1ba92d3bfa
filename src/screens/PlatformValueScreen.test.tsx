import { screen } from '@testing-library/react-native';

import { buildOffer, buildTitle } from '../../test/builders';
import { createTestSession } from '../../test/createTestSession';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';

const alien = buildTitle({
  availability: [buildOffer({ platformId: 'prime-video' })],
});

async function openPlatformValue({ isReachable }: { isReachable: boolean }) {
  const value = { addedAt: 1, alertOn: false };
  const { services } = await createTestSession({
    titles: [alien],
    library: [{ list: 'watchlist', titleId: alien.id, value }],
  });
  services.catalogueData.isReachable = isReachable;
  await launchApp(services, 'settings');
  await pressControl('button', 'Which platforms earn their price');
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
