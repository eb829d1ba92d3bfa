import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { TitleList } from '../../types/library';
import { IconButton } from '../common/IconButton';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { Sheet } from '../common/Sheet';
import { ListNameSheet } from './ListNameSheet';

interface ListOptionsButtonProps {
  list: TitleList;
  onDelete: () => void;
}

export function ListOptionsButton({ list, onDelete }: ListOptionsButtonProps) {
  const [sheet, setSheet] = useState<'options' | 'name' | null>(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="overlay"
        accessibilityLabel="List options"
        onPress={() => setSheet('options')}
      />
      <Sheet
        visible={sheet === 'options'}
        title={list.name}
        onClose={() => setSheet(null)}
      >
        <SettingsGroup>
          <SettingsRow
            label="Rename"
            icon={Pencil}
            onPress={() => setSheet('name')}
          />
          <SettingsRow
            label="Delete list"
            icon={Trash}
            isDestructive
            onPress={() => {
              setSheet(null);
              onDelete();
            }}
          />
        </SettingsGroup>
      </Sheet>
      <ListNameSheet
        list={list}
        visible={sheet === 'name'}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
