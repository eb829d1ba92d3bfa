import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCachedTitles } from '../../api/titles';
import { spacing } from '../../constants/theme';
import { findListItem } from '../../domain/library/listChanges';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { StatusText } from '../common/StatusText';
import { ListChoiceRow } from './ListChoiceRow';

interface ListPickerSheetProps {
  title: Title;
  visible: boolean;
  onCreateList: () => void;
  onClose: () => void;
}

/** Each tap adds `title` to a list, or removes it, at once. */
export function ListPickerSheet({
  title,
  visible,
  onCreateList,
  onClose,
}: ListPickerSheetProps) {
  const lists = useLibrary(library => library.lists);
  const { addToList, removeFromList } = useLibraryActions();
  const [hasFailed, setHasFailed] = useState(false);
  useCachedTitles(
    useMemo(
      () =>
        visible ? lists.flatMap(({ items }) => items[0]?.title.id ?? []) : [],
      [lists, visible],
    ),
  );

  async function toggleList(list: TitleList) {
    const isSaved = await (findListItem(list, title.id)
      ? removeFromList(list.id, title.id)
      : addToList(list.id, title));
    setHasFailed(!isSaved);
  }

  return (
    <Sheet
      visible={visible}
      title="Add to a list"
      onClose={onClose}
      footer={
        <View style={styles.footer}>
          {hasFailed && (
            <StatusText variant="caption" color="dangerText" role="alert">
              That didn’t save. Please try again.
            </StatusText>
          )}
          <View style={styles.buttons}>
            <Button
              label="New list"
              icon={Plus}
              variant="secondary"
              onPress={() => onCreateList()}
              style={styles.button}
            />
            <Button
              label="Done"
              onPress={() => onClose()}
              style={styles.button}
            />
          </View>
        </View>
      }
    >
      {lists.map(list => (
        <ListChoiceRow
          key={list.id}
          list={list}
          isChecked={findListItem(list, title.id) !== undefined}
          onPress={() => toggleList(list)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, minWidth: '45%' },
});
