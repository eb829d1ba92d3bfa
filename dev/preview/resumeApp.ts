import { focusManager } from '@tanstack/react-query';

/** Sends the events of an app that leaves the foreground and returns. */
export function resumeApp(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}
