import { expect } from '@playwright/test';

import { getPosterLabels, waitForPersistedHome } from './support/catalogue';
import { getButton, goBack, pressButton, scrollList } from './support/controls';
import { setNetworkState } from './support/fakes';
import { test } from './support/fixtures';
import { saveRating } from './support/library';

const OKJA_PATH = '/titles/okja-2017';

function getFirstResult(page) {
  return page.getByTestId('title-row').first();
}

test('check 1: after onboarding with two platforms, Home shows only their titles', async ({
  device,
  page,
}) => {
  await device.openApp();
  await pressButton(page, 'Get started');
  await page.getByRole('checkbox', { name: 'Netflix' }).click();
  await page.getByRole('checkbox', { name: 'Disney+' }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Type your city').waitFor();
  await pressButton(page, 'Skip');
  await page.getByText('Pick three you love').waitFor();
  await pressButton(page, 'Skip');

  const rows = page.getByTestId('home-rows');
  await expect(rows.getByText('Live on stage')).toBeAttached();
  await expect(rows.getByText('New on your platforms')).toBeAttached();
  const labels = await getPosterLabels(rows);
  const platformNames = new Set(labels.map(label => label.split(', on ')[1]));
  expect([...platformNames].sort()).toEqual(['Disney+', 'Netflix']);
});

test('check 2: Watch opens the title in the platform’s app', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: OKJA_PATH });
  await device.installApp('nflx');

  await pressButton(page, 'Watch on Netflix');

  await expect
    .poll(device.getOpenedUrls)
    .toEqual(['nflx://www.netflix.com/title/80091936']);
});

test('check 2: Watch opens the title’s web page when the app is absent', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: OKJA_PATH });

  await pressButton(page, 'Watch on Netflix');

  await expect
    .poll(device.getOpenedUrls)
    .toEqual(['https://www.netflix.com/title/80091936']);
});

test('check 12: Browse filtered to 1970s horror shows only 1970s horror', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  await pressButton(page, 'Genre');
  await page.getByRole('checkbox', { name: 'Horror' }).click();
  await page.getByRole('checkbox', { name: '1970s' }).click();
  await pressButton(page, /^Show \d+ titles?$/);

  const cards = page.getByTestId('poster-grid').getByTestId('poster-card');
  await cards.first().waitFor();
  const summaries = [];
  for (const card of await cards.all()) {
    await card.click();
    const detail = page.getByTestId('title-detail');
    summaries.push([
      await detail
        .getByText(/· \d{4} ·/)
        .first()
        .innerText(),
      await detail.getByText(/(^|· )Horror( ·|$)/).count(),
    ]);
    await goBack(page);
  }

  expect(summaries).toEqual(
    summaries.map(() => [expect.stringMatching(/· 197\d ·/), 1]),
  );
});

test('Browse loads the next page on scroll', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  const grid = page.getByTestId('poster-grid');
  await grid.hover();
  const secondPage = page.waitForResponse(/\/titles\?.*page=2/);

  await page.mouse.wheel(0, 1200);

  const { items } = await (await secondPage).json();
  await expect(grid.getByLabel(`${items[0].name},`).first()).toBeAttached();
});

for (const [text, expectedText] of [
  ['amelie', 'Amélie'],
  ['walle', 'WALL·E'],
  ['1917', '1917'],
  ['godfather', /The Godfather\s*\d/],
  ['intersteller', 'Interstellar'],
  ['dune 1984', /Dune.*1984/],
]) {
  test(`Search ranks the intended title first for "${text}"`, async ({
    device,
    page,
  }) => {
    await device.openApp({ viewer: {}, path: '/browse' });

    await page.getByRole('searchbox').fill(text);
    await expect(getFirstResult(page)).toContainText(expectedText);
  });
}

for (const text of ['M*A*S*H', '100%', 'a_b', "'", '&', '🎬', '\0']) {
  test(`Search treats ${JSON.stringify(text)} as text`, async ({
    device,
    page,
  }) => {
    await device.openApp({ viewer: {}, path: '/browse' });

    await page.getByRole('searchbox').fill(text);
    await expect(
      getFirstResult(page).or(page.getByText('No luck with that one')),
    ).toBeVisible();
  });
}

