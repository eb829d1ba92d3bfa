import { findListNameError } from '../../domain/lists/listName';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { TextEntrySheet } from '../common/TextEntrySheet';

interface ListNameSheetProps {
  visible: boolean;
  /** The list to rename. Without it, the sheet creates one. */
  list?: TitleList;
  /** Goes into the new list. */
  firstTitle?: Title;
  onClose: () => void;
}

export function ListNameSheet({
  list,
  firstTitle,
  ...sheetProps
}: ListNameSheetProps) {
  const lists = useLibrary(library => library.lists);
  const { createList, renameList } = useLibraryActions();

  return (
    <TextEntrySheet
      {...sheetProps}
      title={list ? 'Rename list' : 'New list'}
      initialText={list?.name ?? ''}
      field={{ label: 'List name', placeholder: 'Rainy Sundays' }}
      saveLabel={list ? 'Save name' : 'Create list'}
      findError={name =>
        findListNameError(
          name,
          lists.filter(({ id }) => id !== list?.id),
        )
      }
      onSave={name =>
        list ? renameList(list.id, name) : createList(name, firstTitle)
      }
    />
  );
}
