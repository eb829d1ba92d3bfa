import { createStore, type StoreApi } from 'zustand';

import type { Clock } from '../../src/services/clock/clock';
import type { Notifier } from '../../src/services/notifier/notifier';
import { createPressQueue } from '../../src/services/notifier/pressQueue';
import type {
  LocalNotification,
  ScheduledNotification,
} from '../../src/types/notification';

export const FAKE_PROMPT_ANSWERS = ['granted', 'denied'] as const;
export const FAKE_PERMISSIONS = [
  'undetermined',
  ...FAKE_PROMPT_ANSWERS,
] as const;

/** The simulated notification centre. */
interface FakeNotifierState {
  permission: (typeof FAKE_PERMISSIONS)[number];
  /** What the viewer answers when the system prompt appears. */
  promptAnswer: (typeof FAKE_PROMPT_ANSWERS)[number];
  canScheduleExactly: boolean;
  pending: readonly ScheduledNotification[];
  /** Oldest first. A repeated id is kept, so that tests can detect a duplicate. */
  delivered: readonly LocalNotification[];
}

export interface FakeNotifier extends Notifier {
  state: StoreApi<FakeNotifierState>;
  /** Delivers the pending notifications whose time has come on the clock. */
  deliverDueNotifications(): void;
  pressNotification(notification: LocalNotification): void;
  dismissNotification(notification: LocalNotification): void;
}

const STORAGE_KEY = 'fakeNotifier.state';
const INITIAL_STATE: FakeNotifierState = {
  permission: 'undetermined',
  promptAnswer: 'granted',
  canScheduleExactly: true,
  pending: [],
  delivered: [],
};

/** Pass `localStorage` to keep the state across a reload, as the system does. */
export function createFakeNotifier(
  clock: Clock,
  storage?: Pick<Storage, 'getItem' | 'setItem'>,
): FakeNotifier {
  const pressQueue = createPressQueue();
  const state = createStore<FakeNotifierState>(() => ({
    ...INITIAL_STATE,
    ...JSON.parse(storage?.getItem(STORAGE_KEY) ?? '{}'),
  }));
  state.subscribe(next => storage?.setItem(STORAGE_KEY, JSON.stringify(next)));

  function deliverNotification(notification: LocalNotification): void {
    const { permission, delivered } = state.getState();
    if (permission === 'granted') {
      state.setState({ delivered: [...delivered, notification] });
    }
  }

  function deliverDueNotifications(): void {
    const now = clock.getNow().getTime();
    const { pending } = state.getState();
    const due = pending.filter(({ timestamp }) => timestamp <= now);
    if (due.length > 0) {
      state.setState({ pending: pending.filter(item => !due.includes(item)) });
      due.forEach(deliverNotification);
    }
  }

  function dismissNotification({ id }: LocalNotification): void {
    state.setState(({ delivered }) => ({
      delivered: delivered.filter(notification => notification.id !== id),
    }));
  }

  return {
    async getPermissions() {
      const { permission, canScheduleExactly } = state.getState();
      return { isGranted: permission === 'granted', canScheduleExactly };
    },
    async requestPermission() {
      const { permission, promptAnswer } = state.getState();
      if (permission === 'undetermined') {
        state.setState({ permission: promptAnswer });
      }
    },
    // Both stand in for a viewer who turns the switch on in the system's page.
    openNotificationSettings: async () =>
      state.setState({ permission: 'granted' }),
    openExactAlarmSettings: async () =>
      state.setState({ canScheduleExactly: true }),
    showNotification: async notification => deliverNotification(notification),
    async getPendingIds() {
      deliverDueNotifications();
      return state.getState().pending.map(({ id }) => id);
    },
    replaceSchedule: async pending => state.setState({ pending }),
    cancelAllNotifications: async () =>
      state.setState({ pending: [], delivered: [] }),
    setPressListener: pressQueue.setPressListener,

    state,
    deliverDueNotifications,
    dismissNotification,
    pressNotification(notification) {
      dismissNotification(notification);
      pressQueue.publishPress(notification.target);
    },
  };
}
