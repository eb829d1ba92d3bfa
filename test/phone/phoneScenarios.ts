import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { DAY_MS } from '../../src/constants/time';
import type { Services } from '../../src/services/services';
import {
  isPremiumActive,
  purchasePlan,
  refreshEntitlement,
} from '../../src/store/billing/entitlement';
import { defineBackgroundTask } from '../../src/store/session/backgroundTask';
import { eraseAllData } from '../../src/store/session/sessionManager';
import { buildTitle, TEST_NOW } from '../builders';
import {
  createTestSession,
  getSessionManager,
  loadViewerSession,
} from '../createTestSession';
import { buildBellChange } from '../notifications';
import { launchApp } from '../renderApp';
import { createNativeNotifee } from './nativeNotifee';
import { createNativeStore } from './nativeStore';
import { createNativeTasks } from './nativeTasks';

// The `expo` entry installs its own `fetch`, which needs further native modules.
jest.mock('expo', () => ({
  requireNativeModule: require('expo-modules-core').requireNativeModule,
  isRunningInExpoGo: () => false,
}));

const TRIAL = { count: 7, unit: 'day' } as const;

/**
 * Tests the phone's real billing, notifier and background services inside the app. The
 * libraries read `Platform.OS` on import, so each `os` needs a test file of its own.
 */
export function testPhoneScenarios(os: 'ios' | 'android'): void {
  const clock = createFakeClock();
  const tasks = createNativeTasks();
  let store: ReturnType<typeof createNativeStore>;
  let notifee: ReturnType<typeof createNativeNotifee>;
  let app: Awaited<ReturnType<typeof createTestSession>>;

  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', os);
    Object.assign(NativeModules, { StoreBilling: {}, NotifeeApiModule: {} });
    require('expo-modules-core/src/polyfill/dangerous-internal').installExpoGlobalPolyfill();
    Object.assign(globalThis.expo.modules, tasks.nativeModules);
  });

  beforeEach(async () => {
    store = createNativeStore(os, () => clock.getNow().getTime());
    notifee = createNativeNotifee(os);
    Object.assign(NativeModules.StoreBilling, store.nativeModule);
    Object.assign(NativeModules.NotifeeApiModule, notifee.nativeModule);
    setOnline(true);
    setDay(0);
    app = await createTestSession({
      titles: [
        buildTitle({ name: 'Alien', availability: [] }),
        buildTitle({ name: 'Jaws' }),
      ],
      library: [buildBellChange('alien')],
    });
  });

  function setOnline(isOnline: boolean): void {
    store.account.isOnline = isOnline;
    (NetInfo.fetch as jest.Mock).mockResolvedValue({ isConnected: isOnline });
  }

  function setDay(dayCount: number): void {
    clock.setNow(new Date(TEST_NOW.getTime() + dayCount * DAY_MS));
  }

  /** Does what the release entry does while it loads, on the same storage. */
  function startRuntime(): Services {
    // A previous runtime's listeners end with it.
    require('@notifee/react-native').default.emitter.removeAllListeners();
    const { settingsStorage, logger } = app.services;
    const services = {
      ...app.services,
      clock,
      billing:
        require('../../src/services/billing/storeBilling').createStoreBilling(
          clock,
        ),
      notifier:
        require('../../src/services/notifier/phoneNotifier').createPhoneNotifier(
          settingsStorage,
          logger,
        ),
      backgroundRefresh:
        require('../../src/services/backgroundRefresh/phoneBackgroundRefresh')
          .phoneBackgroundRefresh,
    };
    defineBackgroundTask(getSessionManager(services));
    return services;
  }

  async function isPremiumAfterRestart(dayCount: number): Promise<boolean> {
    setDay(dayCount);
    const session = await loadViewerSession(startRuntime());
    await refreshEntitlement(session);
    return isPremiumActive(session);
  }

  /** Lets the background task report Alien's arrival, with no screen rendered. */
  async function deliverArrivalAlert() {
    await startRuntime().backgroundRefresh.registerTask();
    await tasks.runRegisteredTask();
    app.services.catalogueData.titles = [buildTitle({ name: 'Alien' })];
    setDay(1);
    startRuntime();
    return tasks.runRegisteredTask();
  }

  // The month from TEST_NOW has 30 days.
  describe('a month bought on day 0', () => {
    beforeEach(async () => {
      await purchasePlan(await loadViewerSession(startRuntime()), 'monthly');
    });

    test.each([
      [4, true],
      [33, true],
      [34, false],
    ])('offline on day %d has isPremium %s', async (dayCount, expected) => {
      setOnline(false);
      expect(await isPremiumAfterRestart(dayCount)).toBe(expected);
    });

    test('is not extended by daily checks offline', async () => {
      setOnline(false);
      for (let dayCount = 29; dayCount < 34; dayCount++) {
        await isPremiumAfterRestart(dayCount);
      }
      expect(await isPremiumAfterRestart(34)).toBe(false);
    });

    test('has no grace period online', async () => {
      expect(await isPremiumAfterRestart(31)).toBe(false);
    });
  });

  test.each([
    [10, true],
    [11, false],
  ])(
    'a yearly plan’s trial offline on day %d has isPremium %s',
    async (dayCount, expected) => {
      store.account.trialPeriod = 'P1W';
      await purchasePlan(
        await loadViewerSession(startRuntime()),
        'yearly',
        TRIAL,
      );
      setOnline(false);

      expect(await isPremiumAfterRestart(dayCount)).toBe(expected);
    },
  );

  test('the background task shows an alert and reports success', async () => {
    const result = await deliverArrivalAlert();

    expect(result).toBe(
      require('expo-background-task').BackgroundTaskResult.Success,
    );
    expect(notifee.displayed).toMatchObject([{ title: 'Alien has arrived' }]);
  });

  describe('a press that launches the app', () => {
    let services: Services;

    beforeEach(async () => {
      await deliverArrivalAlert();
      services = startRuntime();
      notifee.pressFromColdStart(notifee.displayed[0]!);
      await launchApp(services);
    });

    test('opens the title', async () => {
      expect(
        await screen.findByRole('heading', { name: 'Alien' }),
      ).toBeVisible();
    });

    test('is not reported again after a reload', async () => {
      await screen.findByRole('heading', { name: 'Alien' });
      const listener = jest.fn();

      startRuntime().notifier.setPressListener(listener);
      await new Promise(setImmediate);

      expect(listener).not.toHaveBeenCalled();
    });

    test('leaves no title id after an erase', async () => {
      await screen.findByRole('heading', { name: 'Alien' });
      await screen.unmountAsync();

      await eraseAllData(await loadViewerSession(services));

      const { settingsStorage } = services;
      const entries = await settingsStorage.multiGet(
        await settingsStorage.getAllKeys(),
      );
      expect(JSON.stringify(entries)).not.toContain('alien');
    });
  });
}
