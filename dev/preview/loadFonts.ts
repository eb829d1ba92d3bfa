import { loadAsync } from 'expo-font';

/** Loads the fonts that the native projects embed, under the same family names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'Inter-Regular': require('../../assets/fonts/Inter-Regular.ttf'),
    'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
    'Inter-SemiBold': require('../../assets/fonts/Inter-SemiBold.ttf'),
    'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
    'InterTight-Bold': require('../../assets/fonts/InterTight-Bold.ttf'),
    'InterTight-ExtraBold': require('../../assets/fonts/InterTight-ExtraBold.ttf'),
  });
}
