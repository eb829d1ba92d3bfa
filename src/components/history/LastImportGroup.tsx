import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { useUndoableImport, useUndoImport } from '../../api/history';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { SOURCE_NAMES } from './importText';

/** Offers the last import's undo. */
export function LastImportGroup({ onUndone }: { onUndone?: () => void }) {
  const today = useToday();
  const lastImport = useUndoableImport().data;
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: undoImport, isPending } = useUndoImport();

  return (
    <>
      {lastImport && (
        <SettingsGroup title="Your last import">
          <SettingsRow
            icon={Undo}
            label={isPending ? 'Undoing…' : 'Undo import'}
            disabled={isPending}
            description={joinMeta([
              `${formatCount(lastImport.titleCount, 'title')} from ${SOURCE_NAMES[lastImport.source]}`,
              formatShortDate(lastImport.importedOn, today),
            ])}
            hasChevron={false}
            onPress={() => setIsConfirming(true)}
          />
        </SettingsGroup>
      )}
      <AlertDialog
        visible={isConfirming}
        icon={Undo}
        title="Undo this import?"
        message="What it added will be removed. Anything you’ve changed since will stay."
        confirmLabel="Undo"
        cancelLabel="Keep it"
        onConfirm={() => {
          setIsConfirming(false);
          undoImport(undefined, { onSuccess: () => onUndone?.() });
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
