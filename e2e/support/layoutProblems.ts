import type { Page } from '@playwright/test';

import { sizes } from '../../src/constants/theme';

const CONTROL_SELECTOR = [
  'a',
  'button',
  'input',
  'textarea',
  '[role=button]',
  '[role=checkbox]',
  '[role=link]',
  '[role=radio]',
  '[role=switch]',
  '[role=tab]',
].join();

/** react-native-web sets `dir` on every text and input. */
const TEXT_SELECTOR = '[dir=auto]';

/** Describes each rendered control that is narrower or lower than the minimum touch target. */
export function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}x${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/**
 * Describes each text or control that crosses a side of the window, except
 * inside a horizontal list or a transformed view, such as a dragged card.
 */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator(`html, ${CONTROL_SELECTOR}, ${TEXT_SELECTOR}`)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          const end =
            element === document.documentElement ? element.scrollWidth : right;
          if (left > -1 && end < window.innerWidth + 1) {
            return false;
          }
          for (
            let ancestor = element.parentElement;
            ancestor;
            ancestor = ancestor.parentElement
          ) {
            const { overflowX, transform } = getComputedStyle(ancestor);
            if (overflowX === 'auto' || !new DOMMatrix(transform).isIdentity) {
              return false;
            }
          }
          return true;
        })
        .map(
          ({ tagName, ariaLabel, textContent }) =>
            `${tagName}: ${(ariaLabel ?? textContent ?? '').slice(0, 80)}`,
        ),
    );
}
