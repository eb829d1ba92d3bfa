import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Reads `message` to screen-reader users when it appears or changes on the focused screen.
 * On a phone
 * `role="alert"` announces nothing, and iOS has no live regions.
 */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (message && navigation?.isFocused() !== false) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
