import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useSession } from '../../store/session/useSession';
import { showToast } from '../../store/toast';
import { AlertDialog } from '../common/AlertDialog';
import { Button } from '../common/Button';

export function RemoveDamagedFileButton() {
  const engine = useSession().syncEngine;
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function removeFile(): void {
    setIsDialogVisible(false);
    engine
      .deleteDamagedFiles()
      .catch(() =>
        showToast({ tone: 'error', message: 'Couldn’t remove it. Try again.' }),
      );
  }

  return (
    <>
      <Button
        label="Remove the damaged file"
        variant="secondary"
        onPress={() => setIsDialogVisible(true)}
      />
      <AlertDialog
        visible={isDialogVisible}
        icon={Trash2}
        title="Remove the damaged file?"
        message="The device that wrote it will upload a fresh copy. If that device is gone, changes that were only in this file go too."
        cancelLabel="Keep it"
        confirmLabel="Remove"
        isDestructive
        onConfirm={removeFile}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
