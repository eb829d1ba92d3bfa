import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';

import { colors, sizes, spacing, typography } from '../../constants/theme';
import { useUnsavedInput } from '../../store/unsavedInput';
import { MAX_MESSAGE_LENGTH } from '../../types/conversation';
import { formatCount } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { StatusText } from '../common/StatusText';
import { ToastClearance } from '../common/ToastClearance';

interface MessageComposerProps {
  placeholder: string;
  initialText?: string;
  /** Typing stays possible while a reply is awaited. */
  isSendDisabled?: boolean;
  onChangeText?: (text: string) => void;
  /** Resolves to whether the message was stored. If not, the text stays. */
  onSend: (text: string) => Promise<boolean>;
}

export function MessageComposer({
  placeholder,
  initialText = '',
  isSendDisabled = false,
  onChangeText,
  onSend,
}: MessageComposerProps) {
  const [text, setText] = useState(initialText);
  const [isFocused, setIsFocused] = useState(false);
  const message = text.trim();
  useUnsavedInput(message !== '');
  const excessLength = message.length - MAX_MESSAGE_LENGTH;
  const canSend = message !== '' && excessLength <= 0 && !isSendDisabled;

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(nextText);
  }

  async function sendText(): Promise<void> {
    if (!canSend) {
      return;
    }
    Keyboard.dismiss();
    changeText('');
    if (!(await onSend(message))) {
      changeText(text);
    }
  }

  return (
    <ToastClearance style={styles.composer}>
      {excessLength > 0 && (
        <StatusText
          role="alert"
          variant="caption"
          color="dangerText"
        >{`That’s ${formatCount(excessLength, 'character')} too long. Trim it a little.`}</StatusText>
      )}
      <View style={[styles.pill, isFocused && styles.focusedPill]}>
        <TextInput
          aria-label="Message"
          value={text}
          placeholder={placeholder}
          multiline
          blurOnSubmit
          enterKeyHint="send"
          enablesReturnKeyAutomatically
          keyboardAppearance="dark"
          maxFontSizeMultiplier={1.5}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          onChangeText={changeText}
          onSubmitEditing={sendText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          accessibilityLabel="Send"
          variant={canSend ? 'primary' : 'plain'}
          disabled={!canSend}
          onPress={sendText}
          style={!canSend && styles.idleButton}
        />
      </View>
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  composer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.chatGutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gridGap,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    padding: 3,
    paddingLeft: 18,
    borderRadius: sizes.button / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focusedPill: { borderColor: colors.accentBorder },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 124,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  idleButton: { backgroundColor: colors.inactiveIndicator },
});
