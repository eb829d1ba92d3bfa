import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { phoneBackgroundRefresh } from './phoneBackgroundRefresh';

// Neither library publishes a mock, so the enums are real and the functions are replaced.
jest.mock('expo-background-task', () => ({
  ...jest.requireActual(
    '../../../node_modules/expo-background-task/src/BackgroundTask.types',
  ),
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function runDefinedTask() {
  return jest.mocked(defineTask).mock.lastCall[1]();
}

beforeEach(() => jest.clearAllMocks());

test('reports success once the task has finished', async () => {
  const runTask = jest.fn(async () => {});
  phoneBackgroundRefresh.defineTask(runTask);

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('reports failure when the task rejects', async () => {
  phoneBackgroundRefresh.defineTask(() => Promise.reject(new Error('Offline')));

  expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
});

test('registers the defined task with a four-hour interval', async () => {
  jest.mocked(getStatusAsync).mockResolvedValue(BackgroundTaskStatus.Available);
  phoneBackgroundRefresh.defineTask(async () => {});

  await phoneBackgroundRefresh.registerTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(
    jest.mocked(defineTask).mock.lastCall[0],
    { minimumInterval: 240 },
  );
});

test('registers nothing where background tasks are restricted', async () => {
  jest
    .mocked(getStatusAsync)
    .mockResolvedValue(BackgroundTaskStatus.Restricted);

  await phoneBackgroundRefresh.registerTask();

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
