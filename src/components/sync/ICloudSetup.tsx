import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { SyncProblem } from '../../domain/sync/syncStatus';
import { PROBLEM_TEXTS } from '../../domain/sync/syncStatusText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useConnectCloud } from '../../hooks/useConnectCloud';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function ICloudSetup({ submitLabel }: { submitLabel: string }) {
  const { isConnecting, connectCloud } = useConnectCloud();
  const [problem, setProblem] = useState<SyncProblem | null>(null);
  useAnnouncement(problem && PROBLEM_TEXTS[problem].title);

  return (
    <View style={styles.setup}>
      {problem && (
        <Notice
          icon={CloudAlert}
          title={PROBLEM_TEXTS[problem].title}
          message={PROBLEM_TEXTS[problem].message}
        />
      )}
      <Button
        label={submitLabel}
        isLoading={isConnecting}
        onPress={() => connectCloud({ provider: 'icloud' }).then(setProblem)}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        Have an Android device too? Choose WebDAV.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  setup: { gap: spacing.md, paddingBottom: spacing.sm },
});
