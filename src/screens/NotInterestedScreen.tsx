import EyeOff from 'lucide-react-native/icons/eye-off';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { AbsentTitleRow } from '../components/library/AbsentTitleRow';
import { LibraryList } from '../components/library/LibraryList';
import { RowDivider } from '../components/library/RowDivider';
import { TitleMeta } from '../components/title/TitleMeta';
import { TitleRow } from '../components/title/TitleRow';
import { spacing } from '../constants/theme';
import { buildDismissedItems } from '../domain/libraryItems';
import { useLibrary } from '../hooks/useLibrary';
import { useLibraryActions } from '../hooks/useLibraryActions';
import { useListTitles } from '../hooks/useListTitles';
import type { RootScreenProps } from '../routes/types';

const POSTER_WIDTH = 54;

export function NotInterestedScreen({
  navigation,
}: RootScreenProps<'NotInterested'>) {
  const dismissed = useLibrary(library => library.dismissed);
  const { restoreTitle } = useLibraryActions();
  const titles = useListTitles(dismissed);
  const items = useMemo(() => buildDismissedItems(dismissed), [dismissed]);

  function renderRow(titleId: string) {
    const title = titles.findTitle(titleId);
    if (!title) {
      return (
        <AbsentTitleRow
          absence={titles.absence ?? 'loading'}
          posterWidth={POSTER_WIDTH}
          onRemove={() => restoreTitle(titleId)}
        />
      );
    }
    return (
      <>
        <TitleRow
          title={title}
          posterWidth={POSTER_WIDTH}
          trailing={
            <Button
              label="Restore"
              accessibilityLabel={`Restore ${title.name}`}
              variant="tinted"
              size="compact"
              onPress={() => restoreTitle(titleId)}
            />
          }
        >
          <TitleMeta title={title} fields={['year', 'kind']} />
        </TitleRow>
        <RowDivider posterWidth={POSTER_WIDTH} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Not interested" onBack={navigation.goBack} />
      {dismissed.size === 0 ? (
        <StateView
          illustration={EyeOff}
          title="Nothing hidden"
          message="Tap Not interested on any title and we’ll stop suggesting it. You can bring it back from here."
        />
      ) : (
        <LibraryList
          items={items}
          titles={titles}
          renderRow={renderRow}
          header={
            <AppText color="textSecondary" style={styles.introduction}>
              We never suggest these. You can still find them in Browse.
            </AppText>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
