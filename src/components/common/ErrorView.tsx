import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';

import { StateView } from './StateView';

interface ErrorViewProps {
  title?: string;
  message?: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function ErrorView({
  title = 'We lost the picture',
  message = 'The catalogue isn’t answering. Your watchlist and journal still work.',
  isRetrying,
  onRetry,
}: ErrorViewProps) {
  return (
    <StateView
      illustration={Unplug}
      title={title}
      message={message}
      action={{
        label: 'Try again',
        icon: RefreshCw,
        variant: 'tinted',
        isLoading: isRetrying,
        onPress: () => onRetry(),
      }}
    />
  );
}
