import Clapperboard from 'lucide-react-native/icons/clapperboard';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Screen } from '../common/Screen';
import { StateView } from '../common/StateView';

interface RecoveryViewProps {
  onRetry: () => void;
  onBack?: () => void;
}

export function RecoveryView({ onRetry, onBack }: RecoveryViewProps) {
  return (
    <Screen hasHeaderGradient>
      <StateView
        illustration={Clapperboard}
        title="That wasn’t in the script"
        message="Something went wrong on this screen. Your lists and ratings are safe."
        action={{ label: 'Try again', icon: RotateCcw, onPress: onRetry }}
        secondaryAction={onBack && { label: 'Go back', onPress: onBack }}
      />
    </Screen>
  );
}
