import { screen, waitFor } from '@testing-library/react-native';

import { buildTitle } from '../../../test/builders';
import { createTestSession } from '../../../test/createTestSession';
import { buildBellChange } from '../../../test/notifications';
import { pressControl } from '../../../test/pressControl';
import { launchApp } from '../../../test/renderApp';

async function launchAt(path, { alertOn = false, promptAnswer = 'granted' }) {
  const app = await createTestSession({
    titles: [buildTitle({ availability: [] })],
    library: [buildBellChange('alien', alertOn)],
  });
  const { notifier } = app.services;
  notifier.state.setState({ promptAnswer });
  const requestPermission = jest.spyOn(notifier, 'requestPermission');
  await launchApp(app.services, path);
  return { notifier, requestPermission };
}

async function toggleAlert(isChecked) {
  await pressControl('switch', 'Alerts for Alien');
  await screen.findByRole('switch', { checked: isChecked });
}

test('asks for permission only when a bell is first turned on', async () => {
  const { requestPermission } = await launchAt('library', {});
  await screen.findByRole('switch', { name: 'Alerts for Alien' });
  expect(requestPermission).not.toHaveBeenCalled();

  await toggleAlert(true);
  await toggleAlert(false);
  await toggleAlert(true);

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('leads to system settings when permission is denied', async () => {
  const { notifier } = await launchAt('titles/alien', {
    promptAnswer: 'denied',
  });
  await pressControl('button', 'Tell me when it arrives');

  await pressControl('button', 'Enable in system settings');

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).toBeNull(),
  );
  expect(notifier.state.getState().permission).toBe('granted');
});

test('explains a bell that cannot notify', async () => {
  await launchAt('library', { promptAnswer: 'denied' });

  await pressControl('switch', 'Alerts for Alien');

  expect(await screen.findByText(/^The alert is saved/)).toBeVisible();
});

test('offers the prompt for a bell that was turned on elsewhere', async () => {
  const { requestPermission } = await launchAt('settings', { alertOn: true });

  await pressControl('button', 'Allow notifications');

  await waitFor(() =>
    expect(screen.queryByText('Notifications are off')).toBeNull(),
  );
  expect(requestPermission).toHaveBeenCalledTimes(1);
});
