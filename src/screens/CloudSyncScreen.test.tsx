import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createMemoryCloud } from '../../dev/fakes/fakeCloud';
import { WEBDAV_TEST_LOGIN } from '../../dev/fakes/webDavTestLogin';
import { pressControl } from '../../test/pressControl';
import { launchApp } from '../../test/renderApp';
import {
  createConnectedDevice,
  createDevice,
  openTestDirectory,
  syncInOrder,
} from '../../test/sync/testDevice';

let cloud;

async function openCloudSync(device) {
  await launchApp(device.services, 'settings');
  await pressControl('button', /^Cloud sync/);
}

async function fillWebDavForm(fields = {}) {
  const { url, username, password } = { ...WEBDAV_TEST_LOGIN, ...fields };
  fireEvent.press(screen.getByRole('tab', { name: 'WebDAV' }));
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Server address'), url);
    fireEvent.changeText(screen.getByLabelText('Username'), username);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
  });
}

beforeEach(() => {
  cloud = createMemoryCloud();
});

describe('turning sync on', () => {
  beforeEach(async () => openCloudSync(await createDevice(cloud)));

  test('connects iCloud with one tap', async () => {
    await pressControl('button', 'Sync with iCloud');

    expect(
      await screen.findByRole('heading', { name: 'Synced just now' }),
    ).toBeOnTheScreen();
  });

  test('connects a WebDAV server', async () => {
    await fillWebDavForm();
    await pressControl('button', 'Connect');

    expect(
      await screen.findByText('viewer on cloud.example.com'),
    ).toBeOnTheScreen();
  });

  test('refuses an address that is not HTTPS', async () => {
    await fillWebDavForm({ url: 'http://cloud.example.com' });
    await pressControl('button', 'Connect');

    expect(await screen.findByText(/Use an https/)).toBeOnTheScreen();
  });

  test('keeps the typed login after a wrong password', async () => {
    await fillWebDavForm({ password: 'wrong' });
    await pressControl('button', 'Connect');

    expect(await screen.findByText(/refused the password/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('viewer');
  });

  test('asks before discarding a typed login', async () => {
    await fillWebDavForm();
    await pressControl('button', 'Back');

    expect(screen.getByText('Leave without connecting?')).toBeOnTheScreen();
  });
});

test('shows the WebDAV form at once on a phone without iCloud', async () => {
  const device = await createDevice(cloud);
  device.services.syncStores.providers = ['webdav'];

  await openCloudSync(device);

  expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  expect(screen.queryByText(/iCloud/)).toBeNull();
});

describe('with sync on', () => {
  let device;

  beforeEach(async () => {
    device = await createConnectedDevice(cloud);
  });

  test('says that changes will sync later while offline', async () => {
    await openCloudSync(device);

    act(() => onlineManager.setOnline(false));

    expect(screen.getByText(/when you’re back online/)).toBeOnTheScreen();
    await act(async () => onlineManager.setOnline(true));
  });

  test('resumes after the viewer re-enters a refused password', async () => {
    device.services.syncStores.setFault('unauthorized');
    await openCloudSync(device);
    device.services.syncStores.setFault(null);

    const passwordField = await screen.findByLabelText('Password');
    await act(async () =>
      fireEvent.changeText(passwordField, WEBDAV_TEST_LOGIN.password),
    );
    await pressControl('button', 'Reconnect');

    expect(
      await screen.findByRole('heading', { name: 'Synced just now' }),
    ).toBeOnTheScreen();
  });

  test('removes a damaged file after a confirmation', async () => {
    await openTestDirectory(cloud).writeFile('device-other.json', '{');
    await openCloudSync(device);

    await pressControl('button', 'Remove the damaged file');
    await pressControl('button', 'Remove');

    expect(
      await screen.findByRole('heading', { name: 'Synced just now' }),
    ).toBeOnTheScreen();
  });

  test('turns off after a confirmation', async () => {
    await openCloudSync(device);

    await pressControl('button', 'Turn off sync');
    await pressControl('button', 'Turn off');

    expect(screen.getByText('Your lists on every device')).toBeOnTheScreen();
  });
});

describe('restoring during onboarding', () => {
  async function restoreNewDevice() {
    const device = await createDevice(cloud, { profile: null });
    await launchApp(device.services);
    await pressControl('button', 'Restore from your cloud');
    await fillWebDavForm();
    await pressControl('button', 'Connect and restore');
  }

  test('skips onboarding when the cloud has a profile', async () => {
    await syncInOrder(await createConnectedDevice(cloud));

    await restoreNewDevice();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('says so when the cloud is empty', async () => {
    await restoreNewDevice();

    expect(await screen.findByText('Nothing to restore yet')).toBeOnTheScreen();
  });
});
