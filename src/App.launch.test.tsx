import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildOffer, buildPlatform, buildTitle } from '../test/builders';
import { createTestSession } from '../test/createTestSession';
import { pressControl } from '../test/pressControl';
import { launchApp } from '../test/renderApp';
import { DAY_MS, MINUTE_MS } from './constants/time';
import { refreshEntitlement } from './store/billing/entitlement';
import { updateProfile } from './store/profile/viewer';

const alien = buildTitle({
  availability: [buildOffer({ deepLinkUrl: 'nflx://title/1' })],
});
const heat = buildTitle({ name: 'Heat' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns the names of the catalogue and recommendation methods called from now on. */
function recordRequests({ catalogue, recommendations }) {
  const methodNames = [];
  for (const source of [catalogue, recommendations]) {
    for (const [name, method] of Object.entries(source)) {
      source[name] = (...parameters) => {
        methodNames.push(name);
        return method(...parameters);
      };
    }
  }
  return methodNames;
}

async function launchHome(titles = [alien, heat]) {
  const testSession = await createTestSession({ titles });
  await launchApp(testSession.services);
  await screen.findAllByLabelText(/^Heat.*on Netflix/);
  await advanceTime(0);
  return testSession;
}

async function restartApp(services) {
  await screen.unmountAsync();
  await launchApp({ ...services });
}

describe('requests', () => {
  test('an empty cache needs the rows and the platform list', async () => {
    const { services } = await createTestSession({ titles: [alien] });
    const methodNames = recordRequests(services);

    await launchApp(services);
    await advanceTime(MINUTE_MS);

    expect(methodNames.sort()).toEqual(['getHomeRows', 'getPlatforms']);
  });

  test('a warm start needs only the rows', async () => {
    const { services } = await launchHome();
    const methodNames = recordRequests(services);

    await restartApp(services);
    await advanceTime(MINUTE_MS);

    expect(methodNames).toEqual(['getHomeRows']);
  });

  test('a warm start shows the cached rows before any response', async () => {
    const { services } = await launchHome();
    services.recommendations.getHomeRows = () => new Promise(() => {});
    services.catalogue.getPlatforms = () => new Promise(() => {});

    await restartApp(services);

    expect(await screen.findByLabelText(/^Heat.*on Netflix/)).toBeOnTheScreen();
  });
});

describe('the platform list', () => {
  test('recovers from a failed request, with Watch’s deep link', async () => {
    const { services } = await createTestSession({ titles: [alien] });
    jest
      .spyOn(services.catalogue, 'getPlatforms')
      .mockRejectedValueOnce(new Error('Network request failed'));
    await launchApp(services);
    await screen.findByRole('button', { name: 'Watch' });

    await advanceTime(MINUTE_MS);
    await pressControl('button', 'Watch on Netflix');

    expect(Linking.openURL).toHaveBeenLastCalledWith('nflx://title/1');
  });

  test('is fetched again at a launch a day later', async () => {
    const { services } = await launchHome();
    services.catalogueData.platforms.items = [
      buildPlatform({ id: 'netflix', name: 'Netflix Plus' }),
    ];
    jest.setSystemTime(Date.now() + DAY_MS);

    await restartApp(services);

    expect(
      await screen.findByRole('button', { name: 'Watch on Netflix Plus' }),
    ).toBeOnTheScreen();
  });
});

describe('after a change of platforms', () => {
  const jaws = buildTitle({
    name: 'Jaws',
    availability: [buildOffer({ platformId: 'prime-video' })],
  });

  function selectPlatforms(session, platformIds) {
    return act(() => updateProfile(session, () => ({ platformIds })));
  }

  test('Home keeps the cached titles that still play while offline', async () => {
    const { session, services } = await launchHome([heat, jaws]);
    services.catalogueData.isReachable = false;

    await selectPlatforms(session, ['prime-video']);

    expect(await screen.findByLabelText(/^Jaws/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Heat/)).not.toBeOnTheScreen();
  });

  test('only the latest Home response stays persisted', async () => {
    const { session, driver } = await launchHome([heat, jaws]);

    await selectPlatforms(session, ['prime-video']);
    await screen.findByLabelText(/^Jaws/);
    await advanceTime(0);

    const [{ value }] = await driver.selectRows('SELECT * FROM query_cache');
    expect(value.match(/"featured"/g)).toHaveLength(1);
  });
});

describe('with the app open', () => {
  test('a title leaves Home at midnight after its last day', async () => {
    const { services } = await launchHome([
      { ...alien, availability: [buildOffer({ leavingOn: '2026-11-26' })] },
      heat,
    ]);
    expect(screen.getByLabelText(/^Alien/)).toBeOnTheScreen();

    services.clock.setNow(new Date(2026, 10, 27));
    await advanceTime(MINUTE_MS);

    expect(screen.queryByLabelText(/^Alien/)).not.toBeOnTheScreen();
  });

  test.each([
    ['at expiry', true, 0],
    ['after the grace period if the store is unreachable', false, 4 * DAY_MS],
  ])('Ask locks %s', async (_case, isStoreReachable, elapsedMs) => {
    const { session, services } = await createTestSession();
    services.billing.setState('active');
    await refreshEntitlement(session);
    services.billing.setIsReachable(isStoreReachable);
    await launchApp(services, 'ask');
    await screen.findByLabelText('Message');

    const { expiresAtMs } = services.billing.getAccount();
    services.clock.setNow(new Date(expiresAtMs + elapsedMs));
    await advanceTime(MINUTE_MS);

    await waitFor(() =>
      expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen(),
    );
  });
});
