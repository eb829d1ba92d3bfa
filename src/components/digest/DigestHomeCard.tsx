import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';

import { useDigest } from '../../api/digest';
import { useToday } from '../../store/session/useToday';
import type { DigestEntry } from '../../types/digest';
import { DigestLink } from './DigestLink';

function describeContents(digest: DigestEntry | null | undefined): string {
  if (!digest) {
    return 'Chosen for you, each evening';
  }
  return digest.anniversary && digest.story
    ? 'Plus tonight’s pick and a story'
    : 'Plus tonight’s pick';
}

export function DigestHomeCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  const { data: digest } = useDigest(useToday());

  return (
    <DigestLink
      tone="accent"
      label="Your evening digest"
      anniversary={digest?.anniversary ?? digest?.story}
      description={describeContents(digest)}
      onPress={() => navigation.navigate('Digest')}
      style={style}
    />
  );
}
