import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../src/constants/theme';
import type { DevControls } from '../devControls';
import { AskSection } from './AskSection';
import { BillingSection } from './BillingSection';
import { ServerSection } from './ServerSection';
import { SyncSection } from './SyncSection';

interface DevPanelProps {
  controls: DevControls;
  /** Sections for fakes that only the browser preview uses. */
  children?: ReactNode;
}

export function DevPanel({ controls, children }: DevPanelProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.sections}>
      <BillingSection controls={controls} />
      <ServerSection controls={controls} />
      <AskSection controls={controls} />
      <SyncSection controls={controls} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.md },
});
