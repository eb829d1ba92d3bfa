import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';

import { useRegionHasOffers } from '../../api/browse';
import { hasAnyPlatform } from '../../domain/catalogue/offers';
import { useViewerAccess } from '../../store/profile/useViewerAccess';
import { StateView } from '../common/StateView';

/** Replaces suggestions when the viewer has no platforms, or nothing unseen on them. */
export function ChoosePlatformsView() {
  const navigation = useNavigation();
  const action = {
    label: 'Choose platforms',
    onPress: () => navigation.navigate('Platforms'),
  };

  const hasPlatform = hasAnyPlatform(useViewerAccess());
  const hasOffers = useRegionHasOffers();
  if (hasPlatform && hasOffers === undefined) {
    return null;
  }
  if (hasOffers === false) {
    return (
      <StateView
        illustration={Globe}
        title="Nothing listed here yet"
        message="Our catalogue has no streaming offers for your region so far. You can still search, and keep your lists."
        action={{ ...action, label: 'Change region' }}
      />
    );
  }
  return hasPlatform ? (
    <StateView
      illustration={['casablanca', 'whiplash', 'alien']}
      title="Nothing new to suggest"
      message="There’s nothing unseen on your platforms just now. Add another to widen the choice."
      action={action}
    />
  ) : (
    <StateView
      illustration={['jaws', 'dune', 'stopMakingSense']}
      title="Where do you watch?"
      message="Choose your platforms and this page fills with things you can play right now."
      action={action}
    />
  );
}
