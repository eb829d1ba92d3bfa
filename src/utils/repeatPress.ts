import type { GestureResponderEvent } from 'react-native';

/** Longer than the interval of a double tap on either platform. */
export const REPEAT_PRESS_WINDOW_MS = 500;
/** The largest distance, in points, between the two presses of a double tap. */
const MAX_REPEAT_DISTANCE = 32;

let lastPosition = { x: 0, y: 0 };
let blockedUntilMs = 0;

/**
 * Blocks presses at the position of the last one for `REPEAT_PRESS_WINDOW_MS`.
 * Call it when a press replaces or moves the control that received it.
 */
export function blockRepeatPress(): void {
  blockedUntilMs = performance.now() + REPEAT_PRESS_WINDOW_MS;
}

/** Returns a handler that calls `onPress`, unless `blockRepeatPress` has blocked the event's position. */
export function guardPress(
  onPress: ((event: GestureResponderEvent) => void) | null | undefined,
): (event: GestureResponderEvent) => void {
  return event => {
    // A keyboard or screen-reader activation has no position, and is never blocked.
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    const isRepeat =
      (x !== 0 || y !== 0) &&
      performance.now() < blockedUntilMs &&
      Math.hypot(x - lastPosition.x, y - lastPosition.y) <= MAX_REPEAT_DISTANCE;
    if (!isRepeat) {
      lastPosition = { x, y };
      blockedUntilMs = 0;
      onPress?.(event);
    }
  };
}
