import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildTitle } from '../../test/builders';
import { pressControl } from '../../test/pressControl';
import { renderApp } from '../../test/renderApp';

const titles = [buildTitle({ name: 'Alien' })];

function openLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url: `nightreel://${path}` }));
}

async function waitForTitleDetail(session) {
  await screen.findByTestId('title-detail');
  await waitFor(() => expect(session.queryClient.isFetching()).toBe(0));
}

describe('a link that launches the app', () => {
  test('opens its screen above Home', async () => {
    await renderApp({ titles, path: 'titles/alien' });

    await pressControl('button', 'Back');

    expect(await screen.findByTestId('home-feed')).toBeVisible();
  });

  test.each([
    'nowhere',
    'titles',
    'titles/%E0%A4%A',
    'titles/alien/cast',
    'Conversation?prompt=hi',
  ])('opens Home when the path is %s', async path => {
    await renderApp({ titles, path });

    expect(await screen.findByTestId('home-feed')).toBeVisible();
  });

  test('says so when its title is unknown', async () => {
    await renderApp({ titles, path: 'titles/zorblax-9' });

    expect(await screen.findByText('We can’t find that title')).toBeVisible();
  });

  test.each(['digest/2026-02-31', 'digest?date=a&date=b'])(
    'opens the digest when the path is %s',
    async path => {
      await renderApp({ titles, path });

      expect(
        await screen.findByText('A little cinema, every evening'),
      ).toBeVisible();
    },
  );

  test('opens onboarding on a fresh install', async () => {
    await renderApp({ titles, profile: null, path: 'titles/alien' });

    expect(await screen.findByText('Get started')).toBeVisible();
  });
});

describe('a link that arrives while the app runs', () => {
  test('opens its screen', async () => {
    const { session } = await renderApp({ titles });
    await screen.findByTestId('home-feed');

    await openLink('titles/alien');

    await waitForTitleDetail(session);
    expect(screen.getByRole('heading', { name: 'Alien' })).toBeVisible();
  });

  test('returns to the tabs without stacking a second copy', async () => {
    const { session } = await renderApp({ titles, path: 'titles/alien' });
    await waitForTitleDetail(session);

    await openLink('library');

    expect(await screen.findByText('Nothing saved yet')).toBeVisible();
    expect(
      screen.queryByTestId('title-detail', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('leaves onboarding at its step', async () => {
    await renderApp({ titles, profile: null });
    await pressControl('button', 'Get started');

    await openLink('titles/alien');

    expect(await screen.findByText('Where do you watch?')).toBeVisible();
  });
});
