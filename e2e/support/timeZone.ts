import type { Page } from '@playwright/test';

/**
 * Returns a function that changes the page's time zone. Chromium allows one
 * override at a time, so the test needs `test.use({ timezoneId: '' })`.
 */
export async function createTimeZoneSetter(
  page: Page,
): Promise<(timezoneId: string) => Promise<unknown>> {
  const session = await page.context().newCDPSession(page);
  return timezoneId =>
    session.send('Emulation.setTimezoneOverride', { timezoneId });
}
