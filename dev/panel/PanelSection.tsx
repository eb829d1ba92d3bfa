import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { spacing } from '../../src/constants/theme';

interface PanelSectionProps {
  title: string;
  description?: string;
  children: ReactNode;
}

export function PanelSection({
  title,
  description,
  children,
}: PanelSectionProps): ReactElement {
  return (
    <Card style={styles.section}>
      <AppText role="heading" variant="overline" color="accentText">
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, padding: spacing.lg },
});
