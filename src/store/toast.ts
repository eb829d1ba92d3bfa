import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { blockRepeatPress } from '../utils/repeatPress';
import type { ViewerSession } from './session/viewerSession';

export const TOAST_TYPE = 'message';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

/** The toasts whose action is still on offer, the visible one last. */
let actionToasts: ToastContent[] = [];

/** A toast with an action follows an edit that may have moved the content, so it blocks a repeat press. */
export function showToast(content: ToastContent): void {
  if (content.action) {
    actionToasts.push(content);
    blockRepeatPress();
  }
  Toast.show({ type: TOAST_TYPE, props: content, onHide: clearToastActions });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function clearToastActions(): void {
  actionToasts = [];
}

export function hideToast(): void {
  Toast.hide();
}

/** Runs the visible toast's action, then shows the toast that it replaced, so each edit keeps its Undo. */
export function runToastAction(): void {
  const current = actionToasts.pop();
  const previous = actionToasts.pop();
  if (previous) {
    showToast(previous);
  } else {
    hideToast();
    blockRepeatPress();
  }
  current?.action?.onPress();
}

export function showSaveFailure(): void {
  showToast({ tone: 'error', message: 'Couldn’t save that. Try again.' });
}

/** Resolves to whether `write` succeeded, and shows an error toast when it rejects. */
export async function reportSaveFailure(
  { services }: ViewerSession,
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    services.logger.logError('Saving', error);
    showSaveFailure();
    return false;
  }
}

export type UndoEdit = () => Promise<unknown>;

/**
 * Shows `message` with Undo once `edit` is saved, or an error. Resolves to whether it
 * was saved. Call it in the press handler, so that a double tap edits once.
 * An `edit` that changed nothing resolves to `null`, and shows no toast.
 */
export function offerUndo(
  session: ViewerSession,
  message: string,
  edit: Promise<UndoEdit | null>,
): Promise<boolean> {
  blockRepeatPress();
  return reportSaveFailure(
    session,
    edit.then(
      undoEdit =>
        undoEdit &&
        showToast({
          message,
          action: {
            label: 'Undo',
            onPress: () => reportSaveFailure(session, undoEdit()),
          },
        }),
    ),
  );
}
