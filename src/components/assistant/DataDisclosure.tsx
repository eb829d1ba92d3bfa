import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { hasSentMessageSetting } from '../../store/assistant/assistantSettings';
import { useSetting } from '../../store/session/useSetting';
import { AppText } from '../common/AppText';

/** Says what a message sends, until the viewer has sent one. */
export function DataDisclosure() {
  if (useSetting(hasSentMessageSetting)) {
    return null;
  }
  return (
    <AppText
      variant="captionSmall"
      color="textTertiary"
      align="center"
      maxFontSizeMultiplier={1.4}
      style={styles.disclosure}
    >
      Asking sends your words, name, viewing history, platforms, region and
      weather. Never your city.
    </AppText>
  );
}

const styles = StyleSheet.create({
  disclosure: { paddingHorizontal: spacing.chatGutter, paddingTop: spacing.xs },
});
