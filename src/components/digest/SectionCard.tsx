import { StyleSheet, View } from 'react-native';

import { useCachedTitle } from '../../api/titles';
import { radii, spacing } from '../../constants/theme';
import { formatHeadline } from '../../domain/digest/digestContent';
import { verifyLikeClaim } from '../../domain/recommendations/verification';
import { useLibrary } from '../../hooks/useLibrary';
import { useOpenTitle } from '../../hooks/useOpenTitle';
import type { DigestSection } from '../../types/digest';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Poster } from '../title/Poster';

interface SectionCardProps {
  section: DigestSection;
  testID: string;
}

/** The anniversary or the story. It opens the title that it is about. */
export function SectionCard({ section, testID }: SectionCardProps) {
  const title = useCachedTitle(section.titleId);
  const label = useLibrary(({ watched }) =>
    verifyLikeClaim(section, watched) ? section.label : 'Did you know?',
  );
  const openTitle = useOpenTitle();

  return (
    <Card
      testID={testID}
      accessibilityLabel={`${label}. ${section.headline}. ${section.text}`}
      onPress={title && (() => openTitle(title))}
      style={styles.card}
    >
      {title && <Poster title={title} width={68} radius={radii.thumbnail} />}
      <View style={styles.text}>
        <AppText variant="overline" color="accentText">
          {label}
        </AppText>
        <AppText variant="subheading">
          {formatHeadline(section.headline)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {section.text}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  text: { flex: 1, gap: spacing.xs },
});
