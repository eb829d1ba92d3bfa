import Film from 'lucide-react-native/icons/film';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { TitleAbsence } from '../../hooks/useListTitles';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { LoadingView } from '../common/LoadingView';
import { Skeleton } from '../common/Skeleton';
import { PosterFrame } from '../title/PosterFrame';
import { RowDivider } from './RowDivider';

interface AbsentTitleRowProps {
  absence: TitleAbsence;
  posterWidth: number;
  onRemove: () => void;
  /** Replaces the explanation under the heading. */
  children?: ReactNode;
}

const TEXTS = {
  offline: {
    heading: 'Not loaded yet',
    explanation: 'Its details will appear when you’re back online.',
  },
  unlisted: {
    heading: 'No longer listed',
    explanation: 'This title has left the catalogue.',
  },
};

/** The row of a listed title that the cache does not hold. */
export function AbsentTitleRow({
  absence,
  posterWidth,
  onRemove,
  children,
}: AbsentTitleRowProps) {
  return (
    <View testID="absent-title-row" style={styles.row}>
      <PosterFrame width={posterWidth} style={styles.poster}>
        {absence !== 'loading' && <Icon icon={Film} color="textTertiary" />}
      </PosterFrame>
      {absence === 'loading' ? (
        <LoadingView label="Loading title" style={styles.skeleton}>
          <Skeleton width="70%" height={16} />
          <Skeleton width="50%" height={12} />
        </LoadingView>
      ) : (
        <View style={styles.text}>
          <AppText variant="subheading" color="textSecondary">
            {TEXTS[absence].heading}
          </AppText>
          {children ?? (
            <AppText variant="caption" color="textTertiary">
              {TEXTS[absence].explanation}
            </AppText>
          )}
        </View>
      )}
      {absence !== 'loading' && (
        <IconButton
          icon={Trash}
          variant="plain"
          iconColor="textTertiary"
          accessibilityLabel="Remove this title"
          onPress={() => onRemove()}
        />
      )}
      <RowDivider posterWidth={posterWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 9.5,
  },
  poster: { alignItems: 'center', justifyContent: 'center' },
  skeleton: { flex: 1, gap: spacing.gridGap },
  text: { flex: 1, gap: spacing.xs },
});
