import { useNavigation } from '@react-navigation/native';
import Tv from 'lucide-react-native/icons/tv';

import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

interface ChoosePlatformsNoticeProps {
  title: string;
  message: string;
}

/** The inline form of `ChoosePlatformsView`, for a screen that has other content. */
export function ChoosePlatformsNotice(props: ChoosePlatformsNoticeProps) {
  const navigation = useNavigation();
  return (
    <Notice {...props} icon={Tv} tone="info">
      <Button
        label="Choose platforms"
        variant="tinted"
        size="compact"
        onPress={() => navigation.navigate('Platforms')}
      />
    </Notice>
  );
}
