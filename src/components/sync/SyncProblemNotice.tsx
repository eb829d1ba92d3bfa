import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import type { SyncProblem } from '../../domain/sync/syncStatus';
import { PROBLEM_TEXTS } from '../../domain/sync/syncStatusText';
import { Notice } from '../common/Notice';

export function SyncProblemNotice({ problem }: { problem: SyncProblem }) {
  const { title, message } = PROBLEM_TEXTS[problem];
  return (
    <Notice icon={CloudAlert} tone="danger" title={title} message={message} />
  );
}
