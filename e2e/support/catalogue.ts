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
