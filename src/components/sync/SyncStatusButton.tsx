import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { SYNC_STATUS_ICONS } from './syncStatusIcons';

/** The status in the Library header. */
export function SyncStatusButton() {
  const navigation = useNavigation();
  const { status, text } = useSyncStatus();
  const color = status.kind === 'problem' ? 'rating' : 'textTertiary';

  return (
    <ScalePressable
      aria-label={`Cloud sync: ${text.label}`}
      onPress={() => navigation.navigate('CloudSync')}
      style={styles.button}
    >
      <Icon
        icon={SYNC_STATUS_ICONS[status.kind]}
        size={sizes.iconSmall}
        color={color}
      />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {text.label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '50%',
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
