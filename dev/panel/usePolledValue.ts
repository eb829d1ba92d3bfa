import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 100;

function subscribeToInterval(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Follows a fake's state, which the app changes too, without the fake having to publish it. */
export function usePolledValue<Value extends string | number | boolean | null>(
  getValue: () => Value,
): Value {
  return useSyncExternalStore(subscribeToInterval, getValue);
}
