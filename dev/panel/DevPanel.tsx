import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../src/constants/theme';
import type { DevControls } from '../devControls';
import { ServerSection } from './ServerSection';

interface DevPanelProps {
  controls: DevControls;
  /** Sections for fakes that only the browser preview uses. */
  children?: ReactNode;
}

export function DevPanel({ controls, children }: DevPanelProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.sections}>
      <ServerSection controls={controls} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
