import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';

import { Button } from '../common/Button';
import { StatusHero } from '../common/StatusHero';

export function NothingToRestore() {
  const navigation = useNavigation();
  return (
    <>
      <StatusHero
        icon={Cloud}
        tone="accent"
        title="Nothing to restore yet"
        message="Turn on Cloud sync on your other device and your lists will arrive here. Or start afresh: sync stays on."
      />
      <Button label="Start afresh" onPress={() => navigation.goBack()} />
    </>
  );
}
