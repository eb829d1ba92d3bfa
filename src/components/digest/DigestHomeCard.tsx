import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDigest } from '../../api/digest';
import { useToday } from '../../store/session/useToday';
import { DigestLink } from './DigestLink';

export function DigestHomeCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { data: digest } = useDigest(useToday());

  return (
    <DigestLink
      tone="accent"
      label="Your evening digest"
      anniversary={digest?.anniversary}
      onPress={() => navigation.navigate('Digest')}
      style={style}
    />
  );
}
