import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useStore } from 'zustand';

import { PROBLEM_TEXTS } from '../../domain/sync/syncStatusText';
import { useSession } from '../../store/session/useSession';
import { reportSaveFailure } from '../../store/toast';
import { AlertDialog } from '../common/AlertDialog';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function PendingEraseNotice() {
  const session = useSession();
  const problem = useStore(
    session.syncEngine.activity,
    state => state.eraseProblem,
  );
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const cause = problem ? `${PROBLEM_TEXTS[problem].title}. ` : '';

  function cancelErase(): void {
    setIsDialogVisible(false);
    void reportSaveFailure(session, session.syncEngine.cancelPendingErases());
  }

  return (
    <>
      <Notice
        icon={Trash2}
        title="Your old cloud copy isn’t erased yet"
        message={`${cause}We’ll keep trying. Connecting that cloud again erases it first.`}
      >
        <Button
          label="Stop trying"
          variant="secondary"
          size="compact"
          onPress={() => setIsDialogVisible(true)}
        />
      </Notice>
      <AlertDialog
        visible={isDialogVisible}
        icon={Trash2}
        title="Stop trying to erase it?"
        message="Your old data will stay in that cloud and on your other devices, and this phone will forget the login."
        cancelLabel="Keep trying"
        confirmLabel="Stop"
        isDestructive
        onConfirm={cancelErase}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
