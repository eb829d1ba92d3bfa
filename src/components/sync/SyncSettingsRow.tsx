import { useNavigation } from '@react-navigation/native';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { SettingsRow } from '../common/SettingsRow';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

export function SyncSettingsRow() {
  const navigation = useNavigation();
  const { status, text } = useSyncStatus();
  const value = status.kind === 'synced' ? text.title : text.label;

  return (
    <SettingsRow
      icon={SYNC_STATUS_ICONS[status.kind]}
      label="Cloud sync"
      value={status.kind === 'off' ? 'Off' : value}
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}
