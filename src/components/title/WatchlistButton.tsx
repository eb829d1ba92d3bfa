import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Plus from 'lucide-react-native/icons/plus';

import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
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
  const isSaved = useLibrary(library => library.watchlist.has(title.id));
  const { addToWatchlist, removeFromWatchlist } = useLibraryActions();

  return (
    <Button
      {...props}
      label={isSaved ? 'In watchlist' : 'Watchlist'}
      accessibilityHint={
        isSaved ? 'Removes it from your watchlist' : 'Adds it to your watchlist'
      }
      icon={isSaved ? BookmarkCheck : Plus}
      variant={isSaved ? 'tinted' : 'secondary'}
      onPress={() =>
        isSaved ? removeFromWatchlist(title.id) : addToWatchlist(title)
      }
    />
  );
}
