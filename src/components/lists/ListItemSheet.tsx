import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Trash from 'lucide-react-native/icons/trash-2';

import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import type { TitleList } from '../../types/library';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';

interface ListItemSheetProps {
  list: TitleList;
  title: Title;
  visible: boolean;
  onClose: () => void;
}

export function ListItemSheet({
  list,
  title,
  visible,
  onClose,
}: ListItemSheetProps) {
  const { moveListItem, removeFromList } = useLibraryActions();
  const index = list.items.findIndex(item => item.title.id === title.id);
  const lastIndex = list.items.length - 1;
  const moves = [
    { label: 'Move to top', icon: ArrowUpToLine, targetIndex: 0 },
    { label: 'Move up', icon: ArrowUp, targetIndex: Math.max(0, index - 1) },
    {
      label: 'Move down',
      icon: ArrowDown,
      targetIndex: Math.min(lastIndex, index + 1),
    },
    { label: 'Move to bottom', icon: ArrowDownToLine, targetIndex: lastIndex },
  ];

  return (
    <Sheet visible={visible} title={title.name} onClose={onClose}>
      <SettingsGroup>
        {moves.map(({ label, icon, targetIndex }) => (
          <SettingsRow
            key={label}
            label={label}
            icon={icon}
            hasChevron={false}
            disabled={targetIndex === index}
            onPress={() => {
              onClose();
              void moveListItem(list.id, title.id, targetIndex);
            }}
          />
        ))}
        <SettingsRow
          label="Remove from list"
          icon={Trash}
          isDestructive
          onPress={() => {
            onClose();
            void removeFromList(list.id, title.id);
          }}
        />
      </SettingsGroup>
    </Sheet>
  );
}
