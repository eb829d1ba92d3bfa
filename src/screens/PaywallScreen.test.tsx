import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createTestSession } from '../../test/createTestSession';
import { launchApp } from '../../test/renderApp';

async function pressControl(name, role = 'button') {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}

async function launchWithStore(path, configureStore = () => {}) {
  const { services } = await createTestSession();
  configureStore(services.billing);
  await launchApp(services, path);
  return services.billing;
}

async function openPaywall(configureStore) {
  const billing = await launchWithStore('settings', configureStore);
  await pressControl('Ask', 'tab');
  return billing;
}

describe('the paywall', () => {
  test('buys the selected plan and opens Ask', async () => {
    const billing = await openPaywall();

    await pressControl(/^Monthly, £3.99 a month/, 'radio');
    expect(screen.getByText(/^Then £3.99 a month/)).toBeOnTheScreen();
    await pressControl('Start 7-day free trial');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(billing.getAccount().plan).toBe('monthly');
  });

  test.each(['trial-used', 'expired'])(
    'offers no trial in the state %s',
    async state => {
      await openPaywall(billing => billing.setState(state));

      await screen.findByRole('button', { name: 'Subscribe' });
      expect(screen.queryByText(/days free/)).not.toBeOnTheScreen();
    },
  );

  test('says how to cancel', async () => {
    await openPaywall();

    expect(
      await screen.findByText(/cancel.*App Store subscriptions/),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Terms', 'Full terms of use', 'https://nightreel.example/terms'],
    ['Privacy', 'Full privacy policy', 'https://nightreel.example/privacy'],
    ['Terms', /^Contact us/, 'mailto:help@nightreel.example'],
  ])('leads through %s to %s', async (page, row, expectedUrl) => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await openPaywall();
    await pressControl(page);
    await pressControl(row);

    expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  test('says that a purchase was refused', async () => {
    await openPaywall(billing => billing.setState('refused'));
    await pressControl('Start 7-day free trial');

    expect(await screen.findByText('That didn’t go through')).toBeOnTheScreen();
  });

  test('allows another attempt after a cancelled purchase', async () => {
    const billing = await openPaywall();
    await act(async () => billing.setPurchaseOutcome('cancelled'));
    await pressControl('Start 7-day free trial');

    await screen.findByRole('button', { name: /^Start/, busy: false });
    expect(screen.queryByText('That didn’t go through')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  test('opens Ask when a pending purchase is approved', async () => {
    const billing = await openPaywall(store =>
      store.setPurchaseOutcome('pending'),
    );
    await pressControl('Start 7-day free trial');
    await screen.findByText('Waiting for the store');

    await act(async () => billing.approvePendingPurchase());

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test('loads the plans on a second try', async () => {
    const billing = await openPaywall(store => store.setIsReachable(false));
    await screen.findByText('Plans are unavailable');

    await act(async () => billing.setIsReachable(true));
    await pressControl('Try again');

    expect(await screen.findByText('£29.99')).toBeOnTheScreen();
  });

  test('opens for a deep link to Ask, and stays closed once dismissed', async () => {
    await launchWithStore('ask');

    await pressControl('Close');

    expect(await screen.findByText('Meet your film expert')).toBeOnTheScreen();
    expect(screen.queryByText('Nightreel Premium')).not.toBeOnTheScreen();
  });
});

describe('the subscription in Settings', () => {
  test('shows the end date after renewal is turned off in the store', async () => {
    await launchWithStore('settings', billing => billing.setState('active'));
    await screen.findByText('Premium · renews 26 Dec');

    await pressControl(/^Manage subscription/);

    expect(await screen.findByText('Premium · ends 26 Dec')).toBeOnTheScreen();
  });

  test('returns to Settings after a purchase begun there', async () => {
    await launchWithStore('settings');
    await pressControl(/^Get Premium/);
    await pressControl('Start 7-day free trial');

    expect(
      await screen.findByText('Premium · free trial ends 3 Dec'),
    ).toBeOnTheScreen();
  });

  test.each([
    [true, 'No subscription on this store account'],
    [false, 'Couldn’t reach the store. Try again in a moment.'],
  ])('reports a restore with isReachable %s', async (isReachable, message) => {
    await launchWithStore('settings', billing =>
      billing.setIsReachable(isReachable),
    );
    await pressControl('Restore purchases');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

test('shows a pending purchase when the paywall reopens', async () => {
  await openPaywall(store => store.setPurchaseOutcome('pending'));
  await pressControl('Start 7-day free trial');
  await screen.findByText('Waiting for the store');
  await pressControl('Close');

  await pressControl('Ask', 'tab');

  expect(await screen.findByText('Waiting for the store')).toBeVisible();
});
