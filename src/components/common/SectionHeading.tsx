import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface SectionHeadingProps {
  heading: string;
  /** A count or a link at the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ heading, children }: SectionHeadingProps) {
  return (
    <View style={styles.line}>
      <AppText variant="heading" role="heading" style={styles.heading}>
        {heading}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget + spacing.sm,
    paddingVertical: spacing.xs,
    // Cancels the space that `minHeight` leaves above the text.
    marginTop: -spacing.md,
  },
  heading: { flexShrink: 1 },
});
