import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';

import { useUnsavedInput } from '../../store/unsavedInput';
import { AlertDialog } from './AlertDialog';

interface LeaveDialogProps {
  hasUnsavedInput: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Asks before the viewer leaves the screen while `hasUnsavedInput` is true. */
export function LeaveDialog({ hasUnsavedInput, ...content }: LeaveDialogProps) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  useUnsavedInput(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data }) => setLeaveAction(data.action));

  function leaveScreen(): void {
    setLeaveAction(null);
    if (leaveAction) {
      navigation.dispatch(leaveAction);
    }
  }

  return (
    <AlertDialog
      {...content}
      visible={leaveAction !== null}
      cancelLabel="Stay"
      confirmLabel="Leave"
      onConfirm={leaveScreen}
      onCancel={() => setLeaveAction(null)}
    />
  );
}