test('a slow answer to an earlier search leaves the newer results', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  const slowRoute = new Promise(resolve =>
    page.route(/\/search\?.*text=al(&|$)/, resolve),
  );
  await page.getByRole('searchbox').fill('al');
  const route = await slowRoute;
  await page.getByRole('searchbox').fill('alien');
  await getFirstResult(page).filter({ hasText: 'Alien' }).waitFor();
  const results = await page.getByTestId('title-row').allInnerTexts();

  await route.fulfill({ response: await route.fetch() });

  expect(await page.getByTestId('title-row').allInnerTexts()).toEqual(results);
});

for (const [situation, titleId] of [
  ['offered only in another region', 'paris-texas-1984'],
  ['whose offer has ended', 'the-third-man-1949'],
]) {
  test(`a title ${situation} is not on the viewer’s platforms`, async ({
    device,
    page,
  }) => {
    await device.openApp({ viewer: {}, path: `/titles/${titleId}` });

    await expect(page.getByText('Not on your platforms')).toBeVisible();
    await expect(getButton(page, /^Watch on/)).toBeHidden();
  });
}

test('a title only for rent says so, and has no Watch button', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/titles/local-hero-1983' });

  await expect(
    page.getByRole('link', { name: 'Prime Video, Rent' }),
  ).toBeVisible();
  await expect(getButton(page, /^Watch on/)).toBeHidden();
});

test('a slow swipe shows the next featured title without opening it', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {} });
  await getButton(page, /Showing 1 of 5/).waitFor();

  await page.mouse.move(340, 220);
  await page.mouse.down();
  await page.mouse.move(60, 220, { steps: 8 });
  // The pointer rests before the release, so the gesture ends without velocity.
  await page.waitForTimeout(150);
  await page.mouse.move(60, 221);
  await page.mouse.up();

  await expect(getButton(page, /Showing 2 of 5/)).toBeVisible();
  await expect(page.getByTestId('title-detail')).toBeHidden();
});

async function rateFromScrolledHome(device) {
  const { page } = device;
  await device.openApp({ viewer: {} });
  const rows = page.getByTestId('home-rows');
  const heading = rows.getByRole('heading', { name: 'Leaving soon' });
  await heading.waitFor({ state: 'attached' });
  await scrollList(rows, 700);
  const card = rows
    .getByTestId('poster-rail')
    .nth(1)
    .getByTestId('poster-card')
    .first();
  await card.scrollIntoViewIfNeeded();
  const headingBox = await heading.boundingBox();
  await card.click();
  await pressButton(page, 'Mark watched');
  await saveRating(page, 5);
  const refetch = page.waitForResponse('**/recommendations/home');

  await goBack(page);
  await (await refetch).finished();

  return { rows, heading, headingBox };
}

test('a rating leaves the rows in place on return to Home', async ({
  device,
}) => {
  const { heading, headingBox } = await rateFromScrolledHome(device);

  expect(await heading.boundingBox()).toEqual(headingBox);
});

test('a rating adds its row once Home is back at the top', async ({
  device,
}) => {
  const { rows } = await rateFromScrolledHome(device);

  await scrollList(rows, 0);
  await expect(rows.getByText(/^Because you liked/)).toBeAttached();
});

test('a swipe down closes a sheet', async ({ device, page }) => {
  await device.openApp({ viewer: {}, path: OKJA_PATH });
  await pressButton(page, 'Mark watched');
  await page.getByText('How was Okja?').hover();

  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a press on the scrim asks before it discards a note', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: OKJA_PATH });
  await pressButton(page, 'Mark watched');
  await page.getByRole('textbox', { name: 'Note' }).fill('That pig.');

  await page.getByTestId('sheet-scrim').click({ position: { x: 195, y: 150 } });

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});

for (const networkState of ['offline', 'refusing', 'slow'] as const) {
  test(`Home shows cached rows after a restart when the network is ${networkState}`, async ({
    device,
    page,
  }) => {
    await device.openApp({ viewer: {} });
    const firstCard = page.getByTestId('poster-card').first();
    await firstCard.and(page.getByLabel(/, on /)).waitFor();
    const firstLabel = await firstCard.getAttribute('aria-label');
    await waitForPersistedHome(page);

    await device.restartApp({
      beforeRender: () => setNetworkState(page, networkState),
    });

    await expect(firstCard).toHaveAccessibleName(firstLabel);
    await expect(page.getByText('You’re offline')).toBeVisible({
      timeout: 15_000,
    });
  });
}

test('Home recovers by itself when the server returns', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: {},
    beforeRender: () => setNetworkState(page, 'refusing'),
  });
  await getButton(page, 'Try again').waitFor();

  await setNetworkState(page, 'online');

  await expect(page.getByTestId('home-feed')).toBeVisible();
});
