import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { toRows } from '../../domain/library/libraryItems';
import { findListItem } from '../../domain/library/listChanges';
import { buildListShareText } from '../../domain/sharing/shareText';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import { showToast } from '../../store/toast';
import type { Title } from '../../types/catalogue';
import type { ListItem, TitleList } from '../../types/library';
import { Gradient } from '../common/Gradient';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Sheet } from '../common/Sheet';
import { LibraryList } from '../library/LibraryList';
import { ReferenceRow } from '../library/ReferenceRow';
import { TitleSearch } from '../library/TitleSearch';
import { ShareTextButton } from '../sharing/ShareTextButton';
import { getListTint } from './ListCover';
import { LIST_POSTER_WIDTH, ListItemRow } from './ListItemRow';
import { ListItemSheet } from './ListItemSheet';
import { ListOptionsButton } from './ListOptionsButton';
import { ListSummary } from './ListSummary';
import { useListsTitles } from './useListsTitles';

interface ListDetailsProps {
  list: TitleList;
  onBack: () => void;
  onDelete: () => void;
}

export function ListDetails({ list, onBack, onDelete }: ListDetailsProps) {
  const { addToList, removeFromList } = useLibraryActions();
  const { titles, getAvailability } = useListsTitles(
    useMemo(() => [list], [list]),
  );
  const { findTitle } = titles;
  const items = useMemo(() => toRows([...list.items]), [list]);
  const [sheet, setSheet] = useState<'search' | 'item' | null>(null);
  const [selectedTitle, setSelectedTitle] = useState<Title>();
  const openItemSheet = useCallback((title: Title) => {
    setSelectedTitle(title);
    setSheet('item');
  }, []);

  function addTitle(title: Title) {
    setSheet(null);
    if (findListItem(list, title.id)) {
      showToast({ tone: 'info', message: 'That’s already in this list' });
    } else {
      void addToList(list.id, title);
    }
  }

  function renderRow([item]: ListItem[]) {
    return (
      <ReferenceRow
        reference={item!.title}
        titles={titles}
        posterWidth={LIST_POSTER_WIDTH}
        onRemove={titleKey => removeFromList(list.id, titleKey)}
        renderTitle={title => (
          <ListItemRow
            listId={list.id}
            title={title}
            note={item!.note}
            onOpenOptions={openItemSheet}
          />
        )}
      />
    );
  }

  return (
    <Screen testID="list-screen">
      <Gradient
        colors={[getListTint(list, findTitle), colors.background]}
        style={styles.tint}
      />
      <ScreenHeader
        onBack={onBack}
        buttonVariant="overlay"
        action={
          <View style={styles.actions}>
            {list.items.length > 0 && (
              <ShareTextButton
                accessibilityLabel="Share list"
                variant="overlay"
                buildText={context =>
                  buildListShareText(list, findTitle, context)
                }
              />
            )}
            <ListOptionsButton list={list} onDelete={onDelete} />
          </View>
        }
      />
      <LibraryList
        items={items}
        titles={titles}
        renderRow={renderRow}
        header={
          <ListSummary
            list={list}
            availability={getAvailability(list)}
            findTitle={findTitle}
            onAddTitle={() => setSheet('search')}
          />
        }
      />
      <Sheet
        visible={sheet === 'search'}
        title="Add a title"
        onClose={() => setSheet(null)}
      >
        <TitleSearch name="" onChoose={addTitle} />
      </Sheet>
      {selectedTitle && (
        <ListItemSheet
          list={list}
          title={selectedTitle}
          visible={sheet === 'item'}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 280,
    opacity: 0.6,
    pointerEvents: 'none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
