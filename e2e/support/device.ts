import type { Page } from '@playwright/test';

import type { TestSettings } from '../../dev/preview/previewWindow';
import type { ViewerSeed } from '../../dev/seedViewer';

export interface OpenAppOptions {
  /** Skips onboarding. Without it, the app opens as a fresh install. */
  viewer?: ViewerSeed;
  /** A deep link's path, such as `/titles/dune-2021`. */
  path?: string;
  /** Runs before the first render, when `window.nightreelDev` exists. */
  beforeRender?: (page: Page) => Promise<unknown>;
}

/** One phone, with its own storage. */
export interface Device {
  page: Page;
  openApp(options?: OpenAppOptions): Promise<void>;
  /** Reloads the page. Stored data stays, and the fakes return to their defaults. */
  restartApp(options?: Pick<OpenAppOptions, 'beforeRender'>): Promise<void>;
  /** Makes links with this scheme open, as if the platform's app were installed. */
  installApp(scheme: string): Promise<void>;
  /** Returns the URLs that the app opened since it last started. */
  getOpenedUrls(): Promise<string[]>;
}

declare global {
  interface Window {
    nightreelLinks: { installedSchemes: string[]; openedUrls: string[] };
  }
}

/** Runs in the page. `Linking.openURL` calls `window.open` and rejects when it throws. */
function recordOpenedLinks(): void {
  window.nightreelLinks = { installedSchemes: ['https'], openedUrls: [] };
  window.open = url => {
    const scheme = new URL(String(url)).protocol.slice(0, -1);
    if (!window.nightreelLinks.installedSchemes.includes(scheme)) {
      throw new Error(`No installed app handles the scheme "${scheme}"`);
    }
    window.nightreelLinks.openedUrls.push(String(url));
    return null;
  };
}

export async function createDevice(
  page: Page,
  testSettings: TestSettings,
): Promise<Device> {
  const context = page.context();
  let runBeforeRender = async (): Promise<void> => {};

  await context.addInitScript(recordOpenedLinks);
  await context.addInitScript(settings => {
    window.nightreelTestSettings = settings;
  }, testSettings);
  await context.exposeFunction('nightreelBeforeRender', () =>
    runBeforeRender(),
  );
  // Under Metro, these sockets would reload the page whenever a file is saved.
  await context.routeWebSocket(/\/(hot|message)\b/, () => {});

  async function launchApp(
    url: string,
    { viewer, beforeRender }: OpenAppOptions,
  ): Promise<void> {
    runBeforeRender = async () => {
      runBeforeRender = async () => {};
      await beforeRender?.(page);
      if (viewer) {
        await page.evaluate(
          seed => window.nightreelDev.seedViewer(seed),
          viewer,
        );
      }
    };
    await page.goto(url);
    await page.locator('#system-bars').waitFor({ state: 'attached' });
  }

  return {
    page,
    openApp: (options = {}) =>
      launchApp(
        `${process.env.E2E_PREVIEW_URL}${options.path ?? '/'}`,
        options,
      ),
    restartApp: (options = {}) =>
      launchApp(`${process.env.E2E_PREVIEW_URL}/`, options),
    async installApp(scheme) {
      await page.evaluate(
        name => window.nightreelLinks.installedSchemes.push(name),
        scheme,
      );
    },
    getOpenedUrls: () => page.evaluate(() => window.nightreelLinks.openedUrls),
  };
}
