import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { ViewerSession } from './session/viewerSession';

export const TOAST_TYPE = 'message';

export interface ToastContent {
  message: string;
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  Toast.show({ type: TOAST_TYPE, props: content });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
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
