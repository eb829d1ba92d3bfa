import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the options of a screen that enters with `animation`, or fades in under Reduce Motion. */
export function useStackOptions(
  animation: NativeStackNavigationOptions['animation'],
): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'fade' : animation,
  };
}
