import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';

import type { SyncStatus } from '../../domain/sync/syncStatus';

export const SYNC_STATUS_ICONS: Record<SyncStatus['kind'], LucideIcon> = {
  off: CloudOff,
  offline: CloudOff,
  syncing: CloudSync,
  synced: CloudCheck,
  problem: CloudAlert,
};
