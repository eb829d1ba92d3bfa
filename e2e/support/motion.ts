import type { Locator, Page } from '@playwright/test';

/** A view that moves without animation takes at most an initial, a measured and a final position. */
const MAX_JUMP_POSITION_COUNT = 3;
const SETTLE_DURATION_MS = 1500;

/** Runs `action`, and describes each view that passed through intermediate positions. */
export async function findMovingViews(
  page: Page,
  action: () => Promise<unknown>,
): Promise<string[]> {
  const positionsHandle = await page.evaluateHandle(() => {
    const positions = new Map<HTMLElement, Set<string>>();
    new MutationObserver(records => {
      for (const { target } of records) {
        const element = target as HTMLElement;
        const { transform, width, marginBottom } = element.style;
        const elementPositions = positions.get(element) ?? new Set();
        elementPositions.add(`${transform} ${width} ${marginBottom}`);
        positions.set(element, elementPositions);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return positions;
  });
  await action();
  await page.waitForTimeout(SETTLE_DURATION_MS);
  return positionsHandle.evaluate(
    (positions, maxCount) =>
      Array.from(positions)
        .filter(([, elementPositions]) => elementPositions.size > maxCount)
        .map(
          ([element, elementPositions]) =>
            `${element.textContent?.slice(0, 40)}: ${[...elementPositions]}`,
        ),
    MAX_JUMP_POSITION_COUNT,
  );
}

export function getTiltDegrees(view: Locator): Promise<number> {
  return view.evaluate(element => {
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI);
  });
}
