import { useNavigation } from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { spacing } from '../../constants/theme';
import { useSession } from '../../store/session/useSession';
import { useSetting } from '../../store/session/useSetting';
import { syncStateSetting } from '../../store/sync/syncSettings';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** The first onboarding step's link to a restore, or the news of an erase. */
export function RestoreOffer() {
  const navigation = useNavigation();
  const { activeCloud } = useSetting(syncStateSetting);
  const { eraseProblem } = useStore(useSession().syncEngine.activity);

  if (eraseProblem) {
    return (
      <Notice
        icon={CloudOff}
        tone="info"
        style={styles.notice}
        title="Erased from this phone"
        message="Your cloud is next, once we can reach it."
      />
    );
  }
  if (activeCloud?.appliedMarkerIds?.length) {
    return (
      <Notice
        icon={Trash2}
        tone="info"
        style={styles.notice}
        title="Your synced data was erased"
        message="Sync is still on, for whatever you add next."
      />
    );
  }
  return (
    <Button
      label="Restore from your cloud"
      icon={CloudDownload}
      variant="link"
      size="compact"
      onPress={() => navigation.navigate('CloudSync')}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
