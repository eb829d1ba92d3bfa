import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useEraseData } from '../../api/profile';
import type { SyncProblem } from '../../domain/sync/syncStatus';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { syncStateSetting } from '../../store/sync/syncSettings';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsRow } from '../common/SettingsRow';

const LOCAL_SCOPE =
  'Your profile, lists, ratings and chats will be removed from this phone. Sync is off, so any cloud copy stays.';
const REFUSED_SCOPE =
  'Your profile, lists, ratings and chats will be removed from this phone. Your cloud is refusing our sign-in, so it and your other phones keep theirs until you connect to it again.';
const SYNCED_SCOPE =
  'Your profile, lists and ratings will be removed from this phone, your cloud and your synced phones. Chats go from this phone only, and your cloud may keep a copy in its own bin.';

const REFUSALS: readonly SyncProblem[] = [
  'unauthorized',
  'digest-only',
  'forbidden',
  'signed-out',
];

function useEraseScope(): string {
  const { activeCloud } = useSetting(syncStateSetting);
  const problem = useStore(
    useSession().syncEngine.activity,
    activity => activity.problem,
  );
  if (!activeCloud) {
    return LOCAL_SCOPE;
  }
  return problem && REFUSALS.includes(problem) ? REFUSED_SCOPE : SYNCED_SCOPE;
}

export function EraseDataRow() {
  const scope = useEraseScope();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: eraseData, isPending } = useEraseData();

  return (
    <>
      <SettingsRow
        icon={Trash}
        label={isPending ? 'Erasing…' : 'Erase my data'}
        disabled={isPending}
        isDestructive
        onPress={() => setIsDialogVisible(true)}
      />
      <AlertDialog
        visible={isDialogVisible}
        icon={Trash}
        title="Erase all your data?"
        message={`${scope} This can’t be undone. A subscription continues until you cancel it in the store.`}
        confirmLabel="Erase"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => {
          setIsDialogVisible(false);
          eraseData();
        }}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
