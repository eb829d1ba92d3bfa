import { expect } from '@playwright/test';

import { getPosterLabels } from './support/catalogue';
import {
  getButton,
  pressButton,
  waitForRepeatWindow,
} from './support/controls';
import { setBillingState } from './support/fakes';
import { test } from './support/fixtures';
import {
  playTurn,
  setViewerAge,
  startMovieNight,
  waitForTurn,
} from './support/suggestions';

const CHILD_RATING_PATTERN = /· (U|G|PG|TV-(Y7?|G|PG)|All ages|[1-9]\+) ·/;

function getCheckbox(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

function getGridLabels(page) {
  return getPosterLabels(page.getByTestId('poster-grid'));
}

test('Browse combines platform, mood and age, and sorts the result', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  await pressButton(page, 'Platform');
  await waitForRepeatWindow(page);
  for (const name of ['Netflix', 'Funny', 'Age 12']) {
    await getCheckbox(page, name).click();
  }
  await pressButton(page, /^Show \d+ titles/);
  await pressButton(page, 'Sort by: Popular');
  const responsePromise = page.waitForResponse(/sort=newest/);
  await pressButton(page, 'Newest');
  const { items } = await (await responsePromise).json();

  expect(items.length).toBeGreaterThan(1);
  for (const { moods, minAge, availability } of items) {
    expect(moods).toContain('funny');
    expect(minAge).toBeLessThanOrEqual(12);
    expect(availability.map(offer => offer.platformId)).toContain('netflix');
  }
  const latestYear = Math.max(...items.map(({ year }) => year));
  await expect(page.getByTestId('poster-card').first()).toHaveAccessibleName(
    new RegExp(`, ${latestYear}, `),
  );
});

test('Browse hides seen titles, also after a restart', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: { watched: [{ titleId: 'the-dark-knight-2008' }] },
    path: '/browse',
  });
  const seenCard = getButton(page, /^The Dark Knight, 2008/);
  await expect(seenCard).toBeAttached();

  await getCheckbox(page, 'Hide seen').click();
  await expect(seenCard).toHaveCount(0);

  await device.openApp({ path: '/browse' });
  await expect.poll(() => getGridLabels(page)).not.toEqual([]);
  await expect(seenCard).toHaveCount(0);
});

test('the filters’ header stays in view when a later filter opens them', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });

  await pressButton(page, 'Language');

  await expect(getCheckbox(page, 'Korean')).toBeInViewport();
  await expect(getButton(page, 'Close')).toBeInViewport();
});

test('a collection lists as many titles as its tile says', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/browse' });
  await pressButton(page, /^See all: In the mood/);
  const tile = page.getByRole('dialog').getByLabel(/^Heists and cons/);
  const [, countText] = (await tile.getAttribute('aria-label')).split(', ');

  await tile.click();

  await expect(page.getByText(`${countText} on your platforms`)).toBeVisible();
  await pressButton(page, 'Remove filter: Heists and cons');
  await expect(page.getByTestId('collection-rail')).toBeVisible();
});

test('Home shows the watchlist and a mood row from one request', async ({
  device,
  page,
}) => {
  await device.openApp({
    viewer: { watchlist: [{ titleId: 'whiplash-2014' }] },
  });
  await expect(page.getByTestId('watchlist-card')).toBeAttached();
  const requestedPaths = [];
  page.on('request', request =>
    requestedPaths.push(new URL(request.url()).pathname),
  );
  const responsePromise = page.waitForResponse(
    response =>
      response.url().endsWith('/home') &&
      response.request().method() === 'POST',
  );

  await device.restartApp();

  const { rows } = await (await responsePromise).json();
  await expect(page.getByTestId('watchlist-card')).toHaveAccessibleName(
    /^Whiplash, 2014/,
  );
  await expect(page.getByTestId('mood-row')).toContainText(rows[0].caption);
  expect(
    rows.filter(({ kind }) => kind === 'top-rated').length,
  ).toBeLessThanOrEqual(2);
  expect(
    requestedPaths.filter(path =>
      /^\/api\/v1\/(recommendations|titles|collections|moods)/.test(path),
    ),
  ).toEqual(['/api/v1/recommendations/home']);
});

test('Home’s digest card has the digest’s poster and headline', async ({
  device,
  page,
}) => {
  const responsePromise = page.waitForResponse('**/digests');
  await device.openApp({
    viewer: {},
    beforeRender: () => setBillingState(page, 'active'),
  });
  const [{ anniversary }] = (await (await responsePromise).json()).items;

  const card = getButton(page, `Your evening digest: ${anniversary.headline}`);

  await expect(card.locator('img')).toHaveAttribute(
    'src',
    new RegExp(anniversary.title.posterUrl),
  );
});

test('movie night deals a nine-year-old only suitable cards', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/movie-night' });
  await setViewerAge(page, 9);
  await expect(
    page.getByText(/^\d+ titles on your platforms fit/),
  ).toBeVisible();
  await startMovieNight(page);

  for (let cardIndex = 0; cardIndex < 5; cardIndex++) {
    await waitForTurn(page, 'Maya');
    await expect(page.getByText(CHILD_RATING_PATTERN)).toBeVisible();
    await playTurn(page, 'Maya', 'No');
    await playTurn(page, 'Sam', 'No');
  }
});

test('Tonight remembers its filters and is still one tap', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: {}, path: '/tonight' });
  await page.getByTestId('tonight-pick').waitFor();
  await pressButton(page, 'Filters');
  await page.getByRole('tab', { name: 'Films' }).click();
  await setViewerAge(page, 9);
  await pressButton(page, 'Show my pick');
  await expect(getButton(page, 'Filters: Age 9 · Films')).toBeVisible();
  await device.restartApp();

  await pressButton(page, 'Tonight');

  await expect(page.getByTestId('tonight-pick')).toHaveAccessibleName(
    /, Film, /,
  );
  await expect(page.getByTestId('tonight-pick')).toContainText(
    CHILD_RATING_PATTERN,
  );
});

test('a free service can be picked, and has titles to browse', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: { profile: { platformIds: [] } } });
  await pressButton(page, 'Choose platforms');

  await page
    .getByRole('group', { name: 'Free to watch' })
    .getByRole('checkbox', { name: 'Tubi' })
    .click();

  await expect(getCheckbox(page, 'Tubi')).toBeChecked();
  await device.openApp({ path: '/browse' });
  await expect(page.getByTestId('poster-card').first()).toHaveAccessibleName(
    /on Tubi$/,
  );
});

test('a platform has the same mark on a poster and in the picker', async ({
  device,
  page,
}) => {
  await device.openApp({ viewer: { profile: { platformIds: [] } } });
  await pressButton(page, 'Choose platforms');
  const tile = getCheckbox(page, 'Netflix');
  const markPath = await tile.locator('path').getAttribute('d');
  await tile.click();
  await expect(tile).toBeChecked();

  await device.openApp({ path: '/browse' });

  await expect(
    page.getByTestId('poster-card').first().locator('path').first(),
  ).toHaveAttribute('d', markPath);
});
