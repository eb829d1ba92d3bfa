import SearchX from 'lucide-react-native/icons/search-x';
import Undo from 'lucide-react-native/icons/undo-2';
import { useMemo, useState } from 'react';

import { useImportLog, useUndoImport } from '../../api/history';
import { countImportedTitles } from '../../domain/history/importLog';
import { useToday } from '../../store/session/useToday';
import { formatShortDate } from '../../utils/calendarDate';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsGroup } from '../common/SettingsGroup';
import { SettingsRow } from '../common/SettingsRow';
import { SOURCE_NAMES } from './importText';
import { UnmatchedSheet } from './UnmatchedSheet';

/** Offers the last import's undo and the rows that no import has matched. */
export function LastImportGroup({ onUndone }: { onUndone?: () => void }) {
  const today = useToday();
  const { baseline, lastImport } = useImportLog().data ?? {};
  const unmatchedQueries = useMemo(
    () => Object.values(baseline?.unmatchedQueries ?? {}),
    [baseline],
  );
  const [overlay, setOverlay] = useState<'undo' | 'unmatched' | null>(null);
  const { mutate: undoImport, isPending } = useUndoImport();

  return (
    <>
      {(lastImport || unmatchedQueries.length > 0) && (
        <SettingsGroup title="Your last import">
          {unmatchedQueries.length > 0 && (
            <SettingsRow
              icon={SearchX}
              label="Not imported"
              value={formatCount(unmatchedQueries.length, 'title')}
              onPress={() => setOverlay('unmatched')}
            />
          )}
          {lastImport && (
            <SettingsRow
              icon={Undo}
              label="Undo import"
              description={joinMeta([
                `${formatCount(countImportedTitles(lastImport.changes), 'title')} from ${SOURCE_NAMES[lastImport.source]}`,
                formatShortDate(lastImport.importedOn, today),
              ])}
              hasChevron={false}
              onPress={() => setOverlay('undo')}
            />
          )}
        </SettingsGroup>
      )}
      <UnmatchedSheet
        visible={overlay === 'unmatched'}
        queries={unmatchedQueries}
        onClose={() => setOverlay(null)}
      />
      <AlertDialog
        visible={overlay === 'undo'}
        icon={Undo}
        title="Undo this import?"
        message="What it added will be removed. Anything you’ve changed since will stay."
        confirmLabel="Undo"
        cancelLabel="Keep it"
        isConfirming={isPending}
        onConfirm={() =>
          undoImport(undefined, {
            onSuccess: () => onUndone?.(),
            onSettled: () => setOverlay(null),
          })
        }
        onCancel={() => setOverlay(null)}
      />
    </>
  );
}
