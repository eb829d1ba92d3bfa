import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import type { Title } from '../../types/catalogue';
import { describeTitle } from '../../utils/formatTitle';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PlatformLine } from '../title/PlatformLine';
import { TitleMeta } from '../title/TitleMeta';
import { TitleRow } from '../title/TitleRow';

/** "You’ve seen it", or else where `title` streams. */
export function SubjectStatus({ title }: { title: Title }) {
  const isWatched = useLibrary(library => library.watched.has(title.id));
  return isWatched ? (
    <AppText variant="caption" color="accentText">
      You’ve seen it
    </AppText>
  ) : (
    <PlatformLine title={title} />
  );
}

/** Links to a title that was asked about but cannot be suggested, and says why. */
export function SubjectLink({ title }: { title: Title }) {
  const isWatched = useLibrary(library => library.watched.has(title.id));
  const watchedLabel = `${describeTitle(title)}. You’ve seen it`;

  return (
    <Card style={styles.card}>
      <TitleRow
        title={title}
        posterWidth={44}
        {...(isWatched && { accessibilityLabel: watchedLabel })}
        style={styles.row}
      >
        <TitleMeta title={title} />
        <SubjectStatus title={title} />
      </TitleRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: { paddingHorizontal: spacing.md },
});
