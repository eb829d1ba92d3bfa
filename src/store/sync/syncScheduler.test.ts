import { focusManager, onlineManager } from '@tanstack/react-query';

import { createMemoryCloud } from '../../../dev/fakes/fakeCloud';
import {
  createConnectedDevice,
  openTestDirectory,
  syncInOrder,
} from '../../../test/sync/testDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../constants/time';
import {
  CHANGE_DELAY_MS,
  POLL_INTERVAL_MS,
} from '../../domain/sync/syncSchedule';
import { SyncStoreError } from '../../services/sync/syncStore';
import { startSyncScheduler } from './syncScheduler';

describe('the sync scheduler', () => {
  let directory, device, otherDevice, stopScheduler;

  async function saveOnOtherDevice(titleId) {
    await otherDevice.saveEntry(titleId);
    await syncInOrder(otherDevice);
  }

  function failRequests(code) {
    return jest
      .spyOn(directory, 'listFiles')
      .mockRejectedValue(new SyncStoreError(code));
  }

  beforeEach(async () => {
    const cloud = createMemoryCloud();
    directory = openTestDirectory(cloud);
    device = await createConnectedDevice(cloud);
    otherDevice = await createConnectedDevice(cloud);
    await saveOnOtherDevice('alien');
    jest.useFakeTimers();
    focusManager.setFocused(true);
    stopScheduler = startSyncScheduler(device.session);
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => {
    stopScheduler();
    jest.useRealTimers();
  });

  test('syncs when it starts', () => {
    expect(device.getTitleIds()).toEqual(['alien']);
  });

  test('sends a burst of changes as one upload', async () => {
    const writeFile = jest.spyOn(directory, 'writeFile');
    await device.saveEntry('heat');
    await device.saveEntry('jaws');

    await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

    expect(writeFile.mock.calls).toEqual([
      [device.fileName, expect.stringMatching(/heat.*jaws/)],
    ]);
  });

  test('picks up another device’s change while in the foreground', async () => {
    await saveOnOtherDevice('heat');

    await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

    expect(device.getTitleIds()).toContain('heat');
  });

  test('sends waiting changes when the app leaves the foreground', async () => {
    await device.saveEntry('heat');

    focusManager.setFocused(false);
    await jest.advanceTimersByTimeAsync(0);

    expect(await directory.readFile(device.fileName)).toContain('heat');
  });

  test('waits in the background, and syncs on foreground', async () => {
    focusManager.setFocused(false);
    await saveOnOtherDevice('heat');
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.getTitleIds()).not.toContain('heat');

    focusManager.setFocused(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getTitleIds()).toContain('heat');
  });

  test('syncs on reconnect', async () => {
    onlineManager.setOnline(false);
    await saveOnOtherDevice('heat');

    onlineManager.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(device.getTitleIds()).toContain('heat');
  });

  test('doubles the delay after each failure, up to 15 minutes', async () => {
    const attemptTimes = [];
    jest.spyOn(directory, 'listFiles').mockImplementation(async () => {
      attemptTimes.push(Date.now() / SECOND_MS);
      throw new SyncStoreError('unreachable');
    });

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const delays = attemptTimes
      .slice(1)
      .map((time, index) => Math.round(time - attemptTimes[index]));
    expect(delays).toEqual([5, 10, 20, 40, 80, 160, 320, 640, 900, 900]);
  });

  test('does not repeat a refused password on a timer', async () => {
    const listFiles = failRequests('unauthorized');

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listFiles).toHaveBeenCalledTimes(1);
  });

  test('retries an erase until it finishes', async () => {
    const listFiles = failRequests('unreachable');
    await device.eraseAllData();
    listFiles.mockRestore();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(await directory.readFile(device.fileName)).toBeNull();
  });

  test('makes no request while sync is off', async () => {
    await device.engine.disconnectCloud();
    const listFiles = jest.spyOn(directory, 'listFiles');
    await device.saveEntry('heat');

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listFiles).not.toHaveBeenCalled();
  });
});
