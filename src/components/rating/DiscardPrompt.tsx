import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface DiscardPromptProps {
  onKeep: () => void;
  onDiscard: () => void;
}

const QUESTION = 'Discard your changes?';

/** Asks inside the sheet, so that the changes stay in view and no modal covers another. */
export function DiscardPrompt({ onKeep, onDiscard }: DiscardPromptProps) {
  useAnnouncement(QUESTION);
  return (
    <View style={styles.prompt}>
      <AppText variant="subheading" role="alert" align="center">
        {QUESTION}
      </AppText>
      <View style={styles.buttons}>
        <Button
          label="Keep editing"
          variant="secondary"
          onPress={() => onKeep()}
          style={styles.button}
        />
        <Button
          label="Discard"
          variant="destructive"
          onPress={() => onDiscard()}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gridGap },
  button: { flexGrow: 1, minWidth: '45%' },
});
