import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Plus from 'lucide-react-native/icons/plus';

import { useWatchlistToggle } from '../../hooks/useWatchlistToggle';
import type { Title } from '../../types/catalogue';
import { Button, type ButtonProps } from '../common/Button';

interface WatchlistButtonProps extends Pick<
  ButtonProps,
  'size' | 'style' | 'maxFontSizeMultiplier'
> {
  title: Title;
}

/** Adds the title to the watchlist, or removes it. */
export function WatchlistButton({ title, ...props }: WatchlistButtonProps) {
  const { isSaved, toggleSaved } = useWatchlistToggle(title);

  return (
    <Button
      {...props}
      label={isSaved ? 'In watchlist' : 'Watchlist'}
      accessibilityHint={
        isSaved ? 'Removes it from your watchlist' : 'Adds it to your watchlist'
      }
      icon={isSaved ? BookmarkCheck : Plus}
      variant={isSaved ? 'tinted' : 'secondary'}
      onPress={toggleSaved}
    />
  );
}
