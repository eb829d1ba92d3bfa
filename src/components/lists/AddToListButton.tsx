import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState } from 'react';

import { findListItem } from '../../domain/library/listChanges';
import { useLibrary } from '../../hooks/useLibrary';
import type { Title } from '../../types/catalogue';
import { formatCount } from '../../utils/text';
import { IconButton, type IconButtonVariant } from '../common/IconButton';
import { ListNameSheet } from './ListNameSheet';
import { ListPickerSheet } from './ListPickerSheet';

interface AddToListButtonProps {
  title: Title;
  variant?: IconButtonVariant;
}

export function AddToListButton({
  title,
  variant = 'overlay',
}: AddToListButtonProps) {
  const hasLists = useLibrary(({ lists }) => lists.length > 0);
  const listCount = useLibrary(
    ({ lists }) => lists.filter(list => findListItem(list, title.id)).length,
  );
  const [sheet, setSheet] = useState<'picker' | 'name' | null>(null);

  return (
    <>
      <IconButton
        icon={listCount > 0 ? ListCheck : ListPlus}
        iconColor={listCount > 0 ? 'accentText' : undefined}
        variant={variant}
        accessibilityLabel={
          listCount > 0
            ? `Add to a list, in ${formatCount(listCount, 'list')}`
            : 'Add to a list'
        }
        onPress={() => setSheet(hasLists ? 'picker' : 'name')}
      />
      <ListPickerSheet
        title={title}
        visible={sheet === 'picker'}
        onCreateList={() => setSheet('name')}
        onClose={() => setSheet(null)}
      />
      <ListNameSheet
        visible={sheet === 'name'}
        firstTitle={title}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
