import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { BUILD_DIRECTORY } from '../../scripts/support/paths';
import { findHorizontalOverflow, findSmallControls } from './layoutProblems';

/** Longer than the app's image fades, sheet springs and screen transitions. */
const ANIMATION_DURATION_MS = 700;

export const LONG_NAME =
  'Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html }) => `${id}: ${help}: ${html}`),
    );
}

/** Runs in the page. Playwright's scrolling into view also moves clipped views, which no finger can. */
function resetClippedViewOffsets(): void {
  for (const element of Array.from(document.querySelectorAll('div'))) {
    if (
      element.scrollTop > 0 &&
      getComputedStyle(element).overflowY === 'hidden'
    ) {
      element.scrollTop = 0;
    }
  }
}

export function getScreenshotPath(name: string): string {
  return path.join(
    BUILD_DIRECTORY,
    'screenshots',
    test.info().project.name,
    `${name}.png`,
  );
}

/**
 * Saves build/screenshots/<profile>/<name>.png. Fails the test on a serious axe
 * finding, a control under 44 points or horizontal overflow.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForFunction(() =>
    Array.from(document.images).every(image => image.complete),
  );
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(resetClippedViewOffsets);
  await page.screenshot({ path: getScreenshotPath(name) });
  expect
    .soft(await findSeriousViolations(page), `axe findings on ${name}`)
    .toEqual([]);
  expect
    .soft(await findSmallControls(page), `small controls on ${name}`)
    .toEqual([]);
  expect
    .soft(await findHorizontalOverflow(page), `horizontal overflow on ${name}`)
    .toEqual([]);
}
