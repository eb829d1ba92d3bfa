import { expect } from '@playwright/test';

import { askAssistant, openAskAsSubscriber } from './support/assistant';
import { waitForPersistedHome } from './support/catalogue';
import { goBack, pressButton } from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';

test.use({ fontScale: 2 });

test('the offline banner leaves the featured title uncovered', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {} });
  await waitForPersistedHome(page);

  await device.restartApp({
    beforeRender: () => setNetworkState(page, 'refusing'),
  });

  const banner = await page.getByText('You’re offline').boundingBox();
  const carousel = await page.getByTestId('featured-carousel').boundingBox();
  expect(banner.y).toBeGreaterThan(carousel.y + carousel.height);
});

test('a conversation’s title keeps a long word on one line', async ({
  device,
  page,
}) => {
  await openAskAsSubscriber(device);
  await askAssistant(page, 'recommendations');
  await goBack(page);

  await pressButton(page, 'Conversations');

  const name = page
    .getByTestId('conversation-row')
    .getByText('recommendations');
  const lineCount = await name.evaluate(
    element =>
      element.clientHeight / parseFloat(getComputedStyle(element).lineHeight),
  );
  expect(Math.round(lineCount)).toBe(1);
});
