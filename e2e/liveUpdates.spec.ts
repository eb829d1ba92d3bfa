import { expect } from '@playwright/test';

import provider from '../server/dev/provider.json';
import { DAY_MS } from '../src/constants/time';
import { startApiServer } from './support/apiServer';
import { getButton } from './support/controls';
import { test as baseTest } from './support/fixtures';

const SERVER_START_TIMEOUT_MS = 180_000;
/** The server rebuilds its indexes, and the app then waits up to 10 seconds. */
const REFRESH_TIMEOUT_MS = 60_000;

/** An import makes every connected app refresh, so this file has a server of its own. */
const test = baseTest.extend({
  testSettings: [
    async ({ testSettings }, runTest) => {
      const server = await startApiServer();
      await runTest({ ...testSettings, serverUrl: server.url });
      await server.stop();
    },
    { scope: 'test', timeout: SERVER_START_TIMEOUT_MS },
  ],
});

const NEW_TITLE = {
  id: 'the-lighthouse-2019',
  kind: 'movie',
  name: 'The Lighthouse',
  year: 2019,
  availability: [
    {
      platformId: provider.platformIds[0],
      region: 'GB',
      // A date in the past, whatever the time zones of the server and the browser.
      addedOn: new Date(Date.now() - 2 * DAY_MS).toISOString().slice(0, 10),
    },
  ],
};

test('shows a provider’s upload in "New on your platforms" without a reload', async ({
  device,
  page,
  request,
  testSettings,
}) => {
  test.slow();
  const firstVersion = page
    .waitForEvent('websocket', socket => socket.url().includes('/socket.io/'))
    .then(socket =>
      socket.waitForEvent('framereceived', frame =>
        frame.payload.includes('catalogueVersion'),
      ),
    );
  await device.openApp({
    viewer: { profile: { platformIds: provider.platformIds } },
  });
  await expect(page.getByTestId('home-feed')).toBeVisible();
  await firstVersion;

  const response = await request.post(
    `${testSettings.serverUrl}/api/v1/feeds?allowMassRemoval=true`,
    {
      headers: { Authorization: `Bearer ${provider.token}` },
      data: JSON.stringify(NEW_TITLE),
    },
  );

  await expect(response).toBeOK();
  const newRail = page
    .getByTestId('poster-rail')
    .filter({ has: getButton(page, 'See all: New on your platforms') });
  await expect(
    newRail.getByRole('button', { name: /^The Lighthouse/ }),
  ).toBeVisible({ timeout: REFRESH_TIMEOUT_MS });
});
