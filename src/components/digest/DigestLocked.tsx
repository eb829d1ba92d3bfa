import { useNavigation } from '@react-navigation/native';

import { useDigestHistory } from '../../api/digest';
import { StateView } from '../common/StateView';

/** Replaces today's digest without Premium. Earlier digests stay readable. */
export function DigestLocked() {
  const navigation = useNavigation();
  const hasHistory = Boolean(useDigestHistory().data?.length);

  return (
    <StateView
      illustration={['casablanca', 'whiplash', 'bladeRunner']}
      title="A little cinema, every evening"
      message="Premium brings you a pick from your platforms, a film anniversary and a story from behind the scenes."
      action={{
        label: 'See Premium',
        onPress: () => navigation.navigate('Paywall'),
      }}
      secondaryAction={
        hasHistory
          ? {
              label: 'Read past digests',
              onPress: () => navigation.navigate('DigestHistory'),
            }
          : undefined
      }
    />
  );
}
