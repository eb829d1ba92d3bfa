import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useLibrary } from '../../hooks/useLibrary';
import { useLibraryActions } from '../../hooks/useLibraryActions';
import type { Title } from '../../types/catalogue';
import { IconButton } from '../common/IconButton';
import { AddToListButton } from '../lists/AddToListButton';
import { ShareTitleButton } from '../sharing/ShareTitleButton';

export const TITLE_HEADER_ACTION_COUNT = 3;

export function TitleHeaderActions({ title }: { title: Title }) {
  const isDismissed = useLibrary(({ dismissed }) => dismissed.has(title.id));
  const { dismissTitle, restoreTitle } = useLibraryActions();

  return (
    <View style={styles.actions}>
      <ShareTitleButton title={title} />
      <AddToListButton title={title} />
      <IconButton
        icon={EyeOff}
        variant={isDismissed ? 'tinted' : 'overlay'}
        accessibilityLabel={isDismissed ? 'Suggest it again' : 'Not interested'}
        onPress={() =>
          isDismissed ? restoreTitle(title.id) : dismissTitle(title)
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
});
