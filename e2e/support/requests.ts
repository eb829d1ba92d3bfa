import type { Page } from '@playwright/test';

/** Leaves the requests that match `urlPattern` unanswered. */
export async function holdRequests(
  page: Page,
  urlPattern: string | RegExp,
): Promise<void> {
  await page.route(urlPattern, () => {});
}

/** Passes the `items` of the real server's responses through `rewrite`. */
export async function rewriteItems<Item>(
  page: Page,
  urlPattern: string,
  rewrite: (items: Item[]) => Item[],
): Promise<void> {
  await page.route(urlPattern, async route => {
    const response = await route.fetch();
    const body = (await response.json()) as { items: Item[] };
    await route.fulfill({
      response,
      json: { ...body, items: rewrite(body.items) },
    });
  });
}
