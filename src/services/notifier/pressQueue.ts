import type { NotificationTarget } from '../../types/notification';
import type { PressListener } from './notifier';

interface PressQueue {
  publishPress(target: NotificationTarget): void;
  setPressListener(listener: PressListener): () => void;
}

/** Holds the latest press until a listener exists, because a press can precede the first render. */
export function createPressQueue(): PressQueue {
  let currentListener: PressListener | undefined;
  let queuedTarget: NotificationTarget | undefined;

  function flushQueue(): void {
    if (currentListener && queuedTarget) {
      const target = queuedTarget;
      queuedTarget = undefined;
      currentListener(target);
    }
  }

  return {
    publishPress(target) {
      queuedTarget = target;
      flushQueue();
    },
    setPressListener(listener) {
      currentListener = listener;
      flushQueue();
      return () => {
        if (currentListener === listener) {
          currentListener = undefined;
        }
      };
    },
  };
}
