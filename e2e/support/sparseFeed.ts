import type { Page } from '@playwright/test';

/** Removes the artwork and episode counts that the sample has and most feeds lack. */
export async function simulateSparseFeed(page: Page): Promise<void> {
  await page.route('**/api/v1/**', async route => {
    const response = await route.fetch();
    const body = (await response.text())
      .replace(/"(posterUrl|backdropUrl|tintColor)":\s*"[^"]*"/g, '"$1":null')
      .replace(/"episodeCounts":\s*\[[^\]]*\]/g, '"episodeCounts":[]');
    await route.fulfill({ response, body });
  });
}
