import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ListAvailability } from '../../domain/lists/listAvailability';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { getNameVariant } from '../../utils/getNameVariant';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ListCover } from './ListCover';
import { PlayableCount } from './PlayableCount';

interface ListSummaryProps {
  list: TitleList;
  availability: ListAvailability;
  findTitle: (titleId: string) => Title | undefined;
  onAddTitle: () => void;
}

/** The head of a list's screen. */
export function ListSummary({
  list,
  availability,
  findTitle,
  onAddTitle,
}: ListSummaryProps) {
  const isShortWindow = useIsShortWindow();

  return (
    <View style={styles.summary}>
      <ListCover
        list={list}
        findTitle={findTitle}
        posterWidth={isShortWindow ? 64 : 96}
      />
      <AppText
        variant={getNameVariant(list.name)}
        role="heading"
        align="center"
        style={styles.name}
      >
        {list.name}
      </AppText>
      {list.note !== null && (
        <AppText color="textBody" align="center" numberOfLines={6}>
          {list.note}
        </AppText>
      )}
      {list.items.length > 0 ? (
        <View style={styles.counts}>
          <AppText variant="captionSmall" color="textSecondary">
            {formatCount(list.items.length, 'title')}
          </AppText>
          <PlayableCount availability={availability} />
        </View>
      ) : (
        <AppText color="textSecondary" align="center">
          Nothing here yet. Search for a title, or add one from its page.
        </AppText>
      )}
      <Button
        label="Add a title"
        icon={Plus}
        variant={list.items.length > 0 ? 'tinted' : 'primary'}
        size="compact"
        onPress={() => onAddTitle()}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  name: { maxWidth: '100%', marginTop: spacing.md },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  button: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
