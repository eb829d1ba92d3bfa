import type { Locator, Page } from '@playwright/test';

import { formatCount } from '../../src/utils/text';
import { openTab, pressButton } from './controls';

export function getTitleRow(page: Page, name: string): Locator {
  return page.getByTestId('title-row').filter({ hasText: name });
}

export function openWatchedTab(page: Page): Promise<void> {
  return openTab(page, /^Watched/);
}

/** Fills in and saves the rating sheet, which must be open. */
export async function saveRating(page: Page, stars: number): Promise<void> {
  await page.getByRole('radio', { name: formatCount(stars, 'star') }).click();
  await pressButton(page, 'Save to journal');
}

/** Stores `entryCount` journal entries named "Film 1" onwards, the most recent first. */
export function seedLargeJournal(
  page: Page,
  entryCount: number,
): Promise<void> {
  return page.evaluate(async count => {
    const { services, library, titleRepository } =
      await window.nightreelDev.loadSession();
    const [template] = await services.catalogue.getTitlesByIds(
      ['alien-1979'],
      'GB',
    );
    const titles = Array.from({ length: count }, (_, index) => ({
      ...template!,
      id: `film-${index + 1}`,
      name: `Film ${index + 1}`,
    }));
    await titleRepository.saveTitles(titles, 'GB');
    await library.applyChanges(
      titles.map((title, index) => {
        const date = services.clock.getNow();
        date.setDate(date.getDate() - index);
        return {
          type: 'viewing',
          id: title.id,
          value: {
            title,
            addedAt: 1,
            watchedOn: date.toLocaleDateString('sv'),
            stars: (index % 5) + 1,
            ratedOn: null,
            note: null,
            platformId: null,
            source: null,
          },
        };
      }),
    );
  }, entryCount);
}

/** Leaves the library's records without their cached titles, as a first sync does. */
export function clearTitleCache(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { database, titleRepository } =
      await window.nightreelDev.loadSession();
    await database.runStatement('DELETE FROM titles');
    titleRepository.state.setState(new Map(), true);
  });
}
