import ListX from 'lucide-react-native/icons/list-x';
import { useState } from 'react';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StateView } from '../components/common/StateView';
import { ListDetails } from '../components/lists/ListDetails';
import { useLibrary } from '../hooks/useLibrary';
import { useLibraryActions } from '../hooks/useLibraryActions';
import type { RootScreenProps } from '../routes/types';
import type { TitleList } from '../types/library';

export function ListScreen({ route, navigation }: RootScreenProps<'List'>) {
  const { listId } = route.params;
  const { deleteList } = useLibraryActions();
  // Stays on show while the screen slides away.
  const [deletedList, setDeletedList] = useState<TitleList>();
  const list =
    useLibrary(({ lists }) => lists.find(({ id }) => id === listId)) ??
    deletedList;

  function deleteAndLeave() {
    setDeletedList(list);
    navigation.goBack();
    void deleteList(listId);
  }

  return list ? (
    <ListDetails
      list={list}
      onBack={navigation.goBack}
      onDelete={deleteAndLeave}
    />
  ) : (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <StateView
        illustration={ListX}
        title="This list has gone"
        message="It was deleted here or on another device."
        action={{ label: 'See your lists', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
