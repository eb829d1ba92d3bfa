import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** At normal text size. Two cards share a wrapping row when both fit. */
const MIN_CARD_WIDTH = 150;

export function ChartCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  const flexBasis = MIN_CARD_WIDTH * useWindowDimensions().fontScale;

  return (
    <Card
      testID={`${title.toLowerCase()}-chart`}
      style={[styles.card, { flexBasis }]}
    >
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: 6 },
});
