import EyeOff from 'lucide-react-native/icons/eye-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { LibraryList } from '../components/library/LibraryList';
import { ReferenceRow } from '../components/library/ReferenceRow';
import { RowDivider } from '../components/library/RowDivider';
import { TitleMeta } from '../components/title/TitleMeta';
import { TitleRow } from '../components/title/TitleRow';
import { spacing } from '../constants/theme';
import { buildDismissedItems } from '../domain/library/libraryItems';
import { useLibrary } from '../hooks/useLibrary';
import { useLibraryActions } from '../hooks/useLibraryActions';
import { useListTitles } from '../hooks/useListTitles';
import type { RootScreenProps } from '../routes/types';
import type { TitleEntry } from '../types/library';

const POSTER_WIDTH = 54;
/** Below this window width, at normal text size, a label would squeeze the title's name. */
const MIN_WINDOW_WIDTH_FOR_LABEL = 300;

function RestoreButton({
  name,
  onPress,
}: {
  name: string;
  onPress: () => void;
}) {
  const { width, fontScale } = useWindowDimensions();
  const props = { accessibilityLabel: `Restore ${name}`, onPress };

  return width / fontScale < MIN_WINDOW_WIDTH_FOR_LABEL ? (
    <IconButton {...props} icon={RotateCcw} variant="tinted" />
  ) : (
    <Button {...props} label="Restore" variant="tinted" size="compact" />
  );
}

export function NotInterestedScreen({
  navigation,
}: RootScreenProps<'NotInterested'>) {
  const dismissed = useLibrary(library => library.dismissed);
  const { restoreTitle } = useLibraryActions();
  const titles = useListTitles(dismissed);
  const items = useMemo(() => buildDismissedItems(dismissed), [dismissed]);

  function renderRow([entry]: TitleEntry<'dismissed'>[]) {
    return (
      <ReferenceRow
        reference={entry!.title}
        titles={titles}
        posterWidth={POSTER_WIDTH}
        onRemove={restoreTitle}
        renderTitle={title => (
          <>
            <TitleRow
              title={title}
              posterWidth={POSTER_WIDTH}
              trailing={
                <RestoreButton
                  name={title.name}
                  onPress={() => restoreTitle(title.id)}
                />
              }
            >
              <TitleMeta title={title} fields={['year', 'kind']} />
            </TitleRow>
            <RowDivider posterWidth={POSTER_WIDTH} />
          </>
        )}
      />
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
