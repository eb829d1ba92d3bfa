import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import type { Title } from '../../types/catalogue';
import { AppText } from '../common/AppText';
import { ScalePressable } from '../common/ScalePressable';

interface TitleCaptionProps {
  title: Title;
  children: ReactNode;
}

/** The name and details under a card. It opens Title detail. */
export function TitleCaption({ title, children }: TitleCaptionProps) {
  const openTitle = useOpenTitle();

  return (
    <ScalePressable
      accessibilityHint="Opens its details"
      onPress={() => openTitle(title)}
      style={styles.caption}
    >
      <AppText
        testID="movie-night-name"
        variant="heading"
        align="center"
        numberOfLines={2}
      >
        {title.name}
      </AppText>
      {children}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: spacing.xs + 2 },
});
