import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Renders nothing unless the viewer has dismissed `title`. */
export function DismissedNotice({ title }: { title: Title }) {
  const isDismissed = useLibrary(({ dismissed }) => dismissed.has(title.id));
  const { restoreTitle } = useLibraryActions();

  return (
    isDismissed && (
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
        style={styles.notice}
      />
    )
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: spacing.xs },
});
