import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import { buildTitle } from '../../../test/builders';
import {
  createConnectedDevice,
  createDevice,
  openTestDirectory,
  syncInOrder,
  TEST_CONNECTION,
} from '../../../test/sync/testDevice';
import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { completeOnboarding } from '../onboarding/completeOnboarding';
import { updateProfile } from '../profile/viewer';

let cloud, directory, deviceA, deviceB;

beforeEach(async () => {
  cloud = createMemoryCloud();
  directory = openTestDirectory(cloud);
  deviceA = await createConnectedDevice(cloud);
  deviceB = await createConnectedDevice(cloud);
  await deviceA.saveEntry('alien', { stars: 4, note: 'The cat lives.' });
  await syncInOrder(deviceA, deviceB, deviceA);
});

describe('a new device', () => {
  async function createOnboardedDevice(clockOffsetMs = MINUTE_MS) {
    const device = await createDevice(cloud, { profile: null });
    device.setClockOffset(clockOffsetMs);
    await updateProfile(device.session, () => ({ firstName: 'Default' }));
    return device;
  }

  test('restores the profile and the lists before onboarding', async () => {
    const device = await createConnectedDevice(cloud, { profile: null });

    expect(device.getProfile()).toEqual(deviceA.getProfile());
    expect(device.getTitleIds()).toEqual(['alien']);
  });

  test.each([MINUTE_MS, -HOUR_MS])(
    'does not overwrite the cloud’s profile with a clock offset of %d ms',
    async clockOffsetMs => {
      const device = await createOnboardedDevice(clockOffsetMs);

      await device.engine.connectCloud(TEST_CONNECTION);
      await syncInOrder(deviceA);

      expect(deviceA.getProfile().firstName).toBe('Maya');
      expect(device.getProfile().firstName).toBe('Maya');
    },
  );

  test('does not overwrite a profile that the cloud lists late', async () => {
    const device = await createOnboardedDevice();
    const listFiles = jest.spyOn(directory, 'listFiles').mockResolvedValue([]);
    await device.engine.connectCloud(TEST_CONNECTION);
    listFiles.mockRestore();

    await syncInOrder(deviceA, device);

    expect(device.getProfile().firstName).toBe('Maya');
  });

  async function createDeviceWithLikes(names: string[]) {
    const device = await createDevice(cloud, { profile: null });
    await completeOnboarding(device.session, {
      firstName: '',
      selection: { region: 'GB', platformIds: [], bundleRoute: false },
      city: null,
      likedTitles: names.map(name => buildTitle({ name })),
    });
    return device;
  }

  test('adds its onboarding likes to the cloud’s journal', async () => {
    const device = await createDeviceWithLikes(['Heat']);

    await device.engine.connectCloud(TEST_CONNECTION);
    await syncInOrder(deviceA);

    expect(deviceA.getTitleIds()).toEqual(['alien', 'heat']);
  });

  test('does not overwrite a journal entry with an onboarding like', async () => {
    const device = await createDeviceWithLikes(['Alien']);

    await device.engine.connectCloud(TEST_CONNECTION);
    await syncInOrder(deviceA);

    expect(deviceA.getJournal().get('alien').note).toBe('The cat lives.');
  });

  test('does not overwrite a journal entry that the cloud lists late', async () => {
    const device = await createDeviceWithLikes(['Alien']);
    const listFiles = jest.spyOn(directory, 'listFiles').mockResolvedValue([]);
    await device.engine.connectCloud(TEST_CONNECTION);
    listFiles.mockRestore();

    await syncInOrder(deviceA, device);

    expect(deviceA.getJournal().get('alien').note).toBe('The cat lives.');
  });

  test('uploads nothing while the only profile is in damaged files', async () => {
    await directory.writeFile(deviceA.fileName, '{');
    await directory.writeFile(deviceB.fileName, '{');
    const device = await createOnboardedDevice();

    await device.engine.connectCloud(TEST_CONNECTION);

    expect(await directory.readFile(device.fileName)).toBeNull();
  });

  test('stays disconnected after a wrong password', async () => {
    const device = await createDevice(cloud);

    await expect(
      device.engine.connectCloud({ ...TEST_CONNECTION, password: 'wrong' }),
    ).rejects.toMatchObject({ code: 'unauthorized' });
    await syncInOrder(device);

    expect(device.getTitleIds()).toEqual([]);
  });
});
