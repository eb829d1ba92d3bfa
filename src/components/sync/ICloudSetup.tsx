import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useConnectCloud } from '../../hooks/useConnectCloud';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { SyncProblemNotice } from './SyncProblemNotice';

export function ICloudSetup({ submitLabel }: { submitLabel: string }) {
  const { isConnecting, problem, connectCloud } = useConnectCloud();
  return (
    <View style={styles.setup}>
      {problem && <SyncProblemNotice problem={problem} />}
      <Button
        label={submitLabel}
        isLoading={isConnecting}
        onPress={() => connectCloud({ provider: 'icloud' })}
      />
      <AppText variant="caption" color="textSecondary" align="center">
        iCloud reaches your Apple devices. For Android too, choose WebDAV.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  setup: { gap: spacing.md },
});
