import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls `listener` when the app returns to the foreground. Returns the unsubscribe function. */
export function subscribeToForeground(listener: () => void): () => void {
  return focusManager.subscribe(isFocused => isFocused && listener());
}

/** Calls `listener` when the phone comes back online. Returns the unsubscribe function. */
export function subscribeToReconnect(listener: () => void): () => void {
  return onlineManager.subscribe(isOnline => isOnline && listener());
}
