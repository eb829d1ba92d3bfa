import { expect, type Locator, type Page } from '@playwright/test';

/** Returns labels such as "Alien, 1979, Film, rated 8.5, 1h 57m, on Netflix". */
export function getPosterLabels(container: Locator): Promise<string[]> {
  return container
    .getByTestId('poster-card')
    .evaluateAll(cards => cards.map(card => card.ariaLabel ?? ''));
}

/** Waits until the query cache on disk holds Home's rows and the platforms. */
export async function waitForPersistedHome(page: Page): Promise<void> {
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const { database } = await window.nightreelDev.loadSession();
        return database.selectRows(
          'SELECT key FROM query_cache WHERE value LIKE ? AND value LIKE ?',
          ['%"featured"%', '%"monogram"%'],
        );
      }),
    )
    .toHaveLength(1);
}

/** Makes the sample look like a feed without pictures. */
export async function removeArtwork(page: Page): Promise<void> {
  await page.route('**/api/v1/**', async route => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      /"(posterUrl|backdropUrl|tintColor)":\s*"[^"]*"/g,
      '"$1":null',
    );
    await route.fulfill({ response, body });
  });
}
