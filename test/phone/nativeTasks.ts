import { DeviceEventEmitter } from 'react-native';

const EVENT_NAME = 'TaskManager.executeTask';
const STATUS_AVAILABLE = 2;

/** Stands in for the `ExpoTaskManager` and `ExpoBackgroundTask` modules, below their own JavaScript. */
export function createNativeTasks() {
  const taskNames = new Set<string>();
  let reportResult: (result: unknown) => void;

  return {
    /** Runs the registered task as the system does, and resolves to the result that it reports. */
    runRegisteredTask: () =>
      new Promise((resolve, reject) => {
        const [taskName] = taskNames;
        if (!taskName) {
          reject(new Error('No task is registered'));
          return;
        }
        reportResult = resolve;
        DeviceEventEmitter.emit(EVENT_NAME, {
          data: {},
          error: null,
          executionInfo: { eventId: '1', taskName },
        });
      }),
    nativeModules: {
      ExpoTaskManager: {
        __expo_module_name__: 'ExpoTaskManager',
        EVENT_NAME,
        addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
        isTaskRegisteredAsync: async (name: string) => taskNames.has(name),
        notifyTaskFinishedAsync: async (
          _name: string,
          { result }: { result: unknown },
        ) => reportResult(result),
      },
      ExpoBackgroundTask: {
        getStatusAsync: async () => STATUS_AVAILABLE,
        registerTaskAsync: async (name: string) => taskNames.add(name),
      },
    },
  };
}
