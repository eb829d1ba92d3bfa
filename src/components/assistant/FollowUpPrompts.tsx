import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { FilterChip } from '../common/FilterChip';
import { ToastClearance } from '../common/ToastClearance';

interface FollowUpPromptsProps {
  prompts: readonly string[];
  onSelect: (prompt: string) => void;
}

export function FollowUpPrompts({ prompts, onSelect }: FollowUpPromptsProps) {
  if (prompts.length === 0) {
    return null;
  }
  return (
    <ToastClearance>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.row}
        contentContainerStyle={styles.content}
      >
        {prompts.map(prompt => (
          <FilterChip
            key={prompt}
            label={prompt}
            onPress={() => onSelect(prompt)}
          />
        ))}
      </ScrollView>
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.chatGutter },
});
