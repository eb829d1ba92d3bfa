import { useNavigation } from '@react-navigation/native';
import Tv from 'lucide-react-native/icons/tv';

import { hasAnyPlatform } from '../../domain/offers';
import { useViewerAccess } from '../../hooks/useViewerAccess';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

export function MissingPickNotice() {
  const navigation = useNavigation();
  const hasPlatform = hasAnyPlatform(useViewerAccess());

  return (
    <Notice
      icon={Tv}
      tone="info"
      title={hasPlatform ? 'No pick this time' : 'Where do you watch?'}
      message={
        hasPlatform
          ? 'You’ve seen our picks, or they’re not on your platforms.'
          : 'Choose your platforms and each digest brings a pick you can play.'
      }
    >
      <Button
        label="Choose platforms"
        variant="tinted"
        size="compact"
        onPress={() => navigation.navigate('Platforms')}
      />
    </Notice>
  );
}
