import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';

import { AlertDialog } from '../common/AlertDialog';

/** Asks before the viewer leaves the screen while `hasUnsavedInput` is true. */
export function DiscardLoginDialog({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaveAction(data.action));

  function leaveScreen(): void {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return (
    <AlertDialog
      visible={leaveAction !== null}
      icon={CloudOff}
      title="Leave without connecting?"
      message="What you typed won’t be kept."
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={leaveScreen}
      onCancel={() => setLeaveAction(null)}
    />
  );
}
