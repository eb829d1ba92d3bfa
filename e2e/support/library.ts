import type { Locator, Page } from '@playwright/test';

/** Drags `target` horizontally from its centre. The button stays down. */
export async function dragHorizontally(
  target: Locator,
  distance: number,
): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
}

export async function swipeHorizontally(
  target: Locator,
  distance: number,
): Promise<void> {
  await dragHorizontally(target, distance);
  await target.page().mouse.up();
}

export function getTitleRow(page: Page, name: string): Locator {
  return page.getByTestId('title-row').filter({ hasText: name });
}

export function openWatchedTab(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /^Watched/ }).click();
}

/** Stores `entryCount` journal entries named "Film 1" onwards, the most recent first. */
export function seedLargeJournal(
  page: Page,
  entryCount: number,
): Promise<void> {
  return page.evaluate(async count => {
    const { services, library, titleCache } =
      await window.nightreelDev.loadRuntime();
    const template = await services.catalogue.getTitle('alien-1979', 'GB');
    const titles = Array.from({ length: count }, (_, index) => ({
      ...template,
      id: `film-${index + 1}`,
      name: `Film ${index + 1}`,
    }));
    await titleCache.saveTitles(titles, 'GB');
    await library.applyChanges(
      titles.map(({ id }, index) => {
        const date = services.clock.getNow();
        date.setDate(date.getDate() - index);
        return {
          list: 'watched',
          titleId: id,
          value: {
            addedAt: 1,
            watchedOn: date.toLocaleDateString('sv'),
            stars: (index % 5) + 1,
            note: null,
          },
        };
      }),
    );
  }, entryCount);
}
