import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useEraseData } from '../../api/profile';
import { useSetting } from '../../store/session/useSetting';
import { syncStateSetting } from '../../store/sync/syncSettings';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsRow } from '../common/SettingsRow';

const SYNCED_SCOPE =
  'Your profile, lists and ratings will be removed from this phone, your cloud and your synced devices, along with this phone’s chats.';
const LOCAL_SCOPE =
  'Your profile, lists, ratings and chats will be removed from this phone. Sync is off, so any cloud copy stays.';

export function EraseDataRow() {
  const { activeCloud } = useSetting(syncStateSetting);

  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: eraseData, isPending } = useEraseData();

  return (
    <>
      <SettingsRow
        icon={Trash}
        label="Erase my data"
        isDestructive
        onPress={() => setIsDialogVisible(true)}
      />
      <AlertDialog
        visible={isDialogVisible}
        icon={Trash}
        title="Erase all your data?"
        message={`${activeCloud ? SYNCED_SCOPE : LOCAL_SCOPE} This can’t be undone. A subscription continues until you cancel it in the store.`}
        confirmLabel="Erase"
        cancelLabel="Keep it"
        isDestructive
        isConfirming={isPending}
        onConfirm={() =>
          eraseData(undefined, { onError: () => setIsDialogVisible(false) })
        }
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
