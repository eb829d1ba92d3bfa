import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Title } from '../../types/catalogue';
import { getTitleGradient } from '../../utils/titleGradient';
import { Gradient } from '../common/Gradient';
import { Screen } from '../common/Screen';

interface TintedScreenProps {
  title: Title;
  children: ReactNode;
}

/** A screen that fades from the title's tint to black. */
export function TintedScreen({ title, children }: TintedScreenProps) {
  return (
    <Screen style={styles.screen}>
      <Gradient colors={getTitleGradient(title)} style={styles.tint} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '72%',
    // Darkens the tint, so that white text stands out.
    opacity: 0.6,
    pointerEvents: 'none',
  },
});
