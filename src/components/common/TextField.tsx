import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUnsavedInput } from '../../store/unsavedInput';
import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Uses the lighter fill that stands out on a sheet. */
  isOnSheet?: boolean;
  minHeight?: number;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const BORDER_WIDTH = 1.5;

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  leading,
  trailing,
  isOnSheet = false,
  minHeight = sizes.button,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  useAnnouncement(error);
  useUnsavedInput(Boolean(props.value));

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.field,
          { minHeight },
          isOnSheet && styles.fieldOnSheet,
          isFocused && styles.focusedField,
          error !== undefined && styles.invalidField,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textTertiary}
          selectionColor={colors.accent}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <AppText
          variant="caption"
          color={error === undefined ? 'textSecondary' : 'dangerText'}
          role={error === undefined ? undefined : 'alert'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gridGap,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  fieldOnSheet: { backgroundColor: colors.controlBackground },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.dangerText },
  input: {
    ...typography.input,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    maxHeight: 160,
    paddingTop: spacing.md,
    textAlignVertical: 'top',
  },
});
