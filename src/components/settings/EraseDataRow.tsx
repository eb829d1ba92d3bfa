import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { eraseLocalData } from '../../runtime/eraseLocalData';
import { eraseCloudData } from '../../runtime/sync/eraseCloudData';
import { syncStateSetting } from '../../store/syncSettings';
import { AlertDialog } from '../common/AlertDialog';
import { SettingsRow } from '../common/SettingsRow';
import { showToast } from '../common/toast';

const SYNCED_SCOPE =
  'Your profile, lists and ratings will be removed from this phone, your cloud and your synced devices, along with this phone’s chats.';
const LOCAL_SCOPE =
  'Your profile, lists, ratings and chats will be removed from this phone. Sync is off, so any cloud copy stays.';

export function EraseDataRow() {
  const { activeCloud } = useSetting(syncStateSetting);
  const runtime = useRuntime();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: eraseData, isPending } = useMutation({
    async mutationFn() {
      await eraseCloudData(runtime);
      await eraseLocalData(runtime);
    },
    onError() {
      setIsDialogVisible(false);
      showToast({
        tone: 'error',
        message: 'Couldn’t erase everything. Try again.',
      });
    },
  });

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
        onConfirm={() => eraseData()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
