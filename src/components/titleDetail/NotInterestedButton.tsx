import EyeOff from 'lucide-react-native/icons/eye-off';

import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Keeps a title out of suggestions. Renders nothing for a watched one, which already is. */
export function NotInterestedButton({ title }: { title: Title }) {
  const isDismissed = useLibrary(library => library.dismissed.has(title.id));
  const isWatched = useLibrary(library => library.watched.has(title.id));
  const { dismissTitle, restoreTitle } = useLibraryActions();

  if (isWatched) {
    return null;
  }
  if (isDismissed) {
    return (
      <Notice
        icon={EyeOff}
        tone="info"
        title="Hidden from suggestions"
        trailing={
          <Button
            label="Restore"
            variant="link"
            size="compact"
            onPress={() => restoreTitle(title.id)}
          />
        }
      />
    );
  }
  return (
    <Button
      label="Not interested"
      icon={EyeOff}
      variant="secondary"
      size="compact"
      onPress={() => dismissTitle(title)}
    />
  );
}
