import type { Locator, Page } from '@playwright/test';

import { REPEAT_PRESS_WINDOW_MS } from '../../src/utils/repeatPress';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

/** Selects a tab of the tab bar or of a segmented control. */
export function openTab(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function goBack(page: Page): Promise<void> {
  return pressButton(page, 'Back');
}

export function scrollList(list: Locator, offset: number): Promise<void> {
  return list.evaluate((element, top) => {
    element.scrollTop = top;
  }, offset);
}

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

/** Waits until a press at the last position no longer counts as a double tap. */
export function waitForRepeatWindow(page: Page): Promise<void> {
  return page.waitForTimeout(REPEAT_PRESS_WINDOW_MS);
}
